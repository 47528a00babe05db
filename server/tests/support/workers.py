from contextlib import ExitStack

from fastapi.testclient import TestClient

from purrtide_server.app import create_app
from purrtide_server.settings import Settings
from tests.support.database import Database

SIGNING_KEY = "signing-key-for-tests-only-0123456789"


class Workers:
    """Starts instances of the app that share only the database, as worker processes do."""

    def __init__(self, database: Database, exit_stack: ExitStack) -> None:
        self._database_url = database.url.render_as_string(hide_password=False)
        self._exit_stack = exit_stack

    def start(self, client_address: str = "192.0.2.1", **overrides: object) -> TestClient:
        """`client_address` is the peer address that the app sees. No socket is opened."""
        values = {"database_url": self._database_url, "signing_key": SIGNING_KEY, **overrides}
        client = TestClient(create_app(Settings(**values)), client=(client_address, 50000))
        return self._exit_stack.enter_context(client)
