import { TOPIC_KEYS } from "@/constants/topics";
import { addLocalDays } from "@/lib/dates";

const NAMES = [
  "StarGazer",
  "MapLover",
  "ינשוף חכם",
  "Flinkes Eichhörnchen 42",
  "TeaTime",
  "Pebble",
];

/** Returns `size` members of a middle tier, with `userId` at `userRank`. */
export function buildMembers(userId: string, { size = 30, userRank = 4 } = {}) {
  return Array.from({ length: size }, (_, index) => {
    const rank = index + 1;
    const lowerZone = rank > size - 5 ? "demotion" : "safe";
    return {
      user_id: rank === userRank ? userId : `member-${rank}`,
      display_name: NAMES[index % NAMES.length],
      weekly_points: (size - index) * 10,
      rank,
      rank_zone: rank <= 5 ? "promotion" : lowerZone,
      is_blocked: false,
    };
  });
}

export function buildLeague(fields = {}) {
  return {
    tier: 2,
    current_time: "2027-03-11T15:00:00Z",
    ends_at: "2027-03-15T00:00:00Z",
    is_enabled: true,
    members: [],
    last_result: null,
    ...fields,
  };
}

/** `lessonCounts` has one count for each explored topic, in descending order. */
export function buildProgress(
  lessonCounts = [13, 9, 7, 4, 3],
  weekCounts = [3, 4, 0, 5, 6, 5, 7, 4],
) {
  return {
    best_streak: 21,
    retained_fact_count: 14,
    lesson_count: lessonCounts.reduce((total, count) => total + count, 0),
    weeks: weekCounts.map((lesson_count, index) => ({
      week_start: addLocalDays("2027-01-18", 7 * index),
      lesson_count,
    })),
    topics: lessonCounts.map((count, index) => ({
      topic_key: TOPIC_KEYS[index],
      lesson_count: count,
      subtopic_count: count,
    })),
  };
}
