import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createAdminSite, getFormValues, getPageText, submitPage } from '../helpers/adminSite.js';
import { buildTheory, importTheories } from '../helpers/catalogData.js';

function getListedIds(page) {
  return [...page.text.matchAll(/class="row" href="\/admin\/\w+\/(.*?)"/g)].map(match => match[1]);
}

function sendReport(server, overrides = {}) {
  const report = {
    id: randomUUID(),
    cardId: 'zpd-flash-1',
    reason: 'typo',
    comment: 'Spacing',
    language: 'ko',
  };
  return server.api
    .post('/card-reports')
    .send({ ...report, ...overrides })
    .expect(204);
}

describe('catalog', () => {
  test.each([
    [{}, ['piaget', 'zpd']],
    [{ subjectId: 'history' }, []],
    [{ query: 'DRIVE fades' }, ['zpd-mcq-1']],
    [{ query: 'zpd-blank' }, ['zpd-blank-1']],
    [{ query: '비계설정'.normalize('NFD') }, ['piaget-flash-1', 'zpd-flash-1']],
    [{ query: '%' }, []],
    [{ query: 'explanation' }, []],
    [{ query: 'Drive\0', page: 'x' }, ['zpd-mcq-1']],
  ])('the search %j lists %j', async (query, expectedIds) => {
    const { editor } = await createAdminSite();

    const page = await editor.openPage('/catalog').query(query).expect(200);

    expect(getListedIds(page)).toEqual(expectedIds);
  });

  test.each(['draft', 'retired'])('filters by the status %s', async status => {
    const { editor } = await createAdminSite();
    await submitPage(editor, '/cards/zpd-mcq-1', 'Retire');

    expect(getListedIds(await editor.openPage(`/catalog?status=${status}`))).toEqual(['zpd-mcq-1']);
  });

  test('lists 25 theories a page, by sortIndex', async () => {
    const { server, editor } = await createAdminSite();
    const theories = Array.from({ length: 26 }, (_, index) =>
      buildTheory(`theory-${index}`, { subjectId: 'history', sortIndex: index }),
    );
    await importTheories(server, theories);

    const page = await editor.openPage('/catalog?subjectId=history&page=2');

    expect(getListedIds(page)).toEqual(['theory-25']);
    expect(page.text).toContain('rel="prev" href="?subjectId=history&amp;page=1"');
  });

  test.each([
    '/missing',
    '/cards/missing',
    '/theories/%00',
    '/theories/missing/new-card/mcq',
    '/import/1',
  ])('%s is a not-found page', async path => {
    const { editor } = await createAdminSite();

    const page = await editor.openPage(path).expect(404);

    expect(getPageText(page)).toContain('Page not found');
  });
});

describe('report inbox', () => {
  test('shows a report in its language, and links to the card', async () => {
    const { server, editor } = await createAdminSite();
    await sendReport(server);

    const page = await editor.openPage('/reports');

    expect(getPageText(page)).toContain(
      'Typo Korean 2027-03-01 zpd-flash-1 일시적인 도움은? Spacing',
    );
    expect(page.text).toContain('href="/admin/cards/zpd-flash-1"');
  });

  test('shows a report of an unknown card', async () => {
    const { server, editor } = await createAdminSite();
    await sendReport(server, { cardId: 'future-card' });

    expect(getPageText(await editor.openPage('/reports'))).toContain(
      'future-card This card is not in the published catalog.',
    );
  });

  test('moves a resolved report out of the inbox', async () => {
    const { server, editor } = await createAdminSite();
    await sendReport(server);

    const page = await submitPage(editor, '/reports', 'Mark resolved');

    expect(getPageText(page)).toContain('No open reports');
    expect(getPageText(await editor.openPage('/reports?status=resolved'))).toContain('Spacing');
  });
});

test('markup in any field is shown as text', async () => {
  const { server, editor } = await createAdminSite();
  const markup = '"></textarea><blink>';
  for (const path of ['/theories/zpd/edit', '/cards/zpd-mcq-1', '/cards/zpd-blank-1']) {
    const form = await editor.openPage(path);
    const names = Object.keys(getFormValues(form.text)).filter(name => name.endsWith('_en'));
    const values = Object.fromEntries(
      names.map((name, index) => [name, `${markup} ____ ${index}`]),
    );
    await editor.submitForm(form, 'Save draft', values).expect(200);
  }
  await sendReport(server, { cardId: markup, comment: markup });
  await submitPage(editor, '/new-product', 'Save product', {
    id: 'yearly',
    name_en: markup,
    name_ko: markup,
    price: '1',
    duration_days: '1',
    purchase_url: 'https://shop.example.com',
  });
  await submitPage(editor, '/codes', 'Issue codes', { label: markup, codeCount: '1' });
  const paths = [
    `/catalog?query=${encodeURIComponent(markup)}`,
    ...['/theories/zpd', '/theories/zpd/edit', '/publish', '/reports', '/codes'],
    ...['/cards/zpd-mcq-1', '/cards/zpd-blank-1', '/cards/zpd-compare-1'],
    ...['/products', '/products/yearly'],
  ];

  const pages = [
    ...(await Promise.all(paths.map(editor.openPage))),
    await editor.uploadFile('type,id,<blink>\n<blink>,<blink>', { fileName: '<blink>.csv' }),
  ];

  for (const page of pages) {
    expect(page.text).toContain('&lt;blink&gt;');
    expect(page.text).not.toContain('<blink>');
  }
});
