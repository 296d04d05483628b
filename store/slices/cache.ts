import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import type { LocalDate } from "@/lib/dates";
import { getLocalDate } from "@/lib/device-time";
import {
  generatedApi,
  type HomeResponse,
  type LessonResponse,
} from "@/store/api/generated";
import { sessionEnded } from "@/store/session-actions";
import { attemptAccepted, attemptQueued } from "@/store/slices/attempts";

/** A day's 21 lessons at the Premium cap, and the week before it. */
const MAX_CACHED_LESSON_COUNT = 28;

export type CacheState = {
  home: HomeResponse | null;
  /** The device's date when `home` arrived. */
  homeFetchDate: LocalDate | null;
  /** Newest first. */
  lessons: LessonResponse[];
};

const initialState: CacheState = { home: null, homeFetchDate: null, lessons: [] };

const { createDailyLesson, createExtraLesson, getHome, getLesson } =
  generatedApi.endpoints;

/** The API responses that must be readable after a cold start without a network. */
export const cacheSlice = createSlice({
  name: "cache",
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(attemptQueued, (state, { payload: { request } }) => {
        const lesson = state.lessons.find(({ id }) => id === request.lesson_id);
        if (lesson) {
          lesson.can_earn_points = false;
        }
      })
      // Keeps Home right from the attempt leaving the queue until the next refetch.
      .addCase(attemptAccepted, ({ home }, { payload: { attempt, response } }) => {
        if (!home) {
          return;
        }
        home.streak = response.streak;
        home.weekly_points = response.weekly_points;
        home.recent_completed_dates.push(attempt.localDate);
        for (const summary of [home.lesson, ...home.extra_lessons]) {
          if (summary?.id === attempt.request.lesson_id && !summary.is_completed) {
            summary.is_completed = true;
            summary.correct_count = response.correct_count;
          }
        }
      })
      .addMatcher(getHome.matchFulfilled, (state, { payload, meta }) => {
        state.home = payload;
        state.homeFetchDate = getLocalDate(new Date(meta.fulfilledTimeStamp));
      })
      // Keeps Home right from a new or retried extra lesson until the next refetch.
      .addMatcher(createExtraLesson.matchFulfilled, ({ home }, { payload }) => {
        if (home) {
          const otherLessons = home.extra_lessons.filter(({ id }) => id !== payload.id);
          home.extra_lessons = [...otherLessons, payload];
        }
      })
      .addMatcher(
        isAnyOf(
          createDailyLesson.matchFulfilled,
          createExtraLesson.matchFulfilled,
          getLesson.matchFulfilled,
        ),
        (state, { payload }) => {
          if (payload.status === "ready") {
            state.lessons = [
              payload,
              ...state.lessons.filter(({ id }) => id !== payload.id),
            ]
              .sort(
                (first, second) =>
                  Date.parse(second.created_at) - Date.parse(first.created_at),
              )
              .slice(0, MAX_CACHED_LESSON_COUNT);
          }
        },
      );
  },
  selectors: {
    selectCachedLesson: (state, lessonId: string) =>
      state.lessons.find(({ id }) => id === lessonId),
  },
});

export const { selectCachedLesson } = cacheSlice.selectors;
