import { createContext, use } from "react";

/** What an entry point hands the app. */
export type Services = {
  /** Empty in a browser, where the app is served by its own server. */
  serverUrl: string;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("The app was rendered without its services.");
  return services;
}
