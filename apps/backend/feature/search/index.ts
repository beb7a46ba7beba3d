import type { Dependencies, Feature } from "../../dependencies";
import { makeSearchQuery } from "../../query/searchQuery";
import { makeSearchRoute } from "./searchRoute";

export function searchFeature({ db }: Dependencies): Feature {
  return { companyRoutes: [makeSearchRoute(makeSearchQuery(db))] };
}
