import { LIMITS } from "@quarterbeat/domain/limits";
import type { z } from "zod";

import { optionalText } from "./fields";
import { pageQuerySchema } from "./page";

export const directoryQuerySchema = pageQuerySchema.extend({ q: optionalText(LIMITS.name).optional() });
export type DirectoryFilter = z.infer<typeof directoryQuerySchema>;
