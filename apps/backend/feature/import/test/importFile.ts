import { ok } from "../../../test/support/client";
import { createAccount, inCompany } from "../../../test/support/people";

/** `file` is bytes, text or an array of lines. */
export function postFile(person, kind, file, query = "") {
  const body = Array.isArray(file) ? file.join("\n") : file;
  return person.post(`/imports/${kind}?${query}`, body, { "Content-Type": "text/csv" });
}

export const importFile = (...request) => ok(postFile(...request));

export const previewFile = (person, kind, file, query = "") =>
  importFile(person, kind, file, `preview=true&${query}`);

export async function listProblems(...request) {
  return (await previewFile(...request)).problems.map(({ row, message }) => `${row}: ${message}`);
}

export const listInvites = async (admin) =>
  (await ok(admin.get("/invites"))).data.filter((invite) => invite.email);

/** Signs up as `email`, and accepts the invite that `admin`'s company has for it. */
export async function acceptInvite(server, admin, email) {
  const { code, name } = (await listInvites(admin)).find((invite) => invite.email === email);
  const account = await createAccount(server, { email, name: name ?? "Newcomer" });
  await ok(account.account.post("/invites/accept", { code }));
  return inCompany(server, account, admin.companyId);
}

export async function downloadBytes(server, person, path) {
  const response = await fetch(`${server.url}/api/v1/companies/${person.companyId}${path}`, {
    headers: { Authorization: `Bearer ${person.token}` },
  });
  return Buffer.from(await response.arrayBuffer());
}
