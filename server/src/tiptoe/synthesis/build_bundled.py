"""Write the app's bundled sounds: python -m tiptoe.synthesis.build_bundled DIRECTORY [ID ...]."""

import argparse
from pathlib import Path

from tiptoe.synthesis.bundled import BUNDLED_SOUNDS
from tiptoe.synthesis.encoding import decode_audio
from tiptoe.synthesis.loudness import measure_loudness


def main() -> None:
    recipes = {recipe.id: recipe for recipe in BUNDLED_SOUNDS}
    parser = argparse.ArgumentParser(description="Render the app's bundled sounds.")
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("sound_ids", nargs="*", help="default: every bundled sound")
    arguments = parser.parse_args()
    if unknown_ids := sorted(set(arguments.sound_ids) - set(recipes)):
        parser.error(f"unknown sound_ids {unknown_ids}; expected any of {list(recipes)}")

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for sound_id in arguments.sound_ids or recipes:
        recipe = recipes[sound_id]
        data = recipe.render_file()
        (arguments.output_directory / recipe.file_name).write_bytes(data)
        loudness = measure_loudness(decode_audio(data))
        print(
            f"{recipe.file_name}: {len(data) / 1e6:.1f} MB, {loudness.integrated_lufs:.1f} LUFS, "
            f"{loudness.true_peak_dbtp:.1f} dBTP, rise {loudness.momentary_rise_lu:.1f} LU"
        )


if __name__ == "__main__":
    main()
