import type { QuarterEndRoute } from "@quarterbeat/backend/feature/objective/quarterEndRoute";
import { OKRS_TOPIC } from "@quarterbeat/contract/objective";
import type { ObjectiveId } from "@quarterbeat/domain/ids";
import { addQuarters, type Quarter } from "@quarterbeat/domain/time/quarter";
import { t } from "@quarterbeat/i18n";
import { formatQuarter } from "@quarterbeat/i18n/format";

import { bodyOf } from "../../api/client";
import { useAction } from "../../api/useAction";
import { go } from "../../navigation/go";
import { showToast } from "../common/toast";

type Copying = { label: string; isRunning: boolean; run(ids: ObjectiveId[], onDone?: () => void): void };

/** Copies objectives of a quarter to the one after it. */
export function useCopyObjectives(from: Quarter): Copying {
  const next = addQuarters(from, 1);
  const quarter = formatQuarter(next);
  const { run, isRunning } = useAction([OKRS_TOPIC], (api, objectiveIds: ObjectiveId[]) =>
    bodyOf(api<QuarterEndRoute>().objectives.copy.$post({ json: { objectiveIds } })),
  );
  return {
    label: t("objective.copy.action", { quarter }),
    isRunning,
    run: (ids, onDone) =>
      run(ids, ({ objectiveIds }) => {
        onDone?.();
        showToast(t("objective.copy.done", { quarter, count: objectiveIds.length }), {
          label: t("objective.copy.view"),
          onPress: () => go("Okrs", { quarter: next }),
        });
      }),
  };
}
