from enum import StrEnum


class TopicKey(StrEnum):
    HISTORY = "history"
    SCIENCE = "science"
    ARTS_CULTURE = "arts_culture"
    PSYCHOLOGY = "psychology"
    HEALTH = "health"
    NATURE = "nature"
    SPACE = "space"
    GEOGRAPHY = "geography"
    TECHNOLOGY = "technology"
    PHILOSOPHY = "philosophy"
    ECONOMICS = "economics"
    LANGUAGE = "language"
