import { SCREEN_PATHS } from "@quarterbeat/contract/links";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { mayOpen } from "../components/settings/settingsMenu";
import { useMember } from "../session/useSession";
import { useLayout } from "../theme/useLayout";
import { isScreenName, SIGNED_OUT_SCREENS } from "./addresses";
import { BottomTabs } from "./BottomTabs";
import { ScreenStack } from "./ScreenStack";
import { Sidebar } from "./Sidebar";
import { isSection, sectionsFor, startSection, tabOf } from "./sections";
import { useSearchShortcut } from "./useSearchShortcut";

const Tabs = createBottomTabNavigator();

/** Every tab can open these, so that Back always returns to where the person came from. */
const DETAIL_SCREENS = Object.keys(SCREEN_PATHS)
  .filter(isScreenName)
  .filter((name) => !isSection(name) && !SIGNED_OUT_SCREENS.includes(name));

export function MainTabs(): ReactNode {
  const { can } = useMember();
  const { isPhone } = useLayout();
  const Bar = isPhone ? BottomTabs : Sidebar;
  useSearchShortcut();

  return (
    <Tabs.Navigator
      initialRouteName={tabOf(startSection(can))}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false, tabBarPosition: isPhone ? "bottom" : "left" }}
      tabBar={({ state }) => <Bar openTab={state.routes[state.index]?.name} />}
    >
      {sectionsFor(can).map(({ name }) => (
        <Tabs.Screen key={name} name={tabOf(name)}>
          {() => <ScreenStack screens={[name, ...DETAIL_SCREENS.filter((screen) => mayOpen(screen, can))]} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
