import type { User } from "@quarterbeat/contract/account";
import type { SessionId } from "@quarterbeat/domain/ids";

import type { Actor } from "./access/actor";

export type PublicEnv = { Variables: { clientAddress: string } };
export type AccountEnv = { Variables: PublicEnv["Variables"] & { user: User; sessionId: SessionId } };
export type CompanyEnv = { Variables: AccountEnv["Variables"] & { actor: Actor } };
