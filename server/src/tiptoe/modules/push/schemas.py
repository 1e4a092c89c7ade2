from pydantic import Field

from tiptoe.core.schemas import Schema


class DeviceTokenRegistration(Schema):
    token: str = Field(pattern=r"^[0-9a-fA-F]{32,400}$", description="The APNs device token.")


class DeviceTokenReceipt(Schema):
    is_push_configured: bool = Field(description="False when the server has no APNs key.")
