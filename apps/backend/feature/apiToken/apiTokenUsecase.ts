import type { User } from "@quarterbeat/contract/account";
import type { ApiToken, CreateApiToken, CreatedApiToken } from "@quarterbeat/contract/apiToken";
import type { Page } from "@quarterbeat/contract/page";
import type { ApiTokenId, UserId } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { addTime, MINUTE } from "@quarterbeat/domain/time/instant";
import { t } from "@quarterbeat/i18n";
import { pick } from "es-toolkit";

import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { hashToken, randomToken } from "../../infra/secrets";
import { type Creation, createOnce } from "../../lib/createOnce";
import { toSinglePage } from "../../lib/paging";
import { makeCredentialsUsecase } from "../auth/credentialsUsecase";
import { type ApiTokenGrant, makeApiTokenRepository, type StoredApiToken } from "./apiTokenRepository";

/** Distinguishes an API token from a session token, for the server and for secret scanners. */
export const API_TOKEN_PREFIX = "qbt_";
const SUFFIX_LENGTH = 4;

function toApiTokenView(row: StoredApiToken): ApiToken {
  return pick(row, ["id", "name", "access", "suffix", "createdAt", "lastUsedAt"]);
}

export function makeApiTokenUsecase(dependencies: Dependencies) {
  const { db, clock, rateLimit } = dependencies;
  const apiTokens = makeApiTokenRepository(db);
  const credentials = makeCredentialsUsecase(dependencies);
  const requestLimit = rateLimit({
    name: "api-token-requests",
    times: LIMITS.apiTokenRequestsPerMinute,
    perMinutes: 1,
    message: t("apiToken.errors.rateLimited", { max: LIMITS.apiTokenRequestsPerMinute }),
  });

  async function assertBelowTokenLimit(userId: UserId): Promise<void> {
    if ((await apiTokens.list(userId)).length >= LIMITS.apiTokens)
      throw new Refusal("conflict", t("apiToken.errors.tooMany", { max: LIMITS.apiTokens }));
  }

  return {
    /** Always one page, because `LIMITS.apiTokens` bounds the list. */
    async list(userId: UserId): Promise<Page<ApiToken>> {
      return toSinglePage((await apiTokens.list(userId)).map(toApiTokenView));
    },

    /** Requires the password, because a token outlives the session that creates it. */
    async create(user: User, { password, ...input }: CreateApiToken): Promise<Creation<CreatedApiToken>> {
      const token = API_TOKEN_PREFIX + randomToken();
      const { record, isNew } = await credentials.runWithPassword(user, password, () =>
        createOnce({
          find: () => apiTokens.find(input.id),
          isOwn: (existing) => existing.userId === user.id,
          async create() {
            await assertBelowTokenLimit(user.id);
            return apiTokens.add({
              ...input,
              userId: user.id,
              tokenHash: hashToken(token),
              suffix: token.slice(-SUFFIX_LENGTH),
              createdAt: clock.now(),
            });
          },
        }),
      );
      return { isNew, record: { ...toApiTokenView(record), token: isNew ? token : null } };
    },

    /** Counts one request against the owner's rate limit. Returns undefined for an unknown `token`. */
    async authenticate(token: string): Promise<ApiTokenGrant | undefined> {
      const grant = await apiTokens.findGrant(hashToken(token));
      if (!grant) return undefined;
      await requestLimit.spend(grant.user.id);
      const now = clock.now();
      if (!grant.lastUsedAt || grant.lastUsedAt <= addTime(now, -MINUTE))
        await apiTokens.recordUse(grant.id, now);
      return grant;
    },

    async revoke(userId: UserId, id: ApiTokenId): Promise<void> {
      orNotFound(await apiTokens.remove(userId, id));
    },

    revokeAll: apiTokens.removeAll,
  };
}

export type ApiTokenUsecase = ReturnType<typeof makeApiTokenUsecase>;
