import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { LibraryList } from "@/components/library/library-list";
import { LibraryPlaceholder } from "@/components/library/library-placeholder";
import { SearchField } from "@/components/library/search-field";
import { TopicFilter } from "@/components/library/topic-filter";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { TOPIC_KEYS } from "@/constants/topics";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useLibrary } from "@/hooks/use-library";
import { useTranslation } from "@/hooks/use-translation";

const SEARCH_DELAY_MS = 250;

export default function LibraryScreen(): ReactNode {
  const { translate } = useTranslation();
  const { topic } = useLocalSearchParams<{ topic?: string }>();
  const [topicKey, setTopicKey] = useState(TOPIC_KEYS.find((key) => key === topic));
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const library = useLibrary({ topicKey, search });

  function clearFilters(): void {
    setTopicKey(undefined);
    setSearchText("");
  }

  return (
    <Screen
      header={<ScreenHeader title={translate("library.title")} />}
      isScrollable={false}
    >
      <LibraryList
        library={library}
        filters={
          <>
            <SearchField value={searchText} onChange={setSearchText} />
            <TopicFilter topicKey={topicKey} onChange={setTopicKey} />
          </>
        }
        placeholder={
          <LibraryPlaceholder
            library={library}
            isFiltered={Boolean(topicKey ?? search)}
            onClearFilters={clearFilters}
          />
        }
      />
    </Screen>
  );
}
