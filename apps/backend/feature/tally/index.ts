import type { Dependencies, Feature } from "../../dependencies";
import { makeTagTallyRepository } from "./tagTallyRepository";
import { makeTallyListeners } from "./tallyListeners";
import { makeTallyUsecase } from "./tallyUsecase";

export function tallyFeature(dependencies: Dependencies): Feature {
  return {
    listeners: makeTallyListeners(dependencies),
    // Only so that the next reader has little left to count.
    jobs: [
      { name: "catchUpTallies", cron: "* * * * *", run: makeTallyUsecase(dependencies).catchUpEverywhere },
      {
        name: "compactTagTallies",
        cron: "53 3 * * *",
        run: makeTagTallyRepository(dependencies.db).compactRows,
      },
    ],
  };
}
