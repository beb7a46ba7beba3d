import { z } from "zod";

export const MOST_FRAMES = 30;
export const LONGEST_FRAME = 300;

/** It has no message, because a message can quote what a person typed. */
export const crashReportSchema = z.object({
  during: z.enum(["render", "storage", "push", "uncaught"]),
  name: z.string().max(100),
  frames: z.array(z.string().max(LONGEST_FRAME)).max(MOST_FRAMES),
});
export type CrashReport = z.infer<typeof crashReportSchema>;
