import type { PreferenceRoute } from "@quarterbeat/backend/feature/notice/preferenceRoute";
import { preferenceParamSchema, preferencesTopic } from "@quarterbeat/contract/preference";
import { applyChoices, CHANNELS, type Choice, type Preferences } from "@quarterbeat/domain/notice/kinds";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { type Read, useRead } from "../../api/useRead";
import { usePendingWrites, useQueueWrite, type WriteKind } from "../../outbox/useWrites";
import { useMember } from "../../session/useSession";

const choiceWrite: WriteKind<Choice> = {
  name: "preference",
  input: preferenceParamSchema.extend({ channel: z.enum(CHANNELS), wanted: z.boolean() }),
};

export function nameOfChoice({ kind, channel }: Omit<Choice, "wanted">): string {
  return t(`preferences.switch.${channel}`, { kind: t(`preferences.kinds.${kind}.title`) });
}

export function usePreferences(): { read: Read<Preferences>; choose(choice: Choice): void } {
  const topics = [preferencesTopic(useMember().user.id)];
  const queue = useQueueWrite();
  const read = useRead({
    key: ["preferences"],
    topics,
    keepOffline: true,
    fetch: (api) => api<PreferenceRoute>()["notification-preferences"].$get(),
  });
  const choices = usePendingWrites(choiceWrite, read.readAt).map((write) => write.input);

  return {
    read: { ...read, data: read.data && applyChoices(read.data, choices) },
    choose: (choice) =>
      queue(choiceWrite, {
        input: choice,
        request: {
          method: "PATCH",
          path: `/notification-preferences/${choice.kind}`,
          body: { [choice.channel]: choice.wanted },
        },
        topics,
        label: nameOfChoice(choice),
      }),
  };
}
