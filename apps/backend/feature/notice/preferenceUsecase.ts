import { preferencesTopic } from "@quarterbeat/contract/preference";
import {
  CHANNELS,
  type Channels,
  type NoticeKind,
  type Preferences,
  usesChannel,
} from "@quarterbeat/domain/notice/kinds";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { invalidField } from "../../error";
import { makePreferenceRepository } from "./preferenceRepository";

export function makePreferenceUsecase({ db, transaction, announce }: Dependencies) {
  const preferences = makePreferenceRepository(db);

  return {
    read: (actor: Actor): Promise<Preferences> => preferences.read(actor),

    change(
      actor: Pick<Actor, "companyId" | "userId">,
      kind: NoticeKind,
      channels: Channels,
    ): Promise<Preferences> {
      const unused = CHANNELS.find((channel) => channel in channels && !usesChannel(kind, channel));
      if (unused) throw invalidField(unused, t(`preferences.never.${unused}`));
      return transaction(async () => {
        await preferences.set(actor, kind, channels);
        await announce(actor.companyId, [preferencesTopic(actor.userId)], { only: [actor.userId] });
        return preferences.read(actor);
      });
    },
  };
}

export type PreferenceUsecase = ReturnType<typeof makePreferenceUsecase>;
