from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from tiptoe.context import ContextDep
from tiptoe.modules.auth.dependencies import PrincipalDep, UncheckedSessionIdDep, UserIdDep
from tiptoe.modules.auth.service import load_principal
from tiptoe.modules.rate_limits.dependencies import limit_by_address
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit
from tiptoe.modules.sounds import service
from tiptoe.modules.sounds.catalog import SYNTHESIZED_SOUNDS, render_if_missing
from tiptoe.modules.sounds.dependencies import SoundIdPath, require_admin_token
from tiptoe.modules.sounds.grants import GRANT_PATTERN, verify_grant
from tiptoe.modules.sounds.publisher import complete_sound_deletion, publish_sound_change
from tiptoe.modules.sounds.schemas import SoundDetails, SoundUpdate
from tiptoe.modules.sounds.uploads import MAX_UPLOAD_BYTES, parse_upload, store_recording
from tiptoe.synthesis.encoding import MEDIA_TYPES

CHANGES_PER_USER = RateLimit("sound-changes-per-user", 60, timedelta(minutes=1))
AUDIO_REQUESTS_PER_ADDRESS = RateLimit("audio-requests-per-address", 600, timedelta(minutes=1))
ADMIN_REQUESTS_PER_ADDRESS = RateLimit("admin-requests-per-address", 60, timedelta(minutes=1))

PUBLIC_CACHE_CONTROL = "public, max-age=86400"
PRIVATE_CACHE_CONTROL = "private, no-cache"

router = APIRouter(prefix="/sounds", tags=["sounds"])
admin_router = APIRouter(
    prefix="/admin/sounds",
    dependencies=[limit_by_address(ADMIN_REQUESTS_PER_ADDRESS), Depends(require_admin_token)],
    include_in_schema=False,
)


@router.get("")
async def list_sounds(context: ContextDep, principal: PrincipalDep) -> list[SoundDetails]:
    """The catalog by category, then lullabies, newest first: a user's own, or a Hub's members'."""
    async with context.database.connect() as db:
        sounds = await service.list_sounds(db, principal)
    secret = context.settings.session_secret
    return [service.build_details(sound, principal.session_id, secret) for sound in sounds]


@router.get("/{soundId}")
async def get_sound(
    context: ContextDep, principal: PrincipalDep, sound_id: SoundIdPath
) -> SoundDetails:
    """Also finds a co-member's lullaby, for its title. Its `audioUrl` refuses the caller."""
    async with context.database.connect() as db:
        sound = await service.load_sound(db, principal, sound_id)
    return service.build_details(sound, principal.session_id, context.settings.session_secret)


@router.get(
    "/{soundId}/audio",
    response_class=Response,
    responses={200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
    dependencies=[limit_by_address(AUDIO_REQUESTS_PER_ADDRESS)],
)
async def get_sound_audio(
    context: ContextDep,
    request: Request,
    sound_id: SoundIdPath,
    grant: Annotated[str | None, Query(pattern=GRANT_PATTERN)] = None,
) -> Response:
    """Supports range and conditional requests. A lullaby needs the `grant` in its `audioUrl`."""
    session_id = verify_grant(grant, sound_id, context.settings.session_secret) if grant else None
    statements = context.database.statements
    principal = await load_principal(statements, session_id) if session_id else None
    async with context.database.connect() as db:
        sound = await service.load_audible_sound(db, principal, sound_id)
    if sound.id in SYNTHESIZED_SOUNDS:
        await render_if_missing(context, sound)
    response = await context.media.create_response(sound.file_name, request.scope)
    response.headers["Content-Type"] = MEDIA_TYPES[sound.category.audio_format]
    cache_control = PRIVATE_CACHE_CONTROL if sound.owner_id else PUBLIC_CACHE_CONTROL
    response.headers["Cache-Control"] = cache_control
    return response


@router.patch("/{soundId}")
async def update_sound(
    context: ContextDep,
    user_id: UserIdDep,
    session_id: UncheckedSessionIdDep,
    sound_id: SoundIdPath,
    body: SoundUpdate,
) -> SoundDetails:
    await enforce_rate_limit(context, CHANGES_PER_USER, user_id)
    async with context.database.connect() as db:
        sound = await service.rename_sound(db, user_id, sound_id, body.title)
    await publish_sound_change(context, user_id)
    return service.build_details(sound, session_id, context.settings.session_secret)


@router.delete("/{soundId}", status_code=204)
async def delete_sound(context: ContextDep, user_id: UserIdDep, sound_id: SoundIdPath) -> None:
    await enforce_rate_limit(context, CHANGES_PER_USER, user_id)
    async with context.database.begin() as db:
        deleted = await service.delete_sound(db, user_id, sound_id)
    await complete_sound_deletion(context, deleted)


@admin_router.post("", status_code=201, max_body_size=MAX_UPLOAD_BYTES)
async def upload_recording(context: ContextDep, request: Request) -> SoundDetails:
    """Takes a multipart form with `title`, `subtitle`, `category` and `file`."""
    sound = await store_recording(context, *await parse_upload(request))
    await publish_sound_change(context, None)
    return service.build_details(sound, None, context.settings.session_secret)


@admin_router.delete("/{soundId}", status_code=204)
async def delete_recording(context: ContextDep, sound_id: SoundIdPath) -> None:
    async with context.database.begin() as db:
        deleted = await service.delete_sound(db, None, sound_id)
    await complete_sound_deletion(context, deleted)
