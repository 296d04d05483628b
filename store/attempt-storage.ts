import * as struct from "superstruct";

import { parseStoredJson } from "@/lib/stored-json";
import type { KeyValueStorage } from "@/services/key-value-storage";

const AttemptSchema = struct.type({
  version: struct.literal(1),
  userId: struct.string(),
  request: struct.type({
    id: struct.string(),
    lesson_id: struct.string(),
    answers: struct.array(struct.number()),
    completed_at: struct.string(),
    timezone: struct.string(),
  }),
  /** The phone's own score, shown until the server's arrives. */
  localDate: struct.string(),
  correctCount: struct.number(),
  points: struct.number(),
  /** Refused for good by the server, and kept until the user has been told. */
  isRefused: struct.boolean(),
});

export type QueuedAttempt = struct.Infer<typeof AttemptSchema>;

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
    .flatMap((value) => parseStoredJson(value, AttemptSchema) ?? [])
    .sort(
      (first, second) =>
        Date.parse(first.request.completed_at) - Date.parse(second.request.completed_at),
    );
}
