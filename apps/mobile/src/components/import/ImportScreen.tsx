import { IMPORT_KINDS, type ImportKind } from "@quarterbeat/contract/import";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useParams } from "../../navigation/go";
import { Button } from "../common/Button";
import { Choices } from "../common/Choices";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { FileCard } from "./FileCard";
import { ImportDone } from "./ImportDone";
import { ImportGuide } from "./ImportGuide";
import { ImportPreview } from "./ImportPreview";
import { hasChanges } from "./listChanges";
import { OkrOptions } from "./OkrOptions";
import { useImport } from "./useImport";

type FlowProps = { kind: ImportKind; onChangeKind(kind: ImportKind): void };

function ImportFlow({ kind, onChangeKind }: FlowProps): ReactNode {
  const { t } = useTranslation();
  const state = useImport(kind);
  const { upload, result } = state;
  const canImport = upload?.preview && result?.problems.length === 0 && hasChanges(result);

  function startImport(nextKind: ImportKind): void {
    state.reset();
    onChangeKind(nextKind);
  }

  function renderStep(): ReactNode {
    if (!upload) return <ImportGuide kind={kind} onChooseFile={state.chooseFile} />;
    if (result && !upload.preview)
      return <ImportDone kind={kind} result={result} onStartImport={startImport} />;
    return (
      <>
        <FileCard {...state} />
        {result && "objectives" in result && <OkrOptions preview={result} onChange={state.resendFile} />}
        {result && <ImportPreview preview={result} />}
      </>
    );
  }

  const footer = canImport && (
    <View className="flex-row items-center gap-3">
      <Text variant="note" className="flex-1">
        {t(`import.confirm.${kind}.note`)}
      </Text>
      <Button
        label={t(`import.confirm.${kind}.action`)}
        onPress={() => state.resendFile({ preview: false })}
      />
    </View>
  );
  return (
    <Screen narrow title={t("settings.Import.title")} subtitle={t("settings.Import.note")} footer={footer}>
      <Choices
        label={t("import.kind")}
        options={IMPORT_KINDS.map((value) => ({ value, label: t(`import.kinds.${value}`) }))}
        value={kind}
        onChange={onChangeKind}
      />
      {renderStep()}
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const [params, setParams] = useParams<"Import">();
  const kind = params.kind === "okrs" ? "okrs" : "people";
  return <ImportFlow key={kind} kind={kind} onChangeKind={(nextKind) => setParams({ kind: nextKind })} />;
}
