from starlette.types import ASGIApp, Message, Receive, Scope, Send

from purrtide_server.errors import ApiError, ErrorCode


class BodyLimitMiddleware:
    """Stops reading a request body, chunked or not, once it exceeds `max_bytes`.

    Starlette's RequestBodyLimitMiddleware responds in plain text, without an error code.
    """

    def __init__(self, app: ASGIApp, max_bytes: int) -> None:
        self.app = app
        self.max_bytes = max_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > self.max_bytes:
                raise ApiError(
                    ErrorCode.BODY_TOO_LARGE, f"The request body exceeds {self.max_bytes} bytes."
                )
            return message

        await self.app(scope, receive_within_limit, send)
