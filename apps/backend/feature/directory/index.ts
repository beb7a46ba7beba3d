import type { Dependencies, Feature } from "../../dependencies";
import { makeDirectoryQuery } from "../../query/directoryQuery";
import { makeDirectoryRoute } from "./directoryRoute";

export function directoryFeature({ db }: Dependencies): Feature {
  return { companyRoutes: [makeDirectoryRoute(makeDirectoryQuery(db))] };
}
