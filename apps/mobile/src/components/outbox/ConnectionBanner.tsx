import { isWaiting } from "@quarterbeat/outbox/write";
import { useRoute } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useConnection } from "../../api/connection";
import { useStuckWrite } from "../../outbox/openOutbox";
import { useWrites } from "../../outbox/useWrites";
import { useNewRelease } from "../../services/newRelease";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { useAgeOfScreen } from "./useAgeOfScreen";

const BAND = "min-h-11 rounded-none py-1";

type Props = { reason: "offline" | "unreachable"; waiting: number; review: ReactNode };

function CutOffNotice({ reason, waiting, review }: Props): ReactNode {
  const { t } = useTranslation();
  const age = useAgeOfScreen();
  const sentences = [
    t(`outbox.${reason}`),
    waiting > 0 && t("outbox.waiting", { count: waiting }),
    age && t("outbox.lastUpdated", { age }),
  ];
  return (
    <Notice
      tone="warn"
      icon={CloudOff}
      text={sentences.filter(Boolean).join(" ")}
      action={waiting > 0 && review}
      className={BAND}
    />
  );
}

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const connection = useConnection();
  const writes = useWrites();
  const stuck = useStuckWrite();
  const release = useNewRelease();
  const isReviewing = useRoute().name === "Unsent";
  const waiting = writes.filter(isWaiting);
  const refused = writes.filter((write) => write.refusal).length;
  const review = !isReviewing && <Button variant="plain" label={t("outbox.review")} to={["Unsent"]} />;
  return (
    <>
      {connection !== "good" && <CutOffNotice reason={connection} waiting={waiting.length} review={review} />}
      {connection === "good" && waiting.some((write) => write.id === stuck.id) && (
        <Notice
          tone="warn"
          icon={CloudOff}
          text={t("outbox.waiting", { count: waiting.length })}
          action={review}
          className={BAND}
        />
      )}
      {refused > 0 && !isReviewing && (
        <Notice
          tone="bad"
          icon={CircleAlert}
          text={t("outbox.refused", { count: refused })}
          action={review}
          className={BAND}
        />
      )}
      {release.open && (
        <Notice
          icon={RefreshCw}
          text={t("device.release.ready")}
          action={<Button variant="plain" label={t("device.release.open")} onPress={release.open} />}
          className={BAND}
        />
      )}
    </>
  );
}
