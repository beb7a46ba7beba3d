import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { ScreenFrame, ScreenHeader, type ScreenProps, useColumn, usePullToRefresh } from "./ScreenFrame";

export function Screen({ children, ...screen }: PropsWithChildren<ScreenProps>): ReactNode {
  const column = useColumn(screen.narrow);
  const refreshControl = usePullToRefresh();
  return (
    <ScreenFrame {...screen}>
      <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
        <View className={`gap-3 pb-8 ${column}`}>
          <ScreenHeader {...screen} />
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
