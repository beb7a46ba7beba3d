import { type ErrorCode, errorBodySchema } from "@quarterbeat/contract/error";
import { t } from "@quarterbeat/i18n";
import { isAxiosError } from "axios";

export type ApiError = {
  code: ErrorCode | "offline";
  /** Written for the person, ready to show. */
  message: string;
  fields?: Record<string, string>;
  /** Missing unless our own server answered: a proxy's or a hotspot's page says nothing of the request. */
  status?: number;
};

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return { code: "internal", message: t("errors.code.internal") };
  const refusal = errorBodySchema.safeParse(error.response?.data).data?.error;
  return refusal
    ? { ...refusal, status: error.response?.status }
    : { code: "offline", message: t("errors.code.offline") };
}
