import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import { LIMITS } from "@quarterbeat/domain/limits";
import { Splitter, type SplitterChunk } from "@zone-eu/mailsplit";

const SLICE_BYTES = 64 * 1024;
const LINE_FEED = 10;

/** Hands a mail over in slices, and lets other requests run between them. */
export function streamOf(raw: Buffer): Readable {
  async function* slices(): AsyncGenerator<Buffer> {
    for (let start = 0; start < raw.length; start += SLICE_BYTES)
      yield await setImmediate(raw.subarray(start, start + SLICE_BYTES));
  }
  return Readable.from(slices(), { objectMode: false });
}

/** SMTP allows lines of 998 bytes. Checking a signature takes time in the square of a line's length. */
export function hasEndlessLine(raw: Buffer): boolean {
  for (let start = 0; start + LIMITS.mailTextBytes < raw.length;) {
    const end = raw.lastIndexOf(LINE_FEED, start + LIMITS.mailTextBytes);
    if (end < start) return true;
    start = end + 1;
  }
  return false;
}

/**
 * The mail with its attachments emptied and its text cut at the limit, as the parser decodes text
 * without a pause. `cutTypes` names the kinds of text that lost their end.
 */
export async function withoutBulk(raw: Buffer): Promise<{ slim: Buffer; cutTypes: string[] }> {
  const kept: Buffer[] = [];
  const room = new Map<string, number>(
    ["text/plain", "text/html"].map((type) => [type, LIMITS.mailTextBytes]),
  );
  const chunks: AsyncIterable<SplitterChunk> = streamOf(raw).pipe(new Splitter({ ignoreEmbedded: true }));

  for await (const chunk of chunks) {
    if (chunk.type === "node") kept.push(chunk.getHeaders());
    else if (chunk.type === "data") kept.push(chunk.value);
    else if (chunk.node.disposition !== "attachment") {
      const type = chunk.node.contentType || "text/plain";
      const left = room.get(type);
      if (left === undefined) continue;
      kept.push(chunk.value.subarray(0, Math.max(left, 0)));
      room.set(type, left - chunk.value.length);
    }
  }
  return { slim: Buffer.concat(kept), cutTypes: [...room].flatMap(([type, left]) => (left < 0 ? type : [])) };
}
