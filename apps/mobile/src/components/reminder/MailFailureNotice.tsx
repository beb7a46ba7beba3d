import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../common/Notice";
import { useMailDelivery } from "./useMailDelivery";

/** Admins only. Renders nothing unless scheduled mail has failed or is being retried. */
export function MailFailureNotice({ action }: { action?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const totals = useMailDelivery().data;
  const count = totals ? totals.failed + totals.retrying : 0;
  if (count === 0) return null;
  return (
    <Notice
      tone="warn"
      icon={TriangleAlert}
      text={t("reminder.delivery.warning", { count })}
      action={action}
    />
  );
}
