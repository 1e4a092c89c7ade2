import base64
import hmac
from datetime import datetime, timedelta
from uuid import UUID

from tiptoe.core.settings import Settings
from tiptoe.modules.monitor.schemas import IceServer

TURN_CREDENTIAL_LIFETIME = timedelta(hours=1)


def build_ice_servers(settings: Settings, subject_id: UUID, now: datetime) -> list[IceServer]:
    """Returns the operator's TURN server, with credentials for coturn's `use-auth-secret` mode."""
    if settings.turn_secret is None or not settings.turn_urls:
        return []
    username = f"{int((now + TURN_CREDENTIAL_LIFETIME).timestamp())}:{subject_id}"
    digest = hmac.digest(
        settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1"
    )
    credential = base64.b64encode(digest).decode()
    return [IceServer(urls=settings.turn_urls, username=username, credential=credential)]
