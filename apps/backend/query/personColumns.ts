import { users } from "@quarterbeat/drizzle/accountSchema";

/** Selects a `Person`, in a query that includes `users`. */
export const personColumns = { id: users.id, name: users.name };
