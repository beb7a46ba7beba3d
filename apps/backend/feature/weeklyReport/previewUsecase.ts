import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { mailPreview } from "./previewJobs";

export function makePreviewUsecase({ enqueue, rateLimit }: Dependencies) {
  const previews = rateLimit({ name: "weekly-previews", times: 10, perMinutes: 60 });

  return {
    async request(actor: Actor): Promise<void> {
      assertCan(actor, "administer");
      await previews.spend(actor.userId);
      await enqueue(mailPreview, { companyId: actor.companyId, userId: actor.userId });
    },
  };
}

export type PreviewUsecase = ReturnType<typeof makePreviewUsecase>;
