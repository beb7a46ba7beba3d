import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PagedRead } from "../../api/useRead";
import { Button } from "./Button";

export function ShowMore({ read }: { read: PagedRead<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    read.hasMore && (
      <Button
        variant="plain"
        label={t("common.showMore")}
        busy={read.isLoadingMore}
        onPress={read.loadMore}
        className="my-1"
      />
    )
  );
}
