import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { goBack, useParams } from "../../navigation/go";
import { useSession } from "../../session/useSession";
import { useSignOut } from "../../session/useSignOut";
import { usePalette } from "../../theme/theme";
import { Entrance } from "../auth/Entrance";
import { Button } from "../common/Button";
import { Choices } from "../common/Choices";
import { Text } from "../common/Text";
import { CreateCompanyForm } from "./CreateCompanyForm";
import { InviteCodeForm } from "./InviteCodeForm";
import { ReceivedInviteCard } from "./ReceivedInviteCard";
import { useReceivedInvites } from "./useReceivedInvites";

export function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { user, memberships } = useSession();
  const signOut = useSignOut();
  const [{ code }] = useParams<"Join">();
  const invites = useReceivedInvites(code);
  const [areInvitesSkipped, setAreInvitesSkipped] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const links = (
    <>
      <Text variant="note">{t("join.signedInAs", { email: user.email })}</Text>
      {memberships.length > 0 ? (
        <Button variant="plain" label={t("common.back")} onPress={goBack} />
      ) : (
        <Button variant="plain" label={t("auth.signOut")} onPress={signOut} />
      )}
    </>
  );

  if (!invites)
    return <ActivityIndicator aria-label={t("common.loading")} color={accent} className="flex-1" />;
  if (invites.length > 0 && !areInvitesSkipped)
    return (
      <Entrance title={t("join.invitedTitle")} links={links}>
        {invites.map((invite) => (
          <ReceivedInviteCard key={invite.code} invite={invite} />
        ))}
        <Button
          variant="plain"
          label={t("join.otherCompany")}
          onPress={() => setAreInvitesSkipped(true)}
          className="-my-2"
        />
      </Entrance>
    );
  return (
    <Entrance title={t("join.title")} intro={t("join.intro")} links={links}>
      <Choices
        label={t("join.mode")}
        options={[
          { value: false, label: t("join.joinTab") },
          { value: true, label: t("join.createTab") },
        ]}
        value={isCreating}
        onChange={setIsCreating}
      />
      {isCreating ? <CreateCompanyForm /> : <InviteCodeForm code={areInvitesSkipped ? undefined : code} />}
    </Entrance>
  );
}
