import { CsvError, parse, type Info } from 'csv-parse/sync';
import { COLUMNS, columnNamed, type Column } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_BEFORE_HEADER = 20;

/** A fault in the operator's file, in words that say how to mend it. */
export class ImportError extends Error {}

export interface SheetRow {
  line: number;
  cells: Record<Column, string>;
  /** Cells beyond the header, which mean that an unquoted separator has shifted the row. */
  surplus: string[];
}

interface Row {
  line: number;
  values: string[];
}

function readRows(text: string, delimiter: string, to?: number): Row[] {
  const records = parse(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    to,
    info: true,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: to !== undefined,
  }) as unknown as { info: Info; record: string[] }[];
  return records
    .map(({ record }, index) => ({
      line: (records[index - 1]?.info.lines ?? 0) + 1,
      values: record,
    }))
    .filter(row => row.values.some(Boolean));
}

function isHeader({ values }: Row): boolean {
  const columns = values.map(columnNamed);
  return columns.includes('lat') && columns.includes('lng');
}

/** The separator is the one that splits a row near the top into a header. */
function findHeader(text: string): { delimiter: string; header: Row } {
  for (const delimiter of DELIMITERS) {
    const header = readRows(text, delimiter, ROWS_BEFORE_HEADER).find(isHeader);
    if (header) return { delimiter, header };
  }
  throw new ImportError('No header row with the columns "lat" and "lng" was found.');
}

function indexColumns({ line, values }: Row): (Column | undefined)[] {
  const columns = values.map(columnNamed);
  const twice = columns.findIndex((column, at) => column && columns.indexOf(column) < at);
  if (twice < 0) return columns;
  const first = values[columns.indexOf(columns[twice])];
  throw new ImportError(
    `Line ${line}: the columns "${first}" and "${values[twice]}" mean the same. Rename one.`,
  );
}

/** The rows below the header, whatever the separator, without title rows and empty ones. */
export function readSheet(text: string): SheetRow[] {
  const { delimiter, header } = findHeader(text);
  const columns = indexColumns(header);
  try {
    return readRows(text, delimiter)
      .filter(row => row.line > header.line && !isHeader(row))
      .map(({ line, values }) => ({
        line,
        cells: Object.fromEntries(
          COLUMNS.map(column => [column, values[columns.indexOf(column)] ?? '']),
        ) as SheetRow['cells'],
        surplus: values.slice(columns.length),
      }));
  } catch (error) {
    throw error instanceof CsvError ? new ImportError(error.message) : error;
  }
}
