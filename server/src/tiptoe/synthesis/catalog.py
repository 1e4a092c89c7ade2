"""The sounds that the server offers. Ids are stored in routines, so they never change."""

from tiptoe.synthesis.loops import body, machines, noise, water, wildlife, wind
from tiptoe.synthesis.music.lullabies import CATALOG_LULLABIES
from tiptoe.synthesis.recipe import SoundRecipe, define_loop, define_lullaby

CATALOG_LOOPS: tuple[SoundRecipe, ...] = (
    define_loop("pink-noise", "Pink noise", "Soft and even", "noise", noise.render_pink_noise),
    define_loop("brown-noise", "Brown noise", "Deep and warm", "noise", noise.render_brown_noise),
    define_loop("shushing", "Shushing", "Long, slow shhh", "comfort", body.render_shushing),
    define_loop("womb", "Womb", "A muffled, pulsing whoosh", "comfort", body.render_womb),
    define_loop("stream", "Stream", "Water over pebbles", "nature", water.render_stream),
    define_loop("waterfall", "Waterfall", "A full, steady rush", "nature", water.render_waterfall),
    define_loop(
        "rain-on-the-roof", "Rain on the roof", "A cozy patter", "nature", water.render_rain_on_roof
    ),
    define_loop("crickets", "Crickets", "A warm summer night", "nature", wildlife.render_crickets),
    define_loop("wind", "Wind", "Slow gusts in the trees", "nature", wind.render_wind),
    define_loop("campfire", "Campfire", "Softly crackling embers", "nature", wind.render_campfire),
    define_loop("fan", "Fan", "A steady bedside whir", "home", machines.render_fan),
    define_loop("hair-dryer", "Hair dryer", "Warm rushing air", "home", machines.render_hair_dryer),
    define_loop("vacuum", "Vacuum", "Back and forth on carpet", "home", machines.render_vacuum),
    define_loop(
        "washing-machine",
        "Washing machine",
        "A slow, sloshing cycle",
        "home",
        machines.render_washing_machine,
    ),
    define_loop(
        "car-ride", "Car ride", "An empty road at night", "travel", machines.render_car_ride
    ),
    define_loop("train", "Night train", "A gentle clickety-clack", "travel", machines.render_train),
    define_loop(
        "airplane-cabin",
        "Airplane cabin",
        "A cruising hum",
        "travel",
        machines.render_airplane_cabin,
    ),
)

CATALOG_SOUNDS = (*CATALOG_LOOPS, *map(define_lullaby, CATALOG_LULLABIES))
