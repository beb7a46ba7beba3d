import type { Story } from "../story";
import { weekStory } from "./weekStory";

/** In the order in which they play each week. */
export const STORIES: Story[] = [weekStory];
