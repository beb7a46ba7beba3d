import type { Story } from "../story";

export const reminderStory: Story = async ({ person }) => {
  await person("Mina").call("PUT", "/reminders/report/own", { weekday: 4, time: "16:30" });
  return async () => undefined;
};
