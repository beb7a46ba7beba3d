import type { ObjectiveFilter, ObjectiveLink, ObjectiveSummary } from "@quarterbeat/contract/objective";
import type { ObjectiveId } from "@quarterbeat/domain/ids";
import { type ReactNode, useState } from "react";

import type { FieldProps } from "../common/Field";
import { SearchSheet } from "../common/SearchSheet";
import { SheetField } from "../common/Select";
import { ownerLabel } from "../goal/owners";
import { useObjectives } from "./useObjectives";

type Among = { filter: ObjectiveFilter; isOffered?(objective: ObjectiveSummary): boolean; noneLabel: string };

type SheetProps = Among & {
  title: string;
  chosenId: ObjectiveId | undefined;
  onPick(objective: ObjectiveLink | null): void;
  onClose(): void;
};

function ObjectiveSheet({ filter, isOffered = () => true, noneLabel, ...sheet }: SheetProps): ReactNode {
  const [q, setQ] = useState("");
  const read = useObjectives({ ...filter, q });
  return (
    <SearchSheet<ObjectiveSummary>
      {...sheet}
      search={q}
      onSearch={setQ}
      read={{ ...read, data: read.data?.filter(isOffered) }}
      describe={({ title, level, ownerName }) => ({ label: title, note: ownerLabel(level, ownerName) })}
      clear={{ label: noneLabel, onPress: () => sheet.onPick(null) }}
    />
  );
}

type Props = FieldProps & Among & { initial: ObjectiveLink | null; onChange(id: ObjectiveId | null): void };

export function ObjectiveField({ label, hint, error, initial, onChange, ...among }: Props): ReactNode {
  const [chosen, setChosen] = useState(initial);
  function pick(objective: ObjectiveLink | null): void {
    setChosen(objective);
    onChange(objective?.id ?? null);
  }
  return (
    <SheetField
      label={label}
      hint={hint}
      error={error}
      shown={chosen?.title ?? among.noneLabel}
      sheet={(close) => (
        <ObjectiveSheet {...among} title={label} chosenId={chosen?.id} onPick={pick} onClose={close} />
      )}
    />
  );
}
