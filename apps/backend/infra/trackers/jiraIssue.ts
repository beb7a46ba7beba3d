import type { Assignee, Issue, IssueState } from "@quarterbeat/domain/tracker/issue";
import { z } from "zod";

import { dayField, idField, nameField, timeField, titleField } from "./replies";

// Each site names its own resolutions and statuses. These are Jira's defaults, and their usual variants.
const ABANDONED =
  /won.?t|will not|duplicate|can.?(?:no)?t reproduce|declined|rejected|cancell?ed|obsolete|invalid|incomplete|not a bug|abandoned/i;

const fieldsSchema = z.object({
  summary: titleField,
  status: z.object({ name: z.string().nullish(), statusCategory: z.object({ key: z.string() }) }),
  resolution: z.object({ name: z.string() }).nullish(),
  resolutiondate: timeField.nullish(),
  statuscategorychangedate: timeField.nullish(),
  duedate: dayField,
  assignee: z
    .object({
      accountId: idField.nullish(),
      key: idField.nullish(),
      name: idField.nullish(),
      displayName: nameField.nullish(),
      emailAddress: nameField.nullish(),
    })
    .nullish(),
  updated: timeField,
  project: z.object({ key: z.string() }).nullish(),
});
type Fields = z.infer<typeof fieldsSchema>;

export const JIRA_FIELDS = Object.keys(fieldsSchema.shape).join(",");
export const jiraIssueSchema = z.object({ id: idField, key: nameField, fields: fieldsSchema });
export type JiraIssue = z.infer<typeof jiraIssueSchema>;

// Many workflows never set a resolution, so only the status's category says whether an issue is done.
function stateOf({ status, resolution }: Fields): IssueState {
  if (status.statusCategory.key !== "done") return "open";
  return ABANDONED.test([resolution?.name, status.name].join()) ? "abandoned" : "resolved";
}

// Cloud knows a person by accountId. Data Center has a key, which outlasts a change of name.
function assigneesOf({ assignee }: Fields): Assignee[] {
  const id = assignee?.accountId ?? assignee?.key ?? assignee?.name;
  if (!assignee || !id || id === "unknown") return [];
  return [{ id, name: assignee.displayName || id, email: assignee.emailAddress?.toLowerCase() || null }];
}

export function toIssue(site: string, { id, key, fields }: JiraIssue): Issue {
  const state = stateOf(fields);
  return {
    id,
    key,
    url: `${site}/browse/${encodeURIComponent(key)}`,
    title: fields.summary,
    state,
    dueDate: fields.duedate,
    assignees: assigneesOf(fields),
    closedAt:
      state === "open" ? null : (fields.resolutiondate ?? fields.statuscategorychangedate ?? fields.updated),
    changedAt: fields.updated,
  };
}
