import { API_ROOT } from "@quarterbeat/contract/http";

import { useSession } from "../../session/useSession";

/** The API's absolute URL. `serverUrl` is empty only in a browser, where the API shares the page's origin. */
export function useApiBaseUrl(): string {
  return (useSession().serverUrl || location.origin) + API_ROOT;
}
