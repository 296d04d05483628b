import { useAppSelector } from "@/hooks/redux";
import { isNetworkError } from "@/lib/api-error";
import type { LessonSummary } from "@/store/api/generated";
import { useGetLibraryInfiniteQuery, type LibraryFilter } from "@/store/api/library";
import { selectSavedLessons } from "@/store/library-selectors";

export type Library = {
  /** Undefined while there is nothing to show and no page has loaded. */
  lessons: LessonSummary[] | undefined;
  /** `lessons` then holds only those saved on the phone. */
  isOffline: boolean;
  isFetching: boolean;
  error: unknown;
  hasNextPage: boolean;
  fetchNextPage: () => void;
  refetch: () => void;
};

export function useLibrary(filter: LibraryFilter): Library {
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const savedLessons = useAppSelector(selectSavedLessons);
  const { currentData, data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useGetLibraryInfiniteQuery(filter);
  const query = { error, isFetching, fetchNextPage, refetch };

  const savedMatches = savedLessons.filter(
    ({ topic_key }) => !filter.search && topic_key === (filter.topicKey ?? topic_key),
  );

  if (!isOnline || (!currentData && isNetworkError(error))) {
    return { ...query, lessons: savedMatches, isOffline: true, hasNextPage: false };
  }
  // The previous filter's lessons, or at first the saved ones, stay while a page loads.
  const interimLessons = isFetching ? (data?.pages[0]?.lessons ?? savedMatches) : [];
  const lessons =
    currentData?.pages.flatMap((page) => page.lessons) ??
    (interimLessons.length > 0 ? interimLessons : undefined);
  return { ...query, lessons, isOffline: false, hasNextPage };
}
