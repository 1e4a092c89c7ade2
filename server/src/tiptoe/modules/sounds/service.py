from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import ColumnElement, any_, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.principal import Principal, SessionKind
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.nurseries.models import Membership
from tiptoe.modules.routines.queries import reset_sound_references
from tiptoe.modules.sounds.catalog import SYNTHESIZED_SOUNDS
from tiptoe.modules.sounds.grants import create_grant
from tiptoe.modules.sounds.models import Sound
from tiptoe.modules.sounds.schemas import SoundCategory, SoundDetails, SoundSource
from tiptoe.synthesis.bundled import BUNDLED_SOUNDS

IS_PUBLIC = Sound.owner_id.is_(None)

_BUILT_IN_SOUND_IDS = {recipe.id for recipe in BUNDLED_SOUNDS} | set(SYNTHESIZED_SOUNDS)
_CATEGORY_ORDER = list(SoundCategory)


@dataclass(frozen=True)
class DeletedSounds:
    file_names: list[str]
    # The Nurseries in which any of the sounds could be played.
    nursery_ids: list[UUID]


def create_not_found_error(sound_id: str) -> ApiError:
    return ApiError(ErrorCode.SOUND_NOT_FOUND, f"soundId={sound_id} names no available sound.")


def _is_playable_in(nursery_condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """A lullaby is playable in every Nursery of which its owner is a member."""
    member_ids = select(Membership.user_id).where(nursery_condition).scalar_subquery()
    # With `IN` under `OR`, PostgreSQL would read every user's sounds instead of the index.
    return or_(IS_PUBLIC, Sound.owner_id == any_(func.array(member_ids)))


def _is_listed_for(principal: Principal) -> ColumnElement[bool]:
    if principal.kind is not SessionKind.HUB:
        return or_(IS_PUBLIC, Sound.owner_id == principal.subject_id)
    nursery_ids = select(Hub.nursery_id).where(Hub.id == principal.subject_id)
    return _is_playable_in(Membership.nursery_id.in_(nursery_ids))


def _is_readable_by(principal: Principal) -> ColumnElement[bool]:
    """Ids are random, so a member knows only those of the lullabies that the Nursery has used."""
    if principal.kind is SessionKind.HUB:
        return _is_listed_for(principal)
    nursery_ids = (
        select(Membership.nursery_id)
        .where(Membership.user_id == principal.subject_id)
        .correlate(None)
    )
    return or_(_is_listed_for(principal), _is_playable_in(Membership.nursery_id.in_(nursery_ids)))


def build_details(sound: Sound, session_id: UUID | None, secret: SecretStr) -> SoundDetails:
    audio_url = f"/sounds/{sound.id}/audio"
    if sound.owner_id and session_id:
        audio_url += f"?grant={create_grant(session_id, sound.id, secret)}"
    return SoundDetails(
        id=sound.id,
        source=SoundSource.GENERATED if sound.owner_id else SoundSource.CATALOG,
        title=sound.title,
        subtitle=sound.subtitle,
        category=sound.category,
        owner_id=sound.owner_id,
        duration_sec=sound.duration_sec,
        audio_format=sound.category.audio_format,
        audio_url=audio_url,
    )


async def list_sounds(db: AsyncSession, principal: Principal) -> list[Sound]:
    stored_sounds = await db.scalars(
        select(Sound).where(_is_listed_for(principal)).order_by(Sound.created_at.desc(), Sound.id)
    )
    return sorted(
        [*SYNTHESIZED_SOUNDS.values(), *stored_sounds],
        key=lambda sound: (sound.owner_id is not None, _CATEGORY_ORDER.index(sound.category)),
    )


async def load_sound(db: AsyncSession, principal: Principal, sound_id: str) -> Sound:
    return await _load_sound(db, sound_id, _is_readable_by(principal))


async def load_audible_sound(db: AsyncSession, principal: Principal | None, sound_id: str) -> Sound:
    """A lullaby's audio goes only to its owner and their Hubs; the catalog's goes to anyone."""
    return await _load_sound(db, sound_id, _is_listed_for(principal) if principal else IS_PUBLIC)


async def _load_sound(db: AsyncSession, sound_id: str, is_available: ColumnElement[bool]) -> Sound:
    sound = SYNTHESIZED_SOUNDS.get(sound_id) or await db.scalar(
        select(Sound).where(Sound.id == sound_id, is_available)
    )
    if sound is None:
        raise create_not_found_error(sound_id)
    return sound


async def filter_playable_sound_ids(
    db: AsyncSession, nursery_id: UUID, sound_ids: Collection[str]
) -> set[str]:
    playable_ids = _BUILT_IN_SOUND_IDS.intersection(sound_ids)
    if other_ids := set(sound_ids) - playable_ids:
        is_playable = _is_playable_in(Membership.nursery_id == nursery_id)
        playable_ids.update(
            await db.scalars(select(Sound.id).where(Sound.id.in_(other_ids), is_playable))
        )
    return playable_ids


async def require_playable_sound(db: AsyncSession, nursery_id: UUID, sound_id: str) -> None:
    if not await filter_playable_sound_ids(db, nursery_id, [sound_id]):
        raise create_not_found_error(sound_id)


async def list_nursery_ids(db: AsyncSession, owner_ids: Collection[UUID | None]) -> list[UUID]:
    """Returns the Nurseries that can play these owners' sounds. None stands for the catalog."""
    statement = select(Membership.nursery_id).distinct()
    if None not in owner_ids:
        statement = statement.where(Membership.user_id.in_(owner_ids))
    return list(await db.scalars(statement))


async def rename_sound(db: AsyncSession, owner_id: UUID, sound_id: str, title: str) -> Sound:
    sound = await db.scalar(
        update(Sound)
        .where(Sound.id == sound_id, Sound.owner_id == owner_id)
        .values(title=title)
        .returning(Sound)
    )
    if sound is None:
        raise create_not_found_error(sound_id)
    return sound


async def delete_sounds(db: AsyncSession, condition: ColumnElement[bool]) -> DeletedSounds:
    """Pass the result to `complete_sound_deletion` after the commit."""
    sounds = list(await db.scalars(delete(Sound).where(condition).returning(Sound)))
    await reset_sound_references(db, [sound.id for sound in sounds])
    nursery_ids = await list_nursery_ids(db, {sound.owner_id for sound in sounds})
    return DeletedSounds([sound.file_name for sound in sounds], nursery_ids)


async def delete_sound(db: AsyncSession, owner_id: UUID | None, sound_id: str) -> DeletedSounds:
    deleted = await delete_sounds(db, (Sound.id == sound_id) & (Sound.owner_id == owner_id))
    if not deleted.file_names:
        raise create_not_found_error(sound_id)
    return deleted


async def delete_user_sounds(db: AsyncSession, user_id: UUID) -> DeletedSounds:
    """Call it while the User's memberships still exist."""
    return await delete_sounds(db, Sound.owner_id == user_id)
