from tiptoe.context import AppContext
from tiptoe.core.principal import SessionKind
from tiptoe.modules.connections import service
from tiptoe.scheduler import Job
from tiptoe.socket_events import MESSAGE_WINDOW_SEC


async def recheck_connections(context: AppContext) -> None:
    """Disconnects sockets whose registration or rooms are out of date.

    Revocations and room changes normally arrive at once, but are lost while Redis is down, and a
    crash of PostgreSQL can lose a registration. A client that is still entitled reconnects.
    """
    connections = context.gateway.list_established_connections()
    if not connections:
        return
    remotes = [each for each in connections if each.principal.kind is SessionKind.USER]
    async with context.database.connect() as db:
        unregistered = await service.find_unregistered_sockets(
            db, [connection.socket_id for connection in connections]
        )
        expected_rooms = await service.load_nursery_ids_by_user(
            db, {remote.principal.subject_id for remote in remotes}
        )
    outdated = {
        remote.socket_id
        for remote in remotes
        if context.gateway.get_nursery_ids(remote.socket_id)
        != expected_rooms[remote.principal.subject_id]
    }
    await context.gateway.disconnect(unregistered | outdated)


async def reset_message_counts(context: AppContext) -> None:
    for connection in context.gateway.connections.values():
        connection.message_count = 0


async def prune_ack_callbacks(context: AppContext) -> None:
    context.gateway.prune_callbacks()


async def close_unauthenticated_sockets(context: AppContext) -> None:
    await context.gateway.close_unauthenticated_transports()


JOBS = [
    Job(close_unauthenticated_sockets, interval_sec=10, is_exclusive=False),
    Job(recheck_connections, interval_sec=15, is_exclusive=False),
    Job(reset_message_counts, interval_sec=MESSAGE_WINDOW_SEC, is_exclusive=False),
    Job(prune_ack_callbacks, interval_sec=60, is_exclusive=False),
]
