import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Platform, RefreshControl, type RefreshControlProps } from "react-native";

import { useSession } from "../../session/useSession";
import { usePalette } from "../../theme/theme";

export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const client = useQueryClient();
  const { outbox } = useSession();
  const { accent, card } = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshScreen(): Promise<void> {
    setIsRefreshing(true);
    outbox.flush();
    await client.refetchQueries({ type: "active" });
    setIsRefreshing(false);
  }

  if (Platform.OS === "web") return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );
}
