from datetime import timedelta

from fastapi import APIRouter

from tiptoe.context import ContextDep
from tiptoe.modules.auth.dependencies import PrincipalDep, UserIdDep
from tiptoe.modules.push import service
from tiptoe.modules.push.schemas import DeviceTokenReceipt, DeviceTokenRegistration
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit

REGISTRATIONS_PER_USER = RateLimit("device-tokens-per-user", 60, timedelta(minutes=1))

router = APIRouter(prefix="/push", tags=["push"])


@router.put("/device-token")
async def register_device_token(
    context: ContextDep, user_id: UserIdDep, principal: PrincipalDep, body: DeviceTokenRegistration
) -> DeviceTokenReceipt:
    await enforce_rate_limit(context, REGISTRATIONS_PER_USER, user_id)
    async with context.database.begin() as db:
        await service.store_device_token(db, principal.session_id, body.token.lower())
    return DeviceTokenReceipt(is_push_configured=context.adapters.apns is not None)
