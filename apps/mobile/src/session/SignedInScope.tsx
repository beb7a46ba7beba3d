import { useQuery } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from "react";

import { makeCache } from "../api/cache";
import { openOutbox, runOutbox } from "../outbox/openOutbox";
import { refreshAccount } from "./refreshAccount";
import type { Session } from "./sessionStore";
import { SessionContext } from "./useSession";

/** One person's cache and outbox, for as long as their token lasts. */
export function SignedInScope({ session, children }: PropsWithChildren<{ session: Session }>): ReactNode {
  const [cache] = useState(() => makeCache(session.user.id));
  const [outbox] = useState(() => openOutbox(session, cache.client));
  const value = useMemo(() => ({ ...session, outbox }), [session, outbox]);

  useEffect(() => runOutbox(outbox), [outbox]);
  useQuery({ queryKey: ["account"], queryFn: () => refreshAccount() }, cache.client);

  return (
    <PersistQueryClientProvider {...cache}>
      <SessionContext value={value}>{children}</SessionContext>
    </PersistQueryClientProvider>
  );
}
