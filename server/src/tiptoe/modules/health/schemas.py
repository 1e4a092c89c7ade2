from typing import Literal

from tiptoe.core.schemas import Schema


class Health(Schema):
    status: Literal["ok"]
