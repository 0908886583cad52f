import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listCardLogs } from '../../src/database/reviewLogRepository';
import { createCatalogSeed, createTheory } from '../support/catalog';
import {
  expectCheckedOptions,
  findButton,
  performStep,
  performSteps,
  submitField,
} from '../support/hostTree';
import { createTrialLearner, SAMPLE_CATALOG } from '../support/learners';
import { renderApp } from '../support/renderApp';
import { renderRoute } from '../support/renderRoute';

function createBlankOnlySeed() {
  const theories = ['first', 'second'].map(id => createTheory(id, 'psychology', null));
  return createCatalogSeed(
    theories.map(theory => ({
      ...theory,
      cards: theory.cards.filter(card => card.type === 'blank'),
    })),
  );
}

/** Repeats the press until the guard against double taps lets it through. */
async function pressUntilVisible(buttonName, expectedText) {
  const button = await screen.findByRole('button', { name: buttonName });
  await waitFor(() => {
    fireEvent.press(button);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
}

async function startReview(options) {
  const services = await renderApp(options);
  fireEvent.press(await screen.findByRole('button', { name: 'Start review' }));
  await screen.findByText('New card');
  return services;
}

describe('review', () => {
  it('stores the grade of a revealed card', async () => {
    const { database } = await startReview();

    await pressUntilVisible('Show answer', 'piaget flash answer en');
    await pressUntilVisible('Perfect, 1 day', 'tyler flash prompt en');

    expect(await listCardLogs(database, ['piaget-flash'])).toMatchObject([{ grade: 3 }]);
  });
});

describe('edge case: korean keyboard', () => {
  async function submitWhileComposing() {
    await startReview({ catalogSeed: createBlankOnlySeed() });
    const field = screen.getByLabelText('The missing term');
    await waitFor(() => {
      fireEvent.changeText(field, '비ㄱ');
      fireEvent(field, 'submitEditing', { nativeEvent: { text: '비계' } });
      expect(screen.getByText('How well did you know it?')).toBeOnTheScreen();
    });
  }

  it('checks the whole word when the last syllable is still composing', async () => {
    await submitWhileComposing();

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  it('starts the next card with an empty field', async () => {
    await submitWhileComposing();

    await pressUntilVisible('Perfect, 1 day', '2 / 2');

    expect(screen.getByLabelText('The missing term')).toHaveDisplayValue('');
  });
});

describe('a challenge', () => {
  async function startChallenge(mode) {
    const learner = await createTrialLearner();
    const setup = { mode, difficulty: 1, subjectIds: ['psychology'] };
    await renderRoute(learner, 'Challenge', { setup });
    return learner;
  }

  async function leaveAppWhileTyping() {
    const { clock, lifecycle } = await startChallenge('blank');
    await performStep({ label: 'The missing term', text: 'scaff' });
    clock.advanceTime(10_000);
    await act(async () => lifecycle.reenterForeground());
    clock.advanceTime(300_000);
  }

  async function closeAfterCorrectAnswer() {
    const learner = await startChallenge('mcq');
    await performSteps('South', 'Next question', 'Close');
    return learner;
  }

  it('hides its question after the app was in the background', async () => {
    await leaveAppWhileTyping();

    expect(screen.queryByLabelText('The missing term')).toBeNull();
  });

  it('does not count the time in the background', async () => {
    await leaveAppWhileTyping();

    await performStep('Resume');

    expect(await screen.findByLabelText('50 seconds left')).toHaveProp('role', 'timer');
  });

  it('resumes with the typed text', async () => {
    await leaveAppWhileTyping();

    await performStep('Resume');

    expect(screen.getByLabelText('The missing term')).toHaveDisplayValue('scaff');
  });

  it('accepts an answer after resuming', async () => {
    await leaveAppWhileTyping();
    await performStep('Resume');

    await submitField('The missing term', 'scaffolding');

    expect(await screen.findByText('Correct')).toBeVisible();
  });

  it('pauses while it asks whether to end', async () => {
    const { clock } = await closeAfterCorrectAnswer();

    clock.advanceTime(90_000);
    await performStep('Keep going');
    clock.advanceTime(1000);

    expect(await screen.findByLabelText('59 seconds left')).toHaveProp('role', 'timer');
  });

  it('shows the score when it is ended early', async () => {
    await closeAfterCorrectAnswer();

    await performStep('End challenge');

    expect(await screen.findByRole('heading', { name: '1 of 1 correct' })).toBeVisible();
  });
});

describe('the challenge setup', () => {
  it('requires a subject', async () => {
    await renderRoute(await createTrialLearner(), 'ChallengeSetup');

    await performStep('Clear all');

    expect(await findButton('Start 60 seconds')).toBeDisabled();
  });

  it('remembers the choices of the last run', async () => {
    await renderRoute(await createTrialLearner({ catalogSeed: SAMPLE_CATALOG }), 'Home');
    await performSteps(/^Lunch challenge/, 'Clear all', 'Curriculum', '3 · Hard', 'Comparison');
    await performStep('Start 60 seconds');
    await screen.findByText(/^Question 1/);
    await performSteps('Close', 'End challenge');

    await performStep(/^Lunch challenge/);

    expectCheckedOptions('checkbox', ['Curriculum']);
    expectCheckedOptions('radio', ['3 · Hard', 'Comparison']);
  });
});
