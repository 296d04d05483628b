import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ChatScreen } from "@/components/chat/chat-screen";
import { LessonLoader } from "@/components/lesson/lesson-loader";
import { useIsChatRefused } from "@/hooks/use-is-chat-refused";

export default function AskRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (useIsChatRefused(id)) {
    return <Redirect href="/premium" />;
  }
  return (
    <LessonLoader>
      {(lesson) => <ChatScreen key={lesson.id} lesson={lesson} />}
    </LessonLoader>
  );
}
