import { BlockList, isIPv6 } from "node:net";

import { authenticate, type DNSResolver } from "mailauth";

import type { Surroundings } from "../../dependencies";
import { createChunkedStream } from "./rawMail";

/** Who delivered a mail, as its SMTP session says. `sender` is empty for a bounce. */
export type Envelope = { ip: string; helo: string; sender: string };

const familyOf = (ip: string): "ipv4" | "ipv6" => (isIPv6(ip) ? "ipv6" : "ipv4");

/** Gives a check of whether a mail's From may be believed. It throws when DNS fails, as a later try may tell. */
export function makeSenderCheck({
  settings,
  dns,
}: Surroundings): (raw: Buffer, envelope: Envelope) => Promise<boolean> {
  const relays = new BlockList();
  for (const [ip = "", prefix] of settings.INBOUND_TRUSTED_RELAYS.map((network) => network.split("/"))) {
    if (prefix) relays.addSubnet(ip, Number(prefix), familyOf(ip));
    else relays.addAddress(ip, familyOf(ip));
  }

  const resolver: DNSResolver = (name, type) => {
    if (type === "TXT") return dns.resolve(name, type);
    if (type === "MX") return dns.resolve(name, type);
    return dns.resolve(name, type === "AAAA" || type === "PTR" ? type : "A");
  };

  return async (raw, envelope) => {
    if (relays.check(envelope.ip, familyOf(envelope.ip))) return true;
    const { dmarc } = await authenticate(createChunkedStream(raw), {
      ...envelope,
      resolver,
      disableArc: true,
      disableBimi: true,
    });
    const result = dmarc ? dmarc.status.result : "permerror";
    if (result === "temperror") throw new Error("DNS did not answer for the sender's domain");
    // A domain with no DMARC record vouches for nothing. There the secret address is the proof.
    return result === "pass" || result === "none";
  };
}
