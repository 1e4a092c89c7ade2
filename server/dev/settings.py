import hashlib
import os
from pathlib import Path

from pydantic import SecretStr

from dev.inbox import Inbox
from tiptoe.core.settings import Settings

PREVIEW_ORIGIN_REGEX = r"http://(localhost|127\.0\.0\.1)(:[0-9]+)?"
DEFAULT_MEDIA_DIRECTORY = Path(__file__).parents[1] / "media"
# Constant, so that sessions survive a restart.
SESSION_SECRET = SecretStr(hashlib.sha256(b"tiptoe development").hexdigest())


def create_dev_settings(database_url: str, inbox: Inbox) -> Settings:
    """Fields that are not set here, such as HOST, PORT and REDIS_URL, come from the environment."""
    return Settings(
        database_url=database_url,
        session_secret=SESSION_SECRET,
        smtp_host="127.0.0.1",
        smtp_port=inbox.port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        smtp_sender="Tiptoe <hello@tiptoe.localhost>",
        media_directory=Path(os.environ.get("MEDIA_DIRECTORY") or DEFAULT_MEDIA_DIRECTORY),
        allowed_origin_regex=PREVIEW_ORIGIN_REGEX,
        # Every local client has the loopback address.
        address_rate_limit_multiplier=1000,
    )
