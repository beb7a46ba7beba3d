import type { KeyResult } from "@quarterbeat/contract/keyResult";
import type { Objective } from "@quarterbeat/contract/objective";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AddRow } from "../common/AddRow";
import { Card } from "../common/Card";
import { EmptyRow } from "../common/EmptyRow";
import { KeyResultRow } from "../goal/KeyResultRow";
import { KeyResultSheet } from "./KeyResultSheet";

export function KeyResultsCard({ objective }: { objective: Objective }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ keyResult?: KeyResult }>();
  const { keyResults, pace, closedAt, can } = objective;
  return (
    <Card rows title={t("keyResult.list")}>
      {keyResults.length === 0 && <EmptyRow text={t(pace ? "keyResult.fromChildren" : "keyResult.none")} />}
      {keyResults.map((keyResult) => (
        <KeyResultRow
          key={keyResult.id}
          keyResult={keyResult}
          detail={{ closedAt, onEdit: () => setSheet({ keyResult }) }}
        />
      ))}
      {can.edit && <AddRow label={t("keyResult.add")} onPress={() => setSheet({})} />}
      {sheet && <KeyResultSheet {...sheet} objective={objective} onClose={() => setSheet(undefined)} />}
    </Card>
  );
}
