import { expect, test } from "vitest";

import { clientFor, ok, outcome } from "../../../test/support/client";
import { createAccount, newAddress, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";

const server = serverForTests();
const FIREFOX = "Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0";
const signIn = (email, password = PASSWORD) =>
  clientFor(server).post("/auth/sign-in", { email, password }, { "User-Agent": FIREFOX });
const otherDevice = async ({ email }) => clientFor(server, (await ok(signIn(email))).token);

async function askForCode({ account }, email) {
  const { status, body } = await account.post("/me/email/code", { email, password: PASSWORD });
  await server.runJobs();
  return { reply: { status, body }, code: server.mailsTo(email).at(-1).subject.match(/\d{6}/)?.[0] };
}

test("a new password needs the old one, and signs out every other device", async () => {
  const mina = await createAccount(server);
  const laptop = await otherDevice(mina);
  const change = (password) =>
    outcome(mina.account.put("/me/password", { password, newPassword: "a new password" }));
  expect(await change("a guess")).toBe("401 wrong_password");
  expect(await change(PASSWORD)).toBe("204");
  expect([await outcome(mina.account.get("/me")), await outcome(laptop.get("/me"))]).toEqual([
    "200",
    "401 unauthenticated",
  ]);
  expect(await outcome(signIn(mina.email, "a new password"))).toBe("200");
});

test("a new address needs its code and the password, and the old one is told", async () => {
  const [mina, email] = [await createAccount(server), newAddress()];
  const { code } = await askForCode(mina, email);
  expect(await outcome(mina.account.put("/me/email", { email, code, password: "a guess" }))).toBe(
    "401 wrong_password",
  );
  await ok(mina.account.put("/me/email", { email, code, password: PASSWORD }));
  expect([await outcome(signIn(email)), await outcome(signIn(mina.email))]).toEqual([
    "200",
    "401 wrong_password",
  ]);
  await server.runJobs();
  expect(server.mailsTo(mina.email)).toMatchObject([{ subject: "Your Quarterbeat address was changed" }]);
});

test("asking for someone else's address looks like asking for a free one, and yields no code", async () => {
  const [mina, lea] = [await createAccount(server), await createAccount(server)];
  const [taken, free] = [await askForCode(mina, lea.email), await askForCode(mina, newAddress())];
  expect(taken).toEqual({ reply: free.reply, code: undefined });
  const attempt = { email: lea.email, code: free.code, password: PASSWORD };
  expect(await outcome(mina.account.put("/me/email", attempt))).toBe("400 invalid_code");
});

test("a person sees their devices by name, and only they can sign one out", async () => {
  const [mina, lea] = [await createAccount(server), await createAccount(server)];
  const laptop = await otherDevice(mina);
  const { data } = await ok(mina.account.get("/me/sessions"));
  expect(data).toMatchObject([{ name: "Firefox on Linux", isCurrent: false }, { isCurrent: true }]);
  expect(await outcome(lea.account.delete(`/me/sessions/${data[0].id}`))).toBe("404 not_found");
  await ok(mina.account.delete(`/me/sessions/${data[0].id}`));
  expect(await outcome(laptop.get("/me"))).toBe("401 unauthenticated");
});
