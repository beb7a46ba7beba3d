import type { TeamId } from "@quarterbeat/domain/ids";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Field, type FieldProps } from "../common/Field";
import { IconButton } from "../common/IconButton";
import { PickerSheet } from "../common/PickerSheet";
import { Text } from "../common/Text";
import { teamOptions } from "./teamOptions";
import { useTeams } from "./useTeams";

export type TeamListControl = { value: TeamId[]; onChange(teamIds: TeamId[]): void; error?: string };

type Props = FieldProps &
  TeamListControl & { isOffered(team: Team): boolean; controlsFor?(team: Team): ReactNode };

/** Any number of teams, each with a way to take it off the list. */
export function TeamListField({ value, onChange, isOffered, controlsFor, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const tree = useTeams().data;
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Field {...field}>
      <View className="rounded-xl border border-line">
        {value
          .flatMap((id) => tree?.get(id) ?? [])
          .map((team) => (
            <View key={team.id} className="flex-row items-center border-line border-b pl-3">
              <View className="flex-1 flex-row flex-wrap items-center">
                <View className="max-w-full grow py-2 pr-1">
                  <Text variant="strong">{team.name}</Text>
                  {team.archivedAt ? <Text variant="note">{t("team.archived")}</Text> : null}
                </View>
                {controlsFor?.(team)}
              </View>
              <IconButton
                icon={X}
                size={18}
                label={t("team.removeFromList", { name: team.name })}
                onPress={() => onChange(value.filter((id) => id !== team.id))}
              />
            </View>
          ))}
        <Button
          variant="plain"
          icon={Plus}
          label={t("team.addToList")}
          onPress={() => setIsPicking(true)}
          className="justify-start"
        />
      </View>
      {isPicking && (
        <PickerSheet
          title={t("team.addToList")}
          options={teamOptions(tree, (team) => isOffered(team) && !value.includes(team.id))}
          onPick={(id) => onChange([...value, id])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
