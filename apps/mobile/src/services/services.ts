import type { CrashReport } from "@quarterbeat/contract/crash";
import type { Push } from "@quarterbeat/contract/push";
import type { AxiosAdapter } from "axios";
import { createContext, use } from "react";

export type Stop = () => void;

export type PushPermission = "granted" | "undetermined" | "denied" | "unavailable";

export type PushService = {
  permission(): Promise<PushPermission>;
  askPermission(): Promise<PushPermission>;
  /** Gives the device's token, and again when it changes. Some devices have none. */
  onToken(handler: (token: string) => void): Stop;
  /** Has the signed-in person's pushes sent to this device, until they sign out. */
  register(token: string): Promise<void>;
  /** Raises a notification from the running app. The same id shows once. */
  show(id: string, push: Push): Promise<void>;
  /** A push arrived while the app was in front. */
  onReceive(handler: () => void): Stop;
  /** A notification was tapped. The one that started the app counts too. */
  onOpen(handler: (path: string) => void): Stop;
};

export type CrashReporter = {
  /** Reports uncaught errors from now on. */
  start(): void;
  /** Never throws, and sends none of a person's words. */
  record(error: unknown, during: CrashReport["during"]): void;
};

export type LiveSocket = Pick<WebSocket, "send" | "close">;
export type LiveSocketEvents = { onMessage(data: unknown): void; onClose(): void };

export type Network = {
  request: AxiosAdapter;
  openSocket(url: string, events: LiveSocketEvents): LiveSocket;
};

/** What an entry point hands the app. */
export type Services = {
  /** The server to use until the person names another. Empty in a browser, whose server serves the app. */
  serverUrl: string;
  /** Reads stored by another version are not shown. */
  version: string;
  network: Network;
  push: PushService;
  crashes: CrashReporter;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("The app was rendered without its services.");
  return services;
}

export function stopAll(stops: Stop[]): Stop {
  return () => {
    for (const stop of stops) stop();
  };
}
