import type { ApiTokenRoute } from "@quarterbeat/backend/feature/apiToken/apiTokenRoute";

import { accountApi } from "../../api/client";

export const apiTokensApi = accountApi<ApiTokenRoute>().me["api-tokens"];
