/**
 * Runtime checks of stored state. Each names the fields that a screen cannot render without;
 * the full shapes are the generated API types. `struct.type` lets the other fields through.
 */
import * as struct from "superstruct";

import { TOPIC_KEYS } from "@/constants/topics";
import { LANGUAGES } from "@/lib/languages";
import { PLAYBACK_RATES } from "@/lib/playback";

const LanguageSchema = struct.enums(LANGUAGES);
const TextSizeSchema = struct.enums(["normal", "large", "xl"]);
const TopicKeySchema = struct.enums(TOPIC_KEYS);
const DateSchema = struct.pattern(struct.string(), /^\d{4}-\d\d-\d\d$/);

const StreakSchema = struct.type({
  current: struct.number(),
  best: struct.number(),
  last_completed_date: struct.nullable(DateSchema),
});

const LessonSummarySchema = struct.type({
  id: struct.string(),
  topic_key: TopicKeySchema,
  language: LanguageSchema,
  title: struct.string(),
});

const QuestionSchema = struct.type({
  prompt: struct.string(),
  options: struct.array(struct.string()),
  correct_index: struct.number(),
  explanation: struct.string(),
});

const LessonSchema = struct.type({
  ...LessonSummarySchema.schema,
  body: struct.string(),
  created_at: struct.string(),
  audio_url: struct.nullable(struct.string()),
  questions: struct.array(QuestionSchema),
});

const HomeSchema = struct.type({
  local_date: DateSchema,
  week_start: DateSchema,
  lesson: struct.nullable(LessonSummarySchema),
  extra_lessons: struct.array(LessonSummarySchema),
  streak: StreakSchema,
  recent_completed_dates: struct.array(DateSchema),
  weekly_points: struct.number(),
  league_tier: struct.number(),
});

/** The only reply on which an attempt may leave the queue. */
export const AttemptResponseSchema = struct.type({
  points: struct.number(),
  correct_count: struct.number(),
  streak: StreakSchema,
  weekly_points: struct.number(),
});

export const CacheSchema = struct.type({
  home: struct.nullable(HomeSchema),
  homeFetchDate: struct.nullable(DateSchema),
  lessons: struct.array(LessonSchema),
});

export const LibrarySchema = struct.type({
  recentLessons: struct.array(LessonSummarySchema),
});

export const PreferencesSchema = struct.type({
  language: LanguageSchema,
  textSize: TextSizeSchema,
  playbackRate: struct.optional(struct.enums(PLAYBACK_RATES)),
  isLanguageUnsynced: struct.boolean(),
  isTextSizeUnsynced: struct.boolean(),
  restartDirection: struct.nullable(struct.enums(["ltr", "rtl"])),
  resumePath: struct.nullable(struct.string()),
});

export const ProgressSchema = struct.type({
  latest: struct.nullable(
    struct.type({
      best_streak: struct.number(),
      lesson_count: struct.number(),
      retained_fact_count: struct.number(),
      weeks: struct.array(struct.type({ week_start: DateSchema })),
      topics: struct.array(struct.type({ topic_key: TopicKeySchema })),
    }),
  ),
});

export const QuizSchema = struct.type({
  progressByLessonId: struct.record(
    struct.string(),
    struct.type({ attemptId: struct.string(), answers: struct.array(struct.number()) }),
  ),
  latestResult: struct.nullable(
    struct.type({
      attemptId: struct.string(),
      lessonId: struct.string(),
      correctCount: struct.number(),
      questionCount: struct.number(),
      points: struct.number(),
    }),
  ),
});

export const ReviewSchema = struct.type({
  latest: struct.nullable(
    struct.type({ local_date: DateSchema, questions: struct.array(QuestionSchema) }),
  ),
});

export const ReviewAnswersSchema = struct.type({
  answers: struct.array(
    struct.type({
      userId: struct.string(),
      request: struct.type({
        question_id: struct.string(),
        local_date: DateSchema,
        answer: struct.number(),
      }),
      isSent: struct.boolean(),
    }),
  ),
});

export const SessionSchema = struct.type({
  user: struct.nullable(
    struct.type({
      id: struct.string(),
      display_name: struct.string(),
      language: LanguageSchema,
      text_size: TextSizeSchema,
      timezone: struct.string(),
      reminder_time: struct.string(),
      topic_keys: struct.array(TopicKeySchema),
    }),
  ),
  unsyncedSettings: struct.optional(struct.nullable(struct.type({}))),
});
