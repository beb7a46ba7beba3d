import { fireEvent, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { Switch } from "react-native";
import { z } from "zod";

import { ConfirmHost } from "../src/components/common/confirm";
import { FormSubmit, FormText } from "../src/components/common/Form";
import { useSchemaForm } from "../src/components/common/useSchemaForm";
import { Composer } from "../src/components/feedback/Composer";
import { DeleteButton } from "../src/components/goal/DeleteButton";
import { SERVER_URL, setUpPhone } from "./support/phone";
import { renderSignedIn } from "./support/renderSignedIn";
import { advanceTime, pressButton } from "./support/steps";
import { stubAdminRole, stubRoutes } from "./support/stubRoutes";

const ERROR_MESSAGE = "This value is not allowed.";
const phone = setUpPhone();

/** Renders only the `name` field. The server rejects `invalidField`. */
function RejectedForm({ invalidField }) {
  const schema = z.object({ name: z.string(), timezone: z.string() });
  const form = useSchemaForm(schema, { name: "Mina", timezone: "UTC" }, () => {
    const error = {
      code: "invalid_input",
      message: "Check the form.",
      fields: { [invalidField]: ERROR_MESSAGE },
    };
    throw new AxiosError("", "", {}, {}, { status: 400, data: { error } });
  });
  return (
    <>
      <FormText form={form} name="name" label="Name" />
      <FormSubmit form={form} label="Save" />
    </>
  );
}

test.each([
  ["a rendered field", "name"],
  ["a field that is not rendered", "timezone"],
])("the server's error for %s is shown", async (_description, invalidField) => {
  await renderSignedIn(phone, <RejectedForm invalidField={invalidField} />);
  await pressButton("Save");
  expect(screen.getByText(ERROR_MESSAGE)).toBeVisible();
});

test("sending a draft clears it in every mounted field", async () => {
  await renderSignedIn(
    phone,
    ["feed", "inbox"].map((tab) => <Composer key={tab} label={tab} draftName="comment" onSend={jest.fn()} />),
  );
  fireEvent.changeText(screen.getByLabelText("feed"), "Well");
  fireEvent.changeText(screen.getByLabelText("inbox"), "Well done");
  fireEvent.press(screen.getAllByRole("button", { name: "Send" })[1]);
  expect(screen.getByLabelText("feed")).toHaveDisplayValue("");
});

test.each([
  { answer: "Cancel", closeCount: 0 },
  { answer: "Delete", closeCount: 1 },
])(
  "$answer in a deletion's confirmation closes the form $closeCount times",
  async ({ answer, closeCount }) => {
    const closeSheet = jest.fn();
    await renderSignedIn(
      phone,
      <>
        <DeleteButton
          kind="keyResult"
          name="Customers"
          topics={[]}
          send={jest.fn()}
          closeSheet={closeSheet}
        />
        <ConfirmHost />
      </>,
    );
    await pressButton("Delete key result");
    await pressButton(answer);
    expect(closeSheet).toHaveBeenCalledTimes(closeCount);
  },
);

test("a switch keeps its new value while the save is pending", async () => {
  const reminder = { kind: "report", active: true, weekday: 5, time: "15:00", own: null };
  stubAdminRole(phone.api, phone.mina);
  stubRoutes(phone.api, {
    "GET /reminders": () => ({ data: [reminder], nextCursor: null }),
    "PATCH /reminders/report": () => new Promise(jest.fn()),
  });
  await phone.launchSignedIn();
  await phone.openLink(`${SERVER_URL}/settings/company-mail`);

  fireEvent(screen.getByLabelText("Send the report reminder"), "valueChange", false);
  await advanceTime();
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
});
