import { is, type Struct } from "superstruct";

/** Returns the value of `json`, or null if it is absent, corrupt or fails `schema`. */
export function parseStoredJson<Value, Shape>(
  json: string | null,
  schema: Struct<Value, Shape>,
): Value | null {
  try {
    const value: unknown = JSON.parse(json ?? "null");
    return is(value, schema) ? value : null;
  } catch {
    return null;
  }
}
