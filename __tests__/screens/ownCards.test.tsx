import { fireEventAsync, screen } from '@testing-library/react-native';
import { createOwnCards } from '../../src/services/ownCards';
import { findButton, performStep, performSteps } from '../support/hostTree';
import { createTrialLearner } from '../support/learners';
import { renderRoute } from '../support/renderRoute';

describe('own cards', () => {
  const STORED_CARDS = [
    { subjectId: 'history', front: 'Seowon', back: 'Academy' },
    { subjectId: 'history', front: 'Hyanggyo', back: 'School' },
  ];

  const writeCard = (front, back) =>
    performSteps({ label: 'Front', text: front }, { label: 'Back', text: back });
  // The editor also has a field with this label.
  const pressBackButton = async () => fireEventAsync.press(await findButton('Back'));

  async function openOwnCards(cards = []) {
    const learner = await createTrialLearner();
    for (const card of cards) {
      await createOwnCards(learner, [card]);
      learner.clock.advanceTime(1000);
    }
    await renderRoute(learner, 'OwnCards', {});
    return learner;
  }

  async function editNewestCard() {
    await openOwnCards(STORED_CARDS);
    const [editButton] = await screen.findAllByLabelText(/^Edit card/);
    await fireEventAsync.press(editButton);
    await screen.findByLabelText('Front');
  }

  async function saveAndAddAnother() {
    await openOwnCards();
    await performStep('New card');
    await writeCard('Seowon', 'Academy');
    await performStep('Save and add another');
  }

  async function failToSaveCard() {
    const { sqlConnection } = await openOwnCards();
    await performStep('New card');
    await writeCard('Seodang', 'Village school');
    sqlConnection.failStatements('INTO card_texts');
    await performStep('Save');
  }

  test('"Save and add another" empties the form', async () => {
    await saveAndAddAnother();

    expect(screen.getByLabelText('Front')).toHaveDisplayValue('');
  });

  test('the list counts cards that were added in a row', async () => {
    await saveAndAddAnother();

    await writeCard('Hyanggyo', 'School');
    await performStep('Save');

    expect(await screen.findByText('2 cards')).toBeVisible();
  });

  test('the list shows an edit', async () => {
    await editNewestCard();

    await performSteps({ label: 'Back', text: 'Provincial school' }, 'Save');

    expect(await findButton('Provincial school')).toHaveTextContent(/Hyanggyo/);
  });

  test('a deleted card leaves the list', async () => {
    await editNewestCard();

    await performSteps('Delete card', 'Delete');

    expect(await screen.findByText('1 card')).toBeVisible();
    expect(screen.queryByText(/Hyanggyo/)).toBeNull();
  });

  test('a failed save is reported', async () => {
    await failToSaveCard();

    expect(await screen.findByText(/^That didn’t go through/)).toBeVisible();
  });

  test('"Keep editing" keeps the text of a failed save', async () => {
    await failToSaveCard();

    await pressBackButton();
    await performStep('Keep editing');

    expect(screen.getByLabelText('Front')).toHaveDisplayValue('Seodang');
  });

  test('text that was kept can still be discarded', async () => {
    await failToSaveCard();
    await pressBackButton();
    await performStep('Keep editing');

    await pressBackButton();
    await performStep('Discard');

    expect(await screen.findByText('Add your first card')).toBeVisible();
  });

  test('the preview of an Anki export marks the lines that it skips', async () => {
    const text =
      '#separator:tab\n#html:true\n<b>Seowon</b>\tAcademy\n향교\t관학\nSeodang\t\n향교\t관학';
    await renderRoute(await createTrialLearner(), 'CardImport', {});

    await performSteps({ label: /^Cards, one on each line/, text }, 'Preview');

    const lineLabels = (await screen.findAllByText(/^Line \d$/)).map(({ props }) => props.children);
    expect(lineLabels).toEqual(['Line 5', 'Line 3', 'Line 4', 'Line 6']);
    expect(screen.getByText(/^The back is empty/)).toBeVisible();
    expect(screen.getByText('Duplicate, skipped')).toBeVisible();
  });
});
