import { makeSync } from "@quarterbeat/backend/feature/integration/sync";
import { integrationIdSchema, newId } from "@quarterbeat/domain/ids";

import { SAMPLE_TRACKER_TOKEN, sampleTrackerUrl } from "../../trackers/sampleSites";
import { addressOf } from "../cast";
import type { Story } from "../story";

/** Jira Cloud has been connected since last week. The other fake trackers are left for you to connect. */
export const trackerStory: Story = async ({ admin, backend: { dependencies } }) => {
  const id = newId(integrationIdSchema);
  const sync = makeSync(dependencies);

  return async ({ weeksAgo, weekday }) => {
    if (weeksAgo === 1 && weekday === 0) {
      await admin.call("POST", "/integrations", {
        id,
        provider: "jira",
        baseUrl: sampleTrackerUrl(dependencies.settings.PORT, "jira-cloud"),
        accountEmail: addressOf(admin.name),
        token: SAMPLE_TRACKER_TOKEN,
        projectKeys: ["APP", "BILL"],
      });
    }
    if (weeksAgo <= 1) await sync(id);
  };
};
