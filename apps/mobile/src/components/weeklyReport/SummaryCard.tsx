import type { ItemExportFilter } from "@quarterbeat/contract/export";
import { toMarkdown } from "@quarterbeat/report/markdown";
import type { Outline } from "@quarterbeat/report/outline";
import Copy from "lucide-react-native/icons/copy";
import Printer from "lucide-react-native/icons/printer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { copyText } from "../common/copyText";
import { Text } from "../common/Text";
import { ExportButton } from "../export/ExportButton";
import { ReportFigures } from "./ReportFigures";
import { usePrintout } from "./usePrintout";

type Props = { outline: Outline; exportFilter: ItemExportFilter };

export function SummaryCard({ outline, exportFilter }: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide, isPhone } = useLayout();
  const printReport = usePrintout(outline);
  const actions = (
    <View className="-mx-3 -my-1.5 flex-row flex-wrap">
      <Button
        variant="plain"
        icon={Copy}
        label={t(isPhone ? "weeklyReport.copyShort" : "weeklyReport.copy")}
        aria-label={t("weeklyReport.copy")}
        onPress={() => copyText(toMarkdown(outline))}
      />
      <Button variant="plain" icon={Printer} label={t("weeklyReport.print")} onPress={printReport} />
      <ExportButton kind="items" filter={exportFilter} />
    </View>
  );
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <Text variant="figure" role="heading" aria-level={2}>
            {outline.title}
          </Text>
          <Text variant="note">{outline.subtitle}</Text>
        </View>
        {isWide && actions}
      </View>
      {outline.figures.length > 0 && <ReportFigures figures={outline.figures} />}
      {!isWide && actions}
    </Card>
  );
}
