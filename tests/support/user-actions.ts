import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./render-app";

export async function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
