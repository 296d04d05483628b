/** A Wednesday. Tests run in UTC with the clock at this instant. */
export const CURRENT_TIME = new Date("2027-03-10T09:00:00Z");

export function buildUser(overrides = {}) {
  return {
    id: "user-1",
    email: "reader@example.com",
    is_email_verified: true,
    has_password: true,
    display_name: "Curious Otter",
    language: "en",
    text_size: "normal",
    timezone: "UTC",
    reminder_enabled: true,
    reminder_time: "08:00",
    audio_autoplay: false,
    league_enabled: true,
    friend_code: "K7QM4XTP",
    created_at: "2027-03-01T09:00:00Z",
    topic_keys: ["history"],
    ...overrides,
  };
}

/** The first option of every question is correct. Also serves as a lesson summary. */
export function buildLesson(overrides = {}) {
  return {
    id: "lesson-1",
    user_id: "user-1",
    kind: "daily",
    status: "ready",
    local_date: "2027-03-10",
    topic_key: "history",
    subtopic: "Roman roads",
    title: "Why Roman roads still stand",
    language: "en",
    reading_minutes: 3,
    question_count: 4,
    is_off_topic: false,
    is_completed: false,
    correct_count: null,
    body: "The first paragraph.\n\nThe second paragraph.",
    created_at: "2027-03-10T03:00:00Z",
    can_earn_points: true,
    audio_url: "/audio/lesson-1.mp3",
    audio_status: "ready",
    questions: [1, 2, 3, 4].map((number) => ({
      id: `question-${number}`,
      order: number - 1,
      prompt: `Prompt ${number}`,
      options: ["A", "B", "C", "D"].map((letter) => `Option ${number}${letter}`),
      correct_index: 0,
      explanation: `Explanation ${number}`,
    })),
    ...overrides,
  };
}

export function buildStreak(overrides = {}) {
  return {
    current: 0,
    best: 0,
    last_completed_date: null,
    is_today_done: false,
    ...overrides,
  };
}

export function buildHome(overrides = {}) {
  return {
    local_date: "2027-03-10",
    week_start: "2027-03-08",
    lesson: buildLesson(),
    extra_lessons: [],
    streak: buildStreak(),
    recent_completed_dates: [],
    weekly_points: 0,
    league_tier: 1,
    league_rank: null,
    is_premium: false,
    ...overrides,
  };
}
