import type { MemberRoute } from "@quarterbeat/backend/feature/member/memberRoute";
import type { Person } from "@quarterbeat/contract/fields";
import { type HandOver, handOverSchema } from "@quarterbeat/contract/member";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { FormField, FormSheet } from "../common/Form";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { SuccessorField } from "./SuccessorField";

export function DeactivateSheet({
  person: { id, name },
  onClose,
}: {
  person: Person;
  onClose(): void;
}): ReactNode {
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
      form={form}
      title={t("member.deactivate.question", { name })}
      submitLabel={t("member.deactivate.title")}
      onClose={onClose}
    >
      <Text>{t("member.deactivate.body")}</Text>
      <FormField form={form} name="successorId">
        {(field) => <SuccessorField {...field} except={id} />}
      </FormField>
    </FormSheet>
  );
}
