import type { Direction } from "@/lib/languages";

// Hermes has no Intl.Segmenter. A boundary is white space after closing punctuation,
// except after an initial, a title or an ordinal ("J.", "Dr.", "3."), and except before
// a lowercase letter or a French closing quotation mark.
const SENTENCE_BOUNDARY =
  /(?<=[.!?…](?:["'”“’)]|\s?»)?)(?<!(?:^|\s)(?:[A-Z][a-z]?|\d{1,2})\.)\s+(?![a-zß-ÿœ»])/;

// À-ӿ spans the accented Latin, Greek and Cyrillic letters.
const STARTS_WITH_HEBREW_LETTER = /^[^A-Za-zÀ-ӿ]*[א-ת]/;

const DIRECTION_MARKS: Record<Direction, string> = { ltr: "\u200E", rtl: "\u200F" };

export function splitParagraphs(body: string): string[] {
  return body.split("\n\n");
}

export function splitSentences(body: string): string[] {
  return splitParagraphs(body).flatMap((paragraph) => paragraph.split(SENTENCE_BOUNDARY));
}

/**
 * Android takes a paragraph's direction from its first letter. Prefixes each line of `text`
 * with an invisible mark where that letter would give the opposite of `direction`.
 */
export function enforceDirection(text: string, direction: Direction): string {
  return text.replace(/.+/g, (line) => {
    const detectedDirection = STARTS_WITH_HEBREW_LETTER.test(line) ? "rtl" : "ltr";
    return detectedDirection === direction ? line : DIRECTION_MARKS[direction] + line;
  });
}
