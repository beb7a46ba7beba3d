import { z } from "zod";

export type Page<Row> = { data: Row[]; nextCursor: string | null };

export const pageQuerySchema = z.object({ cursor: z.string().max(2000).optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function pageOf<Row>(row: z.ZodType<Row>): z.ZodType<Page<Row>> {
  return z.object({ data: z.array(row), nextCursor: z.string().nullable() });
}
