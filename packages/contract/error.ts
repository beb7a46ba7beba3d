import { z } from "zod";

const errorCodeSchema = z.enum([
  "invalid_input",
  "invalid_code",
  "unauthenticated",
  "wrong_password",
  "forbidden",
  "email_unverified",
  "not_found",
  "week_locked",
  "objective_cycle",
  "invalid_parent",
  "last_admin",
  "id_taken",
  "conflict",
  "too_large",
  "rate_limited",
  "internal",
  "unavailable",
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_code: 400,
  unauthenticated: 401,
  wrong_password: 401,
  forbidden: 403,
  email_unverified: 403,
  not_found: 404,
  week_locked: 409,
  objective_cycle: 409,
  invalid_parent: 409,
  last_admin: 409,
  id_taken: 409,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const satisfies Record<ErrorCode, number>;

export const errorBodySchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
