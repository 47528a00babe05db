"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

POSTGRESQL_SCHEMES = {"postgres", "postgresql", "postgresql+psycopg"}


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, value: SecretStr) -> SecretStr:
        message = "expected postgresql://user:password@host:port/database"
        try:
            url = make_url(value.get_secret_value())
        except (ArgumentError, ValueError):
            raise ValueError(message) from None
        if url.drivername not in POSTGRESQL_SCHEMES or not url.database:
            raise ValueError(message)
        return value

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    signing_key: SecretStr = Field(min_length=32)
    cors_origins: Annotated[list[str], NoDecode] = []

    database_pool_size: PositiveInt = 10
    database_timeout_seconds: PositiveInt = 10

    max_body_bytes: PositiveInt = 2 * 1024 * 1024
    max_records_per_group: PositiveInt = 200_000
    max_devices_per_group: PositiveInt = 20
    registrations_per_hour: PositiveInt = 120
    link_attempts_per_hour: PositiveInt = 60
    statistics_reports_per_hour: PositiveInt = 600

    socket_heartbeat_seconds: PositiveFloat = 25
    socket_authentication_seconds: PositiveFloat = 10

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if isinstance(value, str):
            return [origin.strip() for origin in value.split(",") if origin.strip()]
        return value


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
