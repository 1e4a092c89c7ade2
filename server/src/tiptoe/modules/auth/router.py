import logging
from datetime import timedelta

from fastapi import APIRouter, Request

from tiptoe.adapters.email import EmailDeliveryError, RecipientRefusedError
from tiptoe.context import ContextDep
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.network import get_address_key
from tiptoe.core.principal import SessionKind, require_kind
from tiptoe.modules.auth import email_codes, service
from tiptoe.modules.auth.dependencies import PrincipalDep, UserIdDep
from tiptoe.modules.auth.models import AuthSession, User
from tiptoe.modules.auth.schemas import (
    Account,
    DeviceSignIn,
    EmailCodeRequest,
    EmailCodeVerification,
    ExtensionSession,
    HubSession,
    UserProfile,
    UserSession,
)
from tiptoe.modules.auth.tokens import encode_token
from tiptoe.modules.entitlements.service import load_plan
from tiptoe.modules.hubs.service import create_hub, delete_hub
from tiptoe.modules.nurseries.publisher import publish_hub_change
from tiptoe.modules.rate_limits.dependencies import limit_by_address
from tiptoe.modules.rate_limits.service import RateLimit, enforce_rate_limit, refund_hit

logger = logging.getLogger(__name__)

CODES_PER_EMAIL = RateLimit("codes-per-email", 5, timedelta(minutes=15))
CODES_PER_ADDRESS = RateLimit("codes-per-address", 30, timedelta(hours=1))
ATTEMPTS_PER_EMAIL = RateLimit("attempts-per-email", 20, timedelta(hours=6))
ATTEMPTS_PER_ADDRESS = RateLimit("attempts-per-address", 60, timedelta(hours=1))
DEVICES_PER_ADDRESS = RateLimit("devices-per-address", 20, timedelta(hours=1))

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/email/request", status_code=204, dependencies=[limit_by_address(CODES_PER_ADDRESS)]
)
async def request_email_code(context: ContextDep, request: Request, body: EmailCodeRequest) -> None:
    await enforce_rate_limit(context, CODES_PER_EMAIL, body.email)
    code = email_codes.generate_code()
    subject, text = email_codes.format_code_email(code)
    try:
        await context.adapters.email_sender.send_email(body.email, subject, text)
    except EmailDeliveryError as error:
        logger.error("The sign-in email was not delivered: %s", error)
        await refund_hit(context, CODES_PER_EMAIL, body.email)
        if not isinstance(error, RecipientRefusedError):
            await refund_hit(context, CODES_PER_ADDRESS, get_address_key(request))
        raise ApiError(
            ErrorCode.EMAIL_DELIVERY_FAILED, "The SMTP server did not accept the message."
        ) from error
    # Stored last, so that a failed resend leaves the code that was delivered valid.
    async with context.database.connect() as db:
        secret = context.settings.session_secret
        await email_codes.store_code(db, body.email, code, secret, context.now())


@router.post("/auth/email/verify", dependencies=[limit_by_address(ATTEMPTS_PER_ADDRESS)])
async def verify_email_code(context: ContextDep, body: EmailCodeVerification) -> UserSession:
    await enforce_rate_limit(context, ATTEMPTS_PER_EMAIL, body.email)
    secret, now = context.settings.session_secret, context.now()
    async with context.database.connect() as db:
        await email_codes.count_attempt(db, body.email, now)
    async with context.database.begin() as db:
        await email_codes.consume_code(db, body.email, body.code, secret)
        user = await service.get_or_create_user(db, body.email, now)
        session_id = service.create_session(db, SessionKind.USER, user.id, now)
    return UserSession(
        token=encode_token(session_id, secret), user=UserProfile.model_validate(user)
    )


@router.post("/auth/device", dependencies=[limit_by_address(DEVICES_PER_ADDRESS)])
async def sign_in_device(context: ContextDep, body: DeviceSignIn) -> HubSession:
    async with context.database.begin() as db:
        hub = await create_hub(db, body.platform, context.now())
        session_id = service.create_session(db, SessionKind.HUB, hub.id, context.now())
    return HubSession(
        token=encode_token(session_id, context.settings.session_secret), hub_id=hub.id
    )


@router.post("/auth/extension")
async def create_extension_session(
    context: ContextDep, principal: PrincipalDep
) -> ExtensionSession:
    """Returns a token that only reads state and sends commands, until the caller signs out."""
    require_kind(principal.kind, {SessionKind.USER})
    async with context.database.begin() as db:
        session_id = await service.get_or_create_extension_session(
            db, principal.session_id, context.now()
        )
    return ExtensionSession(
        token=encode_token(session_id, context.settings.session_secret), server_time=context.now()
    )


@router.post("/auth/sign-out", status_code=204)
async def sign_out(context: ContextDep, principal: PrincipalDep) -> None:
    """Revokes the caller's session. A Hub also leaves its Nursery."""
    nursery_id = None
    async with context.database.begin() as db:
        socket_ids = await service.revoke_sessions(db, AuthSession.id == principal.session_id)
        if principal.kind is SessionKind.HUB:
            nursery_id = await delete_hub(db, principal.subject_id)
    await context.gateway.disconnect(socket_ids)
    if nursery_id:
        await publish_hub_change(context, nursery_id)


@router.get("/me")
async def get_account(context: ContextDep, user_id: UserIdDep) -> Account:
    async with context.database.connect() as db:
        profile = UserProfile.model_validate(await db.get_one(User, user_id))
        plan = await load_plan(db, user_id, context.now())
    return Account(**dict(profile), plan=plan)
