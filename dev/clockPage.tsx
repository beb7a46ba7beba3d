/** @jsxImportSource hono/jsx */
import { DAY, HOUR } from "@quarterbeat/domain/time/instant";
import { Hono } from "hono";

import { DevPage } from "./DevPage";
import type { SettableClock } from "./settableClock";

/** Milliseconds by button label. 0 resets the clock. */
const STEPS = { "+1 hour": HOUR, "+1 day": DAY, "+1 week": 7 * DAY, "Reset to real time": 0 };

/** Cron follows real time, so the page calls `runSchedules` after each jump. */
export function makeClockPage(clock: SettableClock, runSchedules: () => Promise<void>): Hono {
  return new Hono()
    .get("/", (c) =>
      c.html(
        <DevPage title="Dev clock">
          <p>
            Server time is <b>{new Date(clock.now()).toUTCString()}</b>. The app adopts it on its next
            request.
          </p>
          <form method="post" style="display:flex;flex-wrap:wrap;gap:8px">
            {Object.entries(STEPS).map(([label, step]) => (
              <button type="submit" name="step" value={String(step)}>
                {label}
              </button>
            ))}
          </form>
          <p>
            Each jump runs the scheduled jobs. Reminders and weekly e-mails that are due appear in{" "}
            <a href="/dev/mail">Caught mail</a>. As after downtime, those that have expired are skipped.
          </p>
        </DevPage>,
      ),
    )
    .post("/", async (c) => {
      const step = Number((await c.req.parseBody()).step);
      if (step > 0) clock.advance(step);
      else clock.set(Date.now());
      await runSchedules();
      return c.redirect(c.req.path);
    });
}
