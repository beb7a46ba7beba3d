import type { LookupFunction } from "node:net";
import { setTimeout } from "node:timers/promises";

import { Agent, type Dispatcher } from "undici";
import type { z } from "zod";

import type { Surroundings } from "../../dependencies";
import { allowedAddresses } from "./addressGuard";
import { TrackerError } from "./tracker";

export type Reply = { status: number; header(name: string): string; body: string };

export type TrackerHttp = {
  /** Takes a path below the API's root, or a whole address on the same origin. */
  get(path: string, query?: Record<string, string>): Promise<Reply>;
  close(): Promise<void>;
};

const TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTES = 20 * 1024 * 1024;
const MAX_ATTEMPTS = 4;
/** A longer delay reschedules the sync, so that it does not block a job worker. */
const MAX_RETRY_DELAY_SECONDS = 10;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** A successful reply's content. */
export function contentOf<Content>(reply: Reply, schema: z.ZodType<Content>): Content {
  if (reply.status === 403)
    throw new TrackerError(reply.header("x-github-sso") ? "singleSignOn" : "forbidden");
  if (reply.status !== 200) throw new TrackerError(reply.status >= 500 ? "down" : "unexpected");
  try {
    return schema.parse(JSON.parse(reply.body));
  } catch {
    throw new TrackerError("unexpected");
  }
}

// Jira answers a bad token as it would a stranger, with 200 and an empty list. Only this header tells.
function refusesToken({ status, header }: Reply): boolean {
  return status === 401 || /AUTHENTICATED_FAILED|AUTHENTICATION_DENIED/.test(header("x-seraph-loginreason"));
}

/** Undefined unless the reply is a rate limit, which GitHub sends as either 403 or 429. */
function getRetryDelaySeconds(
  { status, header, body }: Reply,
  attempt: number,
  now: number,
): number | undefined {
  if (![403, 429, 503].includes(status)) return undefined;
  if (/^\d+$/.test(header("retry-after"))) return Number(header("retry-after"));
  // GitHub gives seconds since 1970, and Jira an ISO time.
  const reset = Number(header("x-ratelimit-reset")) * 1000 || Date.parse(header("x-ratelimit-reset"));
  if (header("x-ratelimit-remaining") === "0" && reset) return Math.max(1, Math.ceil((reset - now) / 1000));
  if (/secondary rate limit/i.test(body)) return 60;
  return status === 429 ? 2 ** (attempt - 1) * (1 + Math.random() / 2) : undefined;
}

function resolveUrl(reference: string, baseUrl: string): URL {
  if (!URL.canParse(reference, baseUrl)) throw new TrackerError("unexpected");
  return new URL(reference, baseUrl);
}

/** Calls one origin and no other, at the addresses that the guard has passed, one request at a time. */
export async function openTrackerHttp(
  baseUrl: string,
  headers: Record<string, string>,
  surroundings: Surroundings,
): Promise<TrackerHttp> {
  const { origin } = new URL(baseUrl);
  const addresses = await allowedAddresses(new URL(baseUrl), surroundings);
  const lookup: LookupFunction = (_host, _options, found) => found(null, addresses);
  const agent = new Agent({
    connect: { lookup },
    autoSelectFamily: true,
    maxResponseSize: MAX_RESPONSE_BYTES,
  });

  async function send(url: URL): Promise<Reply> {
    if (url.origin !== origin) throw new TrackerError("otherHost");
    const request: Dispatcher.RequestOptions = {
      method: "GET",
      origin,
      path: url.pathname + url.search,
      headers: { "user-agent": "Quarterbeat", ...headers },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    };
    try {
      const { statusCode, headers: received, body } = await agent.request(request);
      return { status: statusCode, header: (name) => String(received[name] ?? ""), body: await body.text() };
    } catch (error) {
      throw new TrackerError(/certificate/i.test(String(error)) ? "certificate" : "unreachable");
    }
  }

  async function getWithRetries(url: URL, attempt: number): Promise<Reply> {
    const reply = await send(url);
    if (refusesToken(reply)) throw new TrackerError("badToken");
    const location = reply.header("location");
    if (REDIRECT_STATUSES.includes(reply.status) && location) {
      if (attempt >= MAX_ATTEMPTS) throw new TrackerError("unexpected");
      return getWithRetries(resolveUrl(location, url.href), attempt + 1);
    }
    const delaySeconds = getRetryDelaySeconds(reply, attempt, Date.parse(surroundings.clock.now()));
    if (delaySeconds === undefined) return reply;
    if (delaySeconds > MAX_RETRY_DELAY_SECONDS || attempt >= MAX_ATTEMPTS)
      throw new TrackerError("rateLimited", delaySeconds);
    await setTimeout(delaySeconds * 1000);
    return getWithRetries(url, attempt + 1);
  }

  return {
    get(path, query) {
      const url = resolveUrl(path.startsWith("/") ? baseUrl + path : path, baseUrl);
      if (query) url.search = new URLSearchParams(query).toString();
      return getWithRetries(url, 1);
    },
    close: () => agent.destroy(),
  };
}
