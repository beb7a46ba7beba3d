/** @jsxImportSource hono/jsx */
import { Hono } from "hono";
import { createTransport } from "nodemailer";

import { DevPage } from "../DevPage";
import { addressOf } from "../sample/cast";

const REPORT = "Progress:\n- Sent this report by e-mail\n\nPlans:\n- Find it in My Week";

/** A mail client in a page, which sends to the server's listener over real SMTP. */
export function makeSendMailPage(smtpUrl: string): Hono {
  return new Hono().on(["GET", "POST"], "/", async (c) => {
    const {
      from = addressOf("Mina"),
      to = "",
      text = REPORT,
    } = await c.req.parseBody<Record<string, string>>();
    const answer =
      to &&
      (await createTransport(smtpUrl)
        .sendMail({ from, to, subject: "My week", text })
        .then(({ response }) => response, String));
    return c.html(
      <DevPage title="Send a report by e-mail">
        <p>
          Copy the sender's own address from Settings › Report by e-mail. The receipt goes to the caught mail.
        </p>
        {answer && <p role="status">The listener answered: {answer}</p>}
        <form method="post" style="display:grid;gap:8px;max-width:560px">
          <input required name="from" aria-label="From" placeholder="From" value={from} />
          <input required name="to" aria-label="To" placeholder="To" value={to} />
          <textarea name="text" aria-label="Report" rows={12}>
            {text}
          </textarea>
          <button type="submit">Send</button>
        </form>
      </DevPage>,
    );
  });
}
