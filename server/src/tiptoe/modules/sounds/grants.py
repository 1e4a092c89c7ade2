"""Players send no session token, so a private sound's address carries a grant.

A grant names one session and one sound. It opens nothing else, and ends with the session.
"""

import hmac
from uuid import UUID

from pydantic import SecretStr

from tiptoe.core.errors import ApiError, ErrorCode

GRANT_PATTERN = r"^[0-9a-f]{32}\.[0-9a-f]{64}$"


def create_grant(session_id: UUID, sound_id: str, secret: SecretStr) -> str:
    message = f"audio-grant:{session_id}:{sound_id}".encode()
    signature = hmac.digest(secret.get_secret_value().encode(), message, "sha256")
    return f"{session_id.hex}.{signature.hex()}"


def verify_grant(grant: str, sound_id: str, secret: SecretStr) -> UUID:
    """Returns the session id of `grant`, which must match `GRANT_PATTERN`."""
    session_id = UUID(grant.partition(".")[0])
    if not hmac.compare_digest(grant, create_grant(session_id, sound_id, secret)):
        raise ApiError(ErrorCode.FORBIDDEN, f"grant is not valid for soundId={sound_id}.")
    return session_id
