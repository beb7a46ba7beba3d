import type { ErrorCode } from "@quarterbeat/contract/error";
import { t } from "@quarterbeat/i18n";

/** A request that the rules turn down. Its message is written for the person who made it. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly fields: Record<string, string> | undefined;

  constructor(code: ErrorCode, message: string = t(`errors.code.${code}`), fields?: Record<string, string>) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export class RateLimited extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number, message: string) {
    super("rate_limited", message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal("invalid_input", message, { [field]: message });
}

/** What is missing and what is hidden get the same answer. */
export function orNotFound<Found>(record: Found | null | undefined | false): Found {
  if (!record) throw new Refusal("not_found");
  return record;
}
