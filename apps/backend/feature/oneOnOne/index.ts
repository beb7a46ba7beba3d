import type { Dependencies, Feature } from "../../dependencies";
import { makeMessageRepository } from "./messageRepository";
import { makeMessageUsecase } from "./messageUsecase";
import { makeOneOnOneRoute } from "./oneOnOneRoute";
import { makeTalkingPointUsecase } from "./talkingPointUsecase";
import { makeThreadUsecase } from "./threadUsecase";

export function oneOnOneFeature(dependencies: Dependencies): Feature {
  const threads = makeThreadUsecase(dependencies);
  const messages = makeMessageUsecase(dependencies, threads);
  const { removeAllBy } = makeMessageRepository(dependencies.db);
  return {
    companyRoutes: [makeOneOnOneRoute(threads, messages, makeTalkingPointUsecase(dependencies, threads))],
    listeners: { accountDeleted: ({ userId }) => removeAllBy(userId) },
  };
}
