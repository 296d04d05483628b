import { act } from "@testing-library/react-native";

import { WidgetSync } from "@/components/app/widget-sync";
import { dailyLoopApi } from "@/store/api/daily-loop";
import { signOut } from "@/store/session-thunks";

import { finishQuiz } from "../offline/attempt-helpers";
import { buildHome, buildLesson, buildStreak } from "../support/fixtures";
import { renderWithProviders } from "../support/render-app";
import { createSignedInPhone } from "../support/test-phone";

async function renderWithThreeDayStreak() {
  const streak = buildStreak({ current: 3, best: 3, last_completed_date: "2027-03-09" });
  const phone = await createSignedInPhone({ home: buildHome({ streak }) });
  const { store } = await renderWithProviders(<WidgetSync />, phone);
  await act(() => store.dispatch(dailyLoopApi.endpoints.getHome.initiate()));
  return { phone, store, homeWidget: phone.services.homeWidget };
}

test("acceptance 8: today's quiz, offline too, takes the widget's streak from 3 to 4", async () => {
  const { phone, store, homeWidget } = await renderWithThreeDayStreak();
  act(() => phone.setOnline(false));

  await act(() => finishQuiz(store, buildLesson()));

  expect(homeWidget.timeline[0].state).toMatchObject({
    headline: "4",
    isTodayDone: true,
  });
});

test("signing out clears the widget", async () => {
  const { store, homeWidget } = await renderWithThreeDayStreak();

  await act(() => store.dispatch(signOut()));

  expect(homeWidget.timeline[0].state.headline).toBe("Dayleaf");
});
