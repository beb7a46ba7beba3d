import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import { LIMITS } from "@quarterbeat/domain/limits";
import { Splitter, type SplitterChunk } from "@zone-eu/mailsplit";

const CHUNK_BYTES = 64 * 1024;
/** For all MIME parts together. Parsed address headers take about 50 times their size in memory. */
const MAX_HEADER_BYTES = 256 * 1024;
const LINE_FEED = 10;
const TEXT_TYPES = ["text/plain", "text/html"];

/** Streams `raw` in chunks, and yields to the event loop between them. */
export function createChunkedStream(raw: Buffer): Readable {
  async function* generateChunks(): AsyncGenerator<Buffer> {
    for (let offset = 0; offset < raw.length; offset += CHUNK_BYTES)
      yield await setImmediate(raw.subarray(offset, offset + CHUNK_BYTES));
  }
  return Readable.from(generateChunks(), { objectMode: false });
}

/** SMTP allows lines of 998 bytes. DKIM verification takes time quadratic in a line's length. */
export function hasOversizedLine(raw: Buffer): boolean {
  let lineStart = 0;
  while (lineStart + LIMITS.mailTextBytes < raw.length) {
    const lineEnd = raw.lastIndexOf(LINE_FEED, lineStart + LIMITS.mailTextBytes);
    if (lineEnd < lineStart) return true;
    lineStart = lineEnd + 1;
  }
  return false;
}

/**
 * Empties the attachments of `raw` and truncates each text type at `LIMITS.mailTextBytes`, because
 * mailparser decodes text synchronously. `truncatedTypes` lists the content types that exceeded the limit.
 */
export async function stripAttachments(raw: Buffer): Promise<{ stripped: Buffer; truncatedTypes: string[] }> {
  const keptChunks: Buffer[] = [];
  const remainingBytesByType = new Map<string, number>(
    TEXT_TYPES.map((type) => [type, LIMITS.mailTextBytes]),
  );
  const splitter = new Splitter({ ignoreEmbedded: true });
  const chunks: AsyncIterable<SplitterChunk> = createChunkedStream(raw).pipe(splitter);
  let headerBytes = 0;

  for await (const chunk of chunks) {
    if (chunk.type === "node") {
      const headers = chunk.getHeaders();
      headerBytes += headers.length;
      if (headerBytes > MAX_HEADER_BYTES) throw new Error(`MIME headers exceed ${MAX_HEADER_BYTES} bytes`);
      keptChunks.push(headers);
    } else if (chunk.type === "data") {
      keptChunks.push(chunk.value);
    } else if (chunk.node.disposition !== "attachment") {
      const type = chunk.node.contentType || "text/plain";
      const remainingBytes = remainingBytesByType.get(type);
      if (remainingBytes === undefined || remainingBytes < 0) continue;
      keptChunks.push(chunk.value.subarray(0, remainingBytes));
      remainingBytesByType.set(type, remainingBytes - chunk.value.length);
    }
  }
  return {
    stripped: Buffer.concat(keptChunks),
    truncatedTypes: [...remainingBytesByType].flatMap(([type, bytes]) => (bytes < 0 ? type : [])),
  };
}
