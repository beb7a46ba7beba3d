import { DAY, MINUTE } from "@quarterbeat/domain/time/instant";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { clientFor, ok, outcome } from "../../../test/support/client";
import { createAccount, newAddress, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";

const server = serverForTests();
const post = (path, body) => clientFor(server).post(`/auth/${path}`, body);

async function mailedCode(email) {
  await server.runJobs();
  return server.mailsTo(email).at(-1)?.subject.match(/\d{6}/)?.[0];
}

async function signUp({ email = newAddress(), password = PASSWORD, name = "Mina" } = {}) {
  expect(await outcome(post("sign-up", { email, password, name, timezone: "Europe/Berlin" }))).toBe("202");
  return { email, password, code: await mailedCode(email.toLowerCase()) };
}

const otherThan = (code) => (code === "000000" ? "000001" : "000000");

test("a person signs up, verifies, signs in with the address in any case, and signs out", async () => {
  const attempt = await signUp({ email: newAddress().toUpperCase() });
  const email = attempt.email.toLowerCase();
  expect(await ok(post("verify", attempt))).toMatchObject({ user: { email, name: "Mina" }, memberships: [] });
  const me = clientFor(server, (await ok(post("sign-in", attempt))).token);
  expect((await ok(me.get("/me"))).user.timezone).toBe("Europe/Berlin");
  await ok(me.post("/auth/sign-out"));
  expect(await outcome(me.get("/me"))).toBe("401 unauthenticated");
});

test("an unverified address is named only after the right password", async () => {
  const attempt = await signUp();
  expect(await outcome(post("sign-in", attempt))).toBe("403 email_unverified");
  expect(await outcome(post("sign-in", { ...attempt, password: "another" }))).toBe("401 wrong_password");
});

test("no reply tells whether an address has an account", async () => {
  async function probe(email) {
    const guess = { email, password: "a stranger's guess", name: "X", timezone: "UTC", code: "123456" };
    const replies = [];
    for (const step of [
      "sign-in",
      "sign-up",
      "sign-in",
      "verify",
      "resend-code",
      "forgot-password",
      "reset-password",
    ]) {
      const { status, body } = await post(step, guess);
      replies.push({ step, status, body });
    }
    return replies;
  }
  expect(await probe((await createAccount(server)).email)).toEqual(await probe(newAddress()));
});

test("signing up with a registered address mails its owner no code, and changes nothing", async () => {
  const { email } = await createAccount(server);
  expect((await signUp({ email, password: "a stranger's password" })).code).toBeUndefined();
  expect(await outcome(post("sign-in", { email, password: PASSWORD }))).toBe("200");
});

test("signing up before or after the owner of an address gains nothing", async () => {
  const stranger = { email: newAddress(), password: "a stranger's password", name: "Stranger" };
  await signUp(stranger);
  const owner = await signUp({ email: stranger.email });
  const { code } = await signUp(stranger);
  expect((await ok(post("verify", { ...owner, code }))).user.name).toBe("Mina");
  expect(await outcome(post("sign-in", stranger))).toBe("401 wrong_password");
});

test("a code lasts 15 minutes and 5 tries, and a new one can be sent", async () => {
  const attempt = await signUp();
  server.clock.advance(15 * MINUTE);
  expect(await outcome(post("verify", attempt))).toBe("400 invalid_code");

  await post("resend-code", attempt);
  const code = await mailedCode(attempt.email);
  for (let tries = 0; tries < 5; tries++) await post("verify", { ...attempt, code: otherThan(code) });
  expect(await outcome(post("verify", { ...attempt, code }))).toBe("400 invalid_code");

  await post("resend-code", attempt);
  expect(await outcome(post("verify", { ...attempt, code: await mailedCode(attempt.email) }))).toBe("200");
});

test("a password reset works once, and ends other sign-ins", async () => {
  const { email, account } = await createAccount(server);
  await post("forgot-password", { email });
  const reset = { email, code: await mailedCode(email), password: "a brand new password" };
  await ok(post("reset-password", reset));
  expect(await outcome(post("reset-password", reset))).toBe("400 invalid_code");
  expect(await outcome(account.get("/me"))).toBe("401 unauthenticated");
  expect(await outcome(post("sign-in", { email, password: PASSWORD }))).toBe("401 wrong_password");
  expect(await outcome(post("sign-in", reset))).toBe("200");
});

test("ten wrong passwords stop further tries for that address alone", async () => {
  const [target, colleague] = [await createAccount(server), await createAccount(server)];
  for (let tries = 0; tries < 10; tries++) await post("sign-in", { email: target.email, password: "wrong" });
  const refused = await post("sign-in", { email: target.email, password: PASSWORD });
  expect([refused.status, refused.headers.has("Retry-After")]).toEqual([429, true]);
  expect(await outcome(post("sign-in", { email: colleague.email, password: PASSWORD }))).toBe("200");
});

test("a session lasts while it is used, and ends after 90 idle days", async () => {
  const { account } = await createAccount(server);
  for (const [days, answer] of [
    [80, "200"],
    [80, "200"],
    [91, "401 unauthenticated"],
  ]) {
    server.clock.advance(days * DAY);
    expect(await outcome(account.get("/me"))).toBe(answer);
  }
});

test("neither the database nor the log holds a password or token", async () => {
  const attempt = await signUp();
  const { rows: codes } = await server.db.execute(
    sql`select code_hash from mailed_codes where email = ${attempt.email}`,
  );
  expect(codes).toEqual([{ code_hash: expect.stringMatching(/^[0-9a-f]{64}$/) }]);
  const { token } = await ok(post("verify", attempt));
  const { rows } = await server.db.execute(sql`select * from users join sessions on user_id = users.id`);
  const kept = JSON.stringify([rows, server.log]);
  expect(kept).toContain("$argon2id$");
  for (const secret of [token, PASSWORD]) expect(kept).not.toContain(secret);
});
