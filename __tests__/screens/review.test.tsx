import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listCardLogs } from '../../src/database/reviewLogRepository';
import { createCatalogSeed, createTheory } from '../support/catalog';
import { renderApp } from '../support/renderApp';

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
