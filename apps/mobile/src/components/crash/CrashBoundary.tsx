import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { PropsWithChildren, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView } from "react-native";

import { forgetStoredReads } from "../../api/storedReads";
import { forgetLinks } from "../../navigation/links";
import { useServices } from "../../services/services";
import { useSessionStore } from "../../session/sessionStore";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";

function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useSessionStore();

  // A stored read or a link may be what broke the screen, and would break it again. Unsent writes stay.
  async function startAgain(): Promise<void> {
    forgetLinks();
    if (session) await forgetStoredReads(session.user.id);
    // In a browser it may also be a file of a release that has since been replaced.
    if (Platform.OS === "web") location.assign("/");
    else resetErrorBoundary();
  }

  return (
    <ScrollView role="main" className="bg-page" contentContainerClassName="grow justify-center">
      <EmptyState
        icon={TriangleAlert}
        title={t("device.crash.title")}
        body={t("device.crash.body")}
        action={<Button label={t("device.crash.startAgain")} onPress={startAgain} />}
      />
    </ScrollView>
  );
}

export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  const { crashes } = useServices();
  return (
    <ErrorBoundary FallbackComponent={CrashNotice} onError={(error) => crashes.record(error, "render")}>
      {children}
    </ErrorBoundary>
  );
}
