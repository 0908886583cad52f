import { expect, test } from 'vitest';
import { planImport } from '../../src/admin/spreadsheet/planImport.js';
import { TEMPLATE_ROWS } from '../../src/admin/spreadsheet/template.js';
import { buildCardsOfEachType, buildTheory } from '../helpers/catalogData.js';

const storedItems = [
  ...['piaget', 'zpd'].map(id => ({ kind: 'theory', theoryId: id, content: buildTheory(id) })),
  ...buildCardsOfEachType('zpd', 'piaget').map(content => ({
    kind: 'card',
    theoryId: 'zpd',
    content,
  })),
];

function planRows(...fieldsByRow) {
  const rows = fieldsByRow.map((fields, index) => ({
    location: String(index + 2),
    fields,
    columnNames: Object.keys(fields),
  }));
  return planImport({ rows, ignoredColumns: [], ignoredSheets: [] }, storedItems);
}

test('a column that the file lacks keeps its value, and an empty cell clears it', () => {
  const { changes } = planRows({ type: 'blank', id: 'zpd-blank-1', other_answers_en: '' });

  expect(changes[0].after.content.translations.en).toMatchObject({
    prompt: 'Teach within the ____.',
    blankAnswers: ['ZPD'],
  });
});

test('a row without an id updates the card that has its prompt', () => {
  const { changes } = planRows({
    type: 'mcq',
    theory_id: 'zpd',
    prompt_en: 'Which one fades?',
    correct_option: '3.0',
  });

  expect(changes[0].after.content).toMatchObject({
    id: 'zpd-mcq-1',
    correctIndex: 2,
    translations: { en: { answer: 'Stage' } },
  });
});

test('a card may precede its theory', () => {
  const plan = planRows(...TEMPLATE_ROWS.toReversed());

  expect(plan.errors).toEqual([]);
  expect(plan.changes).toHaveLength(6);
});

test('a repeated row names the first one', () => {
  const row = { type: 'mcq', id: 'zpd-mcq-1' };

  expect(planRows(row, row).errors).toMatchObject([
    { location: '3', fieldName: 'id', code: 'duplicateRow', parameter: '2' },
  ]);
});

test.each([
  ['flash', 'type', 'essay', 'invalidType'],
  ['flash', 'type', 'mcq', 'immutable'],
  ['flash', 'theory_id', 'piaget', 'immutable'],
  ['flash', 'subject', 'history', 'subjectMismatch'],
  ['flash', 'retired', 'maybe', 'invalidBoolean'],
  ['flash', 'option_1_en', 'Schema', 'notApplicable'],
  ['flash', 'prompt_en', 'A\u0007', 'invalidCharacter'],
  ['mcq', 'correct_option', '0', 'invalidCorrectOption'],
  ['mcq', 'answer_en', 'Schema', 'answerNotAccepted'],
  ['compare', 'correct_option', '3', 'invalidCorrectOption'],
  ['compare', 'compare_theory_id', 'missing', 'unknownTheory'],
  ['compare', 'compare_theory_id', 'zpd', 'sameTheory'],
])('a %s row with %s %j has the error %s', (type, fieldName, value, code) => {
  const plan = planRows({ type, id: `zpd-${type}-1`, [fieldName]: value });

  expect(plan.errors).toEqual([{ location: '2', fieldName, value, code }]);
});
