import { screen } from '@testing-library/react-native';
import { performStep } from '../support/hostTree';
import { renderApp } from '../support/renderApp';

async function renderWithPreloadedTabs() {
  await renderApp();
  await screen.findByText('No stats yet.', { includeHiddenElements: true });
}

test('a preloaded tab shows the answers given since it was loaded', async () => {
  await renderWithPreloadedTabs();

  for (const step of ['Start review', 'Show answer', 'Unsure', 'Close', 'Done', 'Stats']) {
    await performStep(step);
  }

  expect(await screen.findByText('Golden hours')).toBeVisible();
});
