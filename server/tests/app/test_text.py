import pytest
from pydantic import TypeAdapter, ValidationError

from tiptoe.core.text import EmailAddress, Name, normalize_code

validate_name = TypeAdapter(Name).validate_python
validate_email = TypeAdapter(EmailAddress).validate_python

FAMILY_EMOJI = "👨‍👩‍👧‍👦"


@pytest.mark.parametrize(
    "typed", ["123 456", "123-456", "１２３４５６", "١٢٣٤٥٦", "۱۲۳۴۵۶", "\u200e123\u00a0456\n"]
)
def test_typed_code_equals_clean_form(typed):
    assert normalize_code(typed) == "123456"


def test_letters_of_code_are_uppercased():
    assert normalize_code("abcd–efgh") == "ABCDEFGH"


@pytest.mark.parametrize(
    "typed", [" Parent@Example.com ", "ｐａｒｅｎｔ＠example.com", "\u200bparent@example.com\u00a0"]
)
def test_typed_email_equals_clean_form(typed):
    assert validate_email(typed) == "parent@example.com"


@pytest.mark.parametrize(
    "typed", ["parent", "parent@", "parent\u0000@example.com", "a@b.com\nBcc: c@d.com"]
)
def test_malformed_email_is_refused(typed):
    with pytest.raises(ValidationError):
        validate_email(typed)


@pytest.mark.parametrize("character", ["a", "é", FAMILY_EMOJI, "🇳🇿", "👍🏽"])
def test_name_may_have_30_perceived_characters(character):
    assert validate_name(character * 30) == character * 30


def test_name_is_trimmed_and_composed():
    assert validate_name("  Zoe\u0308 ") == "Zoë"


def test_whitespace_inside_a_name_becomes_one_space():
    assert validate_name("Nursery\t\nA") == "Nursery A"


@pytest.mark.parametrize("name", ["", "   ", "\u200b", "a" * 31, FAMILY_EMOJI * 31])
def test_name_outside_length_range_is_refused(name):
    with pytest.raises(ValidationError, match="1 to 30 characters"):
        validate_name(name)


@pytest.mark.parametrize("name", ["a\u0000b", "a\u001bb"])
def test_name_with_control_character_is_refused(name):
    with pytest.raises(ValidationError, match="control characters"):
        validate_name(name)
