import type { LookupAddress } from "node:dns";
import { isIP } from "node:net";

import ipaddr from "ipaddr.js";

import type { Surroundings } from "../../dependencies";
import { TrackerError } from "./tracker";

const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");

function isPublic({ address }: LookupAddress): boolean {
  const ip = ipaddr.process(address);
  return ip.range() === "unicast" && (ip.kind() === "ipv4" || ip.match(GLOBAL_IPV6));
}

/**
 * The addresses at which a tracker may be called. Any admin can name a host, so unless the operator
 * allows it, it must be public and use https. Connect to these very addresses: DNS may answer otherwise next time.
 */
export async function allowedAddresses(
  url: URL,
  { settings, dns }: Pick<Surroundings, "settings" | "dns">,
): Promise<LookupAddress[]> {
  const isAllowed = [url.host, url.hostname].some((host) => settings.TRACKER_ALLOWED_HOSTS.includes(host));
  if (!isAllowed && url.protocol !== "https:") throw new TrackerError("plainHttp");

  const host = url.hostname.replace(/^\[|\]$/g, "");
  const family = isIP(host);
  const addresses = family
    ? [{ address: host, family }]
    : await dns.lookup(host, { all: true }).catch(() => []);
  if (addresses.length === 0) throw new TrackerError("unknownHost");
  if (!isAllowed && !addresses.every(isPublic)) throw new TrackerError("privateAddress");
  return addresses;
}
