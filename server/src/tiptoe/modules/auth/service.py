from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.prepared import PreparedStatement, StatementPool
from tiptoe.core.principal import Principal, SessionKind
from tiptoe.core.text import MAX_NAME_LENGTH, truncate_text
from tiptoe.modules.auth.models import AuthSession, User
from tiptoe.modules.auth.tokens import create_unauthenticated_error
from tiptoe.modules.connections.service import list_socket_ids
from tiptoe.modules.entitlements.models import Entitlement

_SELECT_PRINCIPAL = PreparedStatement(
    select(
        AuthSession.kind, func.coalesce(AuthSession.user_id, AuthSession.hub_id).label("subject_id")
    ).where(AuthSession.id == bindparam("session_id"))
)


async def get_or_create_user(
    db: AsyncSession, email: str, now: datetime, display_name: str | None = None
) -> User:
    display_name = truncate_text(display_name or email.partition("@")[0], MAX_NAME_LENGTH)
    created_user = await db.scalar(
        insert(User)
        .values(email=email, display_name=display_name, created_at=now)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if created_user is None:
        return (await db.scalars(select(User).where(User.email == email))).one()
    db.add(Entitlement(user_id=created_user.id))
    return created_user


async def lock_user(db: AsyncSession, user_id: UUID) -> User:
    """Serialises changes to the calling User, and holds off new rows that reference it."""
    user = await db.get(User, user_id, with_for_update=True)
    if user is None:
        raise create_unauthenticated_error()
    return user


async def block_user_deletion(db: AsyncSession, user_id: UUID) -> None:
    """Call it before locking a row that is deleted with the User, or the two can deadlock."""
    await db.execute(
        select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    )


def create_session(db: AsyncSession, kind: SessionKind, subject_id: UUID, now: datetime) -> UUID:
    is_hub = kind is SessionKind.HUB
    session = AuthSession(
        id=uuid4(),
        kind=kind,
        user_id=None if is_hub else subject_id,
        hub_id=subject_id if is_hub else None,
        created_at=now,
    )
    db.add(session)
    return session.id


async def get_or_create_extension_session(db: AsyncSession, parent_id: UUID, now: datetime) -> UUID:
    """Returns the id of the only extension session of the user session `parent_id`."""
    parent = await db.get(AuthSession, parent_id, with_for_update=True)
    if parent is None:
        raise create_unauthenticated_error()
    session = await db.scalar(select(AuthSession).filter_by(parent_id=parent_id))
    if session is None:
        session = AuthSession(
            id=uuid4(),
            kind=SessionKind.EXTENSION,
            user_id=parent.user_id,
            parent_id=parent_id,
            created_at=now,
        )
        db.add(session)
    return session.id


async def load_principal(statements: StatementPool, session_id: UUID) -> Principal:
    record = await statements.fetch_one(_SELECT_PRINCIPAL, session_id=session_id)
    if record is None:
        raise create_unauthenticated_error()
    return Principal(session_id, SessionKind(record["kind"]), record["subject_id"])


async def revoke_sessions(db: AsyncSession, condition: ColumnElement[bool]) -> list[str]:
    """Deletes the matching sessions. Returns their socket ids, to disconnect after the commit."""
    socket_ids = await list_socket_ids(db, condition)
    await db.execute(delete(AuthSession).where(condition))
    return socket_ids
