import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { SERVER_URL, setUpPhone } from "./support/phone";
import { pressButton, withinCard } from "./support/steps";
import { stubAdminRole, stubRoutes } from "./support/stubRoutes";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PEOPLE_IMPORT = {
  problems: [],
  ignoredColumns: [],
  newTeams: [{ path: "Sales", visibility: "company" }],
  rows: [
    {
      row: 2,
      email: "ines@example.test",
      name: "Inês Duarte",
      team: "Sales",
      role: "member",
      action: "invite",
    },
  ],
};
const phone = setUpPhone();
const importPeople = jest.fn(() => PEOPLE_IMPORT);

async function openAsAdmin(path) {
  stubAdminRole(phone.api, phone.mina);
  stubRoutes(phone.api, { "POST /imports/people": importPeople });
  await phone.launchSignedIn();
  await phone.openLink(SERVER_URL + path);
}

async function pickStaffList() {
  const file = new File(Paths.cache, "staff.csv");
  file.create();
  file.write("Email");
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: file.name }] });
  await pressButton("Choose a file");
}

test("a file from the document picker is previewed", async () => {
  await openAsAdmin("/settings/import");
  await pickStaffList();
  expect(withinCard("People").getByText("Inês Duarte")).toBeVisible();
  expect(importPeople.mock.calls).toEqual([[{ preview: "true" }]]);
});

test("confirming the preview imports the file", async () => {
  await openAsAdmin("/settings/import");
  await pickStaffList();
  await pressButton("Import people");
  expect(importPeople).toHaveBeenLastCalledWith({ preview: "false" });
  expect(screen.getByText("Your people are imported.")).toBeVisible();
});

test("cancelling the document picker uploads nothing", async () => {
  await openAsAdmin("/settings/import");
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await pressButton("Choose a file");
  expect(importPeople).not.toHaveBeenCalled();
});

test("an export opens the share sheet", async () => {
  jest.spyOn(File, "downloadFileAsync").mockResolvedValue();
  await openAsAdmin("/settings/export");
  await pressButton("Export everything");
  expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining("quarterbeat-company-2027-02-17.zip"), {
    mimeType: "application/zip",
  });
});

test("a failed export shows an error", async () => {
  jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error("UnableToDownload"));
  await openAsAdmin("/settings/export");
  await pressButton("Export items");
  expect(screen.getByText(/^The file could not be downloaded/)).toBeVisible();
});
