import type { ReportForm } from "@quarterbeat/contract/reportForm";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAction } from "../../api/useAction";
import { AddRow } from "../common/AddRow";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Row } from "../common/Row";
import { Switch } from "../common/Switch";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { EntrySheet } from "./EntrySheet";
import type { Entry, FormPart } from "./formParts";

export function EntriesCard({ part, form }: { part: FormPart; form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ entry?: Entry }>();
  const [isReordering, setIsReordering] = useState(false);
  const edit = useAction([ORGANISATION_TOPIC], part.edit);
  const entries = part.entriesOf(form);
  const own = entries.filter((entry) => entry.teamId === form.teamId);
  const inherited = entries.filter((entry) => entry.teamId !== form.teamId && entry.active);

  function renderArrows({ id, words, order }: Entry): ReactNode {
    return (
      <>
        <IconButton
          icon={ArrowUp}
          label={t("reportForm.up", { words })}
          disabled={order === 0}
          onPress={() => edit.run({ id, order: order - 1 })}
        />
        <IconButton
          icon={ArrowDown}
          label={t("reportForm.down", { words })}
          disabled={order === own.length - 1}
          onPress={() => edit.run({ id, order: order + 1 })}
        />
      </>
    );
  }

  function renderControls(entry: Entry): ReactNode {
    const { id, words } = entry;
    const pendingEdit = edit.pendingInput?.id === id ? edit.pendingInput : undefined;
    const setActive = (active: boolean): void =>
      edit.run({ id, active }, () => !active && showToast(t(`reportForm.${part.name}.switchedOff`)));
    return (
      <>
        {!entry.isRequired && (
          <Switch title={words} value={pendingEdit?.active ?? entry.active} onChange={setActive} />
        )}
        <IconButton
          icon={Pencil}
          size={18}
          label={t("reportForm.edit", { words })}
          onPress={() => setSheet({ entry })}
        />
      </>
    );
  }

  const reorder = own.length > 1 && (
    <Button
      variant="plain"
      label={t(isReordering ? "common.done" : "reportForm.reorder")}
      onPress={() => setIsReordering(!isReordering)}
      className="-mr-3"
    />
  );
  return (
    <Card rows title={t(`reportForm.${part.name}.title`)} action={reorder}>
      {inherited.length > 0 && (
        <Text variant="note" className="pb-3">
          {t("reportForm.inherited", { entries: inherited.map((entry) => entry.words).join(" · ") })}
        </Text>
      )}
      {own.map((entry) => (
        <Row
          key={entry.id}
          title={entry.words}
          note={entry.note}
          trailing={
            <View className="-mr-2 flex-row gap-1">
              {isReordering ? renderArrows(entry) : renderControls(entry)}
            </View>
          }
        />
      ))}
      <AddRow label={t(`reportForm.${part.name}.add`)} onPress={() => setSheet({})} />
      {sheet && (
        <EntrySheet {...sheet} part={part} teamId={form.teamId} onClose={() => setSheet(undefined)} />
      )}
    </Card>
  );
}
