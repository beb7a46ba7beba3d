/** @jsxImportSource hono/jsx */
import type { FC, PropsWithChildren } from "hono/jsx";

export const DevPage: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => (
  <html lang="en">
    <head>
      <meta name="viewport" content="width=device-width,initial-scale=1" />
      <title>{title}</title>
    </head>
    <body style="margin:24px;background:#f7f6f4;color:#1c1917;font:15px/22px system-ui,sans-serif">
      <h1>{title}</h1>
      {children}
    </body>
  </html>
);
