import type { Headcount } from "@quarterbeat/contract/team";
import type { OutlineEntry } from "@quarterbeat/domain/organisation/outline";
import { t } from "@quarterbeat/i18n";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { VisibilityChip } from "./VisibilityChip";

const INDENT = 20;

function describeHeadcount(headcount: Headcount | undefined): string {
  if (!headcount) return t("team.nobody");
  const { people, managers } = headcount;
  const leads = managers.length > 0 ? t("team.ledBy", { names: managers.join(", ") }) : t("team.noManager");
  return `${t("team.people", { count: people })} · ${leads}`;
}

type Props = OutlineEntry & { headcount: Headcount | undefined; onPress(): void };

export function TeamRow({ team, depth, headcount, onPress }: Props): ReactNode {
  const { isPhone } = useLayout();
  const maxIndentDepth = isPhone ? 4 : 10;
  const showsVisibility = !isPhone || team.visibility !== "company";
  const branch = depth > 0 && (
    <View style={{ paddingLeft: (Math.min(depth, maxIndentDepth) - 1) * INDENT }}>
      <Icon icon={CornerDownRight} size={16} />
    </View>
  );
  return (
    <Row
      leading={branch}
      title={team.name}
      note={describeHeadcount(headcount)}
      trailing={showsVisibility && <VisibilityChip visibility={team.visibility} />}
      onPress={onPress}
    />
  );
}
