"""The music stays on the Hub. The server checks the plan and relays one page at a time."""

from pydantic import TypeAdapter, ValidationError

from tiptoe.context import AppContext
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.hubs.models import Hub
from tiptoe.modules.hubs.schemas import HubPlatform
from tiptoe.modules.music.schemas import MusicPage, MusicQuery, MusicRefusal
from tiptoe.modules.nurseries.access import NurseryAccess, require_hub, require_hub_socket_id

_REPLY_ADAPTER: TypeAdapter[MusicPage | MusicRefusal] = TypeAdapter(MusicPage | MusicRefusal)


def require_music_hub(access: NurseryAccess) -> Hub:
    if not access.limits.is_music_allowed:
        raise ApiError(ErrorCode.MUSIC_LOCKED, "The owner's plan has isMusicAllowed=false.")
    hub = require_hub(access)
    if hub.platform is not HubPlatform.PHONE:
        raise ApiError(ErrorCode.MUSIC_NEEDS_PHONE, "Music needs a Hub with platform=phone.")
    return hub


async def fetch_music_page(context: AppContext, hub: Hub, query: MusicQuery) -> MusicPage:
    socket_id = require_hub_socket_id(hub, context.now())
    timeout_sec = context.settings.command_timeout_sec
    try:
        ack = await context.gateway.call(socket_id, "music:list", query, timeout_sec)
        reply = _REPLY_ADAPTER.validate_python(ack)
    except TimeoutError:
        raise ApiError(
            ErrorCode.HUB_UNREACHABLE, f"Hub {hub.id} did not answer within {timeout_sec} s."
        ) from None
    except ValidationError:
        raise ApiError(ErrorCode.MUSIC_UNAVAILABLE, f"Hub {hub.id} sent an invalid page.") from None
    if isinstance(reply, MusicRefusal):
        raise ApiError(reply.error_code, f"Hub {hub.id} refused with code '{reply.error_code}'.")
    return reply
