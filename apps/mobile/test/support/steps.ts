import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";

/** Runs the requests, storage calls and fake timers that are due within `milliseconds`. */
export const advanceTime = (milliseconds = 100) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const queryHeading = (name) => screen.queryByRole("heading", { name });
export const queryModals = () => screen.UNSAFE_queryAllByType(Modal);
export const withinCard = (title) => within(screen.getByLabelText(title));
export const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** The mocked Modal never calls `onShow` itself. */
export function emitModalShow() {
  for (const modal of queryModals()) act(() => modal.props.onShow?.());
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }), { preventDefault: () => undefined });
  await advanceTime();
  emitModalShow();
}

export const pressButton = (name) => pressControl("button", name);
export const pressLink = (name) => pressControl("link", name);

export async function signIn({ email, password }) {
  typeText("E-mail", email);
  typeText("Password", password);
  await pressButton("Sign in");
  await advanceTime();
}

export async function signOut() {
  await pressLink(/^More/);
  await pressLink("Settings");
  await pressButton("Sign out");
}

export async function addPlan(text) {
  typeText("Add a plan", text);
  fireEvent(screen.getByLabelText("Add a plan"), "submitEditing");
  await advanceTime();
}
