import { makeQueue, type Queue } from "./queue";
import { isWaiting, type NewWrite, type Write, type WriteRefusal } from "./write";
import { type KeyValueStorage, makeWriteStore } from "./writeStore";

/** "retry" starts the back-off timer. "paused" keeps the write until the next `flush`. */
export type Outcome = "sent" | "retry" | "paused" | WriteRefusal;

/** `status` is the HTTP status, or undefined if the server was unreachable. */
export function classifyFailure(status: number | undefined, refusal: WriteRefusal): Outcome {
  if (status === undefined || status === 408 || status === 429 || status >= 500) return "retry";
  return status === 401 ? "paused" : refusal;
}

export type OutboxOptions = {
  storage: KeyValueStorage;
  /** The person whose writes these are. Nobody else's are read or sent. */
  owner: string;
  send(write: Write): Promise<Outcome>;
  onSent(write: Write): void;
  onRefused(write: Write, refusal: WriteRefusal): void;
  /** `failureCount` counts the attempts in a row that did not get through. */
  onDelayed(write: Write, failureCount: number): void;
  onStorageFailure(error: unknown): void;
};

export type Outbox = Pick<Queue, "writes" | "subscribe" | "refresh"> & {
  add(write: NewWrite): void;
  /** Sends what is waiting, in order. If one cannot get through, it tries again on a growing timer. */
  flush(): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Begins with what is stored. */
  open(): Promise<void>;
  /** Stops sending. What is stored stays, for when the same person signs in again. */
  close(): void;
  /** Closes, and forgets every write. */
  clear(): Promise<void>;
};

const MAX_RETRY_DELAY = 20_000;
const KEEP_SENT_FOR = 24 * 3_600_000;

export function makeOutbox(options: OutboxOptions): Outbox {
  const queue = makeQueue(makeWriteStore(options.storage, options.owner), options.onStorageFailure);
  let closed = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve();
  let isRunPlanned = false;

  async function sendWaiting(): Promise<void> {
    clearTimeout(timer);
    await queue.refresh();
    for (
      let write = queue.writes().find(isWaiting);
      write && !closed;
      write = queue.writes().find(isWaiting)
    ) {
      const outcome = await options.send(write).catch((): Outcome => "retry");
      if (closed) return;
      if (outcome === "retry") return scheduleRetry(write);
      failureCount = 0;
      if (outcome === "paused") return;
      settle(write, outcome);
    }
  }

  function settle(write: Write, outcome: "sent" | WriteRefusal): void {
    if (outcome === "sent") {
      queue.update({ ...write, sentAt: Date.now() });
      options.onSent(write);
      // Only with a network, as a stored read that is older than these can then be replaced.
      queue.remove(({ sentAt }) => sentAt !== undefined && sentAt < Date.now() - KEEP_SENT_FOR);
    } else {
      queue.update({ ...write, refusal: outcome });
      options.onRefused(write, outcome);
    }
  }

  function scheduleRetry(write: Write): void {
    timer = setTimeout(flush, Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY));
    failureCount += 1;
    options.onDelayed(write, failureCount);
  }

  function flush(): Promise<void> {
    if (!isRunPlanned) {
      isRunPlanned = true;
      running = running.then(() => {
        isRunPlanned = false;
        return sendWaiting();
      });
    }
    return running;
  }

  function close(): void {
    closed = true;
    clearTimeout(timer);
  }

  return {
    writes: queue.writes,
    subscribe: queue.subscribe,
    refresh: queue.refresh,
    open() {
      closed = false;
      return flush();
    },
    add(write) {
      queue.append(write);
      flush();
    },
    flush,
    dismiss: (id) => queue.remove((write) => write.id === id),
    close,
    async clear() {
      close();
      await queue.refresh();
      await queue.remove(() => true);
    },
  };
}
