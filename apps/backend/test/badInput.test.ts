import { randomUUID } from "node:crypto";

import { filterAsync } from "es-toolkit";
import fc from "fast-check";
import { beforeAll, expect, test, vi } from "vitest";

import { rows } from "./support/accessRows";
import { clientFor, ok } from "./support/client";
import { serverForTests } from "./support/serverForTests";
import { setUpAccessWorld } from "./support/setUpAccessWorld";

const BAD_TEXTS = [
  "a\0b",
  "' \\ %_ & | ! :* {{x}}",
  "x".repeat(5000),
  "2027-02-30",
  "0000-01-03",
  "9999-12-27",
  "2199-12-30",
  "2199-12-31T23:59:59-23:59",
  "2199-Q4",
  randomUUID(),
];
const BAD_CURSORS = [["\0", "\0"], { id: "\0", name: "\0" }, 1e300, "\0"].map((key) =>
  Buffer.from(JSON.stringify(key)).toString("base64url"),
);
const BAD_VALUES = [
  ...BAD_TEXTS,
  "",
  "\ud800",
  null,
  -1,
  0.5,
  2 ** 31,
  1.7e308,
  [],
  ["\0"],
  [randomUUID()],
  {},
  ...fc.sample(fc.jsonValue(), 3),
];

const CONCURRENT_REQUEST_COUNT = 4;

const server = serverForTests();
const world = setUpAccessWorld(server);
const originalFetch = globalThis.fetch;
let openApiPaths = {};
beforeAll(async () => {
  openApiPaths = (await ok(clientFor(server).get("/openapi.json"))).paths;
});

function replaceParameter(href, template, parameter, value) {
  const url = new URL(href);
  if (parameter.in === "query") {
    url.searchParams.set(parameter.name, value);
  } else {
    const index = template.split("/").indexOf(`{${parameter.name}}`);
    url.pathname = url.pathname.split("/").with(index, encodeURIComponent(value)).join("/");
  }
  return url.href;
}

/** The server answers a known id as a replay, without running the request. */
function replaceId(body) {
  return typeof body === "string" ? body.replace(/^{"id":"[\w-]{36}"/, `{"id":"${randomUUID()}"`) : body;
}

/** Yields copies of a valid request, each with a bad value in one documented parameter or field. */
function* generateBadRequests(template, validRequest) {
  const { parameters = [], requestBody } = openApiPaths[template][validRequest.method.toLowerCase()];
  for (const parameter of parameters.filter(({ name }) => name !== "companyId")) {
    for (const value of parameter.name === "cursor" ? BAD_CURSORS : BAD_TEXTS)
      yield { ...validRequest, url: replaceParameter(validRequest.url, template, parameter, value) };
  }
  const schema = requestBody?.content["application/json"]?.schema;
  if (!schema) return;
  for (const body of ["null", "[]", "{"]) yield { ...validRequest, body };
  const validFields = JSON.parse(validRequest.body ?? "{}");
  for (const name of Object.keys(schema.properties ?? {})) {
    for (const value of BAD_VALUES)
      yield { ...validRequest, body: JSON.stringify({ ...validFields, [name]: value }) };
  }
}

async function causesServerError({ url, body, ...init }) {
  const response = await originalFetch(url, { ...init, body: replaceId(body) });
  await response.arrayBuffer();
  return response.status >= 500;
}

// The live channel is a WebSocket, whose own tests send it bad messages.
const httpRows = rows.filter(({ route }) => route !== "GET /live");

test.each([...new Map(httpRows.map((row) => [row.route, row]))])(
  "bad input to %s never gives a 500",
  async (route, row) => {
    const [method, path] = route.split(" ");
    const template = `/api/v1${path.replace(/^C/, "/companies/:companyId").replace(/:(\w+)/g, "{$1}")}`;
    const pattern = new RegExp(`^${template.replace(/{\w+}/g, "[^/]+")}$`);
    // Stays null, which fails the test, if the row never calls its route.
    let failedRequests = null;

    // The row builds a valid request. The bad copies are sent before it, while its records are unchanged.
    const spy = vi.spyOn(globalThis, "fetch").mockImplementation(async (url, init) => {
      if (init?.method === method && pattern.test(new URL(url).pathname)) {
        spy.mockRestore();
        const badRequests = [...generateBadRequests(template, { ...init, url })];
        failedRequests = await filterAsync(badRequests, causesServerError, {
          concurrency: CONCURRENT_REQUEST_COUNT,
        });
      }
      return originalFetch(url, init);
    });
    await Promise.allSettled([row.call(world[row.allowed[0]], world)]);
    spy.mockRestore();
    expect(failedRequests?.map(({ url, body }) => `${url} ${body}`.slice(0, 400))).toEqual([]);
  },
);
