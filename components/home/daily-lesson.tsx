import type { ReactNode } from "react";

import { NewLesson } from "@/components/extra-lessons/new-lesson";
import { CompanionGreeting } from "@/components/home/companion-greeting";
import { DayCompletedCard } from "@/components/home/day-completed-card";
import { LessonCard } from "@/components/home/lesson-card";
import { LessonRow } from "@/components/home/lesson-row";
import { PendingLessonCard } from "@/components/home/pending-lesson-card";
import { useDailyLesson } from "@/hooks/use-daily-lesson";
import { useIsNarrowLine } from "@/hooks/use-text-scale";
import type { HomeView } from "@/store/home-selectors";

export function DailyLesson({ home }: { home: HomeView }): ReactNode {
  const { status, requestLesson } = useDailyLesson(home);
  const isNarrowLine = useIsNarrowLine();
  const { lesson, streak } = home;
  const newLesson = home.isPremium && (
    <NewLesson key={home.today} home={home} isPrimary={status === "completed"} />
  );

  if (status === "generating" || status === "failed" || status === "offline") {
    return <PendingLessonCard status={status} streak={streak} onRetry={requestLesson} />;
  }
  if (!lesson) {
    return null;
  }
  const greeting = <CompanionGreeting streak={streak} topicKey={lesson.topic_key} />;
  return status === "completed" ? (
    <>
      {newLesson || <DayCompletedCard variant="free" streak={streak.current} />}
      <LessonRow lesson={lesson} />
    </>
  ) : (
    <>
      {/* On a narrow line the greeting would fill the screen, so the lesson leads. */}
      {!isNarrowLine && greeting}
      <LessonCard lesson={lesson} />
      {isNarrowLine && greeting}
      {newLesson}
    </>
  );
}
