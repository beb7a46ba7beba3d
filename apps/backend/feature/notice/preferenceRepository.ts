import type { UserId } from "@quarterbeat/domain/ids";
import {
  applyChoices,
  CHANNELS,
  type Channel,
  type Channels,
  DEFAULT_PREFERENCES,
  type NoticeKind,
  type Preferences,
} from "@quarterbeat/domain/notice/kinds";
import { noticePreferences as choices } from "@quarterbeat/drizzle/noticeSchema";
import { eq, type SQL, type SQLWrapper, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import type { Database } from "../../infra/database/database";

type Member = Pick<Actor, "companyId" | "userId">;
type MemberColumns = Record<keyof Member, SQLWrapper | string>;

function whereChosenBy({ companyId, userId }: MemberColumns): SQL {
  return sql`${choices.userId} = ${userId} and ${choices.companyId} = ${companyId}`;
}

/** A person's preference as a condition. */
export function whereWants(person: MemberColumns, kind: NoticeKind, channel: Channel): SQL {
  return sql`coalesce((
    select ${choices.wanted} from ${choices}
    where ${whereChosenBy(person)} and ${choices.kind} = ${kind} and ${choices.channel} = ${channel}
  ), ${DEFAULT_PREFERENCES[kind][channel] ?? false})`;
}

export function makePreferenceRepository(db: Database) {
  return {
    async read(person: Member): Promise<Preferences> {
      return applyChoices(DEFAULT_PREFERENCES, await db.select().from(choices).where(whereChosenBy(person)));
    },

    async set({ companyId, userId }: Member, kind: NoticeKind, channels: Channels): Promise<void> {
      for (const channel of CHANNELS) {
        const wanted = channels[channel];
        if (wanted === undefined) continue;
        await db
          .insert(choices)
          .values({ companyId, userId, kind, channel, wanted })
          .onConflictDoUpdate({
            target: [choices.userId, choices.companyId, choices.kind, choices.channel],
            set: { wanted },
          });
      }
    },

    async erase(userId: UserId): Promise<void> {
      await db.delete(choices).where(eq(choices.userId, userId));
    },
  };
}
