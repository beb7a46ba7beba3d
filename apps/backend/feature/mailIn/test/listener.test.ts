import { generateKeyPairSync } from "node:crypto";

import { LIMITS } from "@quarterbeat/domain/limits";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { readSettings } from "../../../settings";
import { ok } from "../../../test/support/client";
import { membershipOf } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { makeSenderCheck } from "../senderCheck";
import { sendMail } from "./sendMail";

const text = "Plans:\nOne";
const keys = generateKeyPairSync("rsa", { modulusLength: 2048 });
const RECORDS = {
  "_dmarc.strict.test": "v=DMARC1; p=reject",
  "mail._domainkey.strict.test": `v=DKIM1; p=${keys.publicKey.export({ type: "spki", format: "der" }).toString("base64")}`,
};

async function resolve(name) {
  if (RECORDS[name]) return [[RECORDS[name]]];
  throw Object.assign(new Error(name), { code: name.endsWith("flaky.test") ? "ESERVFAIL" : "ENOTFOUND" });
}

const server = serverForTests({ dns: { resolve } });

const countOf = async (person) => (await person.week()).items.length;

test("mail from anyone else, and automatic mail, is dropped without a word", async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const colleague = await company.addPerson("Bob");
  const to = (await membershipOf(admin)).inboundAddress;
  const mails = [
    { from: colleague.email },
    { from: { name: admin.email, address: "stranger@example.test" } },
    {
      envelope: { from: admin.email, to },
      raw: `From: ${admin.email}\r\nFrom: x@example.test\r\n\r\n${text}`,
    },
    { envelope: { from: "", to } },
    { headers: { "Auto-Submitted": "auto-replied" } },
    { headers: { Precedence: "bulk" } },
    { headers: { "List-Id": "<all.example.test>" } },
  ];
  expect(new Set(await Promise.all(mails.map((mail) => sendMail(server, admin, { text, ...mail }))))).toEqual(
    new Set([250]),
  );
  await server.runJobs();
  expect([await countOf(admin), await countOf(colleague), server.catcher.mails.length]).toEqual([0, 0, 0]);

  await sendMail(server, admin, {
    text,
    from: admin.email.toUpperCase(),
    to: to.toUpperCase(),
    headers: { "Auto-Submitted": "no" },
  });
  expect(await countOf(admin)).toBe(1);
});

test("nothing is relayed, and a replaced address or a leaver's is no more", async () => {
  const company = await createCompany(server);
  const ann = await company.addPerson("Ann");
  const old = (await membershipOf(ann)).inboundAddress;
  const { inboundAddress } = await ok(ann.post("/inbound-address/replace"));
  for (const to of [company.admin.email, inboundAddress.replace("@reports.", "@"), old])
    expect(await sendMail(server, ann, { text, to })).toBe(550);

  expect(await sendMail(server, ann, { text, to: inboundAddress })).toBe(250);
  await ok(company.admin.post(`/members/${ann.id}/deactivate`, {}));
  expect(await sendMail(server, ann, { text, to: inboundAddress })).toBe(550);
});

test("a domain with a DMARC record is held to it, and a DNS fault asks the sender to try again", async () => {
  const company = await createCompany(server);
  const ann = await company.addPerson("Ann", { email: "ann@strict.test" });
  expect([await sendMail(server, ann, { text }), await countOf(ann)]).toEqual([250, 0]);

  const dkim = {
    domainName: "strict.test",
    keySelector: "mail",
    privateKey: keys.privateKey.export({ type: "pkcs8", format: "pem" }),
  };
  expect([await sendMail(server, ann, { text, dkim }), await countOf(ann)]).toEqual([250, 1]);
  expect(await sendMail(server, await company.addPerson("Bob", { email: "bob@flaky.test" }), { text })).toBe(
    451,
  );
});

test("only a trusted relay's word replaces the check, never a header", async () => {
  const isGenuine = makeSenderCheck({
    settings: { INBOUND_TRUSTED_RELAYS: ["192.0.2.0/24", "2001:db8::1"] },
    dns: { resolve },
  });
  const raw = Buffer.from(
    `Authentication-Results: mx.test; dmarc=pass\r\nFrom: ann@strict.test\r\n\r\n${text}`,
  );
  const from = (ip) => isGenuine(raw, { ip, helo: "mx.test", sender: "ann@strict.test" });
  expect(await Promise.all(["192.0.2.7", "2001:db8::1", "198.51.100.7"].map(from))).toEqual([
    true,
    true,
    false,
  ]);
});

test.each(["members", "submissions"])(
  "while the table %s fails, mail is deferred and none of it is kept",
  async (table) => {
    const { admin } = await createCompany(server);
    const mail = {
      to: (await membershipOf(admin)).inboundAddress,
      messageId: "<again@example.test>",
      text: "Progress: One",
    };
    await server.db.execute(sql.raw(`alter table ${table} rename to missing`));
    const deferred = await sendMail(server, admin, mail);
    await server.db.execute(sql.raw(`alter table missing rename to ${table}`));
    expect([deferred, await countOf(admin)]).toEqual([451, 0]);
    expect([await sendMail(server, admin, mail), await countOf(admin)]).toEqual([250, 1]);
  },
);

const MULTIPART_HEADER = "Content-Type: multipart/mixed; boundary=b\r\n\r\n";

test.each([
  ["25 MB", `${"x".repeat(998)}\r\n`, LIMITS.mailBytes / 1000 + 1],
  ["1 MB", "x", LIMITS.mailTextBytes + 1],
  ["256 KB of headers", `--b\r\nTo: ${"a@example.test, ".repeat(4000)}\r\n\r\n${text}\r\n`, 5],
  ["1000 parts", `--b\r\n\r\n${text}\r\n`, 1001],
])("a mail over the limit of %s is refused with 552", async (_limit, fragment, repeatCount) => {
  const { admin } = await createCompany(server);
  const envelope = { from: admin.email, to: (await membershipOf(admin)).inboundAddress };
  const raw = MULTIPART_HEADER + fragment.repeat(repeatCount);
  expect(await sendMail(server, admin, { envelope, raw })).toBe(552);
});

test("STARTTLS is not offered without the operator's certificate", async () => {
  const { admin } = await createCompany(server);
  expect(await sendMail(server, admin, { text }, { requireTLS: true })).toBeGreaterThanOrEqual(500);
});

test("settings that are wrong, or lack their partner, are named", () => {
  expect(() =>
    readSettings({
      INBOUND_SMTP_PORT: "25",
      INBOUND_TLS_KEY_FILE: "key.pem",
      INBOUND_TRUSTED_RELAYS: "mx.test",
    }),
  ).toThrow(
    /INBOUND_TRUSTED_RELAYS must be IP.*INBOUND_MAIL_DOMAIN is missing.*INBOUND_TLS_CERT_FILE is missing/s,
  );
});
