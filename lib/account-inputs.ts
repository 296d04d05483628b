/** Quick checks of typed input. The server repeats each one and has the last word. */

import { isolateText } from "@/lib/bidi";

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** Also removes the directional marks that right-to-left keyboards insert. */
export function normalizeEmail(text: string): string {
  return text.replace(/[\u200e\u200f]/g, "").trim();
}

/** For display: isolates its direction, and lets a long address wrap before the "@". */
export function formatEmail(email: string): string {
  return isolateText(email.replace("@", "\u200b@"));
}

export function isPlausibleEmail(email: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email);
}

export function isValidPassword(password: string): boolean {
  const { length } = [...password];
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
}

/** Keeps the first digits of `text`, so that "123 456" or a pasted subject line works. */
export function extractCode(text: string): string {
  return (text.match(/\p{Nd}/gu) ?? []).slice(0, CODE_LENGTH).join("");
}
