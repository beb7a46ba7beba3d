import { formatUnambiguousNumber } from "@quarterbeat/domain/goal/numbers";
import { escapeFormula } from "@quarterbeat/domain/import/text";
import { type Options, stringify } from "csv-stringify/sync";

export type CsvValue = string | number | null | undefined;

type CsvRecord<Column extends string> = Partial<Record<Column, CsvValue>>;

const WRITER_OPTIONS = {
  record_delimiter: "windows",
  // A spreadsheet in another locale splits unquoted text at these, and would evaluate what follows.
  quoted_match: /[;\t\r\n]/,
  cast: { string: escapeFormula, number: formatUnambiguousNumber },
} satisfies Options;

/** Encodes batches of records as CSV in the key order of `headings`. Excel needs the byte-order mark. */
export async function* encodeCsv<Column extends string>(
  headings: Record<Column, string>,
  batches: AsyncIterable<CsvRecord<NoInfer<Column>>[]> | CsvRecord<NoInfer<Column>>[][],
): AsyncGenerator<Buffer> {
  const options = { ...WRITER_OPTIONS, columns: Object.keys(headings) };
  yield Buffer.from(stringify([headings], { ...options, bom: true }));
  for await (const records of batches) yield Buffer.from(stringify(records, options));
}
