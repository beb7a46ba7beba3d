import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { FormScrollView } from "./FormScrollView";
import { ScreenFrame, ScreenHeader, type ScreenProps, useColumn } from "./ScreenFrame";
import { useRefreshControl } from "./useRefreshControl";

export function Screen({ children, ...screen }: PropsWithChildren<ScreenProps>): ReactNode {
  const column = useColumn(screen.narrow);
  const refreshControl = useRefreshControl();
  return (
    <ScreenFrame {...screen}>
      <FormScrollView refreshControl={refreshControl}>
        <View className={`gap-3 pb-8 ${column}`}>
          <ScreenHeader {...screen} />
          {children}
        </View>
      </FormScrollView>
    </ScreenFrame>
  );
}
