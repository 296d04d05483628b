import { useAppSelector } from "@/hooks/redux";
import { useGetProgressQuery } from "@/store/api/progress";

/** Keeps the stored Progress figures current, whether or not the tab has been opened. */
export function useProgressPrefetch(): void {
  const hasHome = useAppSelector((state) => state.cache.home !== null);
  useGetProgressQuery(undefined, { skip: !hasHome, refetchOnFocus: false });
}
