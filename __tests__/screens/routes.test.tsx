import { screen } from '@testing-library/react-native';
import { difference, zipObject } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { MainTabs } from '../../src/navigation/MainTabs';
import { RootStack } from '../../src/navigation/RootStack';
import { createDevice, createEmail } from '../support/devices';
import {
  expectStringsInsideText,
  layOutCharts,
  performStep,
  performSteps,
} from '../support/hostTree';
import {
  createFreeLearner,
  createNewInstall,
  createSubscriber,
  createTrialLearner,
} from '../support/learners';
import { renderRoute } from '../support/renderRoute';
import { gradeCard } from '../support/services';
import {
  FREE_LEARNER_CASES,
  NEW_INSTALL_CASES,
  SUBSCRIBER_CASES,
  TRIAL_LEARNER_CASES,
} from './routeCases';

const LEARNERS = [
  { name: 'a new install', createLearner: createNewInstall, cases: NEW_INSTALL_CASES },
  { name: 'a learner on trial', createLearner: createTrialLearner, cases: TRIAL_LEARNER_CASES },
  // These cases change no data, so they share one learner.
  { name: 'a free learner', createLearner: once(createFreeLearner), cases: FREE_LEARNER_CASES },
  { name: 'a subscriber', createLearner: once(createSubscriber), cases: SUBSCRIBER_CASES },
];

afterEach(() => jest.clearAllMocks());

describe.each(LEARNERS)('for $name', ({ createLearner, cases }) => {
  it.each(cases.map(fields => zipObject(['route', 'expectedText', 'params', 'steps'], fields)))(
    '$route shows $expectedText',
    async ({ route, expectedText, params, steps = [] }) => {
      const learner = await createLearner();
      await renderRoute(learner, route, typeof params === 'function' ? params(learner) : params);

      await performSteps(...steps);

      expect(await screen.findByText(expectedText)).toBeVisible();
      await layOutCharts();
      expectStringsInsideText();
    },
  );
});

test('every route has a case', () => {
  const { Onboarding, Onboarded } = RootStack.config.groups;
  const routes = { ...Onboarding.screens, ...Onboarded.screens, ...MainTabs.config.screens };
  const testedNames = LEARNERS.flatMap(({ cases }) => cases.map(([title]) => title.split(' ')[0]));

  expect(difference(Object.keys(routes), ['MainTabs', ...testedNames])).toEqual([]);
});

test('requesting a code closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderRoute(await createDevice(), 'SignInStep', { origin: 'welcome' });
  await performStep({ label: 'Email address', text: createEmail() });

  await performStep('Send code');

  await screen.findByText('Check your email');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('a screen reader', () => {
  it('reads the selected point of a chart', async () => {
    const learner = await createTrialLearner();
    await gradeCard(learner, 'piaget-flash', 'knewIt');
    await renderRoute(learner, 'CardDetail', { cardId: 'piaget-flash' });
    await screen.findByText('Memory today');

    await layOutCharts();

    expect(screen.getByLabelText('Forgetting curve')).toHaveAccessibilityValue({
      text: 'Today · 100%',
    });
  });

  it('announces the question before a sheet discards typed text', async () => {
    await renderRoute(await createTrialLearner(), 'Profile');
    await performStep('Nickname');
    await performStep({ label: 'Nickname', text: 'Owl' });

    await performStep('Close');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Close without saving what you typed?',
    );
  });

  it('announces a grade that was not saved', async () => {
    const learner = await createTrialLearner();
    await renderRoute(learner, 'Review', { mode: 'review', cardIds: ['piaget-flash'] });
    await performStep('Show answer');
    learner.sqlConnection.failStatements('INTO review_logs');

    await performStep('Unsure');

    await screen.findByText('Try again');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'That wasn’t saved. Check your phone’s free storage.',
    );
  });
});
