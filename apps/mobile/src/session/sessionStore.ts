import { type Me, meSchema } from "@quarterbeat/contract/account";
import type { SignedIn } from "@quarterbeat/contract/auth";
import { type CompanyId, companyIdSchema, type UserId, userIdSchema } from "@quarterbeat/domain/ids";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";

import { secureStorage } from "../services/secureStorage";

const CREDENTIAL_KEY = "credential";
const credentialSchema = z.object({ userId: userIdSchema, token: z.string() });
const accountSchema = meSchema.extend({ chosenCompanyId: companyIdSchema.optional() });

export type Session = z.infer<typeof accountSchema> & { token: string };

export const useSessionStore = create<{ isRestored: boolean; session: Session | null }>(() => ({
  isRestored: false,
  session: null,
}));

/** A storage key for something of one person's. Signing out removes them all. */
export function personalKey(userId: UserId, name: string): string {
  return `person:${userId}:${name}`;
}

async function keep(session: Session): Promise<void> {
  const { token, ...account } = session;
  useSessionStore.setState({ session });
  await AsyncStorage.setItem(personalKey(account.user.id, "account"), JSON.stringify(account));
}

async function readCredential(): Promise<z.infer<typeof credentialSchema> | undefined> {
  return credentialSchema.safeParse(JSON.parse((await secureStorage.getItem(CREDENTIAL_KEY)) ?? "null")).data;
}

async function readSession(): Promise<Session | null> {
  const credential = await readCredential();
  const account = credential && (await AsyncStorage.getItem(personalKey(credential.userId, "account")));
  return account ? { ...accountSchema.parse(JSON.parse(account)), token: credential.token } : null;
}

/** Opens as whoever was signed in, with no network. If that cannot be read, they sign in again. */
export async function restoreSession(): Promise<void> {
  useSessionStore.setState({ isRestored: true, session: await readSession().catch(() => null) });
}

export async function beginSession(signedIn: SignedIn): Promise<void> {
  await secureStorage.setItem(
    CREDENTIAL_KEY,
    JSON.stringify({ userId: signedIn.user.id, token: signedIn.token }),
  );
  await keep(signedIn);
}

export async function updateAccount(me: Me, chosenCompanyId?: CompanyId): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.user.id !== me.user.id) return;
  const next = { ...session, ...me, ...(chosenCompanyId && { chosenCompanyId }) };
  if (JSON.stringify(next) !== JSON.stringify(session)) await keep(next);
}

/** Forgets this token only: by now, someone else may be signed in, here or in another tab. */
export async function endSession(token: string): Promise<void> {
  if ((await readCredential())?.token === token) await secureStorage.removeItem(CREDENTIAL_KEY);
  if (useSessionStore.getState().session?.token === token) useSessionStore.setState({ session: null });
}
