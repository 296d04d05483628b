import { createApi } from "@reduxjs/toolkit/query/react";

import { sendRequest } from "./base-query";

/** `generated.ts` adds the endpoints; each feature's file here adds their cache tags. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  tagTypes: [
    "Chat",
    "Friends",
    "Home",
    "League",
    "Lesson",
    "Library",
    "Premium",
    "Progress",
    "Review",
    "User",
  ],
});
