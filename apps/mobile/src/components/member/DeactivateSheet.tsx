import type { MemberRoute } from "@quarterbeat/backend/feature/member/memberRoute";
import { type HandOver, handOverSchema, type Member } from "@quarterbeat/contract/member";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { FormField, FormSheet } from "../common/Form";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { SuccessorField } from "./SuccessorField";

type Props = { member: Member; onClose(): void };

export function DeactivateSheet({ member: { id, name, role }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const deactivate = useAction([ORGANISATION_TOPIC], (api, json: HandOver) =>
    api<MemberRoute>().members[":userId"].deactivate.$post({ param: { userId: id }, json }),
  );
  const form = useSchemaForm(handOverSchema, { successorId: undefined }, async (handOver) => {
    await deactivate.submit(handOver);
    onClose();
    showToast(t("member.deactivate.done", { name }));
  });
  return (
    <FormSheet
      danger
      form={form}
      title={t("member.deactivate.question", { name })}
      submitLabel={t("member.deactivate.title")}
      onClose={onClose}
    >
      <Text>{t("member.deactivate.body")}</Text>
      {role !== "observer" && (
        <FormField form={form} name="successorId">
          {(field) => <SuccessorField {...field} except={id} />}
        </FormField>
      )}
    </FormSheet>
  );
}
