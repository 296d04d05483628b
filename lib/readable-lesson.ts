import type { Question } from "@/lib/quiz";
import type { LessonResponse } from "@/store/api/generated";

/** What the Lesson and Quiz screens need, from the API or from the bundled sample. */
export type ReadableLesson = Pick<
  LessonResponse,
  "topic_key" | "title" | "body" | "language" | "audio_status" | "audio_url"
> & {
  questions: Question[];
  /** A recording bundled with the app, in place of `audio_url`. */
  audioAssetId?: number;
};
