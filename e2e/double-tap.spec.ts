import { expect, test } from "./support/fixtures";

const TAP_GAP_SECONDS = 0.2;

/** Stamps the touches itself, so that a busy machine cannot stretch the gap between them. */
async function doubleTap(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const startTime = Date.now() / 1000;
  for (const timestamp of [startTime, startTime + TAP_GAP_SECONDS]) {
    await devTools.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints,
      timestamp,
    });
    await devTools.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp,
    });
  }
}

test("a double tap selects a topic and leaves it selected", async ({
  api,
  app,
  page,
}) => {
  await app.launch(await api.createAccount({ topic_keys: null }));

  await doubleTap(page, app.getControl("checkbox", "topics.history"));
  await app.getControl("checkbox", "topics.science").click();

  await expect(app.getControl("checkbox", "topics.history")).toBeChecked();
});
