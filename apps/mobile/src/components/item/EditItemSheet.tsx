import { addItemSchema, type Item } from "@quarterbeat/contract/item";
import { getTeamFields } from "@quarterbeat/contract/newItem";
import type { Category } from "@quarterbeat/contract/week";
import { moveToSection } from "@quarterbeat/domain/item/item";
import { extractTags } from "@quarterbeat/domain/item/tags";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { FormField, FormSheet, FormText } from "../common/Form";
import { Select } from "../common/Select";
import { useSchemaForm } from "../common/useSchemaForm";
import { isListedUnder } from "../week/sections";
import { usePersonWeek } from "../week/usePersonWeek";
import { audienceOptions } from "./audienceOptions";
import { useItemActions } from "./useItemActions";

const formSchema = addItemSchema.pick({ text: true, categoryId: true, teamId: true });

export function EditItemSheet({ item, onClose }: { item: Item; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { user, teams } = useMember();
  const { currentWeek } = useToday();
  const { edit } = useItemActions();
  const categories = (usePersonWeek(user.id, currentWeek).data?.categories ?? []).filter(
    (category) => category.active,
  );
  const listedId = categories.find((category) => isListedUnder(category, item))?.id ?? item.categoryId;

  function filedUnder(category: Category): Partial<Item> {
    const { kind, status, lastWeek } = moveToSection(item, category.kind, currentWeek);
    return { kind, status, lastWeek, categoryId: category.id, categoryName: category.name };
  }

  const form = useSchemaForm(
    formSchema,
    { text: item.text, categoryId: listedId, teamId: item.teamId },
    ({ text, categoryId, teamId }) => {
      const category = categories.find(({ id }) => id === categoryId);
      const team = teams.find(({ id }) => id === (category?.teamId ?? teamId));
      const changes = {
        ...(text !== item.text && { text, tags: extractTags(text) }),
        ...(category && category.id !== listedId && filedUnder(category)),
        ...(team && team.id !== item.teamId && getTeamFields(team)),
      };
      if (Object.keys(changes).length > 0) edit(item, changes);
      onClose();
    },
  );
  const isTeamsOwn = categories.some(({ id, teamId }) => teamId && id === form.watch("categoryId"));
  const categoryOptions = categories.map(({ id, name, teamId }) => ({
    value: id,
    label: name,
    note: teams.find((team) => team.id === teamId)?.name,
  }));

  return (
    <FormSheet form={form} title={t("item.editTitle")} onClose={onClose}>
      <FormText form={form} name="text" label={t("item.text")} multiline autoFocus onEnter={form.submit} />
      <FormField form={form} name="categoryId">
        {(field) => <Select {...field} label={t("item.category")} options={categoryOptions} />}
      </FormField>
      {teams.length > 1 && !isTeamsOwn && (
        <FormField form={form} name="teamId">
          {(field) => <Select {...field} label={t("item.audience")} options={audienceOptions(teams)} />}
        </FormField>
      )}
    </FormSheet>
  );
}
