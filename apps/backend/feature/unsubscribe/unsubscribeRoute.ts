import { pathTo } from "@quarterbeat/contract/links";
import { Hono } from "hono";

import type { PublicEnv } from "../../env";
import { linksInto } from "../../infra/mail/links";
import { describe } from "../../lib/route";
import type { Settings } from "../../settings";
import { outcomePage, questionPage } from "./unsubscribePages";
import type { UnsubscribeUsecase } from "./unsubscribeUsecase";

/** Mail scanners open every link, so GET only asks. Mailboxes POST, and must not be redirected (RFC 8058). */
export function makeUnsubscribeRoute(subscriptions: UnsubscribeUsecase, settings: Settings): Hono<PublicEnv> {
  const brokenLink = outcomePage(settings.PUBLIC_URL + pathTo("NotificationSettings"));

  return new Hono<PublicEnv>()
    .get("/unsubscribe/:token", describe("A page that asks whether to stop one kind of mail", 200), (c) => {
      const subscription = subscriptions.findSubscription(c.req.param("token"));
      return subscription ? c.html(questionPage(subscription.kind)) : c.html(brokenLink, 404);
    })
    .post("/unsubscribe/:token", describe("Stop one kind of mail, by a mail's own link", 200), async (c) => {
      const subscription = await subscriptions.cancelSubscription(c.req.param("token"));
      if (!subscription) return c.html(brokenLink, 404);
      const { companyId, kind } = subscription;
      return c.html(outcomePage(linksInto(companyId, settings)("NotificationSettings"), kind));
    });
}
