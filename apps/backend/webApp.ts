import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";

const FINGERPRINTED = /^\/(_expo|assets)\//;

/** Serves the exported app. Every address that is no file is one of its screens. */
export function makeWebApp(root: string): Hono {
  const index = serveStatic({ root, path: "index.html" });
  return new Hono().get(
    "*",
    secureHeaders({
      // The session token lives in the browser's storage, so no script but the app's own may run.
      contentSecurityPolicy: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    }),
    async (c, next) => {
      await next();
      const isFixed = c.res.ok && FINGERPRINTED.test(c.req.path);
      c.header("Cache-Control", isFixed ? "public, max-age=31536000, immutable" : "no-cache");
    },
    serveStatic({ root, precompressed: true }),
    (c, next) => (FINGERPRINTED.test(c.req.path) ? next() : index(c, next)),
  );
}
