type TranslationTree = { [key: string]: string | TranslationTree };

/** A text's plural forms by category. A text without plurals has only `other`. */
type TextForms = Record<string, string>;

type CheckInput = {
  translations: Record<string, TranslationTree> & { en: TranslationTree };
  sourceText: string;
  serverErrorCodes: string[];
};

function flattenTexts(tree: TranslationTree, prefix = ""): Map<string, TextForms> {
  return new Map(
    Object.entries(tree).flatMap(([name, node]): [string, TextForms][] => {
      if (typeof node === "string") {
        return [[prefix + name, { other: node }]];
      }
      const isPlural = "one" in node && "other" in node;
      return isPlural
        ? [[prefix + name, node as TextForms]]
        : [...flattenTexts(node, `${prefix}${name}.`)];
    }),
  );
}

/** "One" and "two" may spell out the number in place of `%{count}`. */
function getPlaceholders(text: string, category: string): string {
  const placeholders = [...new Set(text.match(/%\{\w+\}/g))];
  return placeholders
    .filter((placeholder) => category === "other" || placeholder !== "%{count}")
    .sort()
    .join(" ");
}

function compareForms(expected: TextForms, actual: TextForms | undefined): string[] {
  if (!actual || Object.values(actual).includes("")) {
    return ["is missing"];
  }
  if ("one" in expected !== "one" in actual) {
    return ["has plural forms in only one of this language and en"];
  }
  return Object.entries(actual).flatMap(([category, text]) => {
    const expectedPlaceholders = getPlaceholders(expected.other ?? "", category);
    return getPlaceholders(text, category) === expectedPlaceholders
      ? []
      : [
          `must have the placeholders [${expectedPlaceholders}] in its "${category}" form`,
        ];
  });
}

/** Returns a pattern for each key that the source names, as a literal or as a template. */
function findKeyPatterns(sourceText: string): RegExp[] {
  return [...sourceText.matchAll(/["`]([a-z]+\.(?:[\w.]|\$\{[^}]*\})+)["`]/g)]
    .map(([, key = ""]) => key.replace(/\$\{[^}]*\}/g, "*"))
    .filter((key) => key !== "errors.*")
    .map((key) => new RegExp(`^${key.replaceAll(".", "\\.").replaceAll("*", "\\w+")}$`));
}

export function findTranslationErrors({
  translations,
  sourceText,
  serverErrorCodes,
}: CheckInput): string[] {
  const englishTexts = flattenTexts(translations.en);
  const keyPatterns = findKeyPatterns(sourceText);

  function isKeyUsed(key: string): boolean {
    const errorCode = key.match(/^errors\.(\w+)$/)?.[1];
    const isRaisedError =
      errorCode !== undefined &&
      (serverErrorCodes.includes(errorCode) || sourceText.includes(`"${errorCode}"`));
    return isRaisedError || keyPatterns.some((pattern) => pattern.test(key));
  }

  const unusedKeyErrors = [...englishTexts.keys()]
    .filter((key) => !isKeyUsed(key))
    .map((key) => `en: ${key} is unused`);

  const languageErrors = Object.entries(translations).flatMap(([language, tree]) => {
    const texts = flattenTexts(tree);
    return [
      ...[...englishTexts].flatMap(([key, forms]) =>
        compareForms(forms, texts.get(key)).map(
          (error) => `${language}: ${key} ${error}`,
        ),
      ),
      ...[...texts.keys()]
        .filter((key) => !englishTexts.has(key))
        .map((key) => `${language}: ${key} is not in en`),
    ];
  });

  return [...unusedKeyErrors, ...languageErrors];
}
