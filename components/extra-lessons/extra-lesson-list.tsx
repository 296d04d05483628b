import { useState, type ReactNode } from "react";

import { LessonRow } from "@/components/home/lesson-row";
import { Button } from "@/components/ui/button";
import { SectionTitle } from "@/components/ui/screen-header";
import { useLesson } from "@/hooks/use-lesson";
import { useTranslation } from "@/hooks/use-translation";
import type { LessonSummary } from "@/store/api/generated";

const COLLAPSED_ROW_COUNT = 3;

/** Today's ready extra lessons, newest first. They stay listed after Premium ends. */
export function ExtraLessonList({ lessons }: { lessons: LessonSummary[] }): ReactNode {
  const { translate } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const readyLessons = lessons.filter(({ status }) => status === "ready").reverse();
  const visibleLessons = isExpanded
    ? readyLessons
    : readyLessons.slice(0, COLLAPSED_ROW_COUNT);
  // Caches the newest lesson for offline use, even if it became ready without being opened.
  useLesson(readyLessons[0]?.id);

  if (readyLessons.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={translate("home.extraLessons")} />
      {visibleLessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} />
      ))}
      {readyLessons.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={
            isExpanded
              ? translate("home.showFewer")
              : translate("home.showAll", { total: readyLessons.length })
          }
          variant="link"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
