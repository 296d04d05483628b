import json
from datetime import date
from pathlib import Path

import pytest

from dayleaf.attempts.rules import calculate_points, calculate_streak
from dayleaf.attempts.streaks import build_streak_response

CASES = json.loads((Path(__file__).parent.parent / "scoring-cases.json").read_bytes())


@pytest.mark.parametrize("case", CASES["points"], ids=str)
def test_points(case):
    assert calculate_points(case["correct_count"], case["question_count"]) == case["points"]


@pytest.mark.parametrize("case", CASES["streaks"], ids=lambda case: case["name"])
def test_streak(case):
    streak = calculate_streak(map(date.fromisoformat, case["completed_dates"]))

    response = build_streak_response(streak, date.fromisoformat(case["today"]))

    assert response.model_dump(mode="json") == case["expected"]
