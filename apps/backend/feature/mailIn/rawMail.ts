import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import { LIMITS } from "@quarterbeat/domain/limits";
import { Splitter, type SplitterChunk } from "@zone-eu/mailsplit";

import { Refusal } from "../../error";

const CHUNK_BYTES = 64 * 1024;
/** For all MIME parts together. Parsed address headers take about 50 times their size in memory. */
const MAX_HEADER_BYTES = 256 * 1024;
const MAX_PART_COUNT = 1000;
const MIME_LIMIT_MESSAGE = `A mail can have at most ${MAX_HEADER_BYTES / 1024} KB of headers and ${MAX_PART_COUNT} parts`;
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

async function* splitMime(raw: Buffer): AsyncGenerator<SplitterChunk> {
  const splitter = new Splitter({
    ignoreEmbedded: true,
    maxHeadSize: MAX_HEADER_BYTES,
    maxChildNodes: MAX_PART_COUNT,
  });
  try {
    yield* createChunkedStream(raw).pipe(splitter);
  } catch (error) {
    const exceedsLimit = error instanceof Error && "code" in error && error.code === "EMAXLEN";
    throw exceedsLimit ? new Refusal("too_large", MIME_LIMIT_MESSAGE) : error;
  }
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
  let headerBytes = 0;

  for await (const chunk of splitMime(raw)) {
    if (chunk.type === "node") {
      const headers = chunk.getHeaders();
      headerBytes += headers.length;
      if (headerBytes > MAX_HEADER_BYTES) throw new Refusal("too_large", MIME_LIMIT_MESSAGE);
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
