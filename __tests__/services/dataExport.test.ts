import { buildLogUpserts } from '../../src/database/reviewLogRepository';
import { formatCsvRow } from '../../src/domain/csv';
import { previewImport } from '../../src/services/cardImport';
import { countExportRows, shareExport } from '../../src/services/dataExport';
import { createOwnCards } from '../../src/services/ownCards';
import { saveRecords } from '../../src/services/records';
import { setLogFlag } from '../../src/services/reviewLogs';
import { answerChallenge, createTestServices, gradeCard } from '../support/services';

const CARDS = [
  { subjectId: 'history', front: '서원, "사학"', back: '- 첫째\n- 둘째' },
  { subjectId: 'research', front: '=1+1', back: 'p < .05' },
];

async function createLearner() {
  const services = await createTestServices();
  await createOwnCards(services, CARDS);
  await saveRecords(services, [{ kind: 'note', key: 'tyler-blank', value: '목경조평' }]);
  await gradeCard(services, 'tyler-flash', 'unsure', { hintsUsed: 1, msTaken: 2500 });
  await setLogFlag(services, [await gradeCard(services, 'piaget-flash', 'perfect')], 'isVoided');
  services.clock.setTime('2027-03-03T12:00:00+09:00');
  await answerChallenge(services, 'unknown-card', false);
  return services;
}

async function exportFile(kind, language) {
  const services = await createLearner();
  await shareExport(services, { kind, language });
  return services.shareGateway.sharedItems[0];
}

describe('CSV export', () => {
  it('counts the rows of each file', async () => {
    expect(await countExportRows(await createLearner())).toEqual({
      cards: 2,
      notes: 1,
      history: 2,
    });
  });

  it('writes own cards with a byte order mark and Korean headings', async () => {
    expect(await exportFile('cards', 'ko')).toEqual({
      type: 'csv',
      baseName: 'chalkdeck-cards-2027-03-03',
      content: [
        '\uFEFF"과목","앞면","뒷면"',
        `"교육사","서원, ""사학""","'- 첫째\n- 둘째"`,
        `"교육연구","'=1+1","p < .05"`,
      ].join('\r\n'),
    });
  });

  it('writes cards that paste back unchanged', async () => {
    const { content: text } = await exportFile('cards', 'ko');
    const rows = await previewImport(await createTestServices(), { text, subjectId: 'methods' });
    expect(rows).toMatchObject(CARDS);
  });

  it('writes each note beside its card', async () => {
    const { content } = await exportFile('notes', 'en');
    expect(content.split('\r\n')).toEqual([
      '\uFEFF"Subject","Front","Back","Note"',
      '"Curriculum","tyler ____ prompt","비계","목경조평"',
    ]);
  });

  it('writes the history in time order, without undone grades', async () => {
    const { content } = await exportFile('history', 'en');
    expect(content.replaceAll('"', '').split('\r\n')).toEqual([
      '\uFEFFDate,Hour,Subject,Front,Mode,Result,Hints,Seconds,Time (UTC),Card ID',
      '2027-03-02,8,Curriculum,tyler flash prompt en,Review,Unsure,1,2.5,2027-03-01T23:30:00.000Z,tyler-flash',
      '2027-03-03,12,,unknown-card,Challenge,Wrong,0,5,2027-03-03T03:00:00.000Z,unknown-card',
    ]);
  });

  it('writes each log once when a date spans the page size', async () => {
    const services = await createTestServices();
    const log = await gradeCard(services, 'tyler-flash', 'unsure');
    const logs = Array.from({ length: 2100 }, (_, index) => ({
      ...log,
      id: `log-${index}`,
      cardId: `card-${index}`,
      localDate: `2027-02-0${1 + (index % 3)}`,
    }));
    await services.database.commitStatements(buildLogUpserts(logs, 'synced'));

    await shareExport(services, { kind: 'history', language: 'en' });

    const [, ...rows] = services.shareGateway.sharedItems[0].content.split('\r\n');
    expect(rows).toHaveLength(2101);
    expect(new Set(rows).size).toBe(2101);
  });

  it.each(['=A1', '+1', '-1', '@SUM(A1)', '\t1', ' =A1', '＝A1', '=A1\nsecond line'])(
    'escapes the formula %j',
    cell => {
      expect(formatCsvRow([cell])).toBe(`"'${cell}"`);
    },
  );
});
