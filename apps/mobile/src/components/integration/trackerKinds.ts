import type { Integration } from "@quarterbeat/contract/integration";
import type { Provider } from "@quarterbeat/domain/tracker/issue";
import type { LucideIcon } from "lucide-react-native";
import Cloud from "lucide-react-native/icons/cloud";
import GitBranch from "lucide-react-native/icons/git-branch";
import Server from "lucide-react-native/icons/server";

export const TRACKER_KINDS = ["jiraCloud", "jiraDataCenter", "github"] as const;
export type TrackerKind = (typeof TRACKER_KINDS)[number];

export const TRACKERS: Record<TrackerKind, { provider: Provider; icon: LucideIcon; usualAddress: string }> = {
  jiraCloud: { provider: "jira", icon: Cloud, usualAddress: "" },
  jiraDataCenter: { provider: "jira", icon: Server, usualAddress: "" },
  github: { provider: "github", icon: GitBranch, usualAddress: "https://api.github.com" },
};

export function kindOf({ provider, accountEmail }: Integration): TrackerKind {
  if (provider === "github") return "github";
  return accountEmail ? "jiraCloud" : "jiraDataCenter";
}

export function hostOf({ baseUrl }: Integration): string {
  return baseUrl.split("/")[2] ?? baseUrl;
}
