import type { IntegrationRoute } from "@quarterbeat/backend/feature/integration/integrationRoute";
import { type EditIntegration, INTEGRATIONS_TOPIC } from "@quarterbeat/contract/integration";
import type { IntegrationId } from "@quarterbeat/domain/ids";

import { type Action, useAction } from "../../api/useAction";

type Actions = Record<"sync" | "disconnect", Action<void, unknown>> & {
  edit: Action<EditIntegration, unknown>;
};

export function useIntegrationActions(id: IntegrationId): Actions {
  const param = { id };
  return {
    edit: useAction([INTEGRATIONS_TOPIC], (api, json: EditIntegration) =>
      api<IntegrationRoute>().integrations[":id"].$patch({ param, json }),
    ),
    sync: useAction([INTEGRATIONS_TOPIC], (api) =>
      api<IntegrationRoute>().integrations[":id"].sync.$post({ param }),
    ),
    disconnect: useAction([], (api) => api<IntegrationRoute>().integrations[":id"].$delete({ param })),
  };
}
