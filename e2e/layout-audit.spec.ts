import { expect, test } from "@playwright/test";

import { createTranslate } from "@/lib/i18n";

import { Catalog } from "./audit/catalog";
import { inspectPage } from "./audit/inspect-page";

const translate = createTranslate("de");
const TARGET_STYLE = "width: 48px; height: 48px";
const NARROW_STYLE = "width: 50px; overflow-wrap: break-word";

const DEFECTIVE_PAGES = [
  [
    "clipped-text",
    "a fixed height",
    `<p style="height: 8px; overflow: hidden">Venus</p>`,
  ],
  [
    "clipped-text",
    "an ellipsis",
    `<p style="width: 30px; overflow: hidden; text-overflow: ellipsis">Jupiter</p>`,
  ],
  [
    "clipped-text",
    "a small fill",
    `<p style="width: 20px; background: #eee">Jupiter</p>`,
  ],
  [
    "clipped-text",
    "a long placeholder",
    `<input aria-label="Planet" placeholder="Jupiter oder Saturn" style="${TARGET_STYLE}">`,
  ],
  [
    "overlapping-text",
    "a negative margin",
    `<div>Venus</div><div style="margin-top: -12px">Mars</div>`,
  ],
  [
    "broken-word",
    "a translation in a narrow column",
    `<p style="${NARROW_STYLE}">${translate("common.cancel")}</p>`,
  ],
  ["horizontal-overflow", "a wide view", `<div style="width: 500px; height: 8px"></div>`],
  [
    "short-scroll-view",
    "little room to scroll in",
    `<div style="height: 100px; overflow: hidden auto"><p style="height: 900px">Venus</p></div>`,
  ],
  [
    "small-target",
    "a 44 pt button",
    `<button style="width: 48px; height: 44px">Ja</button>`,
  ],
  ["low-contrast", "grey at 4.48:1", `<p style="color: #777">Venus</p>`],
  [
    "low-contrast",
    "a translucent parent",
    `<div style="opacity: 0.4"><p>Venus</p></div>`,
  ],
  [
    "low-contrast",
    "a dark sibling behind the text",
    `<div style="position: absolute; inset: 0; background: #222"></div><p style="position: relative">Venus</p>`,
  ],
  [
    "unlabelled-control",
    "an icon button",
    `<button style="${TARGET_STYLE}">&#xf101;</button>`,
  ],
  ["untranslated-text", "a key", "<p>common.cancel</p>"],
  ["untranslated-text", "a missing key", `<p>${translate("common.absent" as never)}</p>`],
  ["untranslated-text", "an English label", `<div aria-label="Try again"></div>`],
];

const VALID_PAGES = {
  "a labelled 48 pt button": `<button aria-label="Ja" style="${TARGET_STYLE}"></button>`,
  "grey at 4.54:1": `<p style="color: #767676">Venus</p>`,
  "a long word of a lesson": `<p style="${NARROW_STYLE}">Entwässerungsgräben</p>`,
  "text scrolled under a footer": `<div style="height: 300px; overflow: hidden auto"><div style="padding-top: 300px">Venus</div></div><div>Mars</div>`,
  "a defect behind a sheet": `<p style="color: #ccc">Venus</p><div aria-modal="true">Mars</div>`,
};

async function findViolatedRules(page, html) {
  await page.setContent(html);
  const defects = await inspectPage(page, new Catalog("de"));
  return defects.map((defect) => defect.split(":")[0]);
}

for (const [ruleName, cause, html] of DEFECTIVE_PAGES) {
  test(`the audit reports ${ruleName} for ${cause}`, async ({ page }) => {
    expect(await findViolatedRules(page, html)).toEqual([ruleName]);
  });
}

for (const [description, html] of Object.entries(VALID_PAGES)) {
  test(`the audit accepts ${description}`, async ({ page }) => {
    expect(await findViolatedRules(page, html)).toEqual([]);
  });
}
