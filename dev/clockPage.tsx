/** @jsxImportSource hono/jsx */
import { DAY, HOUR } from "@quarterbeat/domain/time/instant";
import { Hono } from "hono";

import { DevPage } from "./DevPage";
import type { SettableClock } from "./settableClock";

const STEPS = { "An hour on": HOUR, "A day on": DAY, "A week on": 7 * DAY, "Back to real time": 0 };

export function makeClockPage(clock: SettableClock): Hono {
  return new Hono()
    .get("/", (c) =>
      c.html(
        <DevPage title="Dev clock">
          <p>
            For the server it is {new Date(clock.now()).toUTCString()}. The app follows it from its next
            request.
          </p>
          <form method="post" style="display:flex;gap:8px">
            {Object.entries(STEPS).map(([label, step]) => (
              <button type="submit" name="step" value={String(step)}>
                {label}
              </button>
            ))}
          </form>
        </DevPage>,
      ),
    )
    .post("/", async (c) => {
      const step = Number((await c.req.parseBody()).step);
      if (step > 0) clock.advance(step);
      else clock.set(Date.now());
      return c.redirect(c.req.path);
    });
}
