from datetime import datetime
from uuid import UUID

from tiptoe.core.schemas import Schema
from tiptoe.modules.nurseries.schemas import Role


class Member(Schema):
    user_id: UUID
    display_name: str
    email: str
    role: Role
    joined_at: datetime
