"""The sounds that ship inside the app."""

from tiptoe.synthesis.loops import body, noise, water, wildlife
from tiptoe.synthesis.music.lullabies import BUNDLED_LULLABIES
from tiptoe.synthesis.recipe import SoundRecipe, define_loop, define_lullaby

BUNDLED_LOOPS: tuple[SoundRecipe, ...] = (
    define_loop("white-noise", "White noise", "A steady hush", "noise", noise.render_white_noise),
    define_loop("ocean-waves", "Ocean waves", "Slow swells", "nature", water.render_ocean_waves),
    define_loop("night-rain", "Night rain", "Soft and steady", "nature", water.render_night_rain),
    define_loop(
        "forest-birds", "Forest birds", "Distant song", "nature", wildlife.render_forest_birds
    ),
    define_loop("heartbeat", "Heartbeat", "A resting pulse", "comfort", body.render_heartbeat),
)

BUNDLED_SOUNDS = (*BUNDLED_LOOPS, *map(define_lullaby, BUNDLED_LULLABIES))
