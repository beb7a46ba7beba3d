import type { ScreenName } from "@quarterbeat/contract/links";
import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { PropsWithChildren, ReactNode } from "react";
import { Platform, View } from "react-native";

import { IsShownContext } from "../api/useRead";
import { cn } from "../theme/cn";
import { SCREENS } from "./screens";

const Stack = createNativeStackNavigator();

function ShownScope({ children }: PropsWithChildren): ReactNode {
  const isShown = useIsFocused();
  // A browser would otherwise let the Tab key wander into screens that lie behind this one.
  const isHidden = Platform.OS === "web" && !isShown;
  return (
    <IsShownContext value={isShown}>
      <View className={cn("flex-1", isHidden && "hidden")}>{children}</View>
    </IsShownContext>
  );
}

export function ScreenStack({ screens }: { screens: ScreenName[] }): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ShownScope>{children}</ShownScope>}
    >
      {screens.map((name) => (
        <Stack.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Stack.Navigator>
  );
}
