import type { TeamName } from "./cast";

/** What a team works on. Each task is given as it is planned and as it is reported. */
type Work = { tasks: [plan: string, done: string][]; subjects: string[]; problems: string[] };

const ENGINEERING_TASKS: Work["tasks"] = [
  ["Ship", "Shipped"],
  ["Load-test", "Load-tested"],
  ["Add alerts for", "Added alerts for"],
  ["Write the runbook for", "Wrote the runbook for"],
  ["Fix the flaky tests around", "Fixed the flaky tests around"],
];
const DESK_TASKS: Work["tasks"] = [
  ["Draft", "Drafted"],
  ["Review", "Reviewed"],
  ["Collect feedback on", "Collected feedback on"],
  ["Present", "Presented"],
  ["Finalise", "Finalised"],
];

export const WORK: Record<TeamName, Work> = {
  General: {
    tasks: DESK_TASKS,
    subjects: [
      "the board update",
      "next year's budget",
      "the #hiring plan",
      "the all-hands agenda",
      "the #launch announcement",
      "the partner strategy",
      "the #pricing decision",
    ],
    problems: ["The auditors have not confirmed a date", "The office lease decision is overdue"],
  },
  Product: {
    tasks: DESK_TASKS,
    subjects: [
      "the #launch plan",
      "the #pricing page copy",
      "the #onboarding experiment",
      "the churn interview findings",
      "the new checkout spec",
      "the trial e-mail sequence #onboarding",
      "the #mobile roadmap",
      "the beta survey",
      "the release notes for #launch",
      "the usage report",
      "the invoicing brief",
    ],
    problems: [
      "Waiting on legal for the new terms",
      "Staging is unstable",
      "Too few trial users to read the #onboarding experiment",
      "Analytics events are missing on #mobile",
    ],
  },
  Design: {
    tasks: [
      ["Sketch", "Sketched"],
      ["Prototype", "Prototyped"],
      ["Test", "Tested"],
      ["Polish", "Polished"],
      ["Hand over", "Handed over"],
    ],
    subjects: [
      "the #onboarding checklist",
      "dark mode for #mobile",
      "the #pricing table",
      "the empty states",
      "the #launch page",
      "the new icon set",
      "the invoice layout",
    ],
    problems: ["No final copy yet for the #launch page", "Two usability sessions were cancelled"],
  },
  Engineering: {
    tasks: ENGINEERING_TASKS,
    subjects: [
      "the new checkout #launch",
      "yearly invoices",
      "single sign-on",
      "offline sync on #mobile",
      "the CSV import",
      "the search index",
      "the #onboarding tour",
      "usage-based #pricing",
      "the webhooks API",
    ],
    problems: [
      "The payment sandbox keeps timing out",
      "Code review is a bottleneck this week",
      "App review rejected the #mobile build",
    ],
  },
  Platform: {
    tasks: ENGINEERING_TASKS,
    subjects: [
      "database failover #reliability",
      "the build cache",
      "the log pipeline",
      "nightly backups #reliability",
      "the staging cluster",
      "certificate renewal",
      "the rate limiter",
    ],
    problems: ["Three night-time pages in one week #reliability", "Cloud spend is 18% over budget"],
  },
  Sales: {
    tasks: [
      ["Run a demo for", "Ran a demo for"],
      ["Send the proposal to", "Sent the proposal to"],
      ["Follow up with", "Followed up with"],
      ["Agree a pilot with", "Agreed a pilot with"],
      ["Negotiate terms with", "Negotiated terms with"],
    ],
    subjects: [
      "Alder Freight #midmarket",
      "Bluepine Clinics",
      "Corvid Studios",
      "Dunmore Foods #midmarket",
      "Eastlake Schools",
      "Fjord Energy #renewals",
      "Gable & Finch #renewals",
    ],
    problems: [
      "A security questionnaire is holding up two deals #midmarket",
      "Fewer inbound leads than planned",
    ],
  },
  "People Ops": {
    tasks: DESK_TASKS,
    subjects: [
      "the salary bands",
      "the parental leave policy",
      "the interview guide #hiring",
      "the offsite programme",
      "the review cycle",
      "the benefits renewal",
      "the starter handbook",
    ],
    problems: ["Our first choice declined the offer #hiring", "Payroll export does not match the contracts"],
  },
};
