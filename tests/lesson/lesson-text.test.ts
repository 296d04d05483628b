import { enforceDirection, splitSentences } from "@/lib/lesson-text";

test.each([
  ["One. Two? Three!", ["One.", "Two?", "Three!"]],
  ["First paragraph\n\nSecond paragraph", ["First paragraph", "Second paragraph"]],
  [
    "It is 3.5 km long. It opened in 1869. Ships came.",
    ["It is 3.5 km long.", "It opened in 1869.", "Ships came."],
  ],
  ["Dr. Snow met J. Smith. They talked.", ["Dr. Snow met J. Smith.", "They talked."]],
  ["“Why?” she asked. “Look.” He did.", ["“Why?” she asked.", "“Look.”", "He did."]],
  ["Es war der 3. Mai. Dann kam Regen.", ["Es war der 3. Mai.", "Dann kam Regen."]],
  ["« Pourquoi ? » Nul ne sait.", ["« Pourquoi ? »", "Nul ne sait."]],
  ["Gira despacio. ¿Por qué?", ["Gira despacio.", "¿Por qué?"]],
  ["נוגה איטי. למה? איש לא יודע.", ["נוגה איטי.", "למה?", "איש לא יודע."]],
])("splitSentences splits %j", (body, expected) => {
  expect(splitSentences(body)).toEqual(expected);
});

test.each([
  ["DNA הוא מולקולה", "rtl", "\u200FDNA הוא מולקולה"],
  ["שלום\n\nDNA הוא מולקולה", "rtl", "שלום\n\n\u200FDNA הוא מולקולה"],
  ["243 ימים", "rtl", "243 ימים"],
  ["שלום means peace", "ltr", "\u200Eשלום means peace"],
  ["Plain text", "ltr", "Plain text"],
] as const)(
  "enforceDirection marks %j for %s only if needed",
  (text, direction, expected) => {
    expect(enforceDirection(text, direction)).toBe(expected);
  },
);
