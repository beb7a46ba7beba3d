import { weekTopic } from "@quarterbeat/contract/week";
import { CATEGORIES } from "@quarterbeat/dev/fakeApi/company";
import { itemIdSchema, newId } from "@quarterbeat/domain/ids";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { Platform, RefreshControl } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { requestAs, THIS_WEEK } from "./support/otherDevice";
import { setUpPhone } from "./support/phone";
import {
  addPlan,
  advanceTime,
  pressButton,
  pressControl,
  signOut,
  typeText,
  withinCard,
} from "./support/steps";

const PLAN = "Draft #launch plan";
const phone = setUpPhone();

beforeEach(() => phone.launchSignedIn());

async function swipeItem(text, translationX) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, translationX }));
  act(() => fireGestureHandler(getByGestureTestId(`swipe ${text}`), events));
  await advanceTime(500);
}

function addItemOnOtherDevice(text) {
  const item = { id: newId(itemIdSchema), weekStart: THIS_WEEK, categoryId: CATEGORIES[0].id, text };
  return requestAs(phone.api, phone.mina, "POST", "/items", item);
}

/** Returns the props of iOS's inline picker, or opens Android's dialog and returns its options. */
async function openDatePicker() {
  if (Platform.OS === "ios") return screen.UNSAFE_getByType(DateTimePicker).props;
  await pressButton(/^Or pick a date:/);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("quick add shows a plan as unsent until a slow server responds", async () => {
  phone.api.switches.slow = 2000;
  await addPlan(PLAN);
  expect(withinCard("Plans").getByText(PLAN)).toBeVisible();
  expect(screen.getByLabelText("Not sent yet")).toBeVisible();

  await advanceTime(2000);
  expect(screen.queryByLabelText("Not sent yet")).toBeNull();
});

test("quick add takes a due date from the native date picker", async () => {
  typeText("Add a plan", PLAN);
  await pressButton("Due date");
  const { onValueChange } = await openDatePicker();
  act(() => onValueChange({}, new Date("2027-03-01T00:00:00Z")));
  await pressButton("Set date");
  await addPlan(PLAN);
  expect((await phone.fetchWeek()).items).toMatchObject([{ dueDate: "2027-03-01" }]);
});

test("a swipe moves a plan to Progress, with haptic feedback", async () => {
  await addPlan(PLAN);
  await swipeItem(PLAN, 160);
  expect(withinCard("Progress").getByText(PLAN)).toBeVisible();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect((await phone.fetchWeek()).items).toMatchObject([{ status: "done", tags: ["launch"] }]);
});

test("a short swipe leaves a plan open", async () => {
  await addPlan(PLAN);
  await swipeItem(PLAN, 40);
  expect(withinCard("Plans").getByText(PLAN)).toBeVisible();
});

test("one tap answers the pulse and removes its card", async () => {
  await pressControl("radio", "4 stars");
  expect(screen.queryByLabelText("Pulse")).toBeNull();
  expect((await phone.fetchWeek()).pulse).toMatchObject([{ stars: 4 }]);
});

test("a live event shows an item from another device", async () => {
  await addItemOnOtherDevice("From the desk");
  phone.network.emit({ type: "changed", topic: weekTopic(phone.mina.id), within: 0 });
  await advanceTime();
  expect(screen.getByText("From the desk")).toBeVisible();
});

test("pull to refresh shows an item from another device", async () => {
  await addItemOnOtherDevice("From the desk");
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await advanceTime();
  expect(screen.getByText("From the desk")).toBeVisible();
});

test("signing out dismisses an Undo, which would queue a write for the signed-out user", async () => {
  await addPlan(PLAN);
  await pressButton(`Done: ${PLAN}`);
  expect(screen.getByRole("button", { name: "Undo" })).toBeVisible();
  await signOut();
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});
