import { Parser } from 'htmlparser2';
import { BLANK_MARKER } from '../catalog';
import type { CardSides } from '../ownCard';

const HEADER_LINE =
  /^#(separator|html|tags|columns|notetype|deck|if matches|(?:guid|notetype|deck|tags) column):(.*)$/i;

const DELIMITERS_BY_NAME = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['space', ' '],
  ['pipe', '|'],
  ['colon', ':'],
]);

const LINE_BREAK_TAG = /^(br|div|p|li|tr|hr|h[1-6])$/;
const TABLE_CELL_TAG = /^t[dh]$/;
const HIDDEN_TAG = /^(style|script)$/;
const SOUND_REFERENCE = /\[sound:[^\][]*\]/g;
const CLOZE_DELETION = /\{\{c\d+::([^{}]*)\}\}/g;
// A lone opening tag or `&amp;` is not enough, because people also type those as text.
const ANKI_MARKUP =
  /<br ?\/?>|<\/(div|p|span|font|b|i|u|strong|em|su[bp]|li)>|<img src=|&nbsp;|\[sound:|\{\{c\d+::/i;

export function containsAnkiMarkup(text: string): boolean {
  return ANKI_MARKUP.test(text);
}

export interface AnkiHeader {
  lineCount: number;
  delimiter: string | undefined;
  /** Inferred from the content when there is no `#html` line. */
  hasHtml: boolean;
  /** Zero-based indexes of the guid, note type, deck and tags columns. */
  metadataColumns: number[];
}

/** Anki accepts the delimiter's name or the character itself. */
function findDelimiter(value: string = ''): string | undefined {
  return (
    DELIMITERS_BY_NAME.get(value.trim().toLowerCase()) ??
    [...DELIMITERS_BY_NAME.values()].find(delimiter => delimiter === value[0])
  );
}

/** Reads the leading `#key:value` lines of an Anki export. Other text has a `lineCount` of 0. */
export function parseAnkiHeader(lines: string[]): AnkiHeader {
  const values = new Map<string, string>();
  let lineCount = 0;
  for (const [index, line] of lines.entries()) {
    const match = HEADER_LINE.exec(line.trimStart());
    if (match) {
      values.set(match[1].toLowerCase(), match[2]);
      lineCount = index + 1;
    } else if (line.trim() !== '') {
      break;
    }
  }
  const htmlValue = values.get('html')?.trim().toLowerCase();
  return {
    lineCount,
    delimiter: findDelimiter(values.get('separator')),
    hasHtml:
      htmlValue === undefined ? lines.some(containsAnkiMarkup) : htmlValue.startsWith('true'),
    metadataColumns: [...values]
      .filter(([key]) => key.endsWith(' column'))
      .map(([, value]) => parseInt(value, 10) - 1),
  };
}

/** Keeps line breaks, and drops markup, styles, scripts and media references. */
export function convertHtmlToText(html: string): string {
  const parts: string[] = [];
  let isHidden = false;
  const handleTag = (name: string, isOpening: boolean): void => {
    if (HIDDEN_TAG.test(name)) {
      isHidden = isOpening;
    } else if (LINE_BREAK_TAG.test(name)) {
      parts.push('\n');
    } else if (TABLE_CELL_TAG.test(name)) {
      parts.push(' ');
    }
  };
  new Parser({
    onopentag: name => handleTag(name, true),
    onclosetag: name => handleTag(name, false),
    ontext: text => parts.push(isHidden ? '' : text),
  }).end(html);
  return parts
    .join('')
    .replace(SOUND_REFERENCE, '')
    .replace(/\s+/g, whitespace => (whitespace.includes('\n') ? '\n' : ' '))
    .trim();
}

/** Replaces each `{{c1::answer::hint}}` with a blank, and puts the answers first on the back. */
export function convertClozeDeletions({ front, back }: CardSides): CardSides {
  const answers = [...front.matchAll(CLOZE_DELETION)].map(match => match[1].split('::')[0]);
  return {
    front: front.replace(CLOZE_DELETION, BLANK_MARKER),
    back: `${answers.join(', ')}\n${back}`.trim(),
  };
}
