import { uuidSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { requiredText } from "./fields";

export const pushIdSchema = uuidSchema.brand<"PushId">();
export type PushId = z.infer<typeof pushIdSchema>;

export const pushDeviceSchema = z.object({
  platform: z.enum(["ios", "android"]),
  token: z
    .string()
    .regex(/^[!-~]{1,1024}$/)
    .describe("From APNs or FCM"),
  appId: requiredText(200).describe("The bundle identifier, which APNs calls the topic"),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

export const pushSchema = z.object({
  title: z.string(),
  body: z.string(),
  path: z.string().describe("The screen that a tap opens"),
});
export type Push = z.infer<typeof pushSchema>;

export const receivedPushSchema = pushSchema.extend({
  isRelayed: z.boolean().describe("The relay brings it to this device, so the app need not show it"),
});
export type ReceivedPush = z.infer<typeof receivedPushSchema>;
