import { pathTo } from "@quarterbeat/contract/links";

import type { Dependencies } from "../../dependencies";
import { randomToken } from "../../infra/secrets";

// 32 characters that cannot be mistaken for one another.
const ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";

export function makeInviteCodes({ sign, settings }: Dependencies) {
  /** Forgives the letter case and spacing of a code typed by hand. */
  function hash(code: string): string {
    return sign("invite", code.toUpperCase().replace(/[^A-Z0-9]/g, ""));
  }

  function reveal(codeSeed: string): { code: string; link: string } {
    const bytes = Buffer.from(sign("invite-seed", codeSeed), "hex").subarray(0, 12);
    const letters = Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join("");
    const code = letters.replace(/(.{4})(?=.)/g, "$1-");
    return { code, link: settings.PUBLIC_URL + pathTo("Join", { code }) };
  }

  function issue(): { codeSeed: string; codeHash: string } {
    const codeSeed = randomToken(16);
    return { codeSeed, codeHash: hash(reveal(codeSeed).code) };
  }

  return { hash, reveal, issue };
}
