import { expect, test } from './support/fixtures';
import { extractPdfPages, printSharedReport } from './support/reportPdf';
import { openReport } from './support/stats';

// With its daily 8 challenge answers, this learner has 20 reviews on each of Aug 30 to Sep 5.
const ONE_WEEK_LEARNER = { dayCount: 7, newCardsPerDay: 20, maxReviewsPerDay: 20, daysToExam: 80 };
const LAUNCH_OPTIONS = { time: '2027-09-06T09:00:00+09:00', isPremium: true, isOnline: false };

test('acceptance check 12: a week of logs is shared as a PDF with totals, subjects and a graph', async ({
  app,
  page,
}, testInfo) => {
  const pdfPath = testInfo.outputPath('report.pdf');
  await app.launchSampleLearner(ONE_WEEK_LEARNER, LAUNCH_OPTIONS);
  await openReport(app);

  await app.press('Share PDF');

  expect(await printSharedReport(page, pdfPath)).toEqual({
    type: 'pdf',
    baseName: 'chalkdeck-report-2027-08-30',
    barHeights: [80, 80, 80, 80, 80, 80, 80],
  });
  const pages = extractPdfPages(pdfPath);
  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('Owl27’sweekAug30–Sep5,2027');
  expect(pages[0]).toMatch(/140 reviews \d+% accuracy 7\/7 days/);
  expect(pages[0]).toContain('20 Mon 20 Tue 20 Wed 20 Thu 20 Fri 20 Sat 20 Sun');
  expect(pages[0]).toMatch(/Accuracybysubject .*Psychology\d+%\d+answers/);
  expect(pages[0]).toMatch(/Most-missedcards .+Missed\d×/);
});

test('edge case: report prints a Hangul nickname with markup literally', async ({
  app,
  page,
}, testInfo) => {
  const pdfPath = testInfo.outputPath('report.pdf');
  await app.launchSampleLearner(ONE_WEEK_LEARNER, LAUNCH_OPTIONS);
  await page.evaluate(async () => {
    const { sqlConnection, operatingSystem, lifecycle } = window.preview;
    await sqlConnection.executeBatch([
      { sql: "UPDATE records SET value = ? WHERE key = 'nickname'", parameters: ['"합격#1<b>"'] },
    ]);
    operatingSystem.language = 'ko';
    lifecycle.reenterForeground();
  });
  await app.openTab('통계');
  await app.press('주간 리포트');

  await app.press('PDF 공유');

  const { barHeights } = await printSharedReport(page, pdfPath);
  const [pageText] = extractPdfPages(pdfPath);
  expect(pageText).toContain('합격#1<b>님의한주');
  expect(pageText).toContain('요일별복습 20 월 20 화');
  expect(barHeights).toEqual([80, 80, 80, 80, 80, 80, 80]);
});

test('a week without logs cannot be shared', async ({ app }) => {
  await app.launchSampleLearner(ONE_WEEK_LEARNER, LAUNCH_OPTIONS);
  await openReport(app);

  await app.press('Next week');

  await expect(app.getText('Nothing to report.')).toBeVisible();
  await expect(app.getButton('Share PDF')).toBeHidden();
});

test('the report is an example during the trial', async ({ app }) => {
  await app.launchOnboarded();

  await openReport(app);

  await expect(app.getText('Example')).toBeVisible();
  await expect(app.getButton('Unlock with Premium')).toBeVisible();
  await expect(app.getButton('Share PDF')).toBeHidden();
});
