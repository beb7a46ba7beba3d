import type { User } from "@quarterbeat/contract/account";
import type { ApiToken } from "@quarterbeat/contract/apiToken";
import type { SessionId } from "@quarterbeat/domain/ids";

import type { Actor } from "./access/actor";

export type Credential =
  { kind: "session"; sessionId: SessionId } | { kind: "apiToken"; access: ApiToken["access"] };

export type PublicEnv = { Variables: { clientAddress: string } };
export type AccountEnv = {
  Variables: PublicEnv["Variables"] & {
    user: User;
    credential: Credential;
    /** Stored for an Idempotency-Key instead of the response body. Set it if that contains a secret. */
    replayBody?: string;
  };
};
export type SessionEnv = { Variables: AccountEnv["Variables"] & { sessionId: SessionId } };
export type CompanyEnv = { Variables: AccountEnv["Variables"] & { actor: Actor } };
