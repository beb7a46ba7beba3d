import type { LiveEvent } from "@quarterbeat/contract/live";
import { ORGANISATION_TOPIC, type Topic } from "@quarterbeat/contract/topic";
import type { CompanyId, UserId } from "@quarterbeat/domain/ids";

import type { Actor } from "../../access/actor";
import type { TicketHolder } from "./liveTickets";

export type Socket = { send(event: LiveEvent): void; close(): void };

/** One open app. */
export type Connection = TicketHolder &
  Socket & {
    /** Missing until its access has been checked. */
    actor?: Actor;
    topics: Set<Topic>;
    missedPings: number;
  };

export const topicKey = (companyId: CompanyId, topic: Topic): string => `${companyId} ${topic}`;

/** This process's connections, by person and by topic, so that a change costs only as much as it has watchers. */
export function makeConnections() {
  const all = new Set<Connection>();
  const index = new Map<string, Set<Connection>>();

  function file(key: string, connection: Connection): void {
    index.set(key, (index.get(key) ?? new Set<Connection>()).add(connection));
  }

  function unfile(key: string, connection: Connection): void {
    const filed = index.get(key);
    if (filed?.delete(connection) && filed.size === 0) index.delete(key);
  }

  function setTopics(connection: Connection, topics: Topic[]): void {
    for (const topic of connection.topics) unfile(topicKey(connection.companyId, topic), connection);
    connection.topics = new Set(topics);
    for (const topic of topics) file(topicKey(connection.companyId, topic), connection);
  }

  function watch(connection: Connection, topics: Topic[]): void {
    if (all.has(connection)) setTopics(connection, [ORGANISATION_TOPIC, ...topics]);
  }

  return {
    all: (): Connection[] => [...all],
    of: (userId: UserId): Connection[] => [...(index.get(userId) ?? [])],
    isWatched: (companyId: CompanyId, topic: Topic): boolean => index.has(topicKey(companyId, topic)),
    watching: (companyId: CompanyId, topic: Topic): Connection[] => [
      ...(index.get(topicKey(companyId, topic)) ?? []),
    ],
    watch,

    add(connection: Connection): void {
      all.add(connection);
      file(connection.userId, connection);
      watch(connection, []);
    },

    drop(connection: Connection): void {
      if (!all.delete(connection)) return;
      unfile(connection.userId, connection);
      setTopics(connection, []);
      connection.close();
    },
  };
}

export type Connections = ReturnType<typeof makeConnections>;
