import type { Child } from "hono/jsx";

import { composeMail } from "./layout";
import type { MailContent } from "./mailer";

// With line breaks, headers and footer, the message stays under 80 KB, well short of where Gmail clips.
const MOST_BYTES = 70_000;

/** Quoted-printable, the larger of mail's two encodings, spends three bytes on each that is not plain. */
function sizeAsSent(text: string): number {
  return Buffer.byteLength(text) + 2 * Buffer.byteLength(text.replace(/[ -<>-~]+/g, ""));
}

/** Composes a mail with `amount` of its content, in any unit, or with as much less as it takes to fit. */
export function shrinkToFit(
  amount: number,
  composeWith: (amount: number) => MailContent,
): { amount: number; mail: MailContent } {
  const mail = composeWith(amount);
  const fitRatio = MOST_BYTES / sizeAsSent(mail.html + mail.text);
  if (fitRatio >= 1 || amount === 0) return { amount, mail };
  // Lists within lists shrink with the square of the amount.
  return shrinkToFit(Math.floor(amount * Math.min(Math.sqrt(fitRatio), 0.85)), composeWith);
}

export function composeToFit(
  subject: string,
  amount: number,
  bodyWith: (amount: number) => Child,
): MailContent {
  return shrinkToFit(amount, (fittedAmount) => composeMail(subject, bodyWith(fittedAmount))).mail;
}
