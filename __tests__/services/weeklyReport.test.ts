import { createI18n } from '../../src/i18n';
import { updateProfile } from '../../src/services/profile';
import { saveRecords } from '../../src/services/records';
import { buildReportContent } from '../../src/services/report/reportContent';
import { shareReport } from '../../src/services/report/reportSharing';
import { getDefaultWeeklyReport, getWeeklyReport } from '../../src/services/report/weeklyReport';
import { setLogFlag } from '../../src/services/reviewLogs';
import { recordReviews, setSeoulTime } from '../support/answerHistory';
import { TEST_THEORIES } from '../support/catalog';
import { answerChallenge, createTestServices, gradeCard } from '../support/services';

let services;

const getContent = async (language = 'en') =>
  buildReportContent(
    await getWeeklyReport(services, 0, language),
    createI18n(language).t,
    language,
  );
const listMissedCards = async () =>
  (await getWeeklyReport(services, 0, 'en')).missedCards.map(card => [card.id, card.missCount]);
const saveOwnCard = value => saveRecords(services, [{ kind: 'ownCard', key: 'own-1', value }]);

async function shareCurrentWeek(language = 'en') {
  await shareReport(services, await getContent(language));
  return services.shareGateway.sharedItems[0];
}

beforeEach(async () => {
  services = await createTestServices();
  await recordReviews(services, '2027-02-28 23:00', { missCount: 4, cardId: 'vygotsky-flash' });
  await recordReviews(services, '2027-03-01 08:00', { correctCount: 3, missCount: 1 });
  await recordReviews(services, '2027-03-03 20:00', {
    correctCount: 2,
    missCount: 1,
    cardId: 'tyler-mcq',
  });
  await answerChallenge(services, 'tyler-mcq', true, { hintsUsed: 1 });
});

describe('report content', () => {
  it('totals the reviews, accuracy and study days of the week', async () => {
    expect((await getContent()).metrics.map(metric => metric.value)).toEqual(['7', '63%', '2 / 7']);
  });

  it('lists the reviews of each day', async () => {
    expect((await getContent()).days.rows.map(day => day.value)).toEqual([4, 0, 3, 0, 0, 0, 0]);
  });

  it('lists the subjects, most accurate first', async () => {
    expect((await getContent('ko')).subjects.rows).toMatchObject([
      { name: '교육심리', accuracyLabel: '75%', answerCountLabel: '4문항' },
      { name: '교육과정', accuracyLabel: '50%', answerCountLabel: '4문항' },
    ]);
  });

  it('shares a PDF named after its Monday while offline', async () => {
    expect(await shareCurrentWeek()).toMatchObject({
      type: 'pdf',
      baseName: 'chalkdeck-report-2027-03-01',
    });
  });
});

describe('most-missed cards', () => {
  it('counts lapses and hinted challenge answers, but not undone grades', async () => {
    await setLogFlag(services, [await gradeCard(services, 'piaget-mcq', 'dontKnow')], 'isVoided');

    expect(await listMissedCards()).toEqual([
      ['tyler-mcq', 2],
      ['piaget-flash', 1],
    ]);
  });

  it('lists at most five', async () => {
    for (const card of TEST_THEORIES[1].cards) {
      await gradeCard(services, card.id, 'dontKnow');
    }

    expect(await listMissedCards()).toHaveLength(5);
  });

  it('omits a deleted card', async () => {
    await saveOwnCard({ subjectId: 'history', front: 'front', back: 'back' });
    await gradeCard(services, 'own-1', 'dontKnow');
    await saveOwnCard(null);

    expect(await listMissedCards()).toHaveLength(2);
  });
});

describe('default week', () => {
  it.each([
    ['2027-03-08', '2027-03-01'],
    ['2027-03-15', '2027-03-15'],
  ])('on %s starts on %s', async (today, expectedStartDate) => {
    setSeoulTime(services, `${today} 08:00`);

    expect((await getDefaultWeeklyReport(services, 'en')).period.startDate).toBe(expectedStartDate);
  });
});

describe('edge case: report', () => {
  it.each([
    ['합격#1<b>', '>합격#1&lt;b&gt; 님의 한 주</h1>'],
    ['$t(a) {{b}}', '>$t(a) {{b}} 님의 한 주</h1>'],
    ['$& $1', '>$&amp; $1 님의 한 주</h1>'],
  ])('keeps the nickname %s as text', async (nickname, expectedHtml) => {
    await updateProfile(services, { nickname });

    expect((await shareCurrentWeek('ko')).content).toContain(expectedHtml);
  });

  it('keeps both sides of an own card as text', async () => {
    await saveOwnCard({ subjectId: 'history', front: '<img src=x>', back: 'a < b & c' });
    await gradeCard(services, 'own-1', 'dontKnow');

    const { content } = await shareCurrentWeek();

    expect(content).toContain('&lt;img src=x&gt;');
    expect(content).toContain('a &lt; b &amp; c');
  });
});
