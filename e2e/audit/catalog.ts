import { translations } from "@/locales";
import type { Language } from "@/store/api/generated";

const PLACEHOLDER_PATTERN = /%\{\w+\}/;
const KEY_PATTERN = new RegExp(`^(${Object.keys(translations.en).join("|")})(\\.\\w+)+$`);
const FAILED_LOOKUP_PATTERN = /\[missing |%\{\w+\}|\bundefined\b|\bNaN\b|\[object /;

function listMessages(node): string[] {
  return typeof node === "string" ? [node] : Object.values(node).flatMap(listMessages);
}

/** A message of placeholders alone, such as "%{days} %{hours}", would match any lesson. */
function hasOwnWords(message: string) {
  return /\p{L}{3}/u.test(message.split(PLACEHOLDER_PATTERN).join(" "));
}

function createMessagePattern(message: string) {
  const literals = message
    .split(PLACEHOLDER_PATTERN)
    .map((literal) => literal.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));
  return new RegExp(`^${literals.join(".+")}$`, "s");
}

/** Tells the app's own text in one language from lessons, names and untranslated text. */
export class Catalog {
  private readonly messages: string[];
  private readonly patterns: RegExp[];
  private readonly words: Set<string>;
  private readonly englishOnlyMessages: Set<string>;

  constructor(language: Language) {
    const messages = listMessages(translations[language]);
    this.messages = messages;
    this.patterns = messages.filter(hasOwnWords).map(createMessagePattern);
    this.words = new Set(messages.join(" ").match(/[\p{L}\p{N}]+/gu));
    this.englishOnlyMessages = new Set(
      listMessages(translations.en).filter((message) => !messages.includes(message)),
    );
  }

  /** Returns true when `word` reached `content` from a translation, not a lesson or name. */
  isTranslatedWord(word: string, content: string) {
    const isInSentence = (message: string) =>
      message.includes(" ") && message.includes(word) && content.includes(message);
    return (
      this.words.has(word) &&
      (this.patterns.some((pattern) => pattern.test(content)) ||
        this.messages.some(isInSentence))
    );
  }

  isUntranslated(content: string) {
    return (
      KEY_PATTERN.test(content) ||
      FAILED_LOOKUP_PATTERN.test(content) ||
      this.englishOnlyMessages.has(content)
    );
  }
}
