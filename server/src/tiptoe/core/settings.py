import re
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    Field,
    FilePath,
    IPvAnyNetwork,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
_MIN_DISTINCT_CHARACTERS = 8
_PLACEHOLDER = re.compile(r"change.?(me|this)|replace|placeholder|example|secret|password", re.I)


def _validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < _MIN_DISTINCT_CHARACTERS
        or _PLACEHOLDER.search(value)
    ):
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters, not a placeholder; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


RandomSecret = Annotated[SecretStr, AfterValidator(_validate_secret)]


class DatabaseSettings(BaseSettings):
    """The part of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)
    database_pool_size: int = Field(default=20, ge=5)
    # Required when more than one server process runs.
    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://", repr=False)

    # Signs session tokens and keys the hashes of email codes. Changing it signs everyone out.
    session_secret: RandomSecret

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str

    # Comma-separated addresses or networks whose X-Forwarded-For header is believed.
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []
    # Origins, besides the server's own, that may call the API and open a socket.
    allowed_origin_regex: str | None = None
    # Scales every per-address rate limit, for clients that share one address.
    address_rate_limit_multiplier: int = Field(default=1, ge=1)
    # HTTP requests that one session may make to one process in a minute.
    session_requests_per_minute: int = Field(default=1200, ge=1)
    command_timeout_sec: float = Field(default=4, gt=0)

    # Holds catalog and generated audio. Every server process needs the same, persistent one.
    media_directory: Path
    # Renders the catalog in the background. When off, each sound is rendered on its first request.
    prerender_catalog: bool = True
    # The bearer token of /admin/sounds, which is off without one.
    admin_token: RandomSecret | None = None

    ios_bundle_id: str = "app.tiptoe.mobile"
    android_package_name: str = "app.tiptoe.mobile"
    # The OAuth client of type "Web application" that Google issues ID tokens for.
    google_client_id: str | None = None
    # Deleting an account revokes its Sign in with Apple grant only when all three are given.
    apple_sign_in_key_file: FilePath | None = None
    apple_sign_in_key_id: str | None = None
    apple_team_id: str | None = None
    # A store is on when all of its settings are given.
    app_store_app_id: int | None = None
    app_store_root_certificate_file: FilePath | None = None
    app_store_key_file: FilePath | None = None
    app_store_key_id: str | None = None
    app_store_issuer_id: str | None = None
    play_key_file: FilePath | None = None
    play_notification_url: str | None = None
    # Sandbox and licence-tester purchases cost nothing.
    allow_sandbox_purchases: bool = False

    # Comma-separated addresses of the operator's coturn. The monitor needs it away from home.
    turn_urls: Annotated[list[Annotated[str, Field(pattern=r"^turns?:\S+$")]], NoDecode] = []
    # The same value as coturn's `static-auth-secret`.
    turn_secret: RandomSecret | None = None

    # Locked iPhones get alerts only when the key, its id and the team id are all given.
    apns_key_file: FilePath | None = None
    apns_key_id: str | None = None
    apns_team_id: str | None = None
    apns_url: str = "https://api.push.apple.com"

    sentry_dsn: str | None = None

    @field_validator("trusted_proxies", "turn_urls", mode="before")
    @classmethod
    def split_list(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def validate_turn(self) -> Self:
        if bool(self.turn_urls) != (self.turn_secret is not None):
            raise ValueError("TURN_URLS and TURN_SECRET must be set together")
        return self
