import type { z } from "zod";

/** Undefined unless `text` is JSON of this shape. */
export function readJson<Value>(schema: z.ZodType<Value>, text: unknown): Value | undefined {
  try {
    return schema.parse(JSON.parse(String(text)));
  } catch {
    return undefined;
  }
}
