import type { Story } from "../story";
import { feedbackStory } from "./feedbackStory";
import { goalStory } from "./goalStory";
import { inboxStory } from "./inboxStory";
import { kpiStory } from "./kpiStory";
import { organisationStory } from "./organisationStory";
import { projectStory } from "./projectStory";
import { pulseStory } from "./pulseStory";
import { reminderStory } from "./reminderStory";
import { trackerStory } from "./trackerStory";
import { weekStory } from "./weekStory";

/** In the order in which they play each week. */
export const STORIES: Story[] = [
  organisationStory,
  goalStory,
  kpiStory,
  weekStory,
  feedbackStory,
  inboxStory,
  projectStory,
  pulseStory,
  reminderStory,
  trackerStory,
];
