import { readReport } from "@quarterbeat/domain/mail/readReport";

import { parseMail } from "../parseMail";

const HEADINGS = ["progress", "plans", "problems"].map((name) => ({ name, section: name }));

export function buildRawMail(contentType: string, body: string | Uint8Array): Buffer {
  const headers = `From: ann@example.test\r\nContent-Type: ${contentType}\r\n\r\n`;
  return Buffer.concat([Buffer.from(headers), Buffer.from(body)]);
}

/** Parses a raw mail from Ann Lee, and returns its items as "section: text". */
export async function readItems(raw: Buffer): Promise<string[]> {
  const { body } = await parseMail(raw);
  return readReport(body, HEADINGS, "Ann Lee").lines.map(({ section, text }) => `${section}: ${text}`);
}
