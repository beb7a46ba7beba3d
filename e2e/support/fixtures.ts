import { test as base, expect } from "@playwright/test";
import { ok } from "@quarterbeat/backend/test/support/client";
import { createCompany } from "@quarterbeat/backend/test/support/people";
import { START, startTestServer } from "@quarterbeat/backend/test/support/testServer";
import { makeWebApp } from "@quarterbeat/backend/webApp";
import { buildSignedInStorage } from "@quarterbeat/dev/browser";

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 } };
export const DEVICES = Object.entries({ phone: PHONE, desktop: DESKTOP });

export const test = base.extend({
  /** Further settings for the server: `test.use({ serverEnv })` at the top of a file. */
  serverEnv: [{}, { scope: "worker", option: true }],

  runningServer: [
    async ({ serverEnv }, use) => {
      const server = await startTestServer({ env: serverEnv, webApp: makeWebApp("dist/web") });
      await server.backend.work();
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  /** The real server with the production web build. Its jobs run, and its clock begins at START. */
  server: async ({ runningServer }, use) => {
    runningServer.clock.set(START);
    await use(runningServer);
  },

  company: async ({ server }, use) => use(await createCompany(server)),

  /** Opens the app on a device of its own, as a person or (with null) signed out. The console must stay clean. */
  open: async ({ browser, server }, use) => {
    const contexts = [];
    const consoleErrors = [];
    await use(async (person, path = "/", device = DESKTOP) => {
      const storageState = person
        ? buildSignedInStorage(server.url, person.token, await ok(person.account.get("/me")))
        : undefined;
      const context = await browser.newContext({
        baseURL: server.url,
        storageState,
        serviceWorkers: "block",
        ...device,
      });
      contexts.push(context);
      context.on("weberror", (error) => consoleErrors.push(error.error().stack));
      context.on("console", (message) => {
        // The browser itself logs each refused or offline request.
        if (message.type() === "error" && !message.text().startsWith("Failed to load resource"))
          consoleErrors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
