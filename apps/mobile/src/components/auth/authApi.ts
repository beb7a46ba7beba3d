import type { SignInRoute } from "@quarterbeat/backend/feature/auth/authRoute";

import { accountApi } from "../../api/client";

export const authApi = accountApi<SignInRoute>().auth;
