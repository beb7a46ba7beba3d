export const AUDIT_AREAS = ["people", "teams", "privacy", "settings"] as const;
export type AuditArea = (typeof AUDIT_AREAS)[number];
