/** In the order in which projects are listed. */
export const PROJECT_STATUSES = ["active", "planned", "paused", "done"] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
