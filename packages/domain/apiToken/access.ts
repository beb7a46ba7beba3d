/** "read" allows GET and HEAD requests only. */
export const API_TOKEN_ACCESS_LEVELS = ["read", "full"] as const;
