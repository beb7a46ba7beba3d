import { type FileFormat, MEDIA_TYPES } from "@quarterbeat/contract/file";
import type { DocumentPickerAsset } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { asBearer, http } from "../api/http";
import type { Bearer } from "../session/sessionStore";

export type DownloadRequest = {
  /** Relative to the API root. */
  url: string;
  params?: object;
  baseName: string;
  format: FileFormat;
};

/** The picker copies the file to the cache. The copy is deleted, because a staff list is personal data. */
export async function readPickedFile({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  const file = new File(uri);
  try {
    return await file.arrayBuffer();
  } finally {
    file.delete();
  }
}

/** Streams the response to the cache, and opens the share sheet on it. */
export async function saveDownload(
  bearer: Bearer,
  { url, params, baseName, format }: DownloadRequest,
): Promise<void> {
  // The receiving app may read the file after `shareAsync` resolves, so the next download deletes it.
  const directory = new Directory(Paths.cache, "downloads");
  if (directory.exists) directory.delete();
  directory.create();

  const { baseURL, headers } = asBearer(bearer);
  const destination = new File(directory, `${baseName}.${format}`);
  await File.downloadFileAsync(http.getUri({ baseURL, url, params }), destination, { headers });
  await shareAsync(destination.uri, { mimeType: MEDIA_TYPES[format] });
}
