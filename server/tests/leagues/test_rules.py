import pytest

from dayleaf.leagues.rules import get_rank_zone


@pytest.mark.parametrize(
    ("tier", "group_size", "expected_zones"),
    [
        (3, 30, ["promotion"] * 5 + ["safe"] * 20 + ["demotion"] * 5),
        (1, 30, ["promotion"] * 5 + ["safe"] * 25),
        (5, 30, ["safe"] * 25 + ["demotion"] * 5),
        (3, 7, ["promotion"] * 5 + ["demotion"] * 2),
        (5, 7, ["safe"] * 5 + ["demotion"] * 2),
        (3, 1, ["promotion"]),
    ],
)
def test_rank_zones(tier, group_size, expected_zones):
    zones = [get_rank_zone(tier, rank, group_size) for rank in range(1, group_size + 1)]

    assert zones == expected_zones
