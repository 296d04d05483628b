import { COLORS } from "@/constants/theme";
import { buildWidgetTimeline } from "@/lib/widget-timeline";
import { createDeviceHomeWidget } from "@/widgets/device-home-widget.ios";

import { buildStreak } from "../support/fixtures";

const mockWidget = { layout: "", updateTimeline: jest.fn() };
// @expo/ui's native views and module exist only on a phone.
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("expo", () => ({ requireNativeModule: () => ({}) }));
jest.mock("expo-widgets", () => ({
  createWidget: (_name, layout) => Object.assign(mockWidget, { layout }),
}));

async function publishTimeline() {
  const streak = buildStreak({ current: 4, last_completed_date: "2027-03-10" });
  await createDeviceHomeWidget().setTimeline(
    buildWidgetTimeline(streak, "2027-03-10", "en"),
  );
  return mockWidget.updateTimeline.mock.lastCall[0];
}

/** Runs the layout string as the widget extension does, with nothing of the app in scope. */
function evaluateLayout(props, colorScheme) {
  const createNode = (type, nodeProps) => ({ type, ...nodeProps });
  const scope = {
    ...jest.requireActual("@expo/ui/swift-ui/modifiers"),
    ...Object.fromEntries(
      ["HStack", "Image", "Text", "VStack"].map((name) => [name, name]),
    ),
    _jsx: createNode,
    _jsxs: createNode,
    _jsxDEV: createNode,
    _jsxFileName: "",
  };
  const layout = new Function(...Object.keys(scope), `return ${mockWidget.layout}`);
  return layout(...Object.values(scope))(props, { colorScheme });
}

function getTexts(node) {
  return typeof node === "string"
    ? [node]
    : [node?.children ?? []].flat().flatMap(getTexts);
}

test("each timeline entry starts at a local midnight", async () => {
  const entries = await publishTimeline();

  expect(entries.map(({ date }) => date)).toEqual(
    [10, 11, 12, 13].map((day) => new Date(2027, 2, day)),
  );
});

test("the tree shows the streak and today's status", async () => {
  const [today] = await publishTimeline();

  expect(getTexts(evaluateLayout(today.props, "light"))).toEqual([
    "4",
    "days in a row",
    "Done today",
  ]);
});

test("the tree follows the dark theme", async () => {
  const [today] = await publishTimeline();

  expect(evaluateLayout(today.props, "dark").modifiers).toContainEqual(
    expect.objectContaining({ $type: "background", color: COLORS.dark["primary-tint"] }),
  );
});

test("a tap opens Home", async () => {
  const [today] = await publishTimeline();

  expect(evaluateLayout(today.props, "light").modifiers).toContainEqual({
    $type: "widgetURL",
    url: "dayleaf:///",
  });
});

test("the placeholder, which has no props, is empty", async () => {
  await publishTimeline();

  expect(getTexts(evaluateLayout({}, "light"))).toEqual([]);
});
