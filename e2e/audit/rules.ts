import type { Catalog } from "./catalog";
import { getContrastRatio } from "./contrast";
import type { Box, Snapshot, TextSnapshot } from "./snapshot";

const MIN_TARGET_SIZE = 48;
const MIN_CONTRAST_RATIO = 4.5;
const MIN_SCROLL_VIEW_HEIGHT = 240;
/** A lesson or a name can hold a word of any length; one this short must fit anywhere. */
const MAX_SHORT_WORD_LENGTH = 8;
/** Absorbs subpixel rounding. */
const TOLERANCE = 1;
/** A glyph's box includes empty space above and below its ink. */
const OVERLAP_TOLERANCE = 3;

/** Returns one description for each defect. */
type Rule = (snapshot: Snapshot, catalog: Catalog) => string[];

function quoteText(content: string) {
  return JSON.stringify(content.length > 60 ? `${content.slice(0, 60)}…` : content);
}

function describeText({ content, isIcon }: TextSnapshot) {
  return isIcon ? "an icon" : quoteText(content);
}

function describeControl({ role, name }: Snapshot["controls"][number]) {
  return `${role} ${quoteText(name)}`;
}

function isInside(box: Box, bounds: Box) {
  return (
    box.left >= bounds.left - TOLERANCE &&
    box.right <= bounds.right + TOLERANCE &&
    box.top >= bounds.top - TOLERANCE &&
    box.bottom <= bounds.bottom + TOLERANCE
  );
}

function hasIntersection(...boxes: Box[]) {
  const getEdges = (side: keyof Box) => boxes.map((box) => box[side]);
  const width = Math.min(...getEdges("right")) - Math.max(...getEdges("left"));
  const height = Math.min(...getEdges("bottom")) - Math.max(...getEdges("top"));
  return width > TOLERANCE && height > OVERLAP_TOLERANCE;
}

const findClippedText: Rule = ({ texts }) =>
  texts
    .filter(({ boxes, bounds }) => boxes.some((box) => !isInside(box, bounds)))
    .map(describeText);

const findOverlappingText: Rule = ({ texts, scrollViews }) => {
  function isOverlapping(first: TextSnapshot, second: TextSnapshot) {
    // Texts that scroll separately meet only where both are in view.
    const visibleAreas =
      first.scrollViewIndex === second.scrollViewIndex
        ? []
        : [first, second].flatMap((text) => scrollViews[text.scrollViewIndex]?.box ?? []);
    return first.boxes.some((firstBox) =>
      second.boxes.some(
        (secondBox) =>
          firstBox.top < secondBox.bottom &&
          secondBox.top < firstBox.bottom &&
          hasIntersection(firstBox, secondBox, ...visibleAreas),
      ),
    );
  }
  return texts.flatMap((first, index) =>
    texts
      .slice(index + 1)
      .filter((second) => isOverlapping(first, second))
      .map((second) => `${describeText(first)} and ${describeText(second)}`),
  );
};

const findBrokenWords: Rule = ({ texts }, catalog) =>
  texts
    // An email address has no space to break at.
    .filter(({ content }) => !content.includes("@"))
    .flatMap(({ content, brokenWords }) =>
      brokenWords
        .filter(
          (word) =>
            word.length <= MAX_SHORT_WORD_LENGTH ||
            catalog.isTranslatedWord(word, content),
        )
        .map((word) => `${word} in ${quoteText(content)}`),
    );

const findHorizontalOverflow: Rule = (snapshot) => {
  const { viewportWidth, documentWidth, texts, controls, scrollViews } = snapshot;
  const screen = { left: 0, right: viewportWidth, top: -Infinity, bottom: Infinity };
  const isOffScreen = (box: Box, scrollViewIndex: number) =>
    !scrollViews[scrollViewIndex]?.isHorizontal && !isInside(box, screen);
  return [
    ...(documentWidth > viewportWidth + TOLERANCE ? ["the page"] : []),
    ...texts
      .filter((text) => text.boxes.some((box) => isOffScreen(box, text.scrollViewIndex)))
      .map(describeText),
    ...controls
      .filter(({ box, scrollViewIndex }) => isOffScreen(box, scrollViewIndex))
      .map(describeControl),
  ];
};

const findShortScrollViews: Rule = ({ scrollViews }) =>
  scrollViews.flatMap(({ box, contentHeight, isHorizontal }) => {
    const height = Math.round(box.bottom - box.top);
    const minHeight = Math.min(MIN_SCROLL_VIEW_HEIGHT, contentHeight - TOLERANCE);
    return !isHorizontal && height < minHeight ? [`${height} pt tall`] : [];
  });

const findSmallTargets: Rule = ({ controls }) =>
  controls.flatMap((control) => {
    const width = Math.round(control.box.right - control.box.left);
    const height = Math.round(control.box.bottom - control.box.top);
    return Math.min(width, height) < MIN_TARGET_SIZE
      ? [`${describeControl(control)} is ${width} × ${height} pt`]
      : [];
  });

const findLowContrast: Rule = ({ texts }) =>
  texts.flatMap((text) => {
    const ratio = getContrastRatio(text.color, text.backgrounds);
    return !text.isIcon && ratio < MIN_CONTRAST_RATIO
      ? [`${describeText(text)} at ${ratio.toFixed(2)}:1`]
      : [];
  });

const findUnlabelledControls: Rule = ({ controls }) =>
  controls.filter(({ name }) => name === "").map(describeControl);

const findUntranslatedText: Rule = ({ texts, accessibilityLabels }, catalog) =>
  [...texts.map(({ content }) => content), ...accessibilityLabels]
    .filter((content) => catalog.isUntranslated(content))
    .map(quoteText);

const RULES: Record<string, Rule> = {
  "clipped-text": findClippedText,
  "overlapping-text": findOverlappingText,
  "broken-word": findBrokenWords,
  "horizontal-overflow": findHorizontalOverflow,
  "short-scroll-view": findShortScrollViews,
  "small-target": findSmallTargets,
  "low-contrast": findLowContrast,
  "unlabelled-control": findUnlabelledControls,
  "untranslated-text": findUntranslatedText,
};

/** Returns each defect once, as `<rule name>: <description>`. */
export function findDefects(snapshot: Snapshot, catalog: Catalog) {
  const defects = Object.entries(RULES).flatMap(([ruleName, applyRule]) =>
    applyRule(snapshot, catalog).map((description) => `${ruleName}: ${description}`),
  );
  return [...new Set(defects)];
}
