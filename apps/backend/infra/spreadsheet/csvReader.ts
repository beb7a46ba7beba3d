import { isUtf8 } from "node:buffer";
import { pipeline } from "node:stream/promises";
import { setImmediate } from "node:timers/promises";

import { unescapeFormula } from "@quarterbeat/domain/import/text";
import { LIMITS } from "@quarterbeat/domain/limits";
import { t } from "@quarterbeat/i18n";
import { CsvError, type Options, parse } from "csv-parse";
import { parse as parseSync } from "csv-parse/sync";
import { maxBy } from "es-toolkit";

import { Refusal } from "../../error";
import { assertColumnCount, MAX_COLUMN_COUNT, type ReadSheet } from "./sheet";

const DELIMITERS = [",", ";", "\t", "|"] as const;
// Records with only delimiters, or above the header, are outside the row limit but still take time to parse.
const MAX_RECORD_COUNT = 2 * LIMITS.importRows;
const CHUNK_BYTES = 8 * 1024;
const PARSER_OPTIONS = {
  bom: true,
  ltrim: true,
  relax_quotes: true,
  relax_column_count: true,
  skip_empty_lines: true,
  record_delimiter: ["\r\n", "\n", "\r"],
  // Bounds a record's length, while leaving it long enough for `assertColumnCount` to fail.
  ignore_last_delimiters: MAX_COLUMN_COUNT + 1,
} satisfies Options;

type ScoreHeader = (cells: string[]) => number;

/** The delimiter under which the file's first chunk has the best header row. */
function chooseDelimiter(file: Buffer, scoreHeader: ScoreHeader): string {
  return maxBy(DELIMITERS, (delimiter) => {
    const options = { ...PARSER_OPTIONS, delimiter, skip_records_with_error: true, to: 100 };
    return Math.max(0, ...parseSync(file.subarray(0, CHUNK_BYTES), options).map(scoreHeader));
  });
}

async function* splitIntoChunks(file: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    yield file.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

export function openCsv(file: Buffer, scoreHeader: ScoreHeader): ReadSheet {
  if (!isUtf8(file) || file.includes(0)) throw new Refusal("invalid_input", t("import.file.notUtf8"));

  return async (onRow) => {
    const parser = parse({
      ...PARSER_OPTIONS,
      delimiter: chooseDelimiter(file, scoreHeader),
      on_record(cells, { records, empty_lines }) {
        assertColumnCount(cells.length);
        if (records > MAX_RECORD_COUNT)
          throw new Refusal("too_large", t("import.file.tooManyRows", { max: LIMITS.importRows }));
        onRow({ rowNumber: records + empty_lines, cells: cells.map(unescapeFormula) });
        return null;
      },
    });
    try {
      await pipeline(splitIntoChunks(file), parser.resume());
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      const row = parser.info.records + parser.info.empty_lines + 1;
      throw new Refusal("invalid_input", t("import.file.unclosedQuote", { row }));
    }
    return [];
  };
}
