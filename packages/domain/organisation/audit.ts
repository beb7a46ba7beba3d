import { type UserId, userIdSchema } from "../ids";

export const AUDIT_AREAS = ["people", "teams", "privacy", "settings"] as const;
export type AuditArea = (typeof AUDIT_AREAS)[number];

const MENTION = /<@([0-9a-f-]{36})>/g;

/** Stands for a person in the audit log. The name is filled in on reading, so deleting an account erases it. */
export function mention(userId: UserId): string {
  return `<@${userId}>`;
}

export function mentionedIn(text: string): UserId[] {
  return [...text.matchAll(MENTION)].flatMap(([, id]) => userIdSchema.safeParse(id).data ?? []);
}

export function fillInNames(text: string, names: ReadonlyMap<string, string>): string {
  return text.replace(MENTION, (whole, id: string) => names.get(id) ?? whole);
}
