import { API_ROOT } from "@quarterbeat/contract/http";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

const KEY = "server";

/** Where the next sign-in goes. A session keeps to the server that began it, whatever this says. */
export const useServerAddress = create(() => ({ url: "", requests: new AbortController() }));

export async function restoreServerAddress(builtIn: string): Promise<void> {
  useServerAddress.setState({ url: (await AsyncStorage.getItem(KEY).catch(() => null)) ?? builtIn });
}

export async function changeServerAddress(url: string): Promise<void> {
  // A late answer to a sign-in would otherwise begin a session here with the last server's token.
  useServerAddress.getState().requests.abort();
  useServerAddress.setState({ url, requests: new AbortController() });
  await AsyncStorage.setItem(KEY, url);
}

/** `serverUrl` is empty only in a browser, where the server is the page's origin. */
export function getAbsoluteApiUrl(serverUrl: string): string {
  return (serverUrl || location.origin) + API_ROOT;
}
