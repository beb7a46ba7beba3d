import { MEDIA_TYPES } from "@quarterbeat/contract/file";
import type { ImportKind, OkrImport, OkrImportOptions, PeopleImport } from "@quarterbeat/contract/import";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { MINUTE } from "@quarterbeat/domain/time/instant";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { type ApiError, toApiError } from "../../api/apiError";
import { refreshTopics } from "../../api/cache";
import { http } from "../../api/http";
import { useMember } from "../../session/useSession";
import { type PickedFile, pickSpreadsheet } from "./pickSpreadsheet";

const UPLOAD_TIMEOUT_MS = 5 * MINUTE;

export type ImportResult = PeopleImport | OkrImport;
type Upload = OkrImportOptions & { file: PickedFile };

export type ImportState = {
  /** The latest request. `result` and `error` are its outcome, and are undefined while it runs. */
  upload: Upload | undefined;
  result: ImportResult | undefined;
  error: ApiError | undefined;
  /** From 0 to 1. */
  uploadProgress: number;
  chooseFile(): Promise<void>;
  /** Sends the same file again with changed options. `preview: false` imports it. */
  resendFile(changes: Partial<OkrImportOptions>): void;
  reset(): void;
};

export function useImport(kind: ImportKind): ImportState {
  const { companyId } = useMember();
  const client = useQueryClient();
  const [uploadProgress, setUploadProgress] = useState(0);

  async function sendFile({ file, ...params }: Upload): Promise<ImportResult> {
    setUploadProgress(0);
    const { data } = await http.post<ImportResult>(`/companies/${companyId}/imports/${kind}`, file.content, {
      params,
      headers: { "Content-Type": /\.xlsx$/i.test(file.name) ? MEDIA_TYPES.xlsx : MEDIA_TYPES.csv },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress),
    });
    if (!params.preview) await refreshTopics(client, [ORGANISATION_TOPIC]);
    return data;
  }
  const { variables: upload, data, error, mutate, reset } = useMutation({ mutationFn: sendFile, gcTime: 0 });

  return {
    upload,
    result: data,
    error: error ? toApiError(error) : undefined,
    uploadProgress,
    async chooseFile() {
      const file = await pickSpreadsheet();
      if (file) mutate({ file, preview: true });
    },
    resendFile: (changes) => upload && mutate({ ...upload, ...changes }),
    reset,
  };
}
