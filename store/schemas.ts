/**
 * Runtime checks of stored state. Each names the fields that a screen cannot render without;
 * the full shapes are the generated API types.
 */
import * as v from "valibot";

import { TOPIC_KEYS } from "@/constants/topics";
import { LANGUAGES } from "@/lib/languages";
import { PLAYBACK_RATES } from "@/lib/playback";

const LanguageSchema = v.picklist(LANGUAGES);
const TextSizeSchema = v.picklist(["normal", "large", "xl"]);
const TopicKeySchema = v.picklist(TOPIC_KEYS);
const DateSchema = v.pipe(v.string(), v.isoDate());

const StreakSchema = v.object({
  current: v.number(),
  best: v.number(),
  last_completed_date: v.nullable(DateSchema),
});

const LessonSummarySchema = v.object({
  id: v.string(),
  topic_key: TopicKeySchema,
  language: LanguageSchema,
  title: v.string(),
});

const QuestionSchema = v.object({
  prompt: v.string(),
  options: v.array(v.string()),
  correct_index: v.number(),
  explanation: v.string(),
});

const LessonSchema = v.object({
  ...LessonSummarySchema.entries,
  body: v.string(),
  created_at: v.string(),
  audio_url: v.nullable(v.string()),
  questions: v.array(QuestionSchema),
});

const HomeSchema = v.object({
  local_date: DateSchema,
  week_start: DateSchema,
  lesson: v.nullable(LessonSummarySchema),
  extra_lessons: v.array(LessonSummarySchema),
  streak: StreakSchema,
  recent_completed_dates: v.array(DateSchema),
  weekly_points: v.number(),
  league_tier: v.number(),
});

/** The only reply on which an attempt may leave the queue. */
export const AttemptResponseSchema = v.object({
  points: v.number(),
  correct_count: v.number(),
  streak: StreakSchema,
  weekly_points: v.number(),
});

export const CacheSchema = v.object({
  home: v.nullable(HomeSchema),
  homeFetchDate: v.nullable(DateSchema),
  lessons: v.array(LessonSchema),
});

export const LibrarySchema = v.object({ recentLessons: v.array(LessonSummarySchema) });

export const PreferencesSchema = v.object({
  language: LanguageSchema,
  textSize: TextSizeSchema,
  playbackRate: v.optional(v.picklist(PLAYBACK_RATES)),
  isLanguageUnsynced: v.boolean(),
  isTextSizeUnsynced: v.boolean(),
  restartDirection: v.nullable(v.picklist(["ltr", "rtl"])),
  resumePath: v.nullable(v.string()),
});

export const QuizSchema = v.object({
  progressByLessonId: v.record(
    v.string(),
    v.object({ attemptId: v.string(), answers: v.array(v.number()) }),
  ),
  latestResult: v.nullable(
    v.object({
      attemptId: v.string(),
      lessonId: v.string(),
      correctCount: v.number(),
      questionCount: v.number(),
      points: v.number(),
    }),
  ),
});

export const ReviewSchema = v.object({
  latest: v.nullable(
    v.object({ local_date: DateSchema, questions: v.array(QuestionSchema) }),
  ),
});

export const ReviewAnswersSchema = v.object({
  answers: v.array(
    v.object({
      userId: v.string(),
      request: v.object({
        question_id: v.string(),
        local_date: DateSchema,
        answer: v.number(),
      }),
      isSent: v.boolean(),
    }),
  ),
});

export const SessionSchema = v.object({
  user: v.nullable(
    v.object({
      id: v.string(),
      display_name: v.string(),
      language: LanguageSchema,
      text_size: TextSizeSchema,
      timezone: v.string(),
      reminder_time: v.string(),
      topic_keys: v.array(TopicKeySchema),
    }),
  ),
});
