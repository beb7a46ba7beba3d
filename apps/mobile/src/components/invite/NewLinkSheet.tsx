import type { InviteRoute } from "@quarterbeat/backend/feature/invite/inviteRoute";
import type { CreateInvite, Invite } from "@quarterbeat/contract/invite";
import { PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import { inviteIdSchema, newId } from "@quarterbeat/domain/ids";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { bodyOf } from "../../api/client";
import { useAction } from "../../api/useAction";
import { FormField, FormSheet } from "../common/Form";
import { Text } from "../common/Text";
import { useSchemaForm } from "../common/useSchemaForm";
import { OfferField, offerFormSchema, useDefaultOffer } from "./OfferField";

const formSchema = offerFormSchema.extend({ id: inviteIdSchema });

export function NewLinkSheet({
  onCreated,
  onClose,
}: {
  onCreated(invite: Invite): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const create = useAction([PEOPLE_TOPIC], (api, json: CreateInvite) =>
    bodyOf(api<InviteRoute>().invites.$post({ json })),
  );
  const form = useSchemaForm(
    formSchema,
    { id: newId(inviteIdSchema), offer: useDefaultOffer() },
    ({ id, offer }) => create.submit({ id, ...offer }).then(onCreated),
  );
  return (
    <FormSheet form={form} title={t("invite.byLink")} submitLabel={t("invite.create")} onClose={onClose}>
      <Text>{t("invite.linkIntro")}</Text>
      <FormField form={form} name="offer">
        {(field) => <OfferField {...field} />}
      </FormField>
    </FormSheet>
  );
}
