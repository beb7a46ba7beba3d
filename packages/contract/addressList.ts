import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { type Invitee, inviteeSchema, inviteManySchema } from "./invite";

type AddressList = { people: Invitee[]; unreadable: string[] };

const ADDRESS = /([^\s<>(),;"]*@[^\s<>(),;"]*)/;

const wordsOf = (text: string): string => text.replace(/[\s<>(),"]+/g, " ").trim();

function readLine(line: string): AddressList {
  const list: AddressList = { people: [], unreadable: [] };
  // Words and addresses alternate, starting and ending with words.
  const parts = line.split(ADDRESS);
  const rest = parts.pop() ?? "";
  const isNameColumn = parts.length === 2 && rest.startsWith("\t");

  for (let index = 0; index < parts.length; index += 2) {
    const [before = "", address = ""] = parts.slice(index, index + 2);
    const name = wordsOf(before) || (isNameColumn && wordsOf(rest)) || undefined;
    const person = inviteeSchema.safeParse({ email: address, name }).data;
    if (person) list.people.push(person);
    else list.unreadable.push(address);
  }
  if (!isNameColumn && wordsOf(rest)) list.unreadable.push(wordsOf(rest));
  return list;
}

/** Reads what people paste: bare addresses, a mail's "Name <address>" list, or two columns of a spreadsheet. */
export const addressListSchema = z
  .string()
  .transform((text, context) => {
    const lines = text.split(/[\n;]/).map(readLine);
    const entries = lines.flatMap((line) => line.unreadable).join(", ");
    if (entries) context.addIssue(t("invite.errors.unreadable", { entries }));
    return lines.flatMap((line) => line.people);
  })
  .pipe(inviteManySchema.shape.people);
