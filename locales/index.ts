import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { he } from "./he";
import { pt } from "./pt";

export const translations = { de, en, es, fr, he, pt };

/** The dotted paths of `Node`'s texts. An object with `other` is one text in plural forms. */
type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<typeof en>;
