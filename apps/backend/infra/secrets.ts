import { createHash, createHmac, randomBytes } from "node:crypto";

/** Signs a value with the server's key. The purpose keeps one use's signature worthless in another. */
export type Signer = (purpose: string, value: string) => string;

export function makeSigner(secretKey: string): Signer {
  return (purpose, value) => createHmac("sha256", secretKey).update(`${purpose}:${value}`).digest("hex");
}

/** Lower-case hexadecimal, so that it survives a mail address or a link. */
export function randomToken(bytes = 32): string {
  return randomBytes(bytes).toString("hex");
}

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}
