from tiptoe.core.schemas import Schema
from tiptoe.core.text import Name


class AccountUpdate(Schema):
    display_name: Name
