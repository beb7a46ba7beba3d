import { DAY } from "@quarterbeat/domain/time/instant";
import { sessions } from "@quarterbeat/drizzle/accountSchema";
import { expect, test } from "vitest";

import { readSettings } from "../settings";
import { clientFor, ok, outcome } from "./support/client";
import { createAccount, createCompany } from "./support/people";
import { serverForTests } from "./support/serverForTests";
import { NEXT_WEEK, THIS_WEEK } from "./support/testServer";

const server = serverForTests();

test("wrong settings are all named, without their values", () => {
  const read = () => readSettings({ SECRET_KEY: "hunter2", PUBLIC_URL: "okr.example.test", PORT: "" });
  expect(read).toThrow(
    /DATABASE_URL is missing\n.*PUBLIC_URL must.*\n.*SECRET_KEY must.*\n.*SMTP_URL is missing\n.*MAIL_FROM is missing$/,
  );
  expect(read).not.toThrow("hunter2");
});

test("the health check answers while the database does", async () => {
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
});

test("the OpenAPI document describes every route", async () => {
  const { paths } = await ok(clientFor(server).get("/openapi.json"));
  const undescribed = server.backend.app.routes
    .filter(
      ({ method, path }) => method !== "ALL" && path.startsWith("/api/v1/") && !path.endsWith("openapi.json"),
    )
    .filter(({ method, path }) => !paths[path.replace(/:(\w+)/g, "{$1}")]?.[method.toLowerCase()]?.summary);
  expect(undescribed).toEqual([]);
  expect(
    paths["/api/v1/companies/{companyId}/items"].post.requestBody.content["application/json"].schema
      .properties.text.maxLength,
  ).toBe(500);
});

test("broken and oversized JSON are refused by name", async () => {
  const { admin } = await createCompany(server);
  expect(await outcome(admin.post("/items", "{not json"))).toBe("400 invalid_input");
  expect(await outcome(admin.post("/items", { text: "x".repeat(256 * 1024) }))).toBe("413 too_large");
});

test("a refused write does not use up its idempotency key, and a key fits one request only", async () => {
  const { admin } = await createCompany(server);
  const submit = (week) => outcome(admin.post(`/weeks/${week}/submit`, {}, { "Idempotency-Key": "once" }));
  expect(await submit(NEXT_WEEK)).toBe("409 week_locked");
  expect(await submit(THIS_WEEK)).toBe("200");
  expect(await submit(NEXT_WEEK)).toBe("400 invalid_input");
});

test("expired sessions are cleaned up, and live ones kept", async () => {
  await createAccount(server);
  server.clock.advance(91 * DAY);
  const { id } = await createAccount(server);
  await server.runSchedules();
  expect(await server.db.select().from(sessions)).toMatchObject([{ userId: id }]);
});
