import { CHANNELS, type Channel, type NoticeKind } from "@quarterbeat/domain/notice/kinds";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { Switch } from "../common/Switch";
import { Text } from "../common/Text";
import { nameOfChoice, usePreferences } from "./usePreferences";

function ChannelColumns({ cell }: { cell(channel: Channel): ReactNode }): ReactNode {
  return (
    <View className="flex-row gap-3">
      {CHANNELS.map((channel) => (
        <View key={channel} className="min-w-12 ios:min-w-16 items-center">
          {cell(channel)}
        </View>
      ))}
    </View>
  );
}

/** A push and an e-mail switch for each of these kinds of notice. */
export function PreferenceCard({ title, kinds }: { title: string; kinds: NoticeKind[] }): ReactNode {
  const { t } = useTranslation();
  const { read, choose } = usePreferences();

  function renderSwitch(kind: NoticeKind, channel: Channel, value: boolean | undefined): ReactNode {
    if (value === undefined) return null;
    return (
      <Switch
        title={nameOfChoice({ kind, channel })}
        value={value}
        onChange={(wanted) => choose({ kind, channel, wanted })}
      />
    );
  }

  const headings = (
    <ChannelColumns cell={(channel) => <Text variant="label">{t(`preferences.channels.${channel}`)}</Text>} />
  );
  return (
    <Loaded read={read} skeletonCards={1}>
      {(preferences) => (
        <Card rows title={title} action={headings}>
          {kinds.map((kind) => (
            <Row
              key={kind}
              title={t(`preferences.kinds.${kind}.title`)}
              note={t(`preferences.kinds.${kind}.note`)}
              trailing={
                <ChannelColumns cell={(channel) => renderSwitch(kind, channel, preferences[kind][channel])} />
              }
            />
          ))}
        </Card>
      )}
    </Loaded>
  );
}
