import { type Me, meSchema } from "@quarterbeat/contract/account";
import type { SignedIn } from "@quarterbeat/contract/auth";
import { readJson } from "@quarterbeat/contract/json";
import { type CompanyId, companyIdSchema, type UserId, userIdSchema } from "@quarterbeat/domain/ids";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";

import { watchOtherTabs } from "../services/otherTabs";
import { secureStorage } from "../services/secureStorage";
import type { Stop } from "../services/services";
import { useServerAddress } from "./serverAddress";

const CREDENTIAL_KEY = "credential";

/** A token, with the only server that it may be sent to. */
export const bearerSchema = z.object({ token: z.string(), serverUrl: z.string().default("") });
const credentialSchema = bearerSchema.extend({ userId: userIdSchema });
const accountSchema = meSchema.extend({ chosenCompanyId: companyIdSchema.optional() });

export type Bearer = z.infer<typeof bearerSchema>;
export type Session = z.infer<typeof accountSchema> & Bearer;

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

/** A storage key for something of one person's. Signing out removes them all. */
export function personalKey(userId: UserId, name: string): string {
  return `person:${userId}:${name}`;
}

function storeAccount({ token, serverUrl, ...account }: Session): Promise<void> {
  return AsyncStorage.setItem(personalKey(account.user.id, "account"), JSON.stringify(account));
}

async function readCredential(): Promise<z.infer<typeof credentialSchema> | undefined> {
  return readJson(credentialSchema, await secureStorage.getItem(CREDENTIAL_KEY));
}

async function readSession(): Promise<Session | null> {
  const credential = await readCredential();
  if (!credential) return null;
  const { userId, ...bearer } = credential;
  const account = readJson(accountSchema, await AsyncStorage.getItem(personalKey(userId, "account")));
  return account ? { ...account, ...bearer } : null;
}

/** Opens as whoever was signed in, with no network. If that cannot be read, they sign in again. */
export async function restoreSession(): Promise<void> {
  useSessionStore.setState({ session: await readSession().catch(() => null) });
}

/** Signing in or out in one tab does so in all. */
export function followOtherTabs(): Stop {
  return watchOtherTabs(CREDENTIAL_KEY, restoreSession);
}

export async function beginSession(signedIn: SignedIn): Promise<void> {
  const serverUrl = useServerAddress.getState().url;
  const session = { ...signedIn, serverUrl };
  await storeAccount(session);
  await secureStorage.setItem(
    CREDENTIAL_KEY,
    JSON.stringify({ userId: signedIn.user.id, token: signedIn.token, serverUrl }),
  );
  useSessionStore.setState({ session });
}

export async function updateAccount({ user, memberships }: Me, chosenCompanyId?: CompanyId): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.user.id !== user.id) return;
  const next = { ...session, user, memberships, ...(chosenCompanyId && { chosenCompanyId }) };
  if (JSON.stringify(next) === JSON.stringify(session)) return;
  useSessionStore.setState({ session: next });
  await storeAccount(next);
}

/** Forgets this token only: by now, someone else may be signed in, here or in another tab. */
export async function endSession(token: string): Promise<void> {
  if ((await readCredential())?.token === token) await secureStorage.removeItem(CREDENTIAL_KEY);
  if (useSessionStore.getState().session?.token === token) useSessionStore.setState({ session: null });
}
