import { AppRegistry } from "react-native";

import { COLORS } from "@/constants/theme";
import { buildWidgetTimeline } from "@/lib/widget-timeline";
import { createDeviceHomeWidget } from "@/widgets/device-home-widget.android";

import { buildStreak } from "../support/fixtures";
import { TestPhone } from "../support/test-phone";

const mockDrawWidget = jest.fn();
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: {
    getWidgetInfo: async () => [],
    drawWidgetById: (trees) => mockDrawWidget(trees),
  },
}));

/** Returns the widget, and a function that runs its background task and returns the trees. */
function installWidget() {
  const registerTask = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation();
  const widget = createDeviceHomeWidget(new TestPhone().services.storage);
  async function drawWidget() {
    await registerTask.mock.lastCall[1]()({ widgetAction: "WIDGET_UPDATE" });
    return mockDrawWidget.mock.lastCall[0];
  }
  return { widget, drawWidget };
}

async function installWidgetWithStreak() {
  const { widget, drawWidget } = installWidget();
  const streak = buildStreak({ current: 4, last_completed_date: "2027-03-10" });
  await widget.setTimeline(buildWidgetTimeline(streak, "2027-03-10", "en"));
  return drawWidget;
}

function getTexts({ props, children = [] }) {
  return props.text ? [props.text] : children.flatMap(getTexts);
}

test.each([
  ["2027-03-10T23:59Z", ["4", "days in a row", "✓ Done today"]],
  ["2027-03-11T00:00Z", ["4", "days in a row", "Your lesson is waiting"]],
  ["2027-06-01T00:00Z", ["0", "days in a row", "Your lesson is waiting"]],
])("the background task draws the state of %s", async (currentTime, expected) => {
  const drawWidget = await installWidgetWithStreak();

  jest.setSystemTime(new Date(currentTime));

  expect(getTexts((await drawWidget()).light)).toEqual(expected);
});

test("the dark tree has the dark background", async () => {
  const drawWidget = await installWidgetWithStreak();

  expect((await drawWidget()).dark.props.backgroundColor).toBe(
    COLORS.dark["primary-tint"],
  );
});

test("a tap opens Home", async () => {
  const drawWidget = await installWidgetWithStreak();

  expect((await drawWidget()).light.props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "dayleaf:///" },
  });
});

test("a widget added before the first launch asks to sign in", async () => {
  const { drawWidget } = installWidget();

  expect(getTexts((await drawWidget()).light)).toEqual([
    "Dayleaf",
    "Sign in to see your streak",
  ]);
});
