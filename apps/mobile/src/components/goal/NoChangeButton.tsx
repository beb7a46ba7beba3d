import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";

/** Repeats the latest value of the key result or KPI called `name`. Aligns to the end of its row. */
export function NoChangeButton({ name, onPress }: { name: string; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="plain"
      label={t("checkIn.noChange")}
      aria-label={t("checkIn.noChangeNamed", { name })}
      onPress={onPress}
      className="-my-2 -mr-3 ml-auto"
    />
  );
}
