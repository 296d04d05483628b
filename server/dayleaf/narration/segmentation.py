"""Splits a lesson into segments that one speech request can take."""

import re
import textwrap

from dayleaf.generation.draft import PARAGRAPH_SEPARATOR

# llama.cpp stops after about 40 s of audio by default; 400 characters take about 30 s.
MAXIMUM_SEGMENT_LENGTH = 400

_SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?…]) ")


def build_script(title: str, body: str) -> str:
    return title + PARAGRAPH_SEPARATOR + body


def split_script(script: str, maximum_length: int = MAXIMUM_SEGMENT_LENGTH) -> list[str]:
    """Split at every paragraph, then between sentences, and between words as a last resort."""
    return [
        segment
        for paragraph in script.strip().split(PARAGRAPH_SEPARATOR)
        for segment in _split_paragraph(paragraph, maximum_length)
    ]


def _split_paragraph(paragraph: str, maximum_length: int) -> list[str]:
    segments: list[str] = []
    for sentence in _SENTENCE_BOUNDARY.split(paragraph):
        for part in textwrap.wrap(sentence, maximum_length, break_on_hyphens=False):
            if segments and len(segments[-1]) + 1 + len(part) <= maximum_length:
                segments[-1] += " " + part
            else:
                segments.append(part)
    return segments
