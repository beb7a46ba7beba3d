import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { invite, membershipOf } from "../../../test/support/organisation";
import { createAccount, createCompany, newAddress } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";

const server = serverForTests();
const accept = async ({ code }, person) =>
  (person ?? (await createAccount(server))).account.post("/invites/accept", { code });
const states = async (admin) => (await ok(admin.get("/invites"))).data.map(({ state }) => state);

test("an invite sent to an address is mailed, and works only for that address", async () => {
  const { admin } = await createCompany(server);
  const mina = await createAccount(server);
  const sent = await invite(admin, { email: mina.email.toUpperCase(), role: "manager" });
  await server.runJobs();
  expect(server.mailsTo(mina.email)).toMatchObject([{ html: expect.stringContaining(sent.link) }]);
  expect(await outcome(accept(sent))).toBe("400 invalid_code");
  expect(await ok(accept({ code: sent.code.toLowerCase().replaceAll("-", " ") }, mina))).toMatchObject({
    role: "manager",
  });
  expect(await outcome(accept(sent, mina))).toBe("200");
  expect(await states(admin)).toEqual([]);
});

test("a link works for many until it expires, can be renewed, and ends when revoked", async () => {
  const { admin } = await createCompany(server);
  const link = await invite(admin);
  expect([await outcome(accept(link)), await outcome(accept(link))]).toEqual(["200", "200"]);
  server.clock.advance(14 * DAY);
  expect([await outcome(accept(link)), await states(admin)]).toEqual(["400 invalid_code", ["expired"]]);
  await ok(admin.post(`/invites/${link.id}/resend`));
  expect(await outcome(accept(link))).toBe("200");
  await ok(admin.delete(`/invites/${link.id}`));
  expect(await outcome(accept(link))).toBe("400 invalid_code");
  expect(await outcome(admin.post(`/invites/${link.id}/resend`))).toBe("409 conflict");
});

test("another company's admin can neither see, take, resend nor revoke an invite", async () => {
  const [ours, { admin }] = [await createCompany(server), await createCompany(server)];
  const { id } = await invite(ours.admin);
  expect(await outcome(admin.post("/invites", { id, role: "admin" }))).toBe("409 id_taken");
  expect(await outcome(admin.post(`/invites/${id}/resend`))).toBe("404 not_found");
  expect(await outcome(admin.delete(`/invites/${id}`))).toBe("404 not_found");
  await expect(invite(admin, { teamId: ours.firstTeamId })).rejects.toThrow("404");
});

test("a second invite adds its team once, and changes no role that the person has", async () => {
  const { admin, addTeam, addPerson, firstTeamId } = await createCompany(server);
  const [mina, design] = [await addPerson("Mina"), await addTeam("Design")];
  expect(await ok(accept(await invite(admin, { role: "admin" }), mina))).toMatchObject({ role: "member" });
  const toDesign = await invite(admin, { role: "manager", teamId: design.id });
  expect(await ok(accept(toDesign, mina))).toMatchObject({
    role: "manager",
    teamId: firstTeamId,
    teams: [{}, {}],
  });

  await ok(admin.patch(`/members/${mina.id}`, { teams: [{ teamId: firstTeamId, role: "member" }] }));
  await accept(toDesign, mina);
  expect((await membershipOf(mina)).teams).toMatchObject([{ name: "General" }]);
});

test("when a team turns private, only invites that name an address still lead into it", async () => {
  const { admin, addTeam } = await createCompany(server);
  const [{ id: teamId }, mina] = [await addTeam("Legal"), await createAccount(server)];
  const [link, mailed] = [
    await invite(admin, { teamId }),
    await invite(admin, { teamId, email: mina.email }),
  ];
  const observing = await invite(admin, { role: "observer", observerTeamIds: [teamId] });
  for (const visibility of ["private", "company"]) await ok(admin.patch(`/teams/${teamId}`, { visibility }));
  expect(await outcome(accept(link))).toBe("400 invalid_code");
  expect(await ok(accept(mailed, mina))).toMatchObject({ teamId });
  expect(await ok(accept(observing))).toMatchObject({ role: "observer", observerTeamIds: [] });
});

test("an invite rests while its team is archived", async () => {
  const { admin, addTeam } = await createCompany(server);
  const { id: teamId } = await addTeam("Labs");
  const link = await invite(admin, { teamId });
  await ok(admin.post(`/teams/${teamId}/archive`, {}));
  expect([await outcome(accept(link)), await states(admin)]).toEqual(["400 invalid_code", ["teamArchived"]]);
  await ok(admin.post(`/teams/${teamId}/restore`));
  expect(await outcome(accept(link))).toBe("200");
});

test("a batch skips those already known, and can be mailed later", async () => {
  const { admin, addPerson } = await createCompany(server);
  const [email, lea] = [newAddress(), await addPerson("Lea")];
  await ok(lea.post("/leave"));
  const people = [{ email, name: "Mina" }, { email }, { email: admin.email }, { email: lea.email }];
  const batch = () => ok(admin.post("/invites/batch", { role: "member", people, send: false }));
  expect((await batch()).invited).toBe(1);
  const again = await batch();
  expect([again.invited, again.skipped.map(({ reason }) => reason).sort()]).toEqual([
    0,
    ["deactivated", "invited", "member"],
  ]);

  await server.runJobs();
  expect(server.mailsTo(email)).toEqual([]);
  expect((await ok(admin.get("/invites?q=mina"))).data).toMatchObject([{ email, state: "unsent" }]);
  server.clock.advance(30 * DAY);
  expect(await ok(admin.post("/invites/unsent/send"))).toEqual({ sent: 1, unsent: 0 });
  await server.runJobs();
  expect(server.mailsTo(email)).toHaveLength(1);
});

test("past 200 mails a day the refusal names the limit, and the rest wait in a paged list", async () => {
  const { admin } = await createCompany(server);
  const batch = { role: "member", people: Array.from({ length: 201 }, () => ({ email: newAddress() })) };
  const refused = await admin.post("/invites/batch", batch);
  expect([refused.status, refused.body.error.message]).toEqual([429, expect.stringContaining("200")]);
  await ok(admin.post("/invites/batch", { ...batch, send: false }));
  expect(await ok(admin.post("/invites/unsent/send"))).toEqual({ sent: 200, unsent: 1 });
  expect(await outcome(admin.post("/invites/unsent/send"))).toBe("429 rate_limited");

  const listed = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await ok(admin.get(`/invites?cursor=${cursor}`));
    listed.push(...page.data.map(({ email }) => email));
    cursor = page.nextCursor;
  }
  expect(listed.sort()).toEqual(batch.people.map(({ email }) => email).sort());
});

test("sending the unsent invites uses what remains of the day's limit", async () => {
  const { admin } = await createCompany(server);
  await invite(admin, { email: newAddress() });
  const people = Array.from({ length: 200 }, () => ({ email: newAddress() }));
  await ok(admin.post("/invites/batch", { role: "member", people, send: false }));

  expect(await ok(admin.post("/invites/unsent/send"))).toEqual({ sent: 199, unsent: 1 });
});
