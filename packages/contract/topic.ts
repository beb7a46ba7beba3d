/**
 * Names something that can change, such as one person's week. A read lists the topics that it
 * depends on, and a write announces those that it touched. A topic carries no content.
 */
export type Topic = string;

/** Teams, roles, privacy and the report's form: what every other read may depend on. */
export const ORGANISATION_TOPIC: Topic = "organisation";
