import { i18n } from "@quarterbeat/i18n";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Sheet } from "../src/components/common/Sheet";
import { ToastHost } from "../src/components/common/ToastHost";
import { hideToast, showToast } from "../src/components/common/toast";
import { queryHeading, queryModals } from "./support/steps";

const wrapper = ({ children }) => (
  <I18nextProvider i18n={i18n}>
    <ToastHost />
    {children}
  </I18nextProvider>
);

/** Opens one sibling sheet for each of `titles`, in order. */
function openSheets(titles, onClose = jest.fn()) {
  const sheets = [];
  for (const title of titles) {
    sheets.push(<Sheet key={title} title={title} onClose={onClose} />);
    screen.rerender([...sheets]);
    for (const modal of queryModals()) act(() => modal.props.onShow?.());
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  hideToast();
  render([], { wrapper });
});

test("a second sheet opens over the first, without a second Modal on iOS", () => {
  openSheets(["Invitation", "Revoke it?"]);
  expect(queryHeading("Revoke it?")).toBeOnTheScreen();
  expect(queryModals()).toHaveLength(Platform.OS === "ios" ? 1 : 2);
});

test("the system's close request, such as Android's Back, closes a sheet", () => {
  const onClose = jest.fn();
  openSheets(["Due date"], onClose);
  fireEvent(queryModals()[0], "requestClose");
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a toast renders once, inside the open sheet's window", () => {
  openSheets(["Invitation"]);
  act(() => showToast("Copied"));
  const isToastText = (node) => node === screen.getByText("Copied");
  expect(queryModals()[0].findAll(isToastText)).toHaveLength(1);
});

test("a toast stays above the keyboard", () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 336 }));
  act(() => showToast("Could not save yet."));
  expect(screen.UNSAFE_getByProps({ role: "alert" }).props.style.bottom).toBeGreaterThan(336);
});
