import type { ReactElement, ReactNode } from "react";
import { FlatList, View, type ListRenderItemInfo } from "react-native";

import { LibraryRow } from "@/components/library/library-row";
import { Button } from "@/components/ui/button";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { SectionTitle } from "@/components/ui/screen-header";
import type { Library } from "@/hooks/use-library";
import { useTranslation } from "@/hooks/use-translation";
import { formatLocalDate } from "@/lib/format";
import type { LessonSummary } from "@/store/api/generated";

const CONTENT_STYLE = { flexGrow: 1, gap: 12, padding: 20, paddingTop: 8 };

type Props = {
  library: Library;
  filters: ReactNode;
  /** Shown while there is no lesson to list. */
  placeholder: ReactElement;
};

export function LibraryList({ library, filters, placeholder }: Props): ReactNode {
  const { translate, language } = useTranslation();
  const {
    lessons = [],
    isOffline,
    isFetching,
    error,
    hasNextPage,
    fetchNextPage,
  } = library;

  function formatMonth({ local_date }: LessonSummary): string {
    return formatLocalDate(local_date, language, { month: "long", year: "numeric" });
  }

  function renderLesson({
    item,
    index,
  }: ListRenderItemInfo<LessonSummary>): ReactElement {
    const previous = lessons[index - 1];
    const month = formatMonth(item);
    return (
      <View className="gap-3">
        {(!previous || formatMonth(previous) !== month) && <SectionTitle title={month} />}
        <LibraryRow lesson={item} />
      </View>
    );
  }

  return (
    <FlatList
      data={lessons}
      renderItem={renderLesson}
      keyExtractor={({ id }) => id}
      contentContainerStyle={CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // After a failure only the button fetches, so the list cannot retry in a loop.
      onEndReached={() => hasNextPage && !error && fetchNextPage()}
      ListHeaderComponent={
        <View className="gap-3">
          {filters}
          {isOffline && lessons.length > 0 && (
            <Notice kind="offline" message={translate("library.offlineNotice")} />
          )}
        </View>
      }
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        hasNextPage ? (
          <View className="gap-3">
            <ErrorNotice error={error} />
            <Button
              label={translate("library.showMore")}
              variant="secondary"
              isLoading={isFetching}
              onPress={fetchNextPage}
            />
          </View>
        ) : null
      }
    />
  );
}
