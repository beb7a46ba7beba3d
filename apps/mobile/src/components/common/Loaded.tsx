import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import SearchX from "lucide-react-native/icons/search-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ApiError } from "../../api/apiError";
import type { Read } from "../../api/useRead";
import { Button } from "./Button";
import { Card } from "./Card";
import { EmptyState } from "./EmptyState";

function Skeleton({ cards }: { cards: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t("common.loading")} className="gap-3">
      {["w-1/3", "w-1/4", "w-2/5"].slice(0, cards).map((width) => (
        <Card key={width}>
          <View className={`h-4 rounded-full bg-line ${width}`} />
          <View className="h-3 w-5/6 rounded-full bg-wash" />
          <View className="h-3 w-2/3 rounded-full bg-wash" />
        </Card>
      ))}
    </View>
  );
}

function Failure({ error, onRetry }: { error: ApiError; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  if (error.code === "not_found" || error.code === "invalid_input") {
    return (
      <EmptyState
        tone="neutral"
        icon={SearchX}
        title={t("common.failure.notFound")}
        body={t("errors.code.not_found")}
      />
    );
  }
  if (error.code === "forbidden")
    return (
      <EmptyState tone="neutral" icon={Lock} title={t("common.failure.forbidden")} body={error.message} />
    );
  const retry = <Button variant="secondary" label={t("common.retry")} onPress={onRetry} />;
  return (
    <EmptyState
      tone={error.code === "offline" ? "neutral" : "bad"}
      icon={error.code === "offline" ? CloudOff : TriangleAlert}
      title={t("common.failure.other")}
      body={error.message}
      action={retry}
    />
  );
}

type Props<Data> = { read: Read<Data>; skeletonCards?: 1 | 2 | 3; children(data: Data): ReactNode };

/** A read's data, or in its place a skeleton, or what went wrong with Retry. */
export function Loaded<Data>({ read, skeletonCards = 3, children }: Props<Data>): ReactNode {
  if (read.data !== undefined) return children(read.data);
  return read.error ? (
    <Failure error={read.error} onRetry={read.reload} />
  ) : (
    <Skeleton cards={skeletonCards} />
  );
}
