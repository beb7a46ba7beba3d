import { z } from "zod";

import { pushIdSchema } from "./push";

/** How often the server pings. Either side gives up on the other after two beats of silence. */
export const HEARTBEAT = 25_000;
export const MOST_WATCHED_TOPICS = 2000;

export const liveTicketSchema = z.object({ ticket: z.string().max(400) });

/** From the server. Events name what changed and carry none of it. Times are in milliseconds. */
export const liveEventSchema = z.discriminatedUnion("type", [
  /** Changes older than `remembers` were missed, so the app reads again what it read before then. */
  z.object({ type: z.literal("ready"), remembers: z.number() }),
  /** The app reads again at a random moment `within` this time, so that a crowd does not come at once. */
  z.object({ type: z.literal("changed"), topic: z.string(), within: z.number() }),
  z.object({ type: z.literal("pushed"), id: pushIdSchema }),
  z.object({ type: z.literal("ping") }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;

/** From the app. `watch` lists every topic on screen, in place of the last list. */
export const liveRequestSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("watch"), topics: z.array(z.string().max(200)).max(MOST_WATCHED_TOPICS) }),
  z.object({ type: z.literal("pong") }),
]);
export type LiveRequest = z.infer<typeof liveRequestSchema>;
