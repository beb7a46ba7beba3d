import type { CompanyId } from "@quarterbeat/domain/ids";
import type { Hono } from "hono";
import { hc } from "hono/client";

import { http } from "./http";

// biome-ignore lint/suspicious/noExplicitAny: the bound that Hono's client itself sets
type AnyRoute = Hono<any, any, any>;

/** A typed client for one of the server's routes: `api<ItemRoute>().items.$post(...)`. */
export type Api = <Route extends AnyRoute>() => ReturnType<typeof hc<Route>>;
export type Reply<Body> = Promise<{ json(): Promise<Body> }>;

async function overAxios(url: RequestInfo | URL, init: RequestInit = {}): Promise<Response> {
  const { status, data } = await http.request({
    url: String(url),
    method: init.method,
    data: init.body,
    headers: init.body ? { "Content-Type": "application/json" } : {},
  });
  return new Response(status === 204 ? null : JSON.stringify(data), { status });
}

function apiAt(root: string): Api {
  return <Route extends AnyRoute>() => hc<Route>(root, { fetch: overAxios });
}

/** For routes outside any company. */
export const accountApi = apiAt("/");

export function companyApi(companyId: CompanyId): Api {
  return apiAt(`/companies/${companyId}`);
}

export async function bodyOf<Body>(reply: Reply<Body>): Promise<Body> {
  return (await reply).json();
}
