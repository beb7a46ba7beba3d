import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";
import { clientFor, ok } from "@quarterbeat/backend/test/support/client";
import { newAddress, PASSWORD } from "@quarterbeat/backend/test/support/people";
import { execaNode } from "execa";

import { button, field, heading, quickAdd, saved, signUp, text } from "../support/steps";
import { test } from "./cluster";

const PATIENT = { timeout: 90_000 };

/** Adds 60 plans at once, each retried on alternate processes as the outbox would, with `fault` striking midway. */
async function writeThrough(processes, fault) {
  const { weekStart, categories } = await processes[0].admin.week();
  const texts = Array.from({ length: 60 }, (_, index) => `Plan ${index}`);
  let acknowledged = 0;
  let failed = 0;

  async function write(words) {
    const id = randomUUID();
    let attempt = 0;
    await expect(async () => {
      const { admin } = processes[attempt++ % processes.length];
      await ok(
        admin.post(
          "/items",
          { id, weekStart, categoryId: categories[1].id, text: words },
          { "Idempotency-Key": id },
        ),
      );
    }).toPass(PATIENT);
    failed += attempt - 1;
    if (++acknowledged === 10) await fault();
  }
  await Promise.all(texts.map(write));

  expect(failed).toBeGreaterThan(0);
  const { admin } = processes[1];
  expect((await admin.week()).items.map((item) => item.text).sort()).toEqual(texts.sort());
}

async function askForCode(process) {
  const email = newAddress();
  await ok(
    clientFor(process).post("/auth/sign-up", { email, password: PASSWORD, name: "Mina", timezone: "UTC" }),
  );
  return email;
}

test("a process killed in the middle of writes loses and doubles none", async ({
  cluster: { processes },
}) => {
  await writeThrough(processes, () => processes[0].child.kill("SIGKILL"));
});

test("a cut database connection loses and doubles no write, and both processes recover", async ({
  cluster,
}) => {
  const { processes, database, mailsTo } = cluster;
  await writeThrough(processes, async () => {
    database.set("cut");
    for (const { health } of processes) expect(await health()).toBe(503);
    database.set("open");
  });
  for (const { health } of processes) expect(await health()).toBe(200);
  const email = await askForCode(processes[0]);
  await expect.poll(() => mailsTo(email), PATIENT).toHaveLength(1);
});

test("a job whose process was killed is finished by another", async ({ cluster }) => {
  const { processes, startProcess, mail, mailsTo } = cluster;
  mail.set("silent");
  const email = await askForCode(processes[0]);
  await expect.poll(mail.connections).toBe(1);
  for (const { child } of processes) child.kill("SIGKILL");
  await Promise.all(processes.map(({ child }) => child));

  mail.set("open");
  await startProcess();
  await expect.poll(() => mailsTo(email), PATIENT).toHaveLength(1);
});

test("a job that fails while the database is away is tried again once it is back", async ({ cluster }) => {
  const {
    processes: [survivor, other],
    database,
    mail,
    mailsTo,
  } = cluster;
  other.child.kill();
  await other.child;
  let log = "";
  survivor.child.stdout.on("data", (lines) => {
    log += lines;
  });
  mail.set("silent");
  const email = await askForCode(survivor);
  await expect.poll(mail.connections).toBe(1);
  for (const proxy of [database, mail]) proxy.set("cut");
  await expect.poll(() => log, PATIENT).toContain("Failed to fail jobs");

  for (const proxy of [database, mail]) proxy.set("open");
  await expect.poll(() => mailsTo(email), PATIENT).toHaveLength(1);
});

test("mail waits while the mail server is down, and arrives once when it is back", async ({ cluster }) => {
  const { processes, mail, mailsTo } = cluster;
  mail.set("cut");
  const attempt = mail.nextConnection();
  const email = await askForCode(processes[0]);
  await attempt;
  expect(mailsTo(email)).toEqual([]);
  mail.set("open");
  await expect.poll(() => mailsTo(email), PATIENT).toHaveLength(1);
});

test("SIGTERM lets a request under way finish, and then the process ends", async ({ cluster }) => {
  const [{ admin, child, health }] = cluster.processes;
  const { db, transaction } = cluster.dependencies;
  const { submitting } = await transaction(async () => {
    await db.execute("lock table submissions");
    const held = admin.submit();
    const waiters = "select from pg_locks where relation = 'submissions'::regclass and not granted";
    await expect.poll(async () => (await db.execute(waiters)).rowCount).toBeGreaterThan(0);
    child.kill("SIGTERM");
    await expect.poll(health).toBe(0);
    return { submitting: held };
  });
  expect((await submitting).state).toBe("submitted");
  expect((await child).exitCode).toBe(0);
});

test("the production build takes a newcomer from sign-up to a saved plan", async ({ cluster, page }) => {
  await page.goto(`${cluster.processes[0].url}/sign-up`);
  await signUp(page, cluster, "Nora Lindqvist", newAddress());
  await page.getByRole("radio", { name: "Create a company" }).click();
  await field(page, "Company name").fill("Harbor Labs");
  await button(page, "Create company").click();
  await expect(heading(page, "My Week")).toBeVisible();
  await quickAdd(page, "Add a plan", "Invite the team");
  await saved(page);
  await page.reload();
  await expect(text(page, /^Invite the team$/)).toBeVisible();
});

test("the production build refuses to start without its settings, and names them", async () => {
  const { exitCode, stderr } = await execaNode("dist/server.js", {
    env: {},
    extendEnv: false,
    nodeOptions: [],
    reject: false,
  });
  expect(exitCode).toBe(1);
  for (const name of ["DATABASE_URL", "PUBLIC_URL", "SECRET_KEY", "SMTP_URL", "MAIL_FROM"])
    expect(stderr).toContain(`${name} is missing`);
});
