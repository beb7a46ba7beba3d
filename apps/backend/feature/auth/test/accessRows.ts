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
  {
    route: "POST /auth/sign-out",
    call: (viewer) => viewer.account.post("/auth/sign-out"),
    allowed: SIGNED_IN,
  },
];
