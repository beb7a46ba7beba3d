import { isWaiting, type Write } from "@quarterbeat/outbox/write";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useWrites } from "../../outbox/useWrites";
import { useToday } from "../../session/clock";
import { useSession } from "../../session/useSession";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { confirm } from "../common/confirm";
import { copyText } from "../common/copyText";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { inAnotherWeek } from "../item/itemWrites";

function RefusedWrite({ write }: { write: Write }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const { currentWeek } = useToday();
  const { typedText, refusal } = write;
  const moved = refusal?.code === "week_locked" && inAnotherWeek(write, currentWeek);
  const dismiss = (): Promise<void> => outbox.dismiss(write.id);
  return (
    <View className="gap-1 border-line border-t py-3">
      <Text variant="strong">{write.label}</Text>
      {typedText ? <Text selectable>{typedText}</Text> : null}
      <Text variant="note" tone="bad">
        {refusal?.message}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {moved && (
          <Button
            label={t("outbox.moveToThisWeek")}
            onPress={() => {
              outbox.add(moved);
              dismiss();
            }}
          />
        )}
        {typedText ? (
          <Button variant="secondary" label={t("common.copy")} onPress={() => copyText(typedText)} />
        ) : null}
        <Button variant="plain" label={t("outbox.dismiss")} onPress={dismiss} />
      </View>
    </View>
  );
}

/** A write that the server keeps failing on holds back those behind it, so it can be given up. */
function WaitingWrite({ write }: { write: Write }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const action = t("outbox.discard");
  async function discard(): Promise<void> {
    if (await confirm({ title: t("outbox.discardTitle"), body: t("outbox.discardBody"), action }))
      await outbox.dismiss(write.id);
  }
  return (
    <Row
      title={write.label}
      note={write.typedText}
      trailing={<IconButton icon={Trash} label={action} onPress={discard} />}
    />
  );
}

export function UnsentScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const writes = useWrites();
  const refused = writes.filter((write) => write.refusal);
  const waiting = writes.filter(isWaiting);
  return (
    <Screen title={t("outbox.title")} narrow>
      {refused.length > 0 && (
        <Card rows title={t("outbox.refusedTitle")} dot="bad" count={refused.length}>
          {refused.map((write) => (
            <RefusedWrite key={write.id} write={write} />
          ))}
        </Card>
      )}
      {waiting.length > 0 && (
        <Card
          rows
          title={t("outbox.waitingTitle")}
          dot="warn"
          count={waiting.length}
          action={<Button variant="plain" label={t("outbox.sendNow")} onPress={outbox.flush} />}
        >
          {waiting.map((write) => (
            <WaitingWrite key={write.id} write={write} />
          ))}
        </Card>
      )}
      {refused.length + waiting.length === 0 && (
        <EmptyState icon={CloudCheck} title={t("outbox.allSent")} body={t("outbox.allSentBody")} />
      )}
    </Screen>
  );
}
