import type { LiveEvent } from "@quarterbeat/contract/live";
import type { FakeApi } from "@quarterbeat/dev/fakeApi/fakeApi";
import axios, { AxiosError } from "axios";

import type { LiveSocketEvents, Network } from "../src/services/services";

/** Carries the app's requests to the in-memory API. `emit` plays a live event. */
export function networkTo(api: Pick<FakeApi, "fetch">): Network & { emit(event: LiveEvent): void } {
  const sockets = new Set<LiveSocketEvents>();
  const emit = (event: LiveEvent): void => {
    for (const { onMessage } of sockets) onMessage(JSON.stringify(event));
  };

  return {
    emit,

    async request(config) {
      const fetchResponse = await api
        .fetch(axios.getUri(config), {
          method: config.method?.toUpperCase(),
          headers: Object.fromEntries(
            Object.entries(config.headers.toJSON()).map(([name, value]) => [name, String(value)]),
          ),
          body: config.data,
        })
        .catch(() => {
          throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
        });
      const { status, statusText } = fetchResponse;
      const response = {
        status,
        statusText,
        headers: Object.fromEntries(fetchResponse.headers),
        data: await fetchResponse.text(),
        config,
      };
      if (!fetchResponse.ok)
        throw new AxiosError(statusText, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
      return response;
    },

    openSocket(_url, events) {
      sockets.add(events);
      queueMicrotask(() => emit({ type: "ready", remembers: 0 }));
      return { send: () => undefined, close: () => sockets.delete(events) };
    },
  };
}
