from datetime import timedelta

from fastapi import APIRouter

from tiptoe.adapters.identity import IdentityProvider
from tiptoe.context import ContextDep
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.core.principal import SessionKind
from tiptoe.modules.auth.schemas import UserProfile, UserSession
from tiptoe.modules.auth.service import create_session
from tiptoe.modules.auth.tokens import encode_token
from tiptoe.modules.platform_auth import service
from tiptoe.modules.platform_auth.apple_grants import store_apple_grant
from tiptoe.modules.platform_auth.schemas import PlatformSignIn, SignInNonce
from tiptoe.modules.rate_limits.dependencies import limit_by_address
from tiptoe.modules.rate_limits.service import RateLimit

NONCES_PER_ADDRESS = RateLimit("nonces-per-address", 60, timedelta(hours=1))
ID_TOKENS_PER_ADDRESS = RateLimit("id-tokens-per-address", 60, timedelta(hours=1))

router = APIRouter(tags=["auth"])


@router.post("/auth/platform/nonce", dependencies=[limit_by_address(NONCES_PER_ADDRESS)])
async def create_sign_in_nonce(context: ContextDep) -> SignInNonce:
    """The app passes the nonce to Apple or Google. It allows one sign-in within 10 minutes."""
    async with context.database.connect() as db:
        return SignInNonce(nonce=await service.issue_nonce(db, context.now()))


@router.post("/auth/platform", dependencies=[limit_by_address(ID_TOKENS_PER_ADDRESS)])
async def sign_in_with_platform(context: ContextDep, body: PlatformSignIn) -> UserSession:
    verifier = context.adapters.identity_verifiers.get(body.provider)
    if verifier is None:
        raise ApiError(
            ErrorCode.PLATFORM_NOT_CONFIGURED,
            f"The server has no settings for the provider '{body.provider}'.",
        )
    identity = await verifier.verify_token(body.id_token)
    now = context.now()
    async with context.database.begin() as db:
        await service.consume_nonce(db, identity.nonce, now)
        user = await service.get_or_link_user(db, body.provider, identity, body.display_name, now)
        session_id = create_session(db, SessionKind.USER, user.id, now)
    if body.provider is IdentityProvider.APPLE and body.authorization_code:
        await store_apple_grant(context, identity.subject, user.id, body.authorization_code)
    return UserSession(
        token=encode_token(session_id, context.settings.session_secret),
        user=UserProfile.model_validate(user),
    )
