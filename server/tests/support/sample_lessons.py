import json
from pathlib import Path

from dayleaf.generation.draft import LessonDraft

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "assets" / "sample-lesson"


def read_sample_draft(language="en", **overrides):
    fields = json.loads((SAMPLE_DIRECTORY / f"{language}.json").read_text(encoding="utf-8"))
    del fields["topic_key"]
    return LessonDraft.model_validate(fields | overrides)
