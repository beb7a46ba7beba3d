import { ANYONE, SIGNED_IN } from "../../../test/support/accessWorld";
import { newAddress, PASSWORD } from "../../../test/support/people";
import { makeMailedCodes } from "../mailedCodes";

const newcomer = () => ({ email: newAddress(), password: PASSWORD, name: "New", timezone: "UTC" });
const ownLogin = (viewer) => ({ email: viewer.email, password: PASSWORD });

async function withCode(login, purpose, { server }) {
  return { ...login, code: await makeMailedCodes(server.backend.dependencies).issue(login.email, purpose) };
}

function open(step, body) {
  return {
    route: `POST /auth/${step}`,
    call: async (viewer, world) => viewer.account.post(`/auth/${step}`, await body(viewer, world)),
    allowed: ANYONE,
  };
}

const own = (route, call) => ({ route, call, allowed: SIGNED_IN });

export default [
  open("sign-up", newcomer),
  open("resend-code", newcomer),
  open("verify", async (viewer, world) => {
    const login = newcomer();
    await viewer.account.post("/auth/sign-up", login);
    return withCode(login, "verify", world);
  }),
  open("sign-in", ownLogin),
  open("forgot-password", ownLogin),
  open("reset-password", (viewer, world) => withCode(ownLogin(viewer), "reset", world)),
  own("POST /auth/sign-out", ({ account }) => account.post("/auth/sign-out")),
  own("GET /me/sessions", ({ account }) => account.get("/me/sessions")),
  own("DELETE /me/sessions", ({ account }) => account.delete("/me/sessions")),
  {
    route: "DELETE /me/sessions/:id",
    call: async ({ account }, { owner }) =>
      account.delete(`/me/sessions/${(await owner.account.get("/me/sessions")).body.data[0].id}`),
    allowed: ["owner"],
  },
  own("PUT /me/password", ({ account }) =>
    account.put("/me/password", { password: PASSWORD, newPassword: PASSWORD }),
  ),
  own("POST /me/email/code", ({ account }) => account.post("/me/email/code", newcomer())),
  own("PUT /me/email", async ({ account }, world) =>
    account.put("/me/email", await withCode(newcomer(), "changeEmail", world)),
  ),
];
