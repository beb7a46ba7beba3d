import { z } from "zod";

const list = z
  .string()
  .default("")
  .transform((text) =>
    text
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  );
const port = z.coerce.number("must be a port number").int().min(0).max(65_535);
const webAddress = z.url({
  protocol: /^https?$/,
  error: "must be an address such as https://okr.example.com",
});
const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must be IP addresses or ranges such as 192.0.2.0/24",
});

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be an address such as postgres://user:password@host/database"),
  PUBLIC_URL: webAddress.transform((url) => new URL(url).origin),
  SECRET_KEY: z.string().min(32, "must have 32 characters or more"),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be an address such as smtp://user:password@host:587",
  }),
  MAIL_FROM: z.string().regex(/\S@\S/, "must be a sender such as Quarterbeat <okr@example.com>"),
  HOST: z.string().default("127.0.0.1"),
  PORT: port.default(3000),
  TRUSTED_PROXY_HOPS: z.coerce.number("must be a whole number").int().min(0).default(0),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  COMPANY_CREATOR_DOMAINS: list,
  INBOUND_MAIL_DOMAIN: z.hostname("must be a domain such as reports.example.com").toLowerCase().optional(),
  INBOUND_SMTP_HOST: z.string().optional(),
  INBOUND_SMTP_PORT: port.optional(),
  INBOUND_TRUSTED_RELAYS: list.pipe(z.array(network)),
  INBOUND_TLS_CERT_FILE: z.string().optional(),
  INBOUND_TLS_KEY_FILE: z.string().optional(),
  TRACKER_ALLOWED_HOSTS: list,
  PUSH_RELAY_URL: webAddress.optional(),
});

/** The first of each pair does nothing without the second. */
const NEEDS = [
  ["INBOUND_SMTP_PORT", "INBOUND_MAIL_DOMAIN"],
  ["INBOUND_TLS_CERT_FILE", "INBOUND_TLS_KEY_FILE"],
  ["INBOUND_TLS_KEY_FILE", "INBOUND_TLS_CERT_FILE"],
] as const;

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Throws a `SettingsError` that names every setting that is missing or wrong, and no value. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  const unpaired = NEEDS.filter(([name, needed]) => name in given && !(needed in given)).map(
    ([name, needed]) => `  ${needed} is missing, and ${name} needs it`,
  );
  if (result.success && unpaired.length === 0) return result.data;
  const lines = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in given ? message : "is missing"}`;
  });
  throw new SettingsError(
    ["Quarterbeat cannot start with these settings:", ...lines, ...unpaired].join("\n"),
  );
}
