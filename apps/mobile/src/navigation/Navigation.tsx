import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from "@react-navigation/native";
import { type ReactNode, use, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { updateAccount } from "../session/sessionStore";
import { currentMembership, SessionContext } from "../session/useSession";
import { usePalette, useScheme } from "../theme/theme";
import { addressOf, SIGNED_OUT_SCREENS, type Stage, stateFor, type Target, targetOf } from "./addresses";
import { navigationRef } from "./go";
import { forgetLinks, useOpenedLink, useWaitingLink } from "./links";
import { MainTabs } from "./MainTabs";
import { ScreenStack } from "./ScreenStack";

function StageNavigation({ stage, target }: { stage: Stage; target: Target | null }): ReactNode {
  const { t } = useTranslation();
  const base = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: page } }), [base, page]);
  const [first] = useState(() => ({ target, state: stateFor(stage, target) }));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !target) return;
    if (target !== first.target) navigationRef.resetRoot(stateFor(stage, target));
    if (stage === "signedOut") useOpenedLink.setState({ target: null });
    else forgetLinks();
  }, [isReady, target, first, stage]);

  // This keeps a browser's address and history in step. Links from outside arrive through `openLink`.
  const linking: LinkingOptions<ParamListBase> = {
    prefixes: [],
    getPathFromState: addressOf,
    getStateFromPath: (path) => stateFor(stage, targetOf(path)),
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={Platform.OS === "web" ? linking : undefined}
      initialState={first.state}
      onReady={() => setIsReady(true)}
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

/** Starts afresh on signing in or out, and on opening another company, as a link into one does. */
export function Navigation(): ReactNode {
  const session = use(SessionContext);
  const opened = useOpenedLink().target;
  const waiting = useWaitingLink().target;
  const membership = session && currentMembership(session);
  const linked = session?.memberships.find(({ companyId }) => companyId === waiting?.companyId);
  const companyToOpen = linked === membership ? undefined : linked?.companyId;

  useEffect(() => {
    if (session && companyToOpen) updateAccount(session, companyToOpen);
  }, [session, companyToOpen]);

  if (companyToOpen) return null;
  const stage = membership?.can ?? (session ? "noCompany" : "signedOut");
  return (
    <StageNavigation key={membership?.companyId} stage={stage} target={(session && waiting) ?? opened} />
  );
}
