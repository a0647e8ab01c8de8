// The columns of a chart, under MIDI Guide's header and the spellings that users type.

/** In lower case and with letters only. Of two columns with one meaning, the earlier spelling wins. */
const COLUMN_SPELLINGS = {
  name: 'parametername soundname parameter param name controlname controllername function sound instrument drum label control description',
  manufacturer: 'manufacturer',
  device: 'device',
  section: 'section group category',
  description: 'parameterdescription sounddescription description',
  comment: 'notes comments comment remarks',
  usage: 'usage values',
  orientation: 'orientation',
  channel: 'midichannel channel chan ch',
  ccMsb:
    'ccmsb cc ccnumber ccno ccnum ccnr ccdec midicc midiccnumber controlchange controlchangenumber controllernumber controlnumber controller',
  ccLsb: 'cclsb',
  ccMin: 'ccminvalue ccmin',
  ccMax: 'ccmaxvalue ccmax',
  ccDefault: 'ccdefaultvalue ccdefault',
  nrpnNumber: 'nrpn nrpnnumber nrpnno',
  nrpnMsb: 'nrpnmsb',
  nrpnLsb: 'nrpnlsb',
  nrpnMin: 'nrpnminvalue nrpnmin',
  nrpnMax: 'nrpnmaxvalue nrpnmax',
  nrpnDefault: 'nrpndefaultvalue nrpndefault',
  min: 'min minimum minvalue',
  max: 'max maximum maxvalue',
  range: 'range valuerange',
  default: 'default defaultvalue',
  note: 'notenumberdefaultvalue notenumber midinote noteno note',
  noteMin: 'notenumberminvalue',
  noteMax: 'notenumbermaxvalue',
};

const DELIMITERS = [',', ';', '\t', '|'];
const CONTROLLER_COLUMNS: readonly ChartColumn[] = ['ccMsb', 'nrpnMsb', 'nrpnNumber'];

export type ChartColumn = keyof typeof COLUMN_SPELLINGS;
export type ChartRow = Partial<Record<ChartColumn, string>>;

export interface ChartHeader {
  lineIndex: number;
  delimiter: string;
  columnIndexes: Map<ChartColumn, number>;
  /** The rows are sounds with a note each, and not parameters. */
  listsNotes: boolean;
}

function findColumns(cells: readonly string[]): Map<ChartColumn, number> {
  const names = cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const columnIndexes = new Map<ChartColumn, number>();
  for (const [column, spellings] of Object.entries(COLUMN_SPELLINGS)) {
    const spelling = spellings.split(' ').find((candidate) => names.includes(candidate));
    if (spelling === undefined) continue;
    const index = names.indexOf(spelling);
    columnIndexes.set(column as ChartColumn, index);
    // A spelling of two columns, such as "Description", is used once.
    names[index] = '';
  }
  return columnIndexes;
}

/** The first of `lines` with a column of names and one of numbers. Lines above it are titles. */
export function findChartHeader(lines: readonly string[]): ChartHeader | undefined {
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS.filter((candidate) => line.includes(candidate))) {
      const columnIndexes = findColumns(line.split(delimiter));
      const hasControllers = CONTROLLER_COLUMNS.some((column) => columnIndexes.has(column));
      if (columnIndexes.has('name') && (hasControllers || columnIndexes.has('note'))) {
        return { lineIndex, delimiter, columnIndexes, listsNotes: !hasControllers };
      }
    }
  }
  return undefined;
}

export function readChartRow({ columnIndexes }: ChartHeader, cells: readonly string[]): ChartRow {
  const row: ChartRow = {};
  columnIndexes.forEach((index, column) => (row[column] = cells[index]?.trim()));
  return row;
}
