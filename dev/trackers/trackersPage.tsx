/** @jsxImportSource hono/jsx */
import type { Clock } from "@quarterbeat/backend/infra/clock";
import { Hono } from "hono";
import type { FC } from "hono/jsx";

import { DevPage } from "../DevPage";
import type { FakeIssue } from "./fakeSite";
import { makeFakeTrackers } from "./fakeTrackers";
import { makeSampleSites, sampleTrackerUrl, TRACKERS_PATH } from "./sampleSites";

const IssueRow: FC<{ issue: FakeIssue; action: string }> = ({ issue, action }) => (
  <tr>
    <td>
      {issue.project} {issue.number}
    </td>
    <td style={issue.closedAt ? "text-decoration:line-through" : ""}>{issue.title}</td>
    <td>{issue.assignees[0]?.name}</td>
    <td>
      <form method="post" action={action} style="display:flex;gap:4px;margin:0">
        {(issue.closedAt ? ["Reopen", "Delete"] : ["Resolve", "Abandon", "Delete"]).map((change) => (
          <input type="submit" name="change" value={change} />
        ))}
      </form>
    </td>
  </tr>
);

/** The sample company's trackers, and a page that says how to connect them and changes their issues. */
export function makeTrackersPage(clock: Clock, port: number): Hono {
  const sites = makeSampleSites(clock);
  return new Hono()
    .get("/", (c) =>
      c.html(
        <DevPage title="Fake trackers">
          <p>
            Connect one as an admin, under Settings › Integrations. Change an issue here, then press Sync now
            there.
          </p>
          {[...sites].map(([name, site]) => (
            <section id={name}>
              <h2>{name}</h2>
              <p>
                Address <code>{sampleTrackerUrl(port, name)}</code>, token <code>{site.token}</code>
              </p>
              <table cellpadding="4">
                {site.list().map((issue) => (
                  <IssueRow issue={issue} action={`${TRACKERS_PATH}/${name}/browse/${issue.number}`} />
                ))}
              </table>
            </section>
          ))}
        </DevPage>,
      ),
    )
    .on(["GET", "POST"], "/:site/browse/:number", async (c) => {
      const { change } = await c.req.parseBody();
      const site = sites.get(c.req.param("site"));
      const issue = [...(site?.issues ?? [])].find(({ number }) => String(number) === c.req.param("number"));
      if (issue && change === "Delete") site?.issues.delete(issue);
      else if (issue && change)
        site?.change(issue, {
          closedAt: change === "Reopen" ? null : clock.now(),
          isAbandoned: change === "Abandon",
        });
      return c.redirect(`${TRACKERS_PATH}#${c.req.param("site")}`);
    })
    .route("/", makeFakeTrackers(sites));
}
