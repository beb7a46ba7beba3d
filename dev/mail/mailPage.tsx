/** @jsxImportSource hono/jsx */
import { Hono } from "hono";

import { DevPage } from "../DevPage";
import type { MailCatcher } from "./mailCatcher";

export function makeMailPage({ mails }: MailCatcher): Hono {
  return new Hono().get("/", (c) => {
    const shown = mails[Number(c.req.query("mail") ?? mails.length - 1)];
    const links = mails.map((mail, index) => (
      <p>
        <a href={`?mail=${index}`}>{mail.subject}</a>
        <br />
        <small>to {mail.to}</small>
      </p>
    ));
    return c.html(
      <DevPage title="Caught mail">
        {!shown && <p>No mail yet. Reload this page after Quarterbeat has sent one.</p>}
        <div style="display:flex;flex-wrap:wrap;gap:24px">
          <nav style="width:300px;max-height:80vh;overflow:auto">{links.reverse()}</nav>
          {shown && (
            <iframe
              title={shown.subject}
              sandbox="allow-popups allow-popups-to-escape-sandbox"
              srcdoc={`<base target="_blank">${shown.html || shown.textAsHtml}`}
              style="flex:1;min-width:320px;height:80vh;border:1px solid #e7e5e4;border-radius:16px"
            />
          )}
        </div>
      </DevPage>,
    );
  });
}
