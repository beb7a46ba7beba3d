import { type FileFormat, MEDIA_TYPES } from "@quarterbeat/contract/file";
import type { Context, MiddlewareHandler } from "hono";
import { describeRoute } from "hono-openapi";

import { describeRefusal } from "./route";

export type Download = { baseName: string; format: FileFormat; chunks: AsyncGenerator<Buffer> };

/** The OpenAPI `content` of a body that is a file in one of `formats`. */
export function describeFileContent(formats: FileFormat[]): Record<string, object> {
  return Object.fromEntries(formats.map((format) => [MEDIA_TYPES[format], {}]));
}

/** The OpenAPI entry of a route that responds with a file. */
export function describeDownload(summary: string, ...formats: FileFormat[]): MiddlewareHandler {
  return describeRoute({
    summary,
    responses: {
      200: { description: "The file", content: describeFileContent(formats) },
      default: describeRefusal(),
    },
  });
}

/** Pulls `chunks` at the client's pace. A failure aborts the connection, so no partial file looks complete. */
export function sendDownload(c: Context, { baseName, format, chunks }: Download): Response {
  const body = new ReadableStream<Buffer>({
    async pull(controller) {
      const { done, value } = await chunks.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
    async cancel() {
      await chunks.return(undefined);
    },
  });
  return c.body(body, 200, {
    "Content-Type": format === "csv" ? `${MEDIA_TYPES.csv}; charset=utf-8` : MEDIA_TYPES[format],
    "Content-Disposition": `attachment; filename="${baseName}.${format}"`,
    "Transfer-Encoding": "chunked",
  });
}
