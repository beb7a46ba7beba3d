import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { readPickedFile, saveDownload } from "../src/services/files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const BEARER = { token: "session-token", serverUrl: "https://okr.example.test" };
const REQUEST = {
  url: "/exports/okrs",
  params: { quarter: "2027-Q1", teamId: undefined },
  baseName: "okrs",
  format: "csv",
};

afterEach(() => jest.clearAllMocks());

test("a download is requested with the session's token", async () => {
  const downloadFile = jest.spyOn(File, "downloadFileAsync").mockResolvedValue();
  await saveDownload(BEARER, REQUEST);
  expect(downloadFile).toHaveBeenCalledWith(
    "https://okr.example.test/api/v1/exports/okrs?quarter=2027-Q1",
    expect.any(File),
    {
      headers: { Authorization: "Bearer session-token" },
    },
  );
});

test("a downloaded file goes to the share sheet", async () => {
  jest.spyOn(File, "downloadFileAsync").mockResolvedValue();
  await saveDownload(BEARER, REQUEST);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/okrs\.csv$/), {
    mimeType: "text/csv",
  });
});

test("a failed download opens no share sheet", async () => {
  jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error("UnableToDownload"));
  await expect(saveDownload(BEARER, REQUEST)).rejects.toThrow();
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a picked file's copy is deleted once it is read", async () => {
  const copy = new File(Paths.cache, "staff.csv");
  copy.create();
  copy.write("Email");
  const content = await readPickedFile({ uri: copy.uri });
  expect([content.byteLength, copy.exists]).toEqual([5, false]);
});
