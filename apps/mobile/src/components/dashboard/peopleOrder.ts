import { type PeopleColumn, type PeopleOrder, peopleOrderSchema } from "@quarterbeat/contract/dashboard";

/** An address holds `happiness`, or for highest first `-happiness`. */
export function readOrder(named: string | undefined): PeopleOrder {
  const asked = { sort: named?.replace(/^-/, ""), order: named && (named.startsWith("-") ? "desc" : "asc") };
  return peopleOrderSchema.safeParse(asked).data ?? peopleOrderSchema.parse({});
}

const HIGHEST_FIRST: PeopleColumn[] = ["overdue", "problems", "items"];

/** A column sorts those who need help to the top, and when chosen again, the other way. */
export function nextOrder({ sort, order }: PeopleOrder, column: PeopleColumn): string {
  const isHighestFirst = column === sort ? order === "asc" : HIGHEST_FIRST.includes(column);
  return isHighestFirst ? `-${column}` : column;
}
