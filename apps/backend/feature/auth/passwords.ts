import { hash, verify } from "@node-rs/argon2";

import { randomToken } from "../../infra/secrets";

/** Argon2id, at the library's defaults of 19 MiB and two passes. Keyboards compose accents differently. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

const nobodysHash = hashPassword(randomToken());

/** Takes as long without a hash as with one, so that timing tells nothing about an address. */
export async function isRightPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await nobodysHash), password.normalize("NFKC"));
}
