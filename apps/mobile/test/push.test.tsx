import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { setUpPhone } from "./support/phone";
import { addPlan, advanceTime, pressButton } from "./support/steps";

const phone = setUpPhone();

async function denyPermission() {
  phone.push.state.answer = "denied";
  await phone.launchSignedIn();
  await phone.openLink("quarterbeat://settings/notifications");
  await pressButton("Turn on notifications");
}

test("permission is requested on the first Submit, not at launch", async () => {
  await phone.launchSignedIn();
  await addPlan("Renew the lease");
  expect(phone.push.state).toMatchObject({ permission: "undetermined", registrations: [] });

  await pressButton("Submit");
  await advanceTime();
  expect(phone.push.state).toMatchObject({ permission: "granted", registrations: ["recorded-device"] });
});

test("a failed token registration is retried", async () => {
  phone.push.state.permission = "granted";
  jest.spyOn(phone.push, "register").mockRejectedValueOnce(new Error("Network Error"));
  await phone.launchSignedIn();
  expect(phone.push.state.registrations).toEqual([]);

  await advanceTime(2000);
  expect(phone.push.state.registrations).toEqual(["recorded-device"]);
});

test("with permission denied, Settings shows the hint and opens the phone's settings", async () => {
  await denyPermission();
  expect(screen.getByText(/E-mail still works/)).toBeVisible();
  await pressButton("Open phone settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("permission granted in the phone's settings registers the token on return", async () => {
  await denyPermission();
  phone.push.state.permission = "granted";
  await phone.returnToForeground();
  expect(screen.queryByText(/E-mail still works/)).toBeNull();
  expect(phone.push.state.registrations).toHaveLength(1);
});
