import type { Dependencies, Feature } from "../../dependencies";
import { makeCommentRoute } from "./commentRoute";
import { makeCommentUsecase } from "./commentUsecase";
import { makeConversations } from "./conversation";

export function commentFeature(dependencies: Dependencies): Feature {
  const conversations = makeConversations(dependencies);
  return {
    companyRoutes: [makeCommentRoute(makeCommentUsecase(dependencies, conversations), conversations)],
  };
}
