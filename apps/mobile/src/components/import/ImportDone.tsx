import type { ImportKind } from "@quarterbeat/contract/import";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Network from "lucide-react-native/icons/network";
import Target from "lucide-react-native/icons/target";
import Upload from "lucide-react-native/icons/upload";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Notice } from "../common/Notice";
import { Row } from "../common/Row";
import { UnsentNotice } from "../invite/UnsentNotice";
import { ChangeFigures } from "./ChangeFigures";
import type { ImportResult } from "./useImport";

type Props = { kind: ImportKind; result: ImportResult; onStartImport(kind: ImportKind): void };

export function ImportDone({ kind, result, onStartImport }: Props): ReactNode {
  const { t } = useTranslation();
  const steps = t("import.nextSteps", { returnObjects: true });
  const okrIcon = <Icon icon={Target} colour="accent" />;
  return (
    <>
      <Card>
        <Notice tone="good" icon={CircleCheck} text={t(`import.done.${kind}`)} />
        <ChangeFigures result={result} />
      </Card>
      <UnsentNotice />
      <Card rows title={steps.title}>
        {kind === "people" ? (
          <Row {...steps.importOkrs} leading={okrIcon} onPress={() => onStartImport("okrs")} />
        ) : (
          <Row
            {...steps.openOkrs}
            leading={okrIcon}
            to={["Okrs", { quarter: "objectives" in result ? result.objectives[0]?.quarter : undefined }]}
          />
        )}
        <Row {...steps.teams} leading={<Icon icon={Network} colour="accent" />} to={["Teams"]} />
        <Row {...steps.invites} leading={<Icon icon={UserPlus} colour="accent" />} to={["Invites"]} />
        <Row
          {...steps.again}
          leading={<Icon icon={Upload} colour="accent" />}
          onPress={() => onStartImport(kind)}
        />
      </Card>
    </>
  );
}
