import type { Dependencies } from "../../dependencies";
import { makePreferenceUsecase } from "../notice/preferenceUsecase";
import { makeUnsubscribeLinks, type Subscription } from "./unsubscribeLinks";

/** Both operations return undefined for a `token` without a valid signature. */
export function makeUnsubscribeUsecase(dependencies: Dependencies) {
  const links = makeUnsubscribeLinks(dependencies);
  const preferences = makePreferenceUsecase(dependencies);

  return {
    findSubscription: links.read,

    async cancelSubscription(token: string): Promise<Subscription | undefined> {
      const subscription = links.read(token);
      if (subscription) await preferences.change(subscription, subscription.kind, { email: false });
      return subscription;
    },
  };
}

export type UnsubscribeUsecase = ReturnType<typeof makeUnsubscribeUsecase>;
