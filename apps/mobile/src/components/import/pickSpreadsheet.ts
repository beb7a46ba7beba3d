import { MEDIA_TYPES } from "@quarterbeat/contract/file";
import { LIMITS } from "@quarterbeat/domain/limits";
import { t } from "@quarterbeat/i18n";
import { getDocumentAsync } from "expo-document-picker";

import { readPickedFile } from "../../services/files";
import { showToast } from "../common/toast";

// Android's document providers give a CSV file any of these types.
const PICKER_TYPES = [
  MEDIA_TYPES.xlsx,
  MEDIA_TYPES.csv,
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
];

export type PickedFile = { name: string; content: ArrayBuffer };

/** Null if the person cancels, or if the file is too large or unreadable, which a toast explains. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    const asset = (await getDocumentAsync({ type: PICKER_TYPES, base64: false })).assets?.[0];
    if (!asset) return null;
    if ((asset.size ?? 0) <= LIMITS.importBytes)
      return { name: asset.name, content: await readPickedFile(asset) };
    showToast(t("import.file.tooLarge", { megabytes: LIMITS.importBytes / 2 ** 20 }));
  } catch {
    showToast(t("import.file.unreadable"));
  }
  return null;
}
