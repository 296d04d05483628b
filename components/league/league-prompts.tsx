import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import { useUpdateMeMutation } from "@/store/api/daily-loop";
import type { LeagueResponse } from "@/store/api/generated";
import { selectHomeView } from "@/store/home-selectors";

const COMPANION_SIZE = 140;
const FULL_GROUP_SIZE = 30;

function RejoinPrompt(): ReactNode {
  const { translate } = useTranslation();
  const [updateMe, { isLoading, error }] = useUpdateMeMutation();
  return (
    <EmptyState
      illustration={<Companion mood="sleep" size={COMPANION_SIZE} />}
      title={translate("league.leftTitle")}
      message={translate("league.leftMessage")}
    >
      <ErrorNotice error={error} />
      <Button
        label={translate("league.rejoin")}
        isLoading={isLoading}
        onPress={() => updateMe({ league_enabled: true })}
      />
    </EmptyState>
  );
}

/** Says what to do when the user has no group, and explains a group that is still filling. */
export function GroupPrompt({ league }: { league: LeagueResponse }): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  // West of UTC a league week starts on Sunday, often after that day's lesson.
  const isLessonCompleted = useAppSelector(selectHomeView)?.lesson?.is_completed;
  if (!league.is_enabled) {
    return <RejoinPrompt />;
  }
  if (league.members.length === 0) {
    return (
      <EmptyState
        illustration={<Companion mood="wave" size={COMPANION_SIZE} />}
        title={translate("league.unplacedTitle")}
        message={translate("league.unplacedMessage")}
      >
        {!isLessonCompleted && (
          <Button
            label={translate("progress.goToLesson")}
            onPress={() => router.navigate("/")}
          />
        )}
      </EmptyState>
    );
  }
  return (
    league.members.length < FULL_GROUP_SIZE && (
      <Notice icon="people" message={translate("league.groupFilling")} />
    )
  );
}

export function NoFriendsPrompt(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      illustration="people-outline"
      title={translate("league.noFriendsTitle")}
      message={translate("league.noFriendsMessage")}
    >
      <Button
        label={translate("league.findFriends")}
        onPress={() => router.navigate("/friends")}
      />
    </EmptyState>
  );
}
