import { emailSchema } from "./fields";
import type { Invitee } from "./invite";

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
    const email = emailSchema.safeParse(address).data;
    const name = wordsOf(before) || (isNameColumn && wordsOf(rest)) || undefined;
    if (email) list.people.push({ email, name });
    else list.unreadable.push(address);
  }
  if (!isNameColumn && wordsOf(rest)) list.unreadable.push(wordsOf(rest));
  return list;
}

/** Reads what people paste: bare addresses, a mail's "Name <address>" list, or two columns of a spreadsheet. */
export function readAddressList(text: string): AddressList {
  const lines = text.split(/[\n;]/).map(readLine);
  return {
    people: lines.flatMap((line) => line.people),
    unreadable: lines.flatMap((line) => line.unreadable),
  };
}
