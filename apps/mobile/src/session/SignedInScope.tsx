import { useIsRestoring, useQuery, useQueryClient } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from "react";

import { keepReadsOf, makeCache } from "../api/cache";
import { storeReadsOf } from "../api/storedReads";
import { usePush } from "../components/push/usePush";
import { useLive } from "../live/useLive";
import { openOutbox, runOutbox } from "../outbox/openOutbox";
import { useServices } from "../services/services";
import { createDraftStore } from "./draftStore";
import { refreshAccount } from "./refreshAccount";
import type { Session } from "./sessionStore";
import { SessionContext, useSession } from "./useSession";

function BackgroundSync(): ReactNode {
  const { memberships } = useSession();
  const client = useQueryClient();
  const isRestoring = useIsRestoring();
  useQuery({ queryKey: ["account"], queryFn: () => refreshAccount() });
  useEffect(() => {
    if (!isRestoring)
      keepReadsOf(
        client,
        memberships.map(({ companyId }) => companyId),
      );
  }, [client, memberships, isRestoring]);
  useLive();
  usePush();
  return null;
}

/** One person's cache, outbox and live connection, for as long as their token lasts. */
export function SignedInScope({ session, children }: PropsWithChildren<{ session: Session }>): ReactNode {
  const { version, crashes } = useServices();
  const [client] = useState(makeCache);
  const [persistOptions] = useState(() => storeReadsOf(session.user.id, version));
  const [outbox] = useState(() => openOutbox(session, client, crashes));
  const [drafts] = useState(createDraftStore);
  const value = useMemo(() => ({ ...session, outbox, drafts }), [session, outbox, drafts]);

  useEffect(() => runOutbox(outbox), [outbox]);

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      <SessionContext value={value}>
        <BackgroundSync />
        {children}
      </SessionContext>
    </PersistQueryClientProvider>
  );
}
