import { members } from "@quarterbeat/drizzle/organisationSchema";
import { sql } from "drizzle-orm";

/** `takesPart` as a condition on `members`: neither a leaver nor an observer. */
export const isActiveWriter = sql`(${members.deactivatedAt} is null and ${members.role} <> 'observer')`;
