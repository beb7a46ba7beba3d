import { formatPercent } from "@quarterbeat/i18n/format";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { usePalette } from "../../theme/theme";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Notice } from "../common/Notice";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { ChangeFigures } from "./ChangeFigures";
import { hasChanges } from "./listChanges";
import type { ImportResult, ImportState } from "./useImport";

/** The upload fills the first half of the bar. The server's work, which reports no progress, is the second. */
function UploadProgress({ upload, uploadProgress }: ImportState): ReactNode {
  const { t } = useTranslation();
  const color = usePalette().accent;
  const processing = t(upload?.preview ? "import.progress.checking" : "import.progress.importing");
  const label =
    uploadProgress < 1
      ? t("import.progress.uploading", { percent: formatPercent(uploadProgress) })
      : processing;
  return (
    <View role="status" className="gap-3">
      <ProgressBar label={label} value={uploadProgress / 2} />
      <View className="flex-row items-center gap-2">
        <ActivityIndicator aria-hidden color={color} />
        <Text variant="note">{label}</Text>
      </View>
    </View>
  );
}

function PreviewSummary({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const problemCount = result.problems.length;
  if (problemCount > 0)
    return <Notice tone="bad" icon={CircleAlert} text={t("import.fixProblems", { count: problemCount })} />;
  if (!hasChanges(result)) return <Notice text={t("import.nothingNew")} />;
  return (
    <>
      <ChangeFigures result={result} />
      <Notice tone="good" icon={CircleCheck} text={t("import.ready")} />
    </>
  );
}

export function FileCard(state: ImportState): ReactNode {
  const { t } = useTranslation();
  const { upload, result, error, chooseFile, resendFile } = state;
  const isFileRefused = upload?.preview && (error?.code === "invalid_input" || error?.code === "too_large");
  const retry = !isFileRefused && (
    <Button variant="secondary" label={t("common.retry")} onPress={() => resendFile({ preview: true })} />
  );
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Icon icon={FileSpreadsheet} size={22} colour="accent" />
        <Text variant="heading" numberOfLines={2} className="flex-1">
          {upload?.file.name}
        </Text>
        <Button
          variant="secondary"
          label={t("import.replaceFile")}
          disabled={!(result || error)}
          onPress={chooseFile}
        />
      </View>
      {error && <Notice tone="bad" icon={CircleAlert} text={error.message} action={retry} />}
      {result && <PreviewSummary result={result} />}
      {result && result.ignoredColumns.length > 0 && (
        <Text variant="note">
          {t("import.ignoredColumns", { columns: result.ignoredColumns.join(", ") })}
        </Text>
      )}
      {!(result || error) && <UploadProgress {...state} />}
    </Card>
  );
}
