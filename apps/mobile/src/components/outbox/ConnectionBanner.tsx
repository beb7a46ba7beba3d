import { isWaiting } from "@quarterbeat/outbox/write";
import { useRoute } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../api/connection";
import { useWrites } from "../../outbox/useWrites";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const writes = useWrites();
  const isReviewing = useRoute().name === "Unsent";
  const waiting = writes.filter(isWaiting).length;
  const refused = writes.filter((write) => write.refusal).length;
  return (
    <>
      {!isOnline && (
        <Notice
          tone="warn"
          icon={CloudOff}
          text={waiting > 0 ? t("outbox.offlineWaiting", { count: waiting }) : t("outbox.offline")}
          className="rounded-none"
        />
      )}
      {refused > 0 && !isReviewing && (
        <Notice
          tone="bad"
          icon={CircleAlert}
          text={t("outbox.refused", { count: refused })}
          action={<Button variant="danger" label={t("outbox.review")} to={["Unsent"]} />}
          className="rounded-none py-0"
        />
      )}
    </>
  );
}
