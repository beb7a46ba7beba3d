import { i18n } from "@quarterbeat/i18n";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Sheet } from "../src/components/common/Sheet";
import { ToastHost } from "../src/components/common/ToastHost";
import { hideToast, showToast } from "../src/components/common/toast";
import { emitModalShow, queryHeading, queryModals } from "./support/steps";

const wrapper = ({ children }) => (
  <I18nextProvider i18n={i18n}>
    <ToastHost />
    {children}
  </I18nextProvider>
);

/** Renders one sibling sheet for each of `titles`, and unmounts any other. */
function renderSheets(titles, onClose = jest.fn()) {
  screen.rerender(titles.map((title) => <Sheet key={title} title={title} onClose={onClose} />));
  act(() => jest.advanceTimersByTime(100));
  emitModalShow();
}

beforeEach(() => {
  jest.useFakeTimers();
  hideToast();
  render([], { wrapper });
});

test("a second sheet opens over the first, without a second Modal on iOS", () => {
  renderSheets(["Invitation", "Revoke it?"]);
  expect(queryHeading("Revoke it?")).toBeOnTheScreen();
  expect(queryModals()).toHaveLength(Platform.OS === "ios" ? 1 : 2);
});

test("a sheet that replaces another is a Modal, from which the share sheet can open", () => {
  renderSheets(["New link"]);
  renderSheets(["Invitation"]);
  expect(queryModals()).toHaveLength(1);
});

test("the system's close request, such as Android's Back, closes a sheet", () => {
  const onClose = jest.fn();
  renderSheets(["Due date"], onClose);
  fireEvent(queryModals()[0], "requestClose");
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a toast renders once, inside the open sheet's window", () => {
  renderSheets(["Invitation"]);
  act(() => showToast("Copied"));
  const isToastText = (node) => node === screen.getByText("Copied");
  expect(queryModals()[0].findAll(isToastText)).toHaveLength(1);
});

test("a toast stays above the keyboard", () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 336 }));
  act(() => showToast("Could not save yet."));
  expect(screen.UNSAFE_getByProps({ role: "alert" }).props.style.bottom).toBeGreaterThan(336);
});
