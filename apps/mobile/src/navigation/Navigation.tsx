import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from "@react-navigation/native";
import { type ReactNode, type RefObject, use, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { currentMembership, SessionContext } from "../session/useSession";
import { usePalette, useScheme } from "../theme/theme";
import { addressOf, SIGNED_OUT_SCREENS, type Stage, stateFor, targetOf, useWaitingLink } from "./addresses";
import { navigationRef } from "./go";
import { MainTabs } from "./MainTabs";
import { ScreenStack } from "./ScreenStack";

type Props = { hasLaunched: RefObject<boolean> };

function StageNavigation({ stage, hasLaunched }: Props & { stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const base = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: page } }), [base, page]);
  // Only a launch opens at the address. After that, the address belongs to the stage that was left.
  const [initialState] = useState(() =>
    hasLaunched.current ? stateFor(stage, useWaitingLink.getState().target) : undefined,
  );

  const linking: LinkingOptions<ParamListBase> = {
    prefixes: ["quarterbeat://", "https://*"],
    getPathFromState: addressOf,
    getStateFromPath(path) {
      const target = targetOf(path);
      if (stage === "signedOut" && target && !SIGNED_OUT_SCREENS.includes(target.name))
        useWaitingLink.setState({ target });
      return stateFor(stage, target);
    },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      onReady={() => {
        hasLaunched.current = true;
        if (stage !== "signedOut") useWaitingLink.setState({ target: null });
      }}
      documentTitle={{
        formatter: (options) => [options?.title, t("common.appName")].filter(Boolean).join(" · "),
      }}
    >
      {stage === "signedOut" && <ScreenStack screens={SIGNED_OUT_SCREENS} />}
      {stage === "noCompany" && <ScreenStack screens={["Join"]} />}
      {typeof stage === "object" && <MainTabs />}
    </NavigationContainer>
  );
}

/** Starts afresh on signing in or out, and on opening another company. */
export function Navigation(props: Props): ReactNode {
  const session = use(SessionContext);
  const membership = session && currentMembership(session);
  const stage = membership?.can ?? (session ? "noCompany" : "signedOut");
  return <StageNavigation key={membership?.companyId} stage={stage} {...props} />;
}
