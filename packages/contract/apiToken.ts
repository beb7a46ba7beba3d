import { API_TOKEN_ACCESS_LEVELS } from "@quarterbeat/domain/apiToken/access";
import { apiTokenIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { passwordSchema } from "./auth";
import { instantSchema, nameSchema } from "./fields";
import type { Topic } from "./topic";

export const API_TOKENS_TOPIC: Topic = "apiTokens";

export const apiTokenSchema = z.object({
  id: apiTokenIdSchema,
  name: nameSchema,
  access: z.enum(API_TOKEN_ACCESS_LEVELS),
  suffix: z.string().describe("The token's last four characters"),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable().describe("Accurate to one minute"),
});
export type ApiToken = z.infer<typeof apiTokenSchema>;

export const apiTokenParamSchema = apiTokenSchema.pick({ id: true });

export const createApiTokenSchema = apiTokenSchema
  .pick({ id: true, name: true, access: true })
  .extend({ password: passwordSchema });
export type CreateApiToken = z.infer<typeof createApiTokenSchema>;

export const createdApiTokenSchema = apiTokenSchema.extend({
  token: z.string().nullable().describe("Returned once. Null on a replay."),
});
export type CreatedApiToken = z.infer<typeof createdApiTokenSchema>;
