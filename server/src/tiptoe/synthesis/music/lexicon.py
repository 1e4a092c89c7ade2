"""Finds the themes and instruments of lexicon.toml in free text."""

import tomllib
import unicodedata
from dataclasses import dataclass
from importlib.resources import files
from typing import Literal, TypeAlias

import regex
from pydantic import BaseModel, ConfigDict

from tiptoe.synthesis.music.modes import ModeName

BedName: TypeAlias = Literal[
    "rain", "ocean", "stream", "birds", "crickets", "wind", "campfire", "heartbeat"
]

# Accents, Arabic vowel marks and the emoji variation selector.
_IGNORED_MARKS = regex.compile("[\u0300-\u036f\u064b-\u0655\ufe0f]")
_FIRST_UNSPACED_CHARACTER = "\u2000"
# `re` expands this range at each use, which takes seconds for the whole lexicon; `regex` does not.
_WORD_CHARACTER = r"[^\W\u2000-\U0010ffff]"


class Theme(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    terms: str
    tempo: int = 0
    register_shift: int = 0
    mode: ModeName | None = None
    beats_per_bar: Literal[3, 4] | None = None
    instrument: str | None = None
    is_instrument_name: bool = False
    bed: BedName | None = None
    title_words: tuple[str, ...] = ()


@dataclass(frozen=True)
class Mention:
    theme: Theme
    is_negated: bool


def _normalize_text(text: str) -> str:
    unmarked = _IGNORED_MARKS.sub("", unicodedata.normalize("NFKD", text).casefold())
    unified = unmarked.replace("\u2019", "'").replace("\u0131", "i").replace("-", " ")
    return " ".join(unicodedata.normalize("NFC", unified).split())


def _create_term_pattern(term: str) -> str:
    pattern = regex.escape(term.replace("_", " ")).replace(r"\*", f"{_WORD_CHARACTER}*")
    if term[0] >= _FIRST_UNSPACED_CHARACTER or not term[0].isalpha():
        return pattern
    end = "" if term.endswith("'") else f"(?!{_WORD_CHARACTER})"
    return f"(?<!{_WORD_CHARACTER}){pattern}{end}"


def _create_terms_pattern(terms: str) -> str:
    longest_first = sorted(_normalize_text(terms).split(), key=len, reverse=True)
    return f"(?:{'|'.join(map(_create_term_pattern, longest_first))})"


_LEXICON = tomllib.loads(files(__package__).joinpath("lexicon.toml").read_text(encoding="utf-8"))

THEMES = (
    *(
        Theme(terms=terms, instrument=instrument_id, is_instrument_name=True)
        for instrument_id, terms in _LEXICON["instruments"].items()
    ),
    *map(Theme.model_validate, _LEXICON["themes"]),
)

# Group number n + 1 matches THEMES[n].
_THEME_PATTERN = regex.compile(
    "|".join(f"({_create_terms_pattern(theme.terms)})" for theme in THEMES)
)
_NEGATION = {name: _create_terms_pattern(terms) for name, terms in _LEXICON["negation"].items()}
_FILLERS = f"(?: ?{_NEGATION['fillers']})* ?"
_NEGATION_BEFORE = regex.compile(f"{_NEGATION['before']}{_FILLERS}$")
_NEGATION_AFTER = regex.compile(f"{_FILLERS}{_NEGATION['after']}")
_CONNECTIVE = regex.compile(
    f",?{_FILLERS}(?:{_NEGATION['conjunctions']}|{_NEGATION['disjunctions']}){_FILLERS}"
)
_DISJUNCTION = regex.compile(f",? ?{_NEGATION['disjunctions']}")


def _continues_list(preceding: str, following: str) -> bool:
    """A comma continues the list in "no rain, birds or waves", but not in "no rain, piano"."""
    if preceding.strip() == ",":
        return bool(_DISJUNCTION.match(following))
    return bool(_CONNECTIVE.fullmatch(preceding))


def find_mentions(text: str) -> list[Mention]:
    """Return the themes in text, in order. "No rain or birds" negates both of its themes."""
    normalized = _normalize_text(text)
    mentions = []
    previous_end, is_negated = 0, False
    for match in _THEME_PATTERN.finditer(normalized):
        preceding, following = normalized[previous_end : match.start()], normalized[match.end() :]
        is_negated = bool(
            (is_negated and _continues_list(preceding, following))
            or _NEGATION_BEFORE.search(preceding)
            or _NEGATION_AFTER.match(following)
        )
        theme = next(theme for theme, group in zip(THEMES, match.groups(), strict=True) if group)
        mentions.append(Mention(theme, is_negated))
        previous_end = match.end()
    return mentions
