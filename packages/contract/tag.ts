import { extractTags } from "@quarterbeat/domain/item/tags";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

/** A hashtag as it is stored: in lower case, without its #. */
export const tagSchema = z
  .string({ error: t("project.errors.tag") })
  .trim()
  .overwrite((tag) => tag.replace(/^#/, ""))
  .toLowerCase()
  .refine((tag) => extractTags(`#${tag}`)[0] === tag, t("project.errors.tag"));

export const tagParamSchema = z.object({ tag: tagSchema });

/** Counted over the items that the reader can see. */
export const tagWorkSchema = z.object({
  tag: z.string(),
  itemCount: z.number(),
  doneCount: z.number(),
  progress: z.number().nullable().describe("Done ÷ all; null with no items"),
});
export type TagWork = z.infer<typeof tagWorkSchema>;
