import type { ReactNode } from "react";

import { AccountLesson } from "@/components/lesson/account-lesson";
import { LessonLoader } from "@/components/lesson/lesson-loader";

export default function LessonRoute(): ReactNode {
  return (
    <LessonLoader>
      {(lesson) => <AccountLesson key={lesson.id} lesson={lesson} />}
    </LessonLoader>
  );
}
