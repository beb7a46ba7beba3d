import { COMPANY } from "@quarterbeat/dev/fakeApi/company";

export const THIS_WEEK = "2027-02-15";

/** Calls a company route of the fake `api` in a temporary session of `user`. */
export async function requestAs(api, user, method, path, json = undefined) {
  api.sessions.set(user.id, user);
  const response = await api.fetch(`/api/v1/companies/${COMPANY.id}${path}`, {
    method,
    headers: { Authorization: `Bearer ${user.id}` },
    body: JSON.stringify(json),
  });
  api.sessions.delete(user.id);
  return response.json();
}

export const fetchWeek = (api, user) => requestAs(api, user, "GET", `/weeks/${THIS_WEEK}/people/${user.id}`);
