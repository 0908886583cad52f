import { screen } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit/array';
import theories from '../../src/assets/catalog/seed.json';
import { completeOnboarding } from '../../src/services/onboarding';
import { generateStudyPlan } from '../../src/services/studyPlan';
import { createCatalogSeed } from '../support/catalog';
import { expectCheckedOptions, findButton, performStep, performSteps } from '../support/hostTree';
import { createTrialLearner } from '../support/learners';
import { createPremiumLearner } from '../support/premium';
import { renderRoute } from '../support/renderRoute';
import { gradeCard } from '../support/services';

// Piaget, Vygotsky and the theory after them.
const THEORIES = sortBy(
  theories.filter(theory => theory.subjectId === 'psychology'),
  ['sortIndex'],
).slice(0, 3);

async function openPsychology() {
  const learner = await createTrialLearner({ catalogSeed: createCatalogSeed(THEORIES) });
  await renderRoute(learner, 'Subject', { subjectId: 'psychology' });
}

describe('a subject', () => {
  it('opens a theory with its mastery', async () => {
    await openPsychology();

    await performSteps(/^Piaget's cognitive development/, 'Open theory and all 8 cards');

    expect(await screen.findByText('Practice 8 cards')).toBeVisible();
    expect(screen.getByText(/0 of 8 cards mastered/)).toBeVisible();
  });

  it('filters its due cards', async () => {
    const learner = await createTrialLearner({ catalogSeed: createCatalogSeed(THEORIES) });
    for (const card of THEORIES[0].cards) {
      await gradeCard(learner, card.id, 'knewIt');
    }
    learner.clock.setTime('2027-03-03T09:00:00+09:00');
    await renderRoute(learner, 'Subject', { subjectId: 'psychology' });

    await performSteps('Search and filter this subject', 'Due');

    expect(await screen.findByText('8 cards')).toBeVisible();
  });
});

describe('key-point recall', () => {
  const revealKeyPoints = () =>
    performSteps(
      { label: /^Your key points/, text: 'assimilation\nformal operations, scaffolding' },
      'Show key points',
    );

  async function saveThreeKeyPoints() {
    await revealKeyPoints();
    await performSteps(/^Equilibration/, 'Save and continue');
  }

  async function finishRun() {
    await saveThreeKeyPoints();
    await screen.findByText('2 / 3');
    await performSteps('Close', 'Done');
  }

  beforeEach(async () => {
    await openPsychology();
    await performStep(/^Key-point recall/);
  });

  it('gives the number of key points', async () => {
    expect(await screen.findByText(/^This theory has 5 key points/)).toBeVisible();
  });

  it('ticks the typed key points', async () => {
    await revealKeyPoints();

    expectCheckedOptions('checkbox', [/^Assimilation/, /^Formal operations/]);
  });

  it('continues with the next theory after a save', async () => {
    await saveThreeKeyPoints();

    expect(await screen.findByText('2 / 3')).toBeVisible();
  });

  it('shows the saved result in the subject', async () => {
    await finishRun();

    expect(await findButton(/Recall 3\/5/)).toHaveTextContent(/^Piaget's cognitive development/);
  });

  it('starts the next run with another theory', async () => {
    await finishRun();
    await screen.findByText(/Recall 3\/5/);

    await performStep(/^Key-point recall/);

    expect(
      await screen.findByRole('heading', { name: "Vygotsky's sociocultural theory" }),
    ).toBeVisible();
  });
});

describe('the study plan', () => {
  async function completeHistoryTarget() {
    const device = await createPremiumLearner({ examDate: '2027-11-27' });
    await completeOnboarding(device);
    await generateStudyPlan(device);
    await renderRoute(device, 'Home');
    await performSteps(/^Study plan/, 'History');
    await screen.findByText('1 / 1');
    await performSteps('Show answer', /^Knew it, /, 'Done');
  }

  it('is created once the missing exam date is set', async () => {
    const device = await createPremiumLearner({});
    await completeOnboarding(device);
    await renderRoute(device, 'StudyPlan');

    await performSteps('Set exam date', /^Use Nov 27/, 'Save', 'Create my plan');

    expect(await findButton('History')).toHaveTextContent(/0 \/ 1$/);
  });

  it('completes a target with the review that it starts', async () => {
    await completeHistoryTarget();

    expect(await screen.findByLabelText('1 of 1 done')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'History' })).toBeNull();
  });

  it('shows its progress on Home', async () => {
    await completeHistoryTarget();

    await performStep('Back');

    expect(await screen.findByText(/^Today’s plan: 1 of /)).toBeVisible();
  });
});
