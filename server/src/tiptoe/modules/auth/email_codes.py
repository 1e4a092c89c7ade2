import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.auth.models import EmailCode

CODE_LIFETIME_MIN = 10
MAX_ATTEMPTS = 5


def _hash_code(email: str, code: str, secret: SecretStr) -> str:
    message = f"email-code:{email}:{code}"
    return hmac.new(secret.get_secret_value().encode(), message.encode(), "sha256").hexdigest()


def _create_invalid_code_error() -> ApiError:
    return ApiError(ErrorCode.EMAIL_CODE_INVALID, "code does not match the one sent to email.")


def format_code_email(code: str) -> tuple[str, str]:
    """Returns the subject and the body."""
    return (
        f"{code} is your Tiptoe code",
        f"Enter this code in Tiptoe to sign in:\n\n{code}\n\n"
        f"It works once, for {CODE_LIFETIME_MIN} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n",
    )


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def store_code(
    db: AsyncSession, email: str, code: str, secret: SecretStr, now: datetime
) -> None:
    """Replaces any earlier code of `email`."""
    values = {
        "code_hash": _hash_code(email, code, secret),
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MIN),
    }
    await db.execute(
        insert(EmailCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email], set_=values)
    )


async def count_attempt(db: AsyncSession, email: str, now: datetime) -> None:
    """Needs an autocommit session, so that the attempt stays counted when the code is wrong."""
    email_code = await db.scalar(
        update(EmailCode)
        .where(EmailCode.email == email)
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(EmailCode)
    )
    if email_code is None:
        raise _create_invalid_code_error()
    if email_code.expires_at <= now:
        raise ApiError(ErrorCode.EMAIL_CODE_EXPIRED, f"code expired after {CODE_LIFETIME_MIN} min.")
    if email_code.attempt_count > MAX_ATTEMPTS:
        raise ApiError(
            ErrorCode.EMAIL_CODE_ATTEMPTS_EXCEEDED, f"code allows {MAX_ATTEMPTS} attempts."
        )


async def consume_code(db: AsyncSession, email: str, code: str, secret: SecretStr) -> None:
    consumed_email = await db.scalar(
        delete(EmailCode)
        .where(EmailCode.email == email, EmailCode.code_hash == _hash_code(email, code, secret))
        .returning(EmailCode.email)
    )
    if consumed_email is None:
        raise _create_invalid_code_error()
