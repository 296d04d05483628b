/** The preview's localStorage keys, which the end-to-end tests also set. */
export const PREVIEW_STORAGE_KEYS = {
  apiUrl: "preview:api-url",
  direction: "preview:direction",
  token: "preview:token",
};
