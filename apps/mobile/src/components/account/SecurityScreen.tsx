import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import UserX from "lucide-react-native/icons/user-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../session/useSession";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";
import { ChangeEmailSheet } from "./ChangeEmailSheet";
import { ChangePasswordSheet } from "./ChangePasswordSheet";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { DevicesCard } from "./DevicesCard";

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const [open, setOpen] = useState<"email" | "password" | "delete">();
  const close = (): void => setOpen(undefined);
  return (
    <Screen narrow title={t("settings.Security.title")}>
      <Card rows title={t("account.signIn")}>
        <Row
          leading={<Icon icon={Mail} />}
          title={t("account.email.change")}
          note={user.email}
          onPress={() => setOpen("email")}
        />
        <Row
          leading={<Icon icon={KeyRound} />}
          title={t("account.password.change")}
          note={t("account.password.note")}
          onPress={() => setOpen("password")}
        />
      </Card>
      <DevicesCard />
      <Card rows>
        <Row
          leading={<Icon icon={UserX} colour="bad" />}
          title={t("account.delete.title")}
          note={t("account.delete.note")}
          onPress={() => setOpen("delete")}
        />
      </Card>
      {open === "email" && <ChangeEmailSheet onClose={close} />}
      {open === "password" && <ChangePasswordSheet onClose={close} />}
      {open === "delete" && <DeleteAccountSheet onClose={close} />}
    </Screen>
  );
}
