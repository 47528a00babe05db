import pytest
from pydantic import ValidationError

from purrtide_server.settings import DatabaseSettings, Settings
from tests.support.workers import SIGNING_KEY, Workers

APP_ORIGIN = "https://app.example"


def test_database_url_has_no_default(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(ValidationError, match="database_url"):
        Settings(signing_key=SIGNING_KEY)


def test_signing_key_has_no_default() -> None:
    with pytest.raises(ValidationError, match="signing_key"):
        Settings()


def test_rejects_a_short_signing_key_without_printing_it() -> None:
    with pytest.raises(ValidationError, match="at least 32") as error:
        Settings(signing_key="changeme")

    assert "changeme" not in str(error.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_accepts_a_postgresql_scheme(scheme: str) -> None:
    settings = DatabaseSettings(database_url=f"{scheme}://localhost/purrtide")

    assert str(settings.sqlalchemy_url) == "postgresql+psycopg://localhost/purrtide"


@pytest.mark.parametrize("url", ["sqlite:///data.db", "postgresql://localhost", "localhost"])
def test_rejects_an_invalid_database_url(url: str) -> None:
    with pytest.raises(ValidationError, match="expected postgresql://"):
        DatabaseSettings(database_url=url)


def test_reads_comma_separated_origins(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example, https://b.example")

    settings = Settings(signing_key=SIGNING_KEY)

    assert settings.cors_origins == ["https://a.example", "https://b.example"]


@pytest.mark.parametrize(
    ("origin", "expected_status"), [(APP_ORIGIN, 200), ("https://other.example", 400)]
)
def test_preflight_allows_only_listed_origins(
    workers: Workers, origin: str, expected_status: int
) -> None:
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "DELETE",
        "Access-Control-Request-Headers": "authorization,content-type",
    }

    response = workers.start(cors_origins=[APP_ORIGIN]).options("/v1/cloud-copy", headers=headers)

    assert response.status_code == expected_status


def test_listed_origin_can_read_an_error(workers: Workers) -> None:
    client = workers.start(cors_origins=[APP_ORIGIN])

    response = client.get("/v1/devices", headers={"Origin": APP_ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == APP_ORIGIN
