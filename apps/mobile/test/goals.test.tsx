import { keyResultIdSchema, kpiIdSchema, newId } from "@quarterbeat/domain/ids";
import { fireEvent, screen } from "@testing-library/react-native";

import { setUpPhone } from "./support/phone";
import { advanceTime, pressButton, typeText, withinCard } from "./support/steps";

const phone = setUpPhone();

async function submitValue(text) {
  typeText("Value", text);
  fireEvent(screen.getByLabelText("Value"), "submitEditing");
  await advanceTime();
}

test("the number pad's Done key submits a check-in from My Week", async () => {
  const keyResult = { id: newId(keyResultIdSchema), title: "Customers", startValue: 0, targetValue: 200 };
  phone.api.addKeyResult(phone.mina, keyResult);
  await phone.launchSignedIn();
  await screen.findByText("Customers");

  await pressButton("Check in Customers");
  await submitValue("50");
  expect(withinCard("Customers").getByText("25%")).toBeVisible();
});

test("a KPI value entered offline is compared with the threshold on the device", async () => {
  const kpi = { id: newId(kpiIdSchema), name: "Weekly demos", target: 15, threshold: 10, direction: "up" };
  phone.api.addKpi(phone.mina, kpi);
  await phone.launchSignedIn();
  await screen.findByText("Weekly demos");
  await phone.setOnline(false);

  await pressButton("Add value for Weekly demos");
  await submitValue("8");
  expect(withinCard("Weekly demos").getByText("Below threshold")).toBeVisible();
});
