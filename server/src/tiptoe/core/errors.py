from enum import StrEnum
from typing import Self


class ErrorCode(StrEnum):
    """Machine-readable cause of a refusal."""

    http_status: int

    def __new__(cls, value: str, http_status: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.http_status = http_status
        return member

    INVALID_REQUEST = "invalidRequest", 422
    UNAUTHENTICATED = "unauthenticated", 401
    FORBIDDEN = "forbidden", 403
    NOT_FOUND = "notFound", 404
    METHOD_NOT_ALLOWED = "methodNotAllowed", 405
    PAYLOAD_TOO_LARGE = "payloadTooLarge", 413
    RATE_LIMITED = "rateLimited", 429
    INTERNAL_ERROR = "internalError", 500
    SERVICE_UNAVAILABLE = "serviceUnavailable", 503

    EMAIL_CODE_INVALID = "emailCodeInvalid", 400
    EMAIL_CODE_EXPIRED = "emailCodeExpired", 400
    EMAIL_CODE_ATTEMPTS_EXCEEDED = "emailCodeAttemptsExceeded", 400
    EMAIL_DELIVERY_FAILED = "emailDeliveryFailed", 502

    ID_TOKEN_INVALID = "idTokenInvalid", 400
    PLATFORM_EMAIL_UNVERIFIED = "platformEmailUnverified", 403
    PLATFORM_NOT_CONFIGURED = "platformNotConfigured", 503

    RECEIPT_INVALID = "receiptInvalid", 400
    PURCHASE_PENDING = "purchasePending", 409
    PURCHASE_OWNED_BY_ANOTHER_ACCOUNT = "purchaseOwnedByAnotherAccount", 409
    STORE_UNAVAILABLE = "storeUnavailable", 502
    STORE_NOT_CONFIGURED = "storeNotConfigured", 503

    NURSERY_NOT_FOUND = "nurseryNotFound", 404
    OWNER_REQUIRED = "ownerRequired", 403
    NURSERY_LIMIT_REACHED = "nurseryLimitReached", 403

    INVITE_INVALID = "inviteInvalid", 400
    INVITE_CODE_TAKEN = "inviteCodeTaken", 409
    INVITE_ALREADY_USED = "inviteAlreadyUsed", 409
    INVITE_LIMIT_REACHED = "inviteLimitReached", 409
    ALREADY_MEMBER = "alreadyMember", 409
    MEMBER_LIMIT_REACHED = "memberLimitReached", 409
    JOIN_LIMIT_REACHED = "joinLimitReached", 409
    OWNER_CANNOT_LEAVE = "ownerCannotLeave", 409

    PAIRING_CODE_INVALID = "pairingCodeInvalid", 400
    PAIRING_CODE_EXPIRED = "pairingCodeExpired", 400
    PAIRING_CODE_TAKEN = "pairingCodeTaken", 409
    PAIRING_CLAIM_PENDING = "pairingClaimPending", 409
    PAIRING_CLAIM_CLOSED = "pairingClaimClosed", 409
    HUB_ALREADY_PAIRED = "hubAlreadyPaired", 409

    HUB_NOT_PAIRED = "hubNotPaired", 409
    HUB_UNREACHABLE = "hubUnreachable", 504
    TIMER_LOCKED = "timerLocked", 403
    COMMAND_ID_CONFLICT = "commandIdConflict", 409
    COMMAND_EXPIRED = "commandExpired", 504
    NOTHING_PLAYING = "nothingPlaying", 409
    ADD_TIME_IN_ALL_NIGHT = "addTimeInAllNight", 409
    TIMER_LIMIT_REACHED = "timerLimitReached", 409
    SOUND_NOT_FOUND = "soundNotFound", 404
    PLAYBACK_FAILED = "playbackFailed", 409

    ROUTINE_NOT_FOUND = "routineNotFound", 404
    ROUTINE_LIMIT_REACHED = "routineLimitReached", 409

    MUSIC_LOCKED = "musicLocked", 403
    MUSIC_NEEDS_PHONE = "musicNeedsPhone", 409
    MUSIC_NOT_AUTHORIZED = "musicNotAuthorized", 409
    MUSIC_UNAVAILABLE = "musicUnavailable", 409

    NO_CREDITS = "noCredits", 402
    SOUND_LIMIT_REACHED = "soundLimitReached", 409


ErrorDetails = dict[str, str | int]


class ApiError(Exception):
    """A refusal that reaches the client as `{code, message, details}`."""

    def __init__(self, code: ErrorCode, message: str, details: ErrorDetails | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}
