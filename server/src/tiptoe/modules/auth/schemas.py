from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from tiptoe.core.schemas import Schema
from tiptoe.core.text import EmailAddress, normalize_code
from tiptoe.modules.entitlements.schemas import Plan
from tiptoe.modules.hubs.schemas import HubPlatform


class EmailCodeRequest(Schema):
    email: EmailAddress


class EmailCodeVerification(Schema):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code)]


class DeviceSignIn(Schema):
    platform: HubPlatform


class UserProfile(Schema):
    id: UUID
    email: str
    display_name: str
    created_at: datetime


class Account(UserProfile):
    plan: Plan


class UserSession(Schema):
    token: str
    user: UserProfile


class HubSession(Schema):
    token: str
    hub_id: UUID


class ExtensionSession(Schema):
    token: str
    server_time: datetime
