import { strToU8, zipSync } from 'fflate';

const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function getColumnName(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnName(Math.floor(columnIndex / 26) - 1) + letter;
}

/**
 * The parts of an XLSX file that the importer reads, for tests and benchmarks. Text is stored as
 * shared strings, as Excel stores it. `records` and its rows may be sparse arrays.
 */
export function createWorkbook(records: string[][]): Buffer {
  const sharedStrings: string[] = [];
  const rows = records.map((record, rowIndex) => {
    const cells = record.map((text, columnIndex) => {
      if (text === '') return '';
      const address = `${getColumnName(columnIndex)}${rowIndex + 1}`;
      // Equal texts get separate entries, so that repeated rows are as large as distinct ones.
      sharedStrings.push(
        `<si><t>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></si>`,
      );
      return `<c r="${address}" t="s"><v>${sharedStrings.length - 1}</v></c>`;
    });
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  const parts = {
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
      <sheets><sheet name="Cards" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/>
      </Relationships>`,
    'xl/sharedStrings.xml': `<sst xmlns="${SPREADSHEET_NAMESPACE}">${sharedStrings.join('')}</sst>`,
    'xl/worksheets/sheet1.xml': `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
      <sheetData>${rows.join('')}</sheetData></worksheet>`,
  };
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}
