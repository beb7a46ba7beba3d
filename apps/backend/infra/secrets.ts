import { createHash, createHmac, randomBytes, timingSafeEqual } from "node:crypto";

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

/** Compares in constant time. */
export function isSameSecret(actual: string, expected: string): boolean {
  const [actualBytes, expectedBytes] = [Buffer.from(actual), Buffer.from(expected)];
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
