import type { Dependencies, Feature } from "../../dependencies";
import { makeImportRoute } from "./importRoute";
import { makeAssignPendingGoals } from "./okr/assignPendingGoals";
import { makeOkrImportUsecase } from "./okr/okrImportUsecase";
import { makePeopleImportUsecase } from "./people/peopleImportUsecase";
import { makeReceiveFile } from "./receiveFile";
import { makeBuildTemplate } from "./templates";

export function importFeature(dependencies: Dependencies): Feature {
  return {
    companyRoutes: [
      makeImportRoute({
        people: makePeopleImportUsecase(dependencies),
        okrs: makeOkrImportUsecase(dependencies),
        buildTemplate: makeBuildTemplate(dependencies),
        receiveFile: makeReceiveFile(dependencies),
      }),
    ],
    listeners: { memberJoined: makeAssignPendingGoals(dependencies) },
  };
}
