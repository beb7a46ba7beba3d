import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

import type { Connection } from "@quarterbeat/contract/integration";

import type { Signer } from "../../infra/secrets";
import { TrackerError } from "../../infra/trackers/tracker";
import type { StoredIntegration } from "./integrationRepository";

const CIPHER = "aes-256-gcm";

type Place = Pick<StoredIntegration, "id" | "baseUrl">;

export function makeTokenVault(sign: Signer) {
  // The key depends on the address, so a token cannot be opened for any other host.
  const keyFor = ({ id, baseUrl }: Place): Buffer =>
    Buffer.from(sign("trackerToken", `${id} ${baseUrl}`), "hex");

  return {
    seal(place: Place, token: string): string {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, keyFor(place), nonce);
      const secret = Buffer.concat([cipher.update(token), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), secret]).toString("base64");
    },

    open(integration: StoredIntegration): Connection {
      const { provider, baseUrl, accountEmail, sealedToken } = integration;
      const sealed = Buffer.from(sealedToken ?? "", "base64");
      try {
        const decipher = createDecipheriv(CIPHER, keyFor(integration), sealed.subarray(0, 12), {
          authTagLength: 16,
        });
        decipher.setAuthTag(sealed.subarray(12, 28));
        const token = Buffer.concat([decipher.update(sealed.subarray(28)), decipher.final()]).toString();
        return { provider, baseUrl, accountEmail, token };
      } catch {
        throw new TrackerError("lostToken");
      }
    },
  };
}
