"""Settings, read from environment variables."""

import os
from typing import Self

from pydantic import Field, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class SettingsError(Exception):
    """The message names each missing or invalid environment variable, without its value."""


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="OTIDE_", env_ignore_empty=True, validate_by_name=True
    )

    @classmethod
    def load_required(cls) -> Self:
        try:
            return cls()
        except ValidationError as error:
            problems = [
                f"{cls._get_variable_name(str(detail['loc'][0]))}: {detail['msg']}"
                for detail in error.errors()
            ]
            raise SettingsError("\n".join(problems)) from None

    @classmethod
    def load_optional(cls) -> Self | None:
        """Return None if no required variable is set. Setting only some of them is an error."""
        required_names = [name for name, field in cls.model_fields.items() if field.is_required()]
        if any(os.environ.get(cls._get_variable_name(name)) for name in required_names):
            return cls.load_required()
        return None

    @classmethod
    def _get_variable_name(cls, name_or_alias: str) -> str:
        if name_or_alias not in cls.model_fields:
            return name_or_alias
        return f"{cls.model_config['env_prefix']}{name_or_alias}".upper()


class DatabaseSettings(EnvironmentSettings):
    """The settings of commands that only use the database."""

    database_url: str = Field(validation_alias="DATABASE_URL", pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    unknown_number_limit_per_minute: PositiveInt = 20
    # The comma-separated addresses or networks whose X-Forwarded-For header is believed.
    trusted_proxies: str = "127.0.0.1,::1"
