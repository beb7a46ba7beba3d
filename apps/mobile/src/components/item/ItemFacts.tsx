import type { Item } from "@quarterbeat/contract/item";
import { formatDate } from "@quarterbeat/i18n/format";
import Calendar from "lucide-react-native/icons/calendar";
import ExternalLink from "lucide-react-native/icons/external-link";
import Eye from "lucide-react-native/icons/eye";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Card } from "../common/Card";
import { DueDateSheet } from "../common/DueDateSheet";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { ItemKeyResultRow } from "../goal/ItemKeyResultRow";
import { describeAudience } from "./audienceOptions";
import { useItemActions } from "./useItemActions";

export function ItemFacts({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { edit } = useItemActions();
  const [isDating, setIsDating] = useState(false);
  const { externalKey, externalUrl } = item;
  return (
    <Card rows>
      <Row
        leading={<Icon icon={Calendar} />}
        title={t("item.dueDate")}
        note={item.dueDate ? formatDate(item.dueDate) : t("item.noDueDate")}
        onPress={item.can.move ? () => setIsDating(true) : undefined}
      />
      <ItemKeyResultRow item={item} />
      {externalKey && externalUrl ? (
        <Row
          leading={<Icon icon={ExternalLink} />}
          title={externalKey}
          note={t("item.openIssue")}
          onPress={() => Linking.openURL(externalUrl)}
        />
      ) : null}
      <Row leading={<Icon icon={Eye} />} title={t("item.audience")} note={describeAudience(item.audience)} />
      {isDating && (
        <DueDateSheet
          value={item.dueDate}
          onChange={(dueDate) => edit(item, { dueDate })}
          onClose={() => setIsDating(false)}
        />
      )}
    </Card>
  );
}
