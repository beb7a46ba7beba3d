import type { Dependencies, Feature } from "../../dependencies";
import { makeMailInJobs } from "./mailInJobs";
import { makeMailInRoute } from "./mailInRoute";
import { makeMailInUsecase } from "./mailInUsecase";
import { openSmtpListener } from "./smtpListener";

export function mailInFeature(dependencies: Dependencies): Feature {
  const mailIn = makeMailInUsecase(dependencies);
  const listens = dependencies.settings.INBOUND_SMTP_PORT !== undefined;
  return {
    companyRoutes: [makeMailInRoute(mailIn)],
    jobs: makeMailInJobs(dependencies),
    start: listens ? () => openSmtpListener(dependencies, mailIn) : undefined,
  };
}
