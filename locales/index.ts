import de from "./de.json";
import en from "./en.json";
import es from "./es.json";
import fr from "./fr.json";
import he from "./he.json";
import pt from "./pt.json";

export const translations = { de, en, es, fr, he, pt };

/** The dotted paths of `Node`'s texts. An object with `other` is one text in plural forms. */
type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<typeof en>;
