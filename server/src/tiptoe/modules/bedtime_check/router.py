from datetime import timedelta

from fastapi import APIRouter

from tiptoe.context import ContextDep
from tiptoe.modules.bedtime_check.schemas import BedtimeReport
from tiptoe.modules.bedtime_check.service import fetch_bedtime_report
from tiptoe.modules.nurseries.dependencies import MemberDep
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit

CHECKS_PER_USER = RateLimit("bedtime-checks-per-user", 30, timedelta(minutes=1))

router = APIRouter(tags=["bedtime-check"])


@router.post("/nurseries/{nurseryId}/bedtime-check")
async def run_bedtime_check(context: ContextDep, access: MemberDep) -> BedtimeReport:
    """The Hub makes no sound and changes no state."""
    await enforce_rate_limit(context, CHECKS_PER_USER, access.user_id)
    return await fetch_bedtime_report(context, access)
