import type { LiveRequest } from "@quarterbeat/contract/live";
import { ORGANISATION_TOPIC, type Topic } from "@quarterbeat/contract/topic";
import type { CompanyId } from "@quarterbeat/domain/ids";

import { type Audience, canSee } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import type { SignalListener } from "../../infra/live/listen";
import { makeAccessCheck } from "./accessCheck";
import { type Connection, makeConnections, type Socket, topicKey } from "./connections";
import type { TicketHolder } from "./liveTickets";
import { makePacer, spreadFor } from "./pacer";

type Change = { companyId: CompanyId; topics: Topic[]; audience: Audience };

/** An app reads first and watches a moment later. What changed in between is told from memory. */
const MEMORY = 5000;
const TIME_TO_WATCH = 2000;
const MOST_CONNECTIONS_A_PERSON = 50;

function maySee({ actor }: Connection, audience: Audience): boolean {
  return actor !== undefined && canSee(actor, audience);
}

/** Passes each signal to those of this process's connections that watch its topic and may see it. */
export function makeLiveHub(dependencies: Dependencies) {
  const connections = makeConnections();
  const access = makeAccessCheck(dependencies, connections);
  const pace = makePacer<Audience>();
  const recent: (Change & { at: number })[] = [];
  let listeningSince: number | undefined;

  function remembered(): typeof recent {
    while (recent[0] && recent[0].at < performance.now() - MEMORY) recent.shift();
    return recent;
  }

  async function tell(companyId: CompanyId, topic: Topic, audiences: Audience[]): Promise<number> {
    let viewers: Connection[] = [];
    await access.whenSure(() => {
      viewers = connections
        .watching(companyId, topic)
        .filter((connection) => audiences.some((audience) => maySee(connection, audience)));
      for (const viewer of viewers)
        viewer.send({ type: "changed", topic, within: spreadFor(viewers.length) });
    });
    return viewers.length;
  }

  function passOn({ companyId, topics, audience }: Change): void {
    remembered().push({ companyId, topics, audience, at: performance.now() });
    if (topics.includes(ORGANISATION_TOPIC))
      access.doubt(
        "only" in audience
          ? audience.only.flatMap(connections.of)
          : connections.watching(companyId, ORGANISATION_TOPIC),
      );
    for (const topic of topics.filter((each) => connections.isWatched(companyId, each)))
      pace(topicKey(companyId, topic), audience, (audiences) => tell(companyId, topic, audiences));
  }

  function catchUp(connection: Connection, topics: Topic[]): void {
    const untold = new Set(topics);
    for (const change of remembered().filter(({ companyId }) => companyId === connection.companyId))
      for (const topic of change.topics)
        if (untold.has(topic) && maySee(connection, change.audience) && untold.delete(topic))
          connection.send({ type: "changed", topic, within: 0 });
  }

  const listener: SignalListener = {
    onSignal(signal) {
      if (signal.kind === "changed") return passOn(signal);
      if (signal.kind === "signedOut") return access.doubt(connections.of(signal.userId));
      access.whenSure(() => {
        for (const { send } of connections.of(signal.userId)) send({ type: "pushed", id: signal.pushId });
      });
    },
    onListening() {
      listeningSince = performance.now();
    },
    // Each app connects again, here or to another process, and catches up.
    onDeaf() {
      listeningSince = undefined;
      connections.all().forEach(connections.drop);
    },
  };

  return {
    listener,
    leave: connections.drop,
    settled: (): Promise<void> => access.whenSure(),

    join(holder: TicketHolder, socket: Socket): Connection {
      const connection: Connection = { ...holder, ...socket, topics: new Set(), missedPings: 0 };
      const since = listeningSince;
      if (since === undefined || connections.of(holder.userId).length >= MOST_CONNECTIONS_A_PERSON) {
        socket.close();
        return connection;
      }
      connections.add(connection);
      access.doubt([connection]);
      access.whenSure(() => {
        if (!connection.actor) return;
        socket.send({
          type: "ready",
          remembers: Math.min(performance.now() - since, MEMORY - TIME_TO_WATCH),
        });
        catchUp(connection, [ORGANISATION_TOPIC]);
      });
      return connection;
    },

    hear(connection: Connection, request: LiveRequest): void {
      connection.missedPings = 0;
      if (request.type !== "watch") return;
      const added = request.topics.filter((topic) => !connection.topics.has(topic));
      connections.watch(connection, request.topics);
      if (added.length > 0) access.whenSure(() => catchUp(connection, added));
    },

    /** Keeps proxies from closing quiet connections, and finds those whose device has gone. */
    ping(): void {
      for (const connection of connections.all()) {
        connection.missedPings += 1;
        if (connection.missedPings > 2) connections.drop(connection);
        else connection.send({ type: "ping" });
      }
    },

    /** For what sends no signal, such as a session that runs out. */
    checkEveryone: (): void => access.doubt(connections.all()),
  };
}

export type LiveHub = ReturnType<typeof makeLiveHub>;
