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
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Figures } from "./Figures";
import { usePrintout } from "./usePrintout";

export function SummaryCard({ outline }: { outline: Outline }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const actions = [
    { icon: Copy, label: t("weeklyReport.copy"), onPress: () => copyText(toMarkdown(outline)) },
    { icon: Printer, label: t("weeklyReport.print"), onPress: usePrintout(outline) },
  ];
  return (
    <Card>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="figure" role="heading" aria-level={2}>
            {outline.title}
          </Text>
          <Text variant="note">{outline.subtitle}</Text>
        </View>
        {actions.map((action) =>
          isWide ? (
            <Button key={action.label} variant="plain" {...action} />
          ) : (
            <IconButton key={action.label} colour="accent" {...action} />
          ),
        )}
      </View>
      {outline.figures.length > 0 && <Figures figures={outline.figures} />}
    </Card>
  );
}
