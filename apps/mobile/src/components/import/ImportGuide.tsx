import type { ImportKind } from "@quarterbeat/contract/import";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "../../api/connection";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { EmptyState } from "../common/EmptyState";
import { Row } from "../common/Row";
import { DownloadButton } from "../export/DownloadButton";

const TEMPLATE_FORMATS = ["xlsx", "csv"] as const;

export function ImportGuide({ kind, onChooseFile }: { kind: ImportKind; onChooseFile(): void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { title, body, requiredColumn, optionalColumns } = t(`import.guide.${kind}`, { returnObjects: true });
  const actions = (
    <View className="items-center gap-2">
      <Button icon={Upload} label={t("import.chooseFile")} disabled={!isOnline} onPress={onChooseFile} />
      <View className="flex-row flex-wrap justify-center">
        {TEMPLATE_FORMATS.map((format) => (
          <DownloadButton
            key={format}
            variant="plain"
            label={t(`import.downloadTemplate.${format}`)}
            path={`/imports/${kind}/template`}
            params={{ format }}
            baseName={`quarterbeat-${kind}-template`}
            format={format}
          />
        ))}
      </View>
    </View>
  );

  return (
    <>
      <Card className="p-0">
        <EmptyState icon={FileSpreadsheet} title={title} body={body} action={actions} />
      </Card>
      <Card rows title={t("import.columns")}>
        <Row {...requiredColumn} trailing={<Chip tone="accent" label={t("import.required")} />} />
        {optionalColumns.map((column) => (
          <Row key={column.title} {...column} />
        ))}
      </Card>
    </>
  );
}
