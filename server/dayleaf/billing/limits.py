"""What Premium includes. The paywall shows these same numbers."""

MAX_EXTRA_LESSONS_PER_DAY = 20
MAX_QUESTIONS_PER_LESSON = 20
