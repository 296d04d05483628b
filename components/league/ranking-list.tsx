import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, View } from "react-native";

import { UserActionsSheet } from "@/components/friends/user-actions-sheet";
import {
  RankingRow,
  ZoneDivider,
  type RankingEntry,
} from "@/components/league/ranking-row";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import { useCurrentUser } from "@/hooks/use-current-user";

type Props = {
  entries: RankingEntry[];
  header: ReactElement;
  /** Shown under the entries, or in their place. */
  footer: ReactNode;
  onRefresh: () => PromiseLike<unknown>;
};

export function RankingList({ entries, header, footer, onRefresh }: Props): ReactNode {
  const userId = useCurrentUser().id;
  const refreshControl = useRefreshControl(onRefresh);
  const [selectedEntry, setSelectedEntry] = useState<RankingEntry | null>(null);

  function renderEntry({
    item,
    index,
  }: {
    item: RankingEntry;
    index: number;
  }): ReactElement {
    const isFirstDemoted =
      item.rank_zone === "demotion" && entries[index - 1]?.rank_zone !== "demotion";
    const isLastPromoted =
      item.rank_zone === "promotion" && entries[index + 1]?.rank_zone !== "promotion";
    return (
      <>
        {isFirstDemoted && <ZoneDivider zone="demotion" />}
        <RankingRow
          entry={item}
          isCurrentUser={item.user_id === userId}
          onPress={setSelectedEntry}
        />
        {isLastPromoted && <ZoneDivider zone="promotion" />}
      </>
    );
  }

  return (
    <>
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.user_id}
        renderItem={renderEntry}
        refreshControl={refreshControl}
        ListHeaderComponent={<View className="gap-3.5 px-5 py-3">{header}</View>}
        ListFooterComponent={<View className="px-5 pb-5 pt-2">{footer}</View>}
      />
      {selectedEntry && (
        <UserActionsSheet user={selectedEntry} onClose={() => setSelectedEntry(null)} />
      )}
    </>
  );
}
