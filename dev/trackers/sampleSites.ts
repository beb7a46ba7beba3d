import type { Clock } from "@quarterbeat/backend/infra/clock";
import { addTime, DAY } from "@quarterbeat/domain/time/instant";

import { addressOf } from "../sample/cast";
import { type FakeAccount, type FakeSite, makeFakeSite } from "./fakeSite";

export const TRACKERS_PATH = "/dev/trackers";
export const SAMPLE_TRACKER_TOKEN = "harbor-tracker-token";

export function sampleTrackerUrl(port: number, site: string): string {
  return `http://127.0.0.1:${port}${TRACKERS_PATH}/${site}`;
}

// Some hide their address, as Jira Cloud allows, and one is from outside the company.
const ACCOUNTS: FakeAccount[] = [
  { id: 1, name: "Marek Novák", login: "mnovak", email: addressOf("Marek") },
  { id: 2, name: "Sofia Rossi", login: "sofia-rossi", email: addressOf("Sofia") },
  { id: 3, name: "Daniel Osei", login: "dosei", email: addressOf("Daniel") },
  { id: 4, name: "Mina Okafor", login: "minaokafor", email: addressOf("Mina") },
  { id: 5, name: "Hana Kim", login: "hanakim" },
  { id: 6, name: "Ivan Petrov", login: "ipetrov" },
  { id: 7, name: "Robin Ashford", login: "pixelrobin" },
];

/** Days count from today: before it the issue was resolved, and after it the issue is due. */
type Row = [project: string, title: string, assignee?: string, days?: number];

const SITES: Record<string, { projects: Record<string, string>; rows: Row[] }> = {
  "jira-cloud": {
    projects: { APP: "Harbor app", BILL: "Billing", SUP: "Customer support" },
    rows: [
      ["APP", "Keep filters when going back to the list", "Marek", -6],
      ["APP", "Crash when a photo upload is cancelled", "Sofia", -2],
      ["APP", "Write acceptance criteria for saved searches", "Mina", -1],
      ["APP", "Saved searches", "Marek", 9],
      ["APP", "Sign in with a passkey", "Sofia"],
      ["APP", "Decide what the empty inbox should offer", "Mina"],
      ["APP", "Dark mode for the chart legend", "Hana"],
      ["APP", "Redraw the onboarding illustrations", "Robin"],
      ["BILL", "Round VAT per line on credit notes", "Daniel", -3],
      ["BILL", "Retry a failed card payment after three days", "Daniel", 5],
      ["BILL", "Show the next invoice date on the plan page"],
      ["SUP", "Answer the security questionnaire from Northwind", "Ivan", 3],
    ],
  },
  "jira-data-center": {
    projects: { OPS: "Operations", SEC: "Security" },
    rows: [
      ["OPS", "Rotate the backup keys", "Ivan", -2],
      ["OPS", "Move the staging database to the new cluster", "Ivan", 6],
      ["OPS", "Alert when the mail queue grows", "Daniel"],
      ["SEC", "Review who can reach production"],
    ],
  },
  github: {
    projects: { "harbor/web": "The web app", "harbor/api": "The public API", "harbor/docs": "Help centre" },
    rows: [
      ["harbor/web", "Export fails on Safari", "Sofia", -1],
      ["harbor/web", "Focus is lost after closing a dialog", "Hana", 4],
      ["harbor/web", "Lazy-load the chart library", "Marek"],
      ["harbor/web", "Replace the favicon", "Robin"],
      ["harbor/api", "Return 429 with Retry-After", "Daniel", -4],
      ["harbor/api", "Document webhook retries"],
    ],
  },
};

export function makeSampleSites(clock: Clock): Map<string, FakeSite> {
  const inDays = (days: number): string => addTime(clock.now(), days * DAY);
  return new Map(
    Object.entries(SITES).map(([name, { projects, rows }]) => {
      const site = makeFakeSite(clock, SAMPLE_TRACKER_TOKEN, projects);
      for (const [project, title, assignee, days = 0] of rows) {
        site.add({
          project,
          title,
          assignees: ACCOUNTS.filter((account) => assignee && account.name.startsWith(assignee)),
          closedAt: days < 0 ? inDays(days) : null,
          dueDate: days > 0 ? inDays(days).slice(0, 10) : null,
          updatedAt: inDays(-21),
        });
      }
      return [name, site];
    }),
  );
}
