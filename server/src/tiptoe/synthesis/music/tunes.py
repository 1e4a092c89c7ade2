"""Public-domain and original melodies, with our own harmony. Credits are in docs/sounds.md."""

from tiptoe.synthesis.music.notation import parse_tune

BRAHMS_LULLABY = parse_tune(
    """
    E4:0.5 E4:0.5 | [C] G4:1.5 E4:0.5 E4:1 | G4:2 E4:0.5 G4:0.5 | C5:1 B4:1.5 A4:0.5 |
    [G7] A4:1 G4:1 D4:0.5 E4:0.5 | F4:1 D4:1 D4:0.5 E4:0.5 | F4:2 D4:0.5 F4:0.5 |
    B4:0.5 A4:0.5 G4:1 B4:1 | [C] C5:2 C4:0.5 C4:0.5 |
    [F] C5:2 A4:0.5 F4:0.5 | [C] G4:2 E4:0.5 C4:0.5 | [G7] F4:1 G4:1 A4:1 |
    [C] G4:2 C4:0.5 C4:0.5 | [F] C5:2 A4:0.5 F4:0.5 | [C] G4:2 E4:0.5 C4:0.5 |
    [Dm] F4:1 [G7] E4:1 D4:1 | [C] C4:2
    """,
    beats_per_bar=3,
)

TWINKLE_TWINKLE = parse_tune(
    """
    [C] C4:1 C4:1 G4:1 G4:1 | [F] A4:1 A4:1 [C] G4:2 | [Dm] F4:1 F4:1 [Am] E4:1 E4:1 |
    [G] D4:1 D4:1 [C] C4:2 | G4:1 G4:1 [F] F4:1 F4:1 | [C] E4:1 E4:1 [G] D4:2 |
    [Em] G4:1 G4:1 [Dm] F4:1 F4:1 | [C] E4:1 E4:1 [G] D4:2 | [C] C4:1 C4:1 G4:1 G4:1 |
    [F] A4:1 A4:1 [C] G4:2 | [Dm] F4:1 F4:1 [Am] E4:1 E4:1 | [Dm] D4:1 [G7] D4:1 [C] C4:2
    """,
    beats_per_bar=4,
)

ROCK_A_BYE_BABY = parse_tune(
    """
    [F] A3:1.5 C4:0.5 A4:1 | G4:2 F4:1 | A3:1.5 C4:0.5 F4:1 | [C] E4:3 |
    [C7] Bb3:1.5 C4:0.5 Bb4:1 | [F] A4:2 G4:1 | [Gm] G4:1 F4:1 D4:1 | [C] C4:3 |
    [F] A3:1.5 C4:0.5 A4:1 | G4:2 F4:1 | A3:1.5 C4:0.5 F4:1 | [C] E4:2 D4:1 |
    [F] C4:1.5 F4:0.5 Bb4:1 | [Dm] A4:2 F4:1 | [Gm] G4:1 D4:1 [C7] E4:1 | [F] F4:3
    """,
    beats_per_bar=3,
)

ALL_THROUGH_THE_NIGHT = parse_tune(
    """
    [G] G4:1.5 F#4:0.5 [Em] E4:1 G4:1 | [Am] A4:1.5 G4:0.5 [D] F#4:1 D4:1 |
    [C] E4:2 [D7] F#4:1.5 F#4:0.5 | [G] G4:4 |
    G4:1.5 F#4:0.5 [Em] E4:1 G4:1 | [A7] A4:1.5 G4:0.5 [D] F#4:1 D4:1 |
    [C] E4:2 [D7] F#4:1.5 F#4:0.5 | [G] G4:4 |
    [C] C5:1 B4:1 C5:1 D5:1 | [Am] E5:1.5 D5:0.5 C5:1 B4:1 |
    [C] C5:1 B4:1 [Am] A4:1 G4:1 | [G] B4:1.5 A4:0.5 [D] G4:1 F#4:1 |
    [G] G4:1.5 F#4:0.5 [Em] E4:1 G4:1 | [Am] A4:1.5 G4:0.5 [D] F#4:1 D4:1 |
    [C] E4:2 [D7] F#4:1.5 F#4:0.5 | [G] G4:4
    """,
    beats_per_bar=4,
)

FRERE_JACQUES = parse_tune(
    """
    [F] F4:1 G4:1 A4:1 F4:1 | [Dm] F4:1 G4:1 A4:1 F4:1 |
    [F] A4:1 [Bb] Bb4:1 [F] C5:2 | [Dm] A4:1 [Gm] Bb4:1 [C] C5:2 |
    [F] C5:0.5 D5:0.5 C5:0.5 Bb4:0.5 A4:1 F4:1 | [Am] C5:0.5 D5:0.5 C5:0.5 Bb4:0.5 [Dm] A4:1 F4:1 |
    [Bb] F4:1 [C] C4:1 [Dm] F4:2 | [Bb] F4:1 [C] C4:1 [F] F4:2
    """,
    beats_per_bar=4,
)

AU_CLAIR_DE_LA_LUNE = parse_tune(
    """
    [G] G4:1 G4:1 G4:1 A4:1 | B4:2 [D] A4:2 | [Em] G4:1 B4:1 [D] A4:1 A4:1 | [G] G4:4 |
    G4:1 G4:1 [Em] G4:1 A4:1 | [G] B4:2 [D] A4:2 | [Em] G4:1 B4:1 [D7] A4:1 A4:1 | [G] G4:4 |
    [Am] A4:1 A4:1 A4:1 A4:1 | [C] E4:2 [Am] E4:2 | [A7] A4:1 G4:1 F#4:1 E4:1 | [D] D4:4 |
    [G] G4:1 G4:1 G4:1 A4:1 | B4:2 [D] A4:2 | [Em] G4:1 B4:1 [Am] A4:1 [D7] A4:1 | [G] G4:4
    """,
    beats_per_bar=4,
)

HUSH_LITTLE_BABY = parse_tune(
    """
    [C] G3:1 E4:0.5 E4:0.5 E4:1 F4:1 | [G] E4:1 D4:0.5 D4:0.5 D4:2 |
    [G7] G3:0.5 G3:0.5 D4:0.5 D4:0.5 D4:1 D4:0.5 E4:0.5 | [C] D4:1 C4:1 C4:2 |
    G3:1 E4:1 [Am] E4:1 F4:1 | [Dm] E4:1 D4:1 D4:2 |
    [G7] G3:0.5 G3:0.5 D4:0.5 D4:0.5 D4:1 D4:0.5 E4:0.5 | [C] D4:1 C4:1 C4:2
    """,
    beats_per_bar=4,
)

SCHLAF_KINDLEIN_SCHLAF = parse_tune(
    """
    [F] A4:2 [C7] G4:1 G4:1 | [F] F4:3 F4:0.5 A4:0.5 | C5:1 C5:1 [C7] Bb4:1 Bb4:1 | [F] A4:3 A4:1 |
    [Gm] Bb4:1 Bb4:1 [C] G4:1 G4:1 | [F] C5:1 C5:1 [Dm] A4:1 A4:1 |
    [Gm] Bb4:1 Bb4:1 [C] G4:1 G4:1 | [F] C5:1 C5:1 [Dm] A4:2 |
    [Gm] Bb4:2 [C7] G4:1 G4:1 | [F] F4:4
    """,
    beats_per_bar=4,
)

SILENT_NIGHT = parse_tune(
    """
    [C] G4:1.5 A4:0.5 G4:1 | E4:3 | G4:1.5 A4:0.5 G4:1 | E4:3 |
    [G] D5:2 D5:1 | [G7] B4:3 | [C] C5:2 C5:1 | G4:3 |
    [F] A4:2 A4:1 | C5:1.5 B4:0.5 A4:1 | [C] G4:1.5 A4:0.5 G4:1 | E4:3 |
    [F] A4:2 A4:1 | C5:1.5 B4:0.5 A4:1 | [C] G4:1.5 A4:0.5 G4:1 | E4:3 |
    [G] D5:2 D5:1 | [G7] F5:1.5 D5:0.5 B4:1 | [C] C5:3 | [Am] E5:3 |
    [C] C5:1 G4:1 E4:1 | [G7] G4:1.5 F4:0.5 D4:1 | [C] C4:3 | R:3
    """,
    beats_per_bar=3,
)

THE_MOON_HAS_RISEN = parse_tune(
    """
    F4:1 | [C] G4:1 [F] F4:1 [Bb] Bb4:1 [F] A4:1 | [C] G4:2 [F] F4:1 A4:1 |
    [Dm] A4:1 A4:1 [Bb] D5:1 [F] C5:1 | [Gm] Bb4:2 [F] A4:1 A4:1 |
    [Dm] A4:1 A4:1 [Bb] Bb4:1 [F] A4:1 | [C] G4:3 F4:1 |
    G4:1 [F] F4:1 [Bb] Bb4:1 [F] A4:1 | [C] G4:2 [Dm] F4:1 A4:1 |
    A4:1 A4:1 [Bb] D5:1 [F] C5:1 | [C7] Bb4:2 [F] A4:1 A4:1 |
    [Dm] A4:1 A4:1 [Gm] Bb4:1 [F] A4:1 | [Gm] G4:1 [C7] G4:1 [F] F4:2 | R:3
    """,
    beats_per_bar=4,
)

LITTLE_SANDMAN = parse_tune(
    """
    D4:1 | [G] G4:1.5 A4:0.5 B4:1 A4:1 | G4:2 [D] F#4:1 [G] G4:1 |
    [Am] A4:0.5 B4:0.5 C5:1 [G] B4:0.5 A4:0.5 G4:1 | [D] A4:3 D4:1 |
    [G] G4:1.5 A4:0.5 B4:1 A4:1 | [Em] G4:2 [D] F#4:1 [G] G4:1 |
    [Am] A4:0.5 B4:0.5 C5:1 [G] B4:0.5 A4:0.5 G4:1 | [D] A4:3 B4:0.5 C5:0.5 |
    [G] D5:1 B4:1 C5:1 D5:1 | [C] E5:1.5 D5:0.5 C5:1 A4:0.5 B4:0.5 |
    [Am] C5:1 C5:1 [G] B4:1 D5:1 | [D] A4:4 | [G] D5:1.5 B4:0.5 [D] A4:2 |
    [Em] B4:1.5 A4:0.5 G4:0.5 A4:0.5 B4:0.5 C5:0.5 | [G] D5:1 G4:0.5 A4:0.5 B4:1 [D7] A4:1 |
    [G] G4:3
    """,
    beats_per_bar=4,
)

GREENSLEEVES = parse_tune(
    """
    A4:1 | [Am] C5:2 D5:1 | E5:1.5 F5:0.5 E5:1 | [G] D5:2 B4:1 | [Em] G4:1.5 A4:0.5 B4:1 |
    [F] C5:2 A4:1 | A4:1.5 G#4:0.5 A4:1 | [E] B4:2 G#4:1 | E4:2 A4:1 |
    [Am] C5:2 D5:1 | E5:1.5 F5:0.5 E5:1 | [G] D5:2 B4:1 | [Em] G4:1.5 A4:0.5 B4:1 |
    [Am] C5:1.5 B4:0.5 A4:1 | [E] G#4:1.5 F#4:0.5 G#4:1 | [Am] A4:3 | A4:3 |
    [C] G5:3 | G5:1.5 F#5:0.5 E5:1 | [G] D5:2 B4:1 | [Em] G4:1.5 A4:0.5 B4:1 |
    [F] C5:2 A4:1 | A4:1.5 G#4:0.5 A4:1 | [E] B4:2 G#4:1 | E4:3 |
    [C] G5:3 | G5:1.5 F#5:0.5 E5:1 | [G] D5:2 B4:1 | [Em] G4:1.5 A4:0.5 B4:1 |
    [Am] C5:1.5 B4:0.5 A4:1 | [E] G#4:1.5 F#4:0.5 G#4:1 | [Am] A4:3 | A4:2
    """,
    beats_per_bar=3,
)

PAPER_BOATS = parse_tune(
    """
    [C] E4:1 G4:0.5 A4:0.5 G4:2 | [Am] E4:1 D4:0.5 E4:0.5 C4:2 | [F] A4:1 C5:1 A4:1 G4:1 |
    [G] E4:1 D4:3 | [C] E4:1 G4:0.5 A4:0.5 G4:2 | [Am] E4:1 G4:0.5 A4:0.5 C5:2 |
    [F] A4:1 G4:1 [G] E4:1 D4:1 | [C] C4:4 |
    [F] A4:1.5 G4:0.5 A4:1 C5:1 | [G] D5:2 C5:1 A4:1 | [Em] G4:1.5 E4:0.5 G4:1 A4:1 | [G] G4:4 |
    [C] E4:1 G4:0.5 A4:0.5 G4:2 | [Am] E4:1 D4:0.5 E4:0.5 C4:2 |
    [Dm] D4:1 A4:1 [G] G4:1 D4:1 | [C] C4:4
    """,
    beats_per_bar=4,
)

NIGHT_LIGHT_WALTZ = parse_tune(
    """
    [C] G4:2 E4:1 | [Em] B4:2 G4:1 | [F] A4:1.5 G4:0.5 F4:1 | [C] G4:3 |
    [Dm] F4:2 D4:1 | [Am] A4:2 E4:1 | [Dm] F4:1.5 E4:0.5 D4:1 | [G] D4:3 |
    [C] G4:2 E4:1 | [Em] B4:2 G4:1 | [F] A4:1.5 B4:0.5 C5:1 | [Fm] C5:2 Ab4:1 |
    [C] G4:2 E4:1 | [Dm] F4:1.5 E4:0.5 D4:1 | [G7] D4:1 E4:1 D4:1 | [C] C4:3
    """,
    beats_per_bar=3,
)

FIRST_SNOW = parse_tune(
    """
    [Am] E5:2 C5:1 B4:1 | [F] A4:3 C5:1 | [C] E5:2 D5:1 C5:1 | [G] B4:4 |
    [Am] E5:2 C5:1 B4:1 | [F] A4:3 C5:1 | [Dm] D5:2 [Em] B4:1 G4:1 | [Am] A4:4 |
    [F] C5:1 F5:2 E5:1 | [C] E5:1 G5:2 E5:1 | [Dm] F5:1.5 E5:0.5 D5:1 A4:1 | [Em] B4:4 |
    [Am] E5:2 C5:1 B4:1 | [F] A4:3 C5:1 | [Dm] D5:2 [G] C5:1 B4:1 | [C] C5:4
    """,
    beats_per_bar=4,
)

DRIFTING_CLOUDS = parse_tune(
    """
    [C] E4:1 G4:1 C5:1 | [D] A4:2 F#4:1 | [C] G4:1.5 A4:0.5 G4:1 | [D] D4:3 |
    [C] E4:1 G4:1 C5:1 | [D] D5:2 A4:1 | [Em] B4:1.5 A4:0.5 G4:1 | [D] A4:3 |
    [Am] C5:1 B4:1 A4:1 | [Em] B4:2 G4:1 | [Am] A4:1.5 G4:0.5 E4:1 | [D] F#4:3 |
    [C] E4:1 G4:1 C5:1 | [D] A4:2 F#4:1 | [G] G4:1.5 E4:0.5 D4:1 | [C] C4:3
    """,
    beats_per_bar=3,
)
