import { SAMPLE_CARD, SAMPLE_THEORY } from '../support/learners';

const THEORY_TEXT = SAMPLE_THEORY.translations.en;

const CARD = { cardId: SAMPLE_CARD.id };
const THEORY = { theoryId: SAMPLE_THEORY.id, source: 'library' };
const RECALL = { theoryIds: [SAMPLE_THEORY.id] };
const RECALL_RESULT = { theoryId: 'piaget', title: 'Piaget', recalledCount: 2, keyPointCount: 3 };
const REVIEW = { mode: 'review', cardIds: ['piaget-mcq'] };
const EMAIL = 'owl@example.com';
const getGroupParams = ({ groupId }) => ({ groupId });
const createChallengeParams = mode => ({
  setup: { mode, difficulty: 1, subjectIds: ['curriculum'] },
});

const SEARCH_STEP = { label: 'Search', text: '서당' };
const PASTE_STEP = { label: /^Cards, one on each line/, text: '향교\tCounty school\n서원\t' };

// A case is [route name, expected text, route params, steps before the text appears].

export const NEW_INSTALL_CASES = [
  ['Welcome', 'Remember every theory on exam day.'],
  ['ExamDateStep', 'November 2027'],
  ['SubjectsStep', 'Where shall we start?'],
  ['SignInStep', 'Sign in with Apple', { origin: 'welcome' }],
  ['EmailCodeStep', EMAIL, { email: EMAIL, origin: 'onboarding' }],
];

export const TRIAL_LEARNER_CASES = [
  ['Review', 'first hint', REVIEW, ['Hint']],
  ['Review', 'Review complete', REVIEW, ['North', 'Unsure']],
  ['ChallengeSetup', 'Start 60 seconds'],
  ['Challenge', 'Which theory is this?', createChallengeParams('compare')],
  ['Challenge', 'Correct answer: 비계', createChallengeParams('blank'), ['I don’t know']],
  ['Challenge', '1 mistake', createChallengeParams('mcq'), ['North', 'Next question']],
  ['Stats', 'No stats yet.'],
];

export const FREE_LEARNER_CASES = [
  ['Home', 'Free cards today 2/30'],
  ['Library', 'Review the cards you saved'],
  ['Subject', /^Open theory and all/, { subjectId: 'psychology' }, [THEORY_TEXT.title]],
  ['Theory', THEORY_TEXT.title, THEORY],
  ['LibrarySearch', 'Village school', {}, [SEARCH_STEP]],
  ['Bookmarks', 'Review 1 bookmark'],
  ['CardDetail', 'Memory today', CARD],
  ['CardDetail', 'Send report', CARD, ['Card actions', 'Report a problem']],
  ['Recall', 'Tick the ones you knew', RECALL, ['Show key points']],
  ['RecallSummary', '2 of 3 recalled', { recalls: [RECALL_RESULT] }],
  ['OwnCards', 'Village school', {}],
  ['OwnCardEditor', 'Counseling', {}, ['Subject']],
  ['CardImport', 'County school', {}, [PASTE_STEP, 'Preview']],
  ['WeakCards', 'Quiz 1 weak card'],
  ['Stats', 'Golden hours'],
  ['Report', 'Your week as a PDF to keep, print or share.'],
  ['StudyPlan', 'A plan for every day'],
  ['Groups', 'Keep pace with friends'],
  ['Settings', 'Set to 7:30 AM', undefined, ['Morning theory']],
  ['Profile', 'Choose a nickname', undefined, ['Owl27']],
  ['ExamDate', '80 days from today'],
  ['PreferredSubjects', 'Counseling'],
  ['DataExport', '1 note'],
  ['SignIn', 'Offline Signing in needs a connection.'],
  ['EmailCode', EMAIL, { email: EMAIL, origin: 'app' }],
  ['Privacy', 'Your study data'],
  ['Terms', 'A study aid'],
  ['ContentProvenance', 'Mistakes are possible'],
  ['Licenses', 'Pretendard'],
];

export const SUBSCRIBER_CASES = [
  ['Report', 'Owl27’s week'],
  ['StudyPlan', 'Exam on Fri, May 21'],
  ['Groups', 'Early Risers'],
  ['Groups', 'Join group', undefined, ['Join with a code']],
  ['GroupRanking', 'DeskLamp', getGroupParams],
  ['GroupSettings', 'Remove DeskLamp?', getGroupParams, ['DeskLamp']],
  ['Subscription', /^Active until/],
  ['Paywall', /^Subscribe · /, { reason: 'extension' }],
  ['Settings', 'Membership in 1 group', undefined, ['Delete account']],
];
