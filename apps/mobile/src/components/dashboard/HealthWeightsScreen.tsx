import type { HealthWeightsRoute } from "@quarterbeat/backend/feature/healthWeights/healthWeightsRoute";
import { HEALTH_WEIGHTS_TOPIC, healthWeightsSchema } from "@quarterbeat/contract/health";
import {
  DEFAULT_HEALTH_WEIGHTS,
  FULL_SCORE,
  HEALTH_PARTS,
  type HealthWeights,
  sumOfParts,
} from "@quarterbeat/domain/health/weights";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { useAction } from "../../api/useAction";
import { useRead } from "../../api/useRead";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { FormSubmit, FormText } from "../common/Form";
import { Loaded } from "../common/Loaded";
import { Notice } from "../common/Notice";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";

const partSchema = z.enum(HEALTH_PARTS);
const weightTextsSchema = z.record(partSchema, z.coerce.string());
const formSchema = z.record(partSchema, z.string().transform(Number)).pipe(healthWeightsSchema);

function WeightsForm({ weights }: { weights: HealthWeights }): ReactNode {
  const { t } = useTranslation();
  const save = useAction([HEALTH_WEIGHTS_TOPIC], (api, json: HealthWeights) =>
    api<HealthWeightsRoute>()["health-weights"].$put({ json }),
  );
  const form = useSchemaForm(formSchema, weightTextsSchema.parse(weights), async (chosen) => {
    await save.submit(chosen);
    showToast(t("common.saved"));
  });
  const typed = useWatch({ control: form.control });
  const sum = sumOfParts((part) => Number(typed[part]) || 0);

  return (
    <Card>
      <Text tone="neutral">{t("health.weights.intro")}</Text>
      <View className="flex-row flex-wrap gap-3">
        {HEALTH_PARTS.map((part) => (
          <View key={part} className="grow basis-2/5">
            <FormText
              form={form}
              name={part}
              label={t(`health.parts.${part}`)}
              hint={t(`health.explained.${part}`)}
              inputMode="numeric"
              maxLength={3}
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
      {sum === FULL_SCORE ? (
        <Notice tone="good" icon={CircleCheck} text={t("health.weights.sum")} />
      ) : (
        <Notice tone="bad" icon={CircleAlert} text={t("health.weights.wrongSum", { sum })} />
      )}
      <View className="gap-2 md:flex-row md:flex-wrap">
        <FormSubmit compact form={form} label={t("common.save")} />
        <Button
          variant="plain"
          label={t("health.weights.reset")}
          onPress={() => form.reset(weightTextsSchema.parse(DEFAULT_HEALTH_WEIGHTS))}
        />
      </View>
    </Card>
  );
}

export function HealthWeightsScreen(): ReactNode {
  const { t } = useTranslation();
  const read = useRead({
    key: ["health-weights"],
    topics: [HEALTH_WEIGHTS_TOPIC],
    fetch: (api) => api<HealthWeightsRoute>()["health-weights"].$get(),
  });
  return (
    <Screen narrow title={t("settings.HealthWeights.title")} subtitle={t("settings.HealthWeights.note")}>
      <Loaded read={read} skeletonCards={1}>
        {(weights) => <WeightsForm weights={weights} />}
      </Loaded>
    </Screen>
  );
}
