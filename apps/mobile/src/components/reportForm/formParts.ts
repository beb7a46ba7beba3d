import type { ReportFormRoute } from "@quarterbeat/backend/feature/reportForm/reportFormRoute";
import type { Question, ReportForm } from "@quarterbeat/contract/reportForm";
import type { TeamId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";

import type { Api } from "../../api/client";

/** A category or a question, as far as the screen treats them alike. */
export type Entry = {
  id: string;
  teamId: TeamId | null;
  words: string;
  note: string | undefined;
  order: number;
  active: boolean;
  isRequired: boolean;
};
export type NewEntry = Pick<Entry, "id" | "teamId" | "words"> & Pick<Question, "kind">;
export type EntryEdit = Pick<Entry, "id"> & Partial<Pick<Entry, "words" | "order" | "active">>;

export type FormPart = {
  name: "category" | "question";
  entriesOf(form: ReportForm): Entry[];
  add(api: Api, entry: NewEntry): Promise<unknown>;
  edit(api: Api, edit: EntryEdit): Promise<unknown>;
};

export const FORM_PARTS: FormPart[] = [
  {
    name: "category",
    entriesOf: ({ categories }) =>
      categories.map(({ name, kind, ...entry }) => ({
        ...entry,
        words: name,
        note: kind === "custom" ? undefined : t("reportForm.builtIn"),
        isRequired: kind !== "custom",
      })),
    add: (api, { id, teamId, words }) =>
      api<ReportFormRoute>().categories.$post({ json: { id, teamId, name: words } }),
    edit: (api, { id, words, ...edits }) =>
      api<ReportFormRoute>().categories[":id"].$patch({ param: { id }, json: { ...edits, name: words } }),
  },
  {
    name: "question",
    entriesOf: ({ questions }) =>
      questions.map(({ text, kind, isHappiness, ...entry }) => ({
        ...entry,
        words: text,
        note: isHappiness ? t("reportForm.happiness") : t(`reportForm.kinds.${kind}`),
        isRequired: false,
      })),
    add: (api, { words, ...entry }) =>
      api<ReportFormRoute>().questions.$post({ json: { ...entry, text: words } }),
    edit: (api, { id, words, ...edits }) =>
      api<ReportFormRoute>().questions[":id"].$patch({ param: { id }, json: { ...edits, text: words } }),
  },
];
