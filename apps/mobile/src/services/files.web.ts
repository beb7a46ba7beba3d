import type { DocumentPickerAsset } from "expo-document-picker";

import { asBearer, http } from "../api/http";
import type { Bearer } from "../session/sessionStore";
import type { DownloadRequest } from "./files";

// Safari reads the object URL after the click returns.
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function readPickedFile({ file }: DocumentPickerAsset): Promise<ArrayBuffer> {
  if (!file) throw new Error("The document picker returned an asset without `file`.");
  return file.arrayBuffer();
}

export async function saveDownload(
  bearer: Bearer,
  { url, params, baseName, format }: DownloadRequest,
): Promise<void> {
  const { data } = await http.get<Blob>(url, {
    ...asBearer(bearer),
    params,
    responseType: "blob",
    timeout: 0,
  });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(data);
  link.download = `${baseName}.${format}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
