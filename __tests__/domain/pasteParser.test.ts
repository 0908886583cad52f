import { parsePastedRows } from '../../src/domain/cardImport/pasteParser';

const parseSides = text => parsePastedRows(text).map(row => [row.front, row.back]);
const parseProblems = text => parsePastedRows(text).map(row => [row.lineNumber, row.problem]);
const createRows = rowCount =>
  Array.from({ length: rowCount }, (_, index) => `term ${index}\tanswer`).join('\n');

describe('pasted formats', () => {
  it.each([
    ['tabs', '동화\tAssimilation\n조절\tAccommodation'],
    ['commas', '동화,Assimilation\n조절, Accommodation'],
    ['semicolons', '동화;Assimilation\n조절;Accommodation'],
    ['dashes', '동화 - Assimilation\n조절 - Accommodation'],
    ['a byte order mark and CRLF', '\uFEFF동화\tAssimilation\r\n조절\tAccommodation\r\n'],
    ['blank rows', '\n동화\tAssimilation\n\t\n\n조절\tAccommodation\n\n'],
    ['empty outer columns', '\t동화\tAssimilation\t\n\t조절\tAccommodation\t'],
    ['row numbers', '1\t동화\tAssimilation\n2\t조절\tAccommodation'],
    ['a title and headings', '교육심리 정리\n\n용어\t뜻\n동화\tAssimilation\n조절\tAccommodation'],
    ['reordered headings', 'No,Back,Front,Tag\n7,Assimilation,동화,a\n8,Accommodation,조절,b'],
    ['an Excel delimiter line', 'sep=;\n동화;Assimilation\n조절;Accommodation'],
    ['a Markdown fence', '```csv\n동화,Assimilation\n조절,Accommodation\n```'],
    ['decomposed jamo', '동화\tAssimilation\n조절\tAccommodation'.normalize('NFD')],
    ['Quizlet rows ended by semicolons', '동화\tAssimilation;조절\tAccommodation;'],
    ['Quizlet commas and semicolons', '동화,Assimilation;조절,Accommodation;'],
    ['an Anki header', '#separator:Pipe\n#html:false\n동화|Assimilation\n조절|Accommodation'],
    ['an Anki file saved again as CSV', '#separator:tab\n동화,Assimilation\n조절,Accommodation'],
  ])('reads %s', (_, text) => {
    expect(parseSides(text)).toEqual([
      ['동화', 'Assimilation'],
      ['조절', 'Accommodation'],
    ]);
  });

  it('keeps the commas of an unquoted definition', () => {
    expect(parseSides('CIPP,context, input, process')).toEqual([
      ['CIPP', 'context, input, process'],
    ]);
  });

  it('keeps the unmatched quotation marks of a Quizlet export', () => {
    expect(parseSides('"Blank slate" view\tLocke\nZPD\tVygotsky')).toEqual([
      ['"Blank slate" view', 'Locke'],
      ['ZPD', 'Vygotsky'],
    ]);
  });

  it('keeps a line break inside a quoted cell', () => {
    expect(parseSides('Stages\t"first\nsecond"')).toEqual([['Stages', 'first\nsecond']]);
  });

  it('reads a CSV in which one cell contains a tab', () => {
    expect(parseSides('a,"one\ttwo"\nb,2\nc,3\nd,4')[0]).toEqual(['a', 'one two']);
  });

  it('adds further columns without a heading to the back', () => {
    expect(parseSides('ZPD\tVygotsky\t1978')).toEqual([['ZPD', 'Vygotsky\n1978']]);
  });

  it('keeps markup as text outside an Anki export', () => {
    expect(parseSides('#1 <b>\tp < .05 &amp;')).toEqual([['#1 <b>', 'p < .05 &amp;']]);
  });
});

describe('Anki exports', () => {
  it('reduces HTML to text', () => {
    const text =
      '#html:true\n<b>ZPD</b><style>b{}</style>\t<div>A&nbsp;&amp; B</div><br>C[sound:c.mp3]';
    expect(parseSides(text)).toEqual([['ZPD', 'A & B\nC']]);
  });

  it.each([
    ['no header', ''],
    ['no #html line', '#separator:tab\n'],
    ['an #html line padded by a spreadsheet', '#html:true,\n'],
  ])('reduces HTML to text with %s', (_, header) => {
    expect(parseSides(`${header}<b>ZPD</b>\tA<br>B\nAlpha\tp &lt; .05`)).toEqual([
      ['ZPD', 'A\nB'],
      ['Alpha', 'p < .05'],
    ]);
  });

  it.each([
    ['#html:false', '#html:false\n'],
    ['a spreadsheet heading row', 'Front\tBack\n'],
  ])('keeps markup as text after %s', (_, header) => {
    expect(parseSides(`${header}Line break\t<br>`)).toEqual([['Line break', '<br>']]);
  });

  it('reads cloze deletions with no header', () => {
    expect(parseSides('{{c1::Piaget}} described schemas\t')).toEqual([
      ['____ described schemas', 'Piaget'],
    ]);
  });

  it('omits the guid, note type, deck and tags columns', () => {
    const header = '#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6\n';
    expect(parseSides(`${header}"a#1"\tBasic\tExam\tZPD\tVygotsky\ttag`)).toEqual([
      ['ZPD', 'Vygotsky'],
    ]);
  });

  it('turns cloze deletions into blanks', () => {
    const text = '#separator:tab\n{{c1::Piaget::name}} described {{c2::schemas}}\t';
    expect(parseSides(text)).toEqual([['____ described ____', 'Piaget, schemas']]);
  });
});

describe('errors by line', () => {
  it('counts header lines, blank lines and the lines of a quoted cell', () => {
    expect(parseProblems('#separator:tab\na\t"b\nc"\n\nd\t\n\te\nf')).toEqual([
      [2, null],
      [5, 'back.empty'],
      [6, 'front.empty'],
      [7, 'noDelimiter'],
    ]);
  });

  it('reads the lines that follow an unclosed quotation mark', () => {
    expect(parseProblems('a,"b\nc,d\ne,f')).toEqual([
      [1, 'unclosedQuote'],
      [2, null],
      [3, null],
    ]);
  });

  it('refuses a side over 2,000 characters', () => {
    expect(parseProblems(`a\t${'가'.repeat(2000)}\nb\t${'가'.repeat(2001)}`)).toEqual([
      [1, null],
      [2, 'back.tooLong'],
    ]);
  });

  it('edge case: import refuses text decoded with the wrong encoding', () => {
    expect(parseProblems('\uFFFD\uFFFD\tanswer\nemoji\t🙂')).toEqual([
      [1, 'front.unreadable'],
      [2, null],
    ]);
  });
});

describe('row limit', () => {
  it('returns no rows for blank text', () => {
    expect(parsePastedRows(' \n\t\n')).toEqual([]);
  });

  it('accepts 5,000 rows under a heading row', () => {
    expect(parsePastedRows(`Front\tBack\n${createRows(5000)}`)).toHaveLength(5000);
  });

  it.each([5001, 20_000])('refuses %i rows', rowCount => {
    expect(parsePastedRows(createRows(rowCount))).toBeNull();
  });
});
