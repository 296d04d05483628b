import { useRouter, type Href } from "expo-router";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/error-state";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TopicBadge } from "@/components/ui/topic-badge";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import { getLocalDate } from "@/lib/device-time";
import { formatLocalDate } from "@/lib/format";
import type { TopicProgress } from "@/store/api/generated";
import { useGetExploredSubtopicsQuery } from "@/store/api/progress";

const PAGE_SIZE = 25;
const ROW_HEIGHT = 68;

type Props = { topic: TopicProgress; onClose: () => void };

export function SubtopicsSheet({ topic, onClose }: Props): ReactNode {
  const { translate, language } = useTranslation();
  const router = useRouter();
  const { data, error, isFetching, refetch } = useGetExploredSubtopicsQuery(
    topic.topic_key,
  );
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  function openScreen(path: Href): void {
    onClose();
    router.navigate(path);
  }

  return (
    <Sheet
      title={translate(`topics.${topic.topic_key}`)}
      onClose={onClose}
      leading={<TopicBadge topicKey={topic.topic_key} />}
    >
      <Text color="muted-foreground">
        {translate("progress.subtopicsExplored", { count: topic.subtopic_count })}
      </Text>
      <Button
        label={translate("library.openTopic")}
        icon="library"
        variant="tinted"
        isCompact
        onPress={() => openScreen(`/library?topic=${topic.topic_key}`)}
      />
      {data && (
        <RowGroup>
          {data.subtopics.slice(0, shownCount).map((entry) => (
            <Row
              key={entry.lesson_id}
              label={isolateText(entry.subtopic)}
              detail={formatLocalDate(
                getLocalDate(new Date(entry.completed_at)),
                language,
                {
                  day: "numeric",
                  month: "long",
                  year: "numeric",
                },
              )}
              onPress={() => openScreen(`/lessons/${entry.lesson_id}`)}
            />
          ))}
        </RowGroup>
      )}
      {data && data.subtopics.length > shownCount && (
        <Button
          variant="secondary"
          label={translate("progress.showMore")}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {!data && error && (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      )}
      {!data && !error && (
        <Skeleton heights={[ROW_HEIGHT * Math.min(topic.subtopic_count, 8)]} />
      )}
    </Sheet>
  );
}
