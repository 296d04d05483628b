import type { ReactNode } from "react";

import { CompanionGreeting } from "@/components/home/companion-greeting";
import { DayCompletedCard } from "@/components/home/day-completed-card";
import { LessonCard } from "@/components/home/lesson-card";
import { LessonRow } from "@/components/home/lesson-row";
import { PendingLessonCard } from "@/components/home/pending-lesson-card";
import { useDailyLesson } from "@/hooks/use-daily-lesson";
import type { HomeView } from "@/store/home-selectors";

export function DailyLesson({ home }: { home: HomeView }): ReactNode {
  const { status, requestLesson } = useDailyLesson(home);
  const { lesson, streak } = home;

  if (status === "generating" || status === "failed" || status === "offline") {
    return <PendingLessonCard status={status} streak={streak} onRetry={requestLesson} />;
  }
  if (!lesson) {
    return null;
  }
  return status === "completed" ? (
    <>
      <DayCompletedCard isPremium={home.isPremium} streak={streak.current} />
      <LessonRow lesson={lesson} />
    </>
  ) : (
    <>
      <CompanionGreeting streak={streak} topicKey={lesson.topic_key} />
      <LessonCard lesson={lesson} />
    </>
  );
}
