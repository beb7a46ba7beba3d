import type { Story } from "../story";

/** Everyone opened their Inbox last Friday, so only this week's notices are new. */
export const inboxStory: Story =
  async ({ people }) =>
  async ({ weeksAgo, weekday }) => {
    if (weeksAgo !== 1 || weekday !== 4) return;
    await Promise.all(people.map((person) => person.call("POST", "/notifications/read", {})));
  };
