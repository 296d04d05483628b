"""Points and streak. The app repeats these rules; `tests/scoring-cases.json` tests both."""

from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from typing import NamedTuple

COMPLETION_POINTS = 10
CORRECT_ANSWER_POINTS = 5
PERFECT_SCORE_BONUS = 10
ONE_DAY = timedelta(days=1)


class StreakState(NamedTuple):
    current: int = 0
    best: int = 0
    last_completed_date: date | None = None


def count_correct_answers(answers: Sequence[int], correct_indexes: Sequence[int]) -> int:
    return sum(answer == index for answer, index in zip(answers, correct_indexes, strict=True))


def calculate_points(correct_count: int, question_count: int) -> int:
    bonus = PERFECT_SCORE_BONUS if correct_count == question_count else 0
    return COMPLETION_POINTS + CORRECT_ANSWER_POINTS * correct_count + bonus


def extend_streak(streak: StreakState, completed_date: date) -> StreakState:
    """Add a date that is later than `streak.last_completed_date`."""
    is_consecutive = streak.last_completed_date == completed_date - ONE_DAY
    current = streak.current + 1 if is_consecutive else 1
    return StreakState(current, max(streak.best, current), completed_date)


def calculate_streak(completed_dates: Iterable[date]) -> StreakState:
    streak = StreakState()
    for completed_date in sorted(set(completed_dates)):
        streak = extend_streak(streak, completed_date)
    return streak


def get_displayed_streak(current: int | None, last_completed_date: date | None, today: date) -> int:
    """Return `current`, or 0 once a whole day has been missed."""
    if current is None or last_completed_date is None or last_completed_date < today - ONE_DAY:
        return 0
    return current


def is_day_done(last_completed_date: date | None, today: date) -> bool:
    """After westward travel the last completed date can be later than `today`."""
    return last_completed_date is not None and last_completed_date >= today
