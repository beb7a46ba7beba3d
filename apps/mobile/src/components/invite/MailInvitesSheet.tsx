import type { InviteRoute } from "@quarterbeat/backend/feature/invite/inviteRoute";
import { addressListSchema } from "@quarterbeat/contract/addressList";
import type { Invited } from "@quarterbeat/contract/invite";
import { PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import type { TeamId } from "@quarterbeat/domain/ids";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { bodyOf } from "../../api/client";
import { useAction } from "../../api/useAction";
import { Button } from "../common/Button";
import { FormField, FormSheet, FormText } from "../common/Form";
import { EMAIL_INPUT } from "../common/inputKinds";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { OfferField, offerFormSchema, useDefaultOffer } from "./OfferField";

const formSchema = offerFormSchema.extend({ people: addressListSchema, send: z.boolean() });

function SkippedSheet({ invited, skipped, onClose }: Invited & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("invite.invited", { count: invited })}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Text>{t("invite.skipped")}</Text>
      <View>
        {skipped.map(({ email, reason }) => (
          <Row key={email} title={email} note={t(`invite.reasons.${reason}`)} />
        ))}
      </View>
    </Sheet>
  );
}

export function MailInvitesSheet({ teamId, onClose }: { teamId?: TeamId; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<Invited>();
  const invite = useAction([PEOPLE_TOPIC], (api, { offer, ...batch }: z.infer<typeof formSchema>) =>
    bodyOf(api<InviteRoute>().invites.batch.$post({ json: { ...offer, ...batch } })),
  );
  const form = useSchemaForm(
    formSchema,
    { offer: useDefaultOffer(teamId), people: "", send: true },
    async (values) => {
      const result = await invite.submit(values);
      if (result.skipped.length > 0) return setOutcome(result);
      onClose();
      showToast(t("invite.invited", { count: result.invited }));
    },
  );

  if (outcome) return <SkippedSheet {...outcome} onClose={onClose} />;
  return (
    <FormSheet form={form} title={t("invite.byMail")} submitLabel={t("invite.submit")} onClose={onClose}>
      <FormText
        {...EMAIL_INPUT}
        autoFocus
        multiline
        form={form}
        name="people"
        label={t("invite.addresses")}
        hint={t("invite.addressesHint")}
        autoComplete="off"
        textAlignVertical="top"
        className="min-h-24"
      />
      <FormField form={form} name="offer">
        {(field) => <OfferField {...field} />}
      </FormField>
      <FormField form={form} name="send">
        {(field) => <SwitchRow {...field} title={t("invite.sendNow")} note={t("invite.sendNowNote")} />}
      </FormField>
    </FormSheet>
  );
}
