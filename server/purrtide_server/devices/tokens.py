"""Signed device tokens. The claims suffice to recreate a device that a database restore lost."""

from datetime import datetime
from uuid import UUID

import jwt
from pydantic import BaseModel, ValidationError

from purrtide_server.devices.schemas import DeviceKind
from purrtide_server.errors import ApiError, ErrorCode
from purrtide_server.settings import Settings

ALGORITHM = "HS256"


class TokenClaims(BaseModel):
    device_id: UUID
    group_id: UUID
    kind: DeviceKind
    linked_at: datetime


def encode_token(claims: TokenClaims, settings: Settings) -> str:
    key = settings.signing_key.get_secret_value()
    return jwt.encode(claims.model_dump(mode="json"), key, ALGORITHM)


def decode_token(token: str, settings: Settings) -> TokenClaims:
    key = settings.signing_key.get_secret_value()
    try:
        return TokenClaims.model_validate(jwt.decode(token, key, [ALGORITHM]))
    except (jwt.InvalidTokenError, ValidationError):
        raise ApiError(
            ErrorCode.UNAUTHORIZED,
            "The bearer token is missing or invalid.",
            {"WWW-Authenticate": "Bearer"},
        ) from None
