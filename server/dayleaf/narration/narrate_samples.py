"""Regenerates the sample lesson's <language>.mp3 files from its <language>.json files."""

import argparse
import asyncio
import json
import sys
from pathlib import Path

from dayleaf.integrations.speech import EspeakSynthesizer
from dayleaf.languages import Language
from dayleaf.narration.encoding import narrate_script
from dayleaf.narration.segmentation import build_script

# 24 kbit/s: these files ship inside the app.
SAMPLE_COMPRESSION_LEVEL = 0.9


def read_sample_script(directory: Path, language: Language) -> str:
    """Prefer <language>.phonemes.txt, the title and body in eSpeak NG's phoneme notation."""
    phonemes_path = directory / f"{language}.phonemes.txt"
    if phonemes_path.exists():
        return phonemes_path.read_text(encoding="utf-8")
    lesson = json.loads((directory / f"{language}.json").read_text(encoding="utf-8"))
    return build_script(lesson["title"], lesson["body"])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("directory", type=Path, help="the app's assets/sample-lesson directory")
    directory = parser.parse_args().directory
    for language in Language:
        script = read_sample_script(directory, language)
        mp3 = asyncio.run(
            narrate_script(
                EspeakSynthesizer(), script, language, compression_level=SAMPLE_COMPRESSION_LEVEL
            )
        )
        path = directory / f"{language}.mp3"
        path.write_bytes(mp3)
        sys.stdout.write(f"{path}: {len(mp3) // 1000} kB\n")


if __name__ == "__main__":
    main()
