import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { beforeAll, expect, test, vi } from "vitest";

import { rows } from "./support/accessRows";
import { createAccessWorld } from "./support/accessWorld";
import { clientFor, ok } from "./support/client";
import { serverForTests } from "./support/serverForTests";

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

const server = serverForTests();
const send = globalThis.fetch;
let paths = {};
beforeAll(async () => {
  ({ paths } = await ok(clientFor(server).get("/openapi.json")));
});

/** A good request with one part spoilt, for every parameter and field that the route documents. */
function* spoil(template, { parameters = [], requestBody }, href, init) {
  for (const { name, in: place } of parameters.filter((parameter) => parameter.name !== "companyId")) {
    for (const value of name === "cursor" ? BAD_CURSORS : BAD_TEXTS) {
      const url = new URL(href);
      if (place === "query") url.searchParams.set(name, value);
      else
        url.pathname = url.pathname
          .split("/")
          .with(template.split("/").indexOf(`{${name}}`), encodeURIComponent(value))
          .join("/");
      yield [url.href, init];
    }
  }
  const schema = requestBody?.content["application/json"]?.schema;
  if (!schema) return;
  for (const body of ["null", "[]", "{"]) yield [href, { ...init, body }];
  for (const name of Object.keys(schema.properties ?? {})) {
    for (const value of BAD_VALUES)
      yield [href, { ...init, body: JSON.stringify({ ...JSON.parse(init.body ?? "{}"), [name]: value }) }];
  }
}

test.each([...new Map(rows.map((row) => [row.route, row]))])(
  "bad input to %s never gives a 500",
  async (route, row) => {
    const [method, path] = route.split(" ");
    const template = `/api/v1${path.replace(/^C/, "/companies/:companyId").replace(/:(\w+)/g, "{$1}")}`;
    const pattern = new RegExp(`^${template.replace(/{\w+}/g, "[^/]+")}$`);
    const world = await createAccessWorld(server);
    const crashes = [];
    let isSeen = false;

    // The row knows how to make a good request. Spoilt copies go first, while its records are untouched.
    const spy = vi.spyOn(globalThis, "fetch").mockImplementation(async (href, init) => {
      if (!isSeen && init?.method === method && pattern.test(new URL(href).pathname)) {
        isSeen = true;
        for (const [url, request] of spoil(template, paths[template][method.toLowerCase()], href, init)) {
          // A creating request with an id that is known would be answered as a replay, untried.
          const body =
            request.body?.replace?.(/^{"id":"[\w-]{36}"/, `{"id":"${randomUUID()}"`) ?? request.body;
          const response = await send(url, { ...request, body });
          await response.arrayBuffer();
          if (response.status >= 500) crashes.push(`${url} ${body}`.slice(0, 400));
        }
      }
      return send(href, init);
    });
    await Promise.allSettled([row.call(world[row.allowed[0]], world)]);
    spy.mockRestore();
    // The live channel is a WebSocket, whose own tests send it bad messages.
    expect({ isSeen, crashes }).toEqual({ isSeen: route !== "GET /live", crashes: [] });
  },
);
