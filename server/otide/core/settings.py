"""Settings, read from environment variables."""

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings of commands that only use the database."""

    model_config = SettingsConfigDict(
        env_prefix="OTIDE_", env_ignore_empty=True, validate_by_name=True, hide_input_in_errors=True
    )

    database_url: str = Field(validation_alias="DATABASE_URL", pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    unknown_number_limit_per_minute: PositiveInt = 20
