import { COMPANY } from "@quarterbeat/dev/fakeApi/company";

export const THIS_WEEK = "2027-02-15";

/** Calls the company's API as another device of this person's would. */
export async function callAs(api, user, method, path, json = undefined) {
  api.sessions.set(user.id, user);
  const response = await api.fetch(`/api/v1/companies/${COMPANY.id}${path}`, {
    method,
    headers: { Authorization: `Bearer ${user.id}` },
    body: JSON.stringify(json),
  });
  api.sessions.delete(user.id);
  return response.json();
}

export const weekOnServer = (api, user) => callAs(api, user, "GET", `/weeks/${THIS_WEEK}/people/${user.id}`);
