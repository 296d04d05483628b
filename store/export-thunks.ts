import type { AppThunk } from "@/store";
import { generatedApi } from "@/store/api/generated";

const EXPORT_TIMEOUT_MS = 60_000;

const exportApi = generatedApi.enhanceEndpoints({
  endpoints: {
    createDataExport: {
      query: () => ({
        url: "/v1/me/exports",
        method: "POST",
        timeoutMs: EXPORT_TIMEOUT_MS,
      }),
    },
  },
});

/** Opens the share sheet with the account's data, unless `signal` is aborted by then. */
export function shareDataExport(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileSharing }) => {
    // Untracked, so that the store never holds the export.
    const dataExport = await dispatch(
      exportApi.endpoints.createDataExport.initiate(undefined, { track: false }),
    ).unwrap();
    if (!signal.aborted) {
      await fileSharing.shareJsonFile(
        `dayleaf-data-${getState().device.date}.json`,
        JSON.stringify(dataExport, null, 2),
      );
    }
  };
}
