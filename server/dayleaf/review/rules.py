from datetime import date, timedelta

DAILY_QUESTION_COUNT = 3
# Indexed by the count of consecutive correct reviews.
INTERVAL_DAYS = (1, 3, 7, 21, 60)


def calculate_due_date(answered_date: date, correct_count: int) -> date | None:
    """Return when a question returns, or None if it has passed every interval."""
    if correct_count >= len(INTERVAL_DAYS):
        return None
    return answered_date + timedelta(days=INTERVAL_DAYS[correct_count])
