import { translations } from "@/locales";
import type { Language } from "@/store/api/generated";

const PLACEHOLDER_PATTERN = /%\{\w+\}/;
const KEY_PATTERN = new RegExp(`^(${Object.keys(translations.en).join("|")})(\\.\\w+)+$`);
const FAILED_LOOKUP_PATTERN = /\[missing |%\{\w+\}|\bundefined\b|\bNaN\b|\[object /;

function listMessages(node): string[] {
  return typeof node === "string" ? [node] : Object.values(node).flatMap(listMessages);
}

function createMessagePattern(message: string) {
  const literals = message
    .split(PLACEHOLDER_PATTERN)
    .map((literal) => literal.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));
  return new RegExp(`^${literals.join(".+")}$`, "s");
}

/** Tells the app's own text in one language from lessons, names and untranslated text. */
export class Catalog {
  private readonly patterns: RegExp[];
  private readonly words: Set<string>;
  private readonly englishOnlyMessages: Set<string>;

  constructor(language: Language) {
    const messages = listMessages(translations[language]);
    this.patterns = messages.map(createMessagePattern);
    this.words = new Set(messages.join(" ").match(/[\p{L}\p{N}]+/gu));
    this.englishOnlyMessages = new Set(
      listMessages(translations.en).filter((message) => !messages.includes(message)),
    );
  }

  /** Returns true when `content` is a translation, and `word` is no value inserted in it. */
  isTranslatedWord(word: string, content: string) {
    return this.words.has(word) && this.patterns.some((pattern) => pattern.test(content));
  }

  isUntranslated(content: string) {
    return (
      KEY_PATTERN.test(content) ||
      FAILED_LOOKUP_PATTERN.test(content) ||
      this.englishOnlyMessages.has(content)
    );
  }
}
