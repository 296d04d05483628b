export type Box = { left: number; top: number; right: number; bottom: number };
export type Color = [red: number, green: number, blue: number, alpha: number];

export type TextSnapshot = {
  content: string;
  isIcon: boolean;
  /** One box for each word, and for each part of a word that spans lines. */
  boxes: Box[];
  brokenWords: string[];
  /** What the enclosing clipping and painted views leave for the text. */
  bounds: Box;
  /** The nearest scroll view, as an index of `Snapshot.scrollViews`, or -1. */
  scrollViewIndex: number;
  color: Color;
  /** From the back to the front. */
  backgrounds: Color[];
};

export type Snapshot = {
  viewportWidth: number;
  documentWidth: number;
  texts: TextSnapshot[];
  controls: { role: string; name: string; box: Box; scrollViewIndex: number }[];
  scrollViews: { box: Box; contentHeight: number; isHorizontal: boolean }[];
  accessibilityLabels: string[];
};

/**
 * Measures the frontmost screen or sheet, including what is scrolled out of view.
 * Runs in the page, so it can refer to nothing outside its own body.
 */
export function takeSnapshot(): Snapshot {
  const CONTROL_SELECTOR =
    "button, a[href], input, textarea, select, [tabindex='0'], [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]";
  const UNBOUNDED = { left: -1e6, top: -1e6, right: 1e6, bottom: 1e6 };
  const root =
    [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const range = document.createRange();
  const snapshot: Snapshot = {
    viewportWidth: innerWidth,
    documentWidth: document.documentElement.scrollWidth,
    texts: [],
    controls: [],
    scrollViews: [],
    accessibilityLabels: [],
  };

  const toBox = ({ left, top, right, bottom }: Box) => ({ left, top, right, bottom });

  function parseColor(value: string, opacity: number): Color {
    const [red, green, blue, alpha = 1] = value.match(/[\d.]+/g).map(Number);
    return [red, green, blue, alpha * opacity];
  }

  function measureRange(node: Node, match: RegExpMatchArray): Box[] {
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return [...range.getClientRects()].filter(({ width }) => width > 0).map(toBox);
  }

  function isMultiline(boxes: Box[]) {
    return boxes.some(({ top }) => Math.abs(top - boxes[0].top) > 2);
  }

  function measureTextNode(node: Text) {
    return {
      content: node.data,
      boxes: [...node.data.matchAll(/\S+/g)].flatMap((word) => measureRange(node, word)),
      brokenWords: [...node.data.matchAll(/[\p{L}\p{N}]+/gu)]
        .filter((word) => isMultiline(measureRange(node, word)))
        .map(([word]) => word),
    };
  }

  /** A field scrolls its value, so only the placeholder of a one-line field can be cut. */
  function measureField(field: HTMLInputElement, style: CSSStyleDeclaration, box: Box) {
    const content = field.value || field.placeholder;
    if (field.value || field.localName === "textarea") {
      return { content, boxes: [], brokenWords: [] };
    }
    const canvas = new OffscreenCanvas(1, 1).getContext("2d");
    canvas.font = `${style.fontSize} ${style.fontFamily}`;
    const left = box.left + parseFloat(style.paddingLeft);
    const right = left + canvas.measureText(content).width;
    return { content, boxes: [{ ...box, left, right }], brokenWords: [] };
  }

  function narrowBounds(bounds: Box, box: Box, style: CSSStyleDeclaration): Box {
    const isPainted =
      parseColor(style.backgroundColor, 1)[3] > 0 || style.borderLeftWidth !== "0px";
    if (!isPainted && style.overflow === "visible") {
      return bounds;
    }
    const narrowedBounds = {
      left: Math.max(bounds.left, box.left),
      top: Math.max(bounds.top, box.top),
      right: Math.min(bounds.right, box.right),
      bottom: Math.min(bounds.bottom, box.bottom),
    };
    if (style.overflowY === "auto") {
      return { ...narrowedBounds, top: UNBOUNDED.top, bottom: UNBOUNDED.bottom };
    }
    if (style.overflowX === "auto") {
      return { ...narrowedBounds, left: UNBOUNDED.left, right: UNBOUNDED.right };
    }
    return narrowedBounds;
  }

  /** Returns the fills of positioned siblings behind `element`, such as a sheet's surface. */
  function getUnderlays(element: Element, box: Box): Color[] {
    const centerX = (box.left + box.right) / 2;
    const centerY = (box.top + box.bottom) / 2;
    const siblings = [...element.parentElement.children];
    return siblings.slice(0, siblings.indexOf(element)).flatMap((sibling) => {
      const style = getComputedStyle(sibling);
      if (style.position !== "absolute") {
        return [];
      }
      const { left, top, right, bottom } = sibling.getBoundingClientRect();
      const isBehind =
        left < centerX && centerX < right && top < centerY && centerY < bottom;
      return isBehind ? [parseColor(style.backgroundColor, Number(style.opacity))] : [];
    });
  }

  function getAccessibleName(element: HTMLInputElement) {
    const name = element.ariaLabel ?? element.labels?.[0]?.innerText ?? element.innerText;
    return name.replace(/\p{Private_Use}/gu, "").trim();
  }

  function visitElement(element: HTMLElement, parent) {
    const style = getComputedStyle(element);
    if (
      style.display === "none" ||
      style.visibility === "hidden" ||
      style.opacity === "0"
    ) {
      return;
    }
    // A gesture detector wraps its view in an element with no box of its own.
    const boxElement =
      (style.display === "contents" && element.firstElementChild) || element;
    const box = toBox(boxElement.getBoundingClientRect());
    const isCoveredScreen =
      element.ariaHidden === "true" && box.right - box.left >= innerWidth;
    if (isCoveredScreen || element instanceof SVGElement) {
      return;
    }
    const isField = element.matches("input, textarea");
    const isScrollView = !isField && style.overflow.includes("auto");
    if (isScrollView) {
      const isHorizontal = style.overflowY !== "auto";
      snapshot.scrollViews.push({
        box,
        contentHeight: element.scrollHeight,
        isHorizontal,
      });
    }
    const opacity = parent.opacity * Number(style.opacity);
    const inherited = {
      bounds: narrowBounds(parent.bounds, box, style),
      scrollViewIndex: isScrollView
        ? snapshot.scrollViews.length - 1
        : parent.scrollViewIndex,
      backgrounds: [
        ...parent.backgrounds,
        ...getUnderlays(element, box),
        parseColor(style.backgroundColor, opacity),
      ].filter(([, , , alpha]) => alpha > 0),
    };

    if (element.ariaLabel) {
      snapshot.accessibilityLabels.push(element.ariaLabel);
    }
    // WCAG exempts a link inside a sentence from the target size.
    if (element.matches(CONTROL_SELECTOR) && !element.matches("p > a, li > a")) {
      snapshot.controls.push({
        role: element.role ?? element.localName,
        name: getAccessibleName(element as HTMLInputElement),
        box,
        scrollViewIndex: inherited.scrollViewIndex,
      });
    }

    function addText(measurement, color: string) {
      if (measurement.content.trim()) {
        const isIcon = /^\p{Private_Use}$/u.test(measurement.content);
        snapshot.texts.push({
          ...measurement,
          ...inherited,
          isIcon,
          color: parseColor(color, opacity),
        });
      }
    }

    if (isField) {
      const field = element as HTMLInputElement;
      const { color } = field.value ? style : getComputedStyle(field, "::placeholder");
      addText(measureField(field, style, box), color);
      return;
    }
    for (const child of element.childNodes) {
      if (child instanceof Text) {
        addText(measureTextNode(child), style.color);
      } else if (child instanceof Element) {
        visitElement(child as HTMLElement, { ...inherited, opacity });
      }
    }
  }

  const { backgroundColor } = getComputedStyle(document.documentElement);
  visitElement(root as HTMLElement, {
    bounds: UNBOUNDED,
    scrollViewIndex: -1,
    backgrounds: [parseColor(backgroundColor, 1)],
    opacity: 1,
  });
  return snapshot;
}
