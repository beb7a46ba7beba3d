import { z } from "zod";

const refusalSchema = z.object({ code: z.string(), message: z.string() });
export type WriteRefusal = z.infer<typeof refusalSchema>;

/** A write is stored as the request that it will make, so any later release can still send it. */
export const writeSchema = z.object({
  /** Also its idempotency key. */
  id: z.string(),
  /** Its place in the queue. It only grows, even if the device's clock is put back. */
  position: z.number(),
  kind: z.string(),
  companyId: z.string(),
  /** What the screen needs to show the write before the server has it. */
  input: z.unknown(),
  request: z.object({
    method: z.enum(["POST", "PUT", "PATCH", "DELETE"]),
    path: z.string(),
    body: z.unknown().optional(),
  }),
  topics: z.array(z.string()),
  label: z.string(),
  /** What the person typed, kept at hand should the write be refused. */
  typedText: z.string().optional(),
  /** A sent write is kept for a while, to show over reads that began before it arrived. */
  sentAt: z.number().optional(),
  refusal: refusalSchema.optional(),
});

export type Write = z.infer<typeof writeSchema>;
export type NewWrite = Omit<Write, "id" | "position" | "sentAt" | "refusal">;

export function isWaiting(write: Write): boolean {
  return write.sentAt === undefined && write.refusal === undefined;
}

/** Whether a read that began at `readAt` may lack this write. */
export function isMissingFrom(write: Write, readAt: number): boolean {
  return write.sentAt === undefined ? isWaiting(write) : write.sentAt >= readAt;
}
