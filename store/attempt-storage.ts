import * as v from "valibot";

import type { KeyValueStorage } from "@/services/key-value-storage";

const JsonAttemptSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(1),
    userId: v.string(),
    request: v.object({
      id: v.string(),
      lesson_id: v.string(),
      answers: v.array(v.number()),
      completed_at: v.string(),
      timezone: v.string(),
    }),
    /** The phone's own score, shown until the server's arrives. */
    localDate: v.string(),
    correctCount: v.number(),
    points: v.number(),
    /** Refused for good by the server, and kept until the user has been told. */
    isRefused: v.boolean(),
  }),
);

export type QueuedAttempt = v.InferOutput<typeof JsonAttemptSchema>;

// Each attempt has a key of its own, so no other write or corrupt value can destroy it.
function getKeyPrefix(userId: string): string {
  return `attempt:${userId}:`;
}

function getKey({ userId, request }: QueuedAttempt): string {
  return getKeyPrefix(userId) + request.id;
}

export function saveAttempt(
  storage: KeyValueStorage,
  attempt: QueuedAttempt,
): Promise<void> {
  return storage.setItem(getKey(attempt), JSON.stringify(attempt));
}

export function deleteAttempt(
  storage: KeyValueStorage,
  attempt: QueuedAttempt,
): Promise<void> {
  return storage.removeItem(getKey(attempt));
}

/** Returns the readable attempts of `userId`, oldest first. */
export async function loadAttempts(
  storage: KeyValueStorage,
  userId: string,
): Promise<QueuedAttempt[]> {
  const keys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(getKeyPrefix(userId)),
  );
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return values
    .map((value) => v.safeParse(JsonAttemptSchema, value))
    .flatMap((result) => (result.success ? [result.output] : []))
    .sort(
      (first, second) =>
        Date.parse(first.request.completed_at) - Date.parse(second.request.completed_at),
    );
}
