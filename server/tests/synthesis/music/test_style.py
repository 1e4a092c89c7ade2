from random import Random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tiptoe.synthesis.music.instruments import INSTRUMENTS
from tiptoe.synthesis.music.lexicon import THEMES, find_mentions
from tiptoe.synthesis.music.style import MAX_TEMPO_BPM, MIN_TEMPO_BPM, choose_style


def choose_styles(mood):
    return [choose_style(mood, Random(seed)) for seed in range(30)]


def test_sleepy_mood_is_always_slower_than_a_playful_one():
    sleepy = [style.tempo_bpm for style in choose_styles("sleepy")]
    playful = [style.tempo_bpm for style in choose_styles("playful")]

    assert max(sleepy) + 10 < min(playful)


def test_deep_mood_is_always_lower_than_a_delicate_one():
    deep = [style.melody_pitch for style in choose_styles("deep harp")]
    delicate = [style.melody_pitch for style in choose_styles("delicate harp")]

    assert max(deep) + 5 < min(delicate)


@pytest.mark.parametrize(
    ("mood", "expected"),
    [
        ("a little wistful", "minor"),
        ("happy baby", "major"),
        ("floating on clouds", "lydian"),
        ("zen temple", "pentatonic"),
    ],
)
def test_mood_selects_the_mode(mood, expected):
    assert {style.mode for style in choose_styles(mood)} == {expected}


@pytest.mark.parametrize(
    ("mood", "expected"),
    [
        ("twinkling stars", "music-box"),
        ("twinkling stars on a guitar", "guitar"),
        ("Music-Box, please", "music-box"),
        ("BOITE A MUSIQUE", "music-box"),
        ("a thumb piano", "kalimba"),
        ("やさしいピアノ", "piano"),
        ("🎸🎸🎸🎸🎸", "guitar"),
    ],
)
def test_mood_selects_the_lead_instrument(mood, expected):
    assert {style.lead.id for style in choose_styles(mood)} == {expected}


def test_second_named_instrument_accompanies():
    assert {style.accompanist.id for style in choose_styles("piano and kalimba")} == {"kalimba"}


def test_negated_instrument_never_plays():
    styles = choose_styles("ocean waves, no harp")

    assert "harp" not in {part.id for style in styles for part in (style.lead, style.accompanist)}


def test_negating_every_instrument_still_gives_a_lead():
    mood = "no harp or piano or guitar or kalimba or bells or music box"

    assert choose_style(mood, Random(0)).lead.id in INSTRUMENTS


def test_unknown_words_draw_on_every_instrument():
    assert {style.lead.id for style in choose_styles("qwerty")} == set(INSTRUMENTS)


@pytest.mark.parametrize(
    ("mood", "expected"),
    [
        ("Soft RAIN on the roof", "rain"),
        ("  ｒａｉｎ\n", "rain"),
        ("lluvia suave", "rain"),
        ("тихий дождь", "rain"),
        ("YAĞMUR sesi", "rain"),
        ("下雨的夜晚", "rain"),
        ("हल्की बारिश", "rain"),
        ("صوت المطر", "rain"),
        ("sleep🌧️", "rain"),
        ("l’océan", "ocean"),
        ("dormir no mar", "ocean"),
        ("파도 소리", "ocean"),
        ("la foret", "birds"),
        ("no rain, just waves", "ocean"),
        ("no piano but rain", "rain"),
        ("no piano, rain please", "rain"),
        ("no more tears in the rain", "rain"),
    ],
)
def test_nature_words_select_a_bed(mood, expected):
    assert choose_style(mood, Random(0)).bed == expected


@pytest.mark.parametrize(
    "mood",
    [
        "soft piano",
        "a rainbow over the train window",
        "no rain",
        "without any rain",
        "I don’t want the sound of rain",
        "no rain or birds",
        "no rain, birds or waves",
        "a forest without birds",
        "sin lluvia",
        "pas de pluie",
        "kein Regen",
        "без дождя",
        "不要下雨",
        "雨なし",
    ],
)
def test_absent_or_negated_nature_words_select_no_bed(mood):
    assert choose_style(mood, Random(0)).bed is None


def test_title_follows_the_theme():
    first_words = {style.title.split()[0] for style in choose_styles("first snow")}

    assert first_words == {"Snowflake", "Winter"}


@settings(derandomize=True, deadline=None)
@given(st.text(max_size=200))
def test_any_text_gives_a_short_title(mood):
    assert 5 <= len(choose_style(mood, Random(0)).title) <= 30


@pytest.mark.parametrize("mood", ["slow sad rain ocean moon zen", "fast happy dance"])
def test_tempo_stays_in_the_lullaby_range(mood):
    assert all(MIN_TEMPO_BPM <= style.tempo_bpm <= MAX_TEMPO_BPM for style in choose_styles(mood))


def test_lexicon_names_only_known_instruments():
    assert {theme.instrument for theme in THEMES} - {None} == set(INSTRUMENTS)


def test_every_lexicon_term_finds_its_own_theme():
    shadowed_terms = [
        term
        for theme in THEMES
        for term in theme.terms.split()
        if [mention.theme for mention in find_mentions(term.replace("_", " "))] != [theme]
    ]

    assert shadowed_terms == []
