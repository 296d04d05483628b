import { isolateLeftToRight } from "@/lib/bidi";

/** Returns two groups of four, which keep their order in right-to-left text. */
export function formatFriendCode(code: string): string {
  return isolateLeftToRight(`${code.slice(0, 4)} ${code.slice(4)}`);
}
