from datetime import timedelta

FIRST_RETRY_DELAY = timedelta(seconds=10)


def calculate_backoff(failure_count: int, *, max_doubling_count: int) -> timedelta:
    """Return FIRST_RETRY_DELAY, doubled for each failure after the first."""
    return FIRST_RETRY_DELAY * (1 << min(failure_count - 1, max_doubling_count))
