import { readJson } from "@quarterbeat/contract/json";
import { HEARTBEAT, type LiveEvent, type LiveRequest, liveEventSchema } from "@quarterbeat/contract/live";

import type { LiveSocket, Network } from "../services/services";

type Options = {
  /** A fresh address for each attempt, as its ticket is short-lived. */
  address(): Promise<string>;
  openSocket: Network["openSocket"];
  onEvent(event: LiveEvent): void;
};

export type LiveConnection = {
  /** Does nothing between connections: each begins with a `ready` event. */
  send(request: LiveRequest): void;
  /** Skips the wait before the next attempt. */
  retryNow(): void;
  /** Gives up a socket that can no longer work, without waiting for its silence to show. */
  drop(): void;
  close(): void;
};

type Attempt = { socket?: LiveSocket; isReady?: boolean };

const LONGEST_WAIT = 15_000;
const TIME_TO_CONNECT = 15_000;

/** Stays connected until it is closed. */
export function openLiveConnection({ address, openSocket, onEvent }: Options): LiveConnection {
  let current: Attempt | undefined;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(milliseconds: number, step: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(step, milliseconds);
  }

  function close(): void {
    const socket = current?.socket;
    current = undefined;
    clearTimeout(timer);
    socket?.close();
  }

  function drop(): void {
    close();
    // At random, or everyone whom a restart has cut off would come back at once.
    after(Math.min(3000 * 2 ** failures, LONGEST_WAIT) * (0.1 + 0.9 * Math.random()), connect);
    failures += 1;
  }

  function send(request: LiveRequest): void {
    if (current?.isReady) current.socket?.send(JSON.stringify(request));
  }

  function hear(attempt: Attempt, data: unknown): void {
    const event = readJson(liveEventSchema, data);
    attempt.isReady = true;
    failures = 0;
    after(2 * HEARTBEAT, drop);
    if (event?.type === "ping") send({ type: "pong" });
    else if (event) onEvent(event);
  }

  async function connect(): Promise<void> {
    const attempt: Attempt = {};
    const onClose = (): unknown => current === attempt && drop();
    const onMessage = (data: unknown): unknown => current === attempt && hear(attempt, data);
    current = attempt;
    after(TIME_TO_CONNECT, drop);
    try {
      const url = await address();
      if (current === attempt) attempt.socket = openSocket(url, { onMessage, onClose });
    } catch {
      onClose();
    }
  }

  connect();
  return { send, drop, close, retryNow: () => current ?? connect() };
}
