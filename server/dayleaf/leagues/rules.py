"""Tiers, promotion and demotion."""

from datetime import date
from enum import StrEnum
from typing import NamedTuple

GROUP_SIZE = 30
ZONE_SIZE = 5
LOWEST_TIER = 1
HIGHEST_TIER = 5


class RankZone(StrEnum):
    PROMOTION = "promotion"
    SAFE = "safe"
    DEMOTION = "demotion"


TIER_CHANGES = {RankZone.PROMOTION: 1, RankZone.SAFE: 0, RankZone.DEMOTION: -1}


class Standing(NamedTuple):
    """A user's position in the group of one week."""

    week_start: date
    tier: int
    rank: int
    group_size: int


def get_rank_zone(tier: int, rank: int, group_size: int) -> RankZone:
    """Where the zones of a small group overlap, the top ranks are never demoted."""
    if rank <= ZONE_SIZE:
        return RankZone.PROMOTION if tier < HIGHEST_TIER else RankZone.SAFE
    if rank > group_size - ZONE_SIZE and tier > LOWEST_TIER:
        return RankZone.DEMOTION
    return RankZone.SAFE


def get_tier(latest_standing: Standing | None, week_start: date) -> int:
    """Return the user's tier in the week of `week_start`, however long ago they last played."""
    if latest_standing is None:
        return LOWEST_TIER
    standing_week_start, tier, rank, group_size = latest_standing
    if standing_week_start == week_start:
        return tier
    return tier + TIER_CHANGES[get_rank_zone(tier, rank, group_size)]
