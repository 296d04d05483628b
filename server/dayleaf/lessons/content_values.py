from typing import Any

from dayleaf.generation.draft import LessonDraft
from dayleaf.languages import Language
from dayleaf.lessons.models import AudioStatus, ContentSource
from dayleaf.services import Services
from dayleaf.topics import TopicKey


def build_content_values(
    services: Services,
    source: ContentSource,
    topic_key: TopicKey,
    subtopic_key: str,
    language: Language,
    draft: LessonDraft,
) -> dict[str, Any]:
    """Return the column values of a new `LessonContent`."""
    has_voice = services.speech.has_voice(language)
    return draft.model_dump() | {
        "source": source,
        "topic_key": topic_key,
        "subtopic_key": subtopic_key,
        "language": language,
        "audio_status": AudioStatus.PENDING if has_voice else AudioStatus.DEVICE_VOICE,
        "created_at": services.clock.get_current_time(),
    }
