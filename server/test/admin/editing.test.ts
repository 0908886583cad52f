import { describe, expect, test } from 'vitest';
import { TEMPLATE_ROWS } from '../../src/admin/spreadsheet/template.js';
import {
  createAdminSite,
  getFieldErrors,
  getFormValues,
  getPageText,
  publishChanges,
  submitPage,
} from '../helpers/adminSite.js';
import { downloadCatalog } from '../helpers/catalogData.js';

const koreanCard = {
  prompt_ko: '____ 영역',
  explanation_ko: '해설',
  hint_1_ko: '하나',
  hint_3_ko: '셋',
};
const koreanTheory = { ...TEMPLATE_ROWS[1], id: 'hidden' };

function saveForm(editor, path, changedValues) {
  return submitPage(editor, path, 'Save draft', changedValues);
}

describe('card forms', () => {
  test.each([
    ['flash', { answer_ko: '근접' }, { answer: '근접' }],
    [
      'mcq',
      {
        option_1_ko: '가',
        option_2_ko: '나',
        option_3_ko: '다',
        option_4_ko: '라',
        correct_option: '3',
      },
      { answer: '다', options: ['가', '나', '다', '라'] },
    ],
    [
      'blank',
      { answer_ko: '근접', other_answers_ko: 'ZPD\r\n\r\n 근접 발달' },
      { answer: '근접', blankAnswers: ['근접', 'ZPD', '근접 발달'] },
    ],
    ['compare', { compare_theory_id: 'zpd', correct_option: '2' }, { answer: 'zpd 이론' }],
  ])('creates a %s card in one language', async (type, values, expectedText) => {
    const { server, editor } = await createAdminSite();

    await saveForm(editor, `/theories/piaget/new-card/${type}`, { ...koreanCard, ...values });
    await publishChanges(editor);

    const { theories } = await downloadCatalog(server, 1);
    expect(theories[0].cards[1].translations).toEqual({
      ko: { prompt: '____ 영역', explanation: '해설', hints: ['하나', '셋'], ...expectedText },
    });
  });

  test.each(['flash', 'mcq', 'blank', 'compare'])(
    'saving an unchanged %s card leaves no draft',
    async type => {
      const { editor } = await createAdminSite();

      const page = await saveForm(editor, `/cards/zpd-${type}-1`, {});

      expect(page.status).toBe(200);
      expect(getPageText(await editor.openPage('/publish'))).toContain('Nothing to publish');
    },
  );

  test.each([
    ['flash', 'answer_ko', '', 'Fill this in.'],
    ['flash', 'hint_1_en', '', 'Fill in at least 2 for this language.'],
    ['mcq', 'option_3_en', 'schema', 'Make this option different from the others.'],
    ['mcq', 'option_2_en', 'x'.repeat(71), 'Use at most 70 characters.'],
    ['mcq', 'correct_option', '', 'Choose the correct answer: 1 to 4, or 1 or 2 for a comparison.'],
    ['blank', 'prompt_en', '____ and ____', 'Mark exactly one blank with four underscores: ____'],
    ['compare', 'compare_theory_id', '', 'Fill this in.'],
  ])(
    'a rejected %s card keeps the input and marks %s',
    async (type, name, value, expectedError) => {
      const { editor } = await createAdminSite();
      const values = { [name]: value, explanation_en: 'Typed text' };

      const page = await saveForm(editor, `/cards/zpd-${type}-1`, values);

      expect(getFieldErrors(page)).toEqual({ [name]: expectedError });
      expect(getFormValues(page.text)).toMatchObject(values);
    },
  );

  test('asks for a language when the form is empty', async () => {
    const { editor } = await createAdminSite();

    const page = await saveForm(editor, '/theories/zpd/new-card/flash', {});

    expect(getFieldErrors(page)).toEqual({
      prompt_en: 'Write it in English, in Korean or in both.',
    });
  });

  test('submitting a new card twice creates one card', async () => {
    const { editor } = await createAdminSite();
    const form = await editor.openPage('/theories/piaget/new-card/flash');
    await editor.submitForm(form, 'Save draft', { ...koreanCard, answer_ko: '근접' });

    const page = await editor.submitForm(form, 'Save draft', { ...koreanCard, answer_ko: '근접' });

    expect(getPageText(page)).toContain('2 cards');
  });

  test('previews unsaved input', async () => {
    const { editor } = await createAdminSite();
    const values = getFormValues((await editor.openPage('/cards/zpd-compare-1')).text);

    const preview = await editor.agent
      .post('/admin/theories/zpd/card-preview/compare')
      .type('form')
      .send({ ...values, prompt_en: 'Unsaved' });

    expect(getPageText(preview)).toContain(
      'Unsaved Temporary Building Title of zpd Title of piaget',
    );
  });
});

describe('theory forms', () => {
  test('creates a theory in one language', async () => {
    const { server, editor } = await createAdminSite();

    await saveForm(editor, '/new-theory', koreanTheory);
    await publishChanges(editor);

    const { theories } = await downloadCatalog(server, 1);
    expect(theories).toMatchObject([
      { id: 'hidden', subjectId: 'curriculum', version: 2, cards: [] },
    ]);
    expect(Object.keys(theories[0].translations)).toEqual(['ko']);
  });

  test.each([
    [{ id: 'zpd' }, { id: 'This ID is already in use. Choose another.' }],
    [{ term_5_ko: '다섯' }, { detail_5_ko: 'Fill this in.' }],
    [{ term_2_ko: '', detail_2_ko: '' }, { term_2_ko: 'Fill in at least 3 for this language.' }],
  ])('rejects a new theory with %j', async (values, expectedErrors) => {
    const { editor } = await createAdminSite();

    const page = await saveForm(editor, '/new-theory', { ...koreanTheory, ...values });

    expect(getFieldErrors(page)).toEqual(expectedErrors);
  });

  test('discarding an unpublished theory deletes its cards', async () => {
    const { editor } = await createAdminSite();
    await saveForm(editor, '/new-theory', koreanTheory);
    await saveForm(editor, '/theories/hidden/new-card/flash', { ...koreanCard, answer_ko: '답' });

    await submitPage(editor, '/theories/hidden', 'Discard draft');

    expect(getPageText(await editor.openPage('/publish'))).toContain('Nothing to publish');
  });

  test('keeps an unpublished theory that a compare card uses', async () => {
    const { editor } = await createAdminSite();
    await saveForm(editor, '/new-theory', koreanTheory);
    await saveForm(editor, '/cards/zpd-compare-1', { compare_theory_id: 'hidden' });

    const page = await submitPage(editor, '/theories/hidden', 'Discard draft');

    expect(getPageText(page)).toContain('A comparison card of another theory uses this theory.');
  });
});

describe('a stale form', () => {
  async function openStaleForm() {
    const { editor } = await createAdminSite();
    const staleForm = await editor.openPage('/cards/zpd-flash-1');
    await saveForm(editor, '/cards/zpd-flash-1', { prompt_en: 'Theirs' });
    return { editor, staleForm };
  }

  test("shows the other editor's change instead of overwriting it", async () => {
    const { editor, staleForm } = await openStaleForm();

    const page = await editor.submitForm(staleForm, 'Save draft', { prompt_en: 'Mine' });

    expect(page.status).toBe(409);
    expect(getPageText(page)).toContain('Question · English Theirs Mine');
    expect(getPageText(await editor.openPage('/theories/zpd'))).toContain('Theirs');
  });

  test('is saved when submitted again after the warning', async () => {
    const { editor, staleForm } = await openStaleForm();
    const warning = await editor.submitForm(staleForm, 'Save draft', { prompt_en: 'Mine' });

    const page = await editor.submitForm(warning, 'Save draft');

    expect(getPageText(page)).toContain('Mine Flashcard');
  });

  test('does not retire the card', async () => {
    const { editor, staleForm } = await openStaleForm();

    const page = await editor.submitForm(staleForm, 'Retire');

    expect(getPageText(page)).toContain('Another editor changed this after you opened it.');
    expect(getPageText(page)).not.toContain('Retired');
  });
});
