import type { UserId } from "@quarterbeat/domain/ids";
import { NOTICE_KINDS } from "@quarterbeat/domain/notice/kinds";
import { z } from "zod";

import type { Topic } from "./topic";

export const preferencesTopic = (userId: UserId): Topic => `preferences:${userId}`;

export const channelsSchema = z.object({ push: z.boolean(), email: z.boolean() }).partial();

export const preferenceParamSchema = z.object({ kind: z.enum(NOTICE_KINDS) });

export const preferencesSchema = z
  .record(z.enum(NOTICE_KINDS), channelsSchema)
  .describe("A channel that a kind never uses is left out");
