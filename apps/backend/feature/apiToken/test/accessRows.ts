import { SIGNED_IN } from "../../../test/support/accessWorld";
import { buildTokenRequest, createApiToken } from "./apiTokens";

export default [
  { route: "GET /me/api-tokens", call: ({ account }) => account.get("/me/api-tokens"), allowed: SIGNED_IN },
  {
    route: "POST /me/api-tokens",
    call: ({ account }) => account.post("/me/api-tokens", buildTokenRequest()),
    allowed: SIGNED_IN,
  },
  {
    route: "DELETE /me/api-tokens/:id",
    call: async ({ account }, { server, owner }) =>
      account.delete(`/me/api-tokens/${(await createApiToken(server, owner)).id}`),
    allowed: ["owner"],
  },
];
