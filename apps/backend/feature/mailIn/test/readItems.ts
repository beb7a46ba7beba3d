import { readReport } from "@quarterbeat/domain/mail/readReport";

import { parseMail } from "../parseMail";

const HEADINGS = ["progress", "plans", "problems"].map((name) => ({ name, section: name }));

export function buildRawMail(contentType: string, body: string | Uint8Array): Buffer {
  const headers = `From: ann@example.test\r\nContent-Type: ${contentType}\r\n\r\n`;
  return Buffer.concat([Buffer.from(headers), Buffer.from(body)]);
}

export function buildMultipartMail(subtype: string, bodiesByType: Record<string, string>): Buffer {
  const parts = Object.entries(bodiesByType).map(
    ([type, body]) => `--b\r\nContent-Type: ${type}\r\n\r\n${body}\r\n`,
  );
  return buildRawMail(`multipart/${subtype}; boundary=b`, `${parts.join("")}--b--`);
}

/** Parses a raw mail from Ann Lee, and returns its items as "section: text". */
export async function readItems(raw: Buffer): Promise<string[]> {
  const { body } = await parseMail(raw);
  return readReport(body, HEADINGS, "Ann Lee").lines.map(({ section, text }) => `${section}: ${text}`);
}
