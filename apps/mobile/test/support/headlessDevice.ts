import { COMPANY } from "@quarterbeat/dev/fakeApi/company";

function loadApp() {
  let app = null;
  jest.isolateModules(() => {
    app = {
      ...require("../../dev/fakeNetwork"),
      ...require("../../src/api/cache"),
      ...require("../../src/api/http"),
      ...require("../../src/outbox/openOutbox"),
      ...require("../../src/session/sessionStore"),
      ...require("../../src/session/useSignOut"),
      storage: require("@react-native-async-storage/async-storage"),
    };
  });
  return app;
}

/** The app's own session, HTTP client and outbox, with storage of their own and no screens. */
export function makeHeadlessDevice() {
  const app = loadApp();
  const session = () => app.useSessionStore.getState().session;
  let outbox = null;
  let stopOutbox = null;

  // What `SignedInScope` does.
  app.useSessionStore.subscribe(() => {
    stopOutbox?.();
    outbox = session() && app.openOutbox(session(), app.makeCache(), { record: console.error });
    stopOutbox = outbox && app.runOutbox(outbox);
  });

  async function signIn(login) {
    // Any request finds out that the last session has ended.
    if (session()) await app.http.get("/me").catch(() => undefined);
    await app.beginSession((await app.http.post("/auth/sign-in", login)).data);
  }

  return {
    session,
    signIn,
    async install(server, login) {
      app.useSessionStore.setState({ session: null });
      await app.storage.clear();
      app.http.defaults.adapter = app.networkTo(server).request;
      await signIn(login);
    },
    async restart() {
      app.useSessionStore.setState({ session: null });
      await app.restoreSession();
    },
    /** Gives the write's idempotency key. */
    write(request) {
      outbox.add({ kind: "item", companyId: COMPANY.id, input: {}, topics: [], label: "", request });
      return outbox.writes().find((write) => write.request === request).id;
    },
    /** Gives the keys of the writes that the person was warned of. */
    async signOut() {
      const unsent = outbox.writes().filter(({ sentAt }) => sentAt === undefined);
      await app.clearLocalSession({ ...session(), outbox });
      return unsent.map(({ id }) => id);
    },
  };
}
