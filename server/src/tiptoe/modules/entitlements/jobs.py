from tiptoe.context import AppContext
from tiptoe.modules.entitlements.service import downgrade_lapsed_entitlements
from tiptoe.modules.nurseries.publisher import publish_plan_change
from tiptoe.scheduler import Job


async def announce_lapsed_plans(context: AppContext) -> None:
    """Access checks read the expiry themselves; this tells Hubs and Remotes the new limits."""
    async with context.database.connect() as db:
        user_ids = await downgrade_lapsed_entitlements(db, context.now())
    await publish_plan_change(context, *user_ids)


JOBS = [Job(announce_lapsed_plans, interval_sec=30)]
