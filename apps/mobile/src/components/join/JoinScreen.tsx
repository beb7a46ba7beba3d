import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { goBack, useParams } from "../../navigation/go";
import { useSession } from "../../session/useSession";
import { useSignOut } from "../../session/useSignOut";
import { Entrance } from "../auth/Entrance";
import { Button } from "../common/Button";
import { Choices } from "../common/Choices";
import { Text } from "../common/Text";
import { CreateCompanyForm } from "./CreateCompanyForm";
import { InviteCodeForm } from "./InviteCodeForm";

export function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, memberships } = useSession();
  const signOut = useSignOut();
  const [{ code = "" }] = useParams<"Join">();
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
      {isCreating ? <CreateCompanyForm /> : <InviteCodeForm code={code} />}
    </Entrance>
  );
}
