import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppearanceProvider } from '../../src/components/AppearanceProvider';
import { LoadingPlaceholder } from '../../src/components/LoadingPlaceholder';
import { setCardFlag } from '../../src/services/cardAnnotations';
import { completeOnboarding } from '../../src/services/onboarding';
import { createAccountDevices, syncInOrder } from '../support/devices';
import { performStep } from '../support/hostTree';
import { renderRoute } from '../support/renderRoute';
import { createTestServices } from '../support/services';

const Stack = createNativeStackNavigator();

afterEach(() => jest.useRealTimers());

test('a review skips its prefetched card once a sync has suspended it', async () => {
  const [phone, tablet] = await createAccountDevices(2);
  await completeOnboarding(phone);
  await setCardFlag(tablet, { cardId: 'piaget-mcq', kind: 'suspension', isSet: true });
  const cardIds = ['piaget-flash', 'piaget-mcq', 'tyler-flash'];
  await renderRoute(phone, 'Review', { mode: 'review', cardIds });
  await performStep('Show answer');
  await screen.findByText('piaget mcq prompt en', { includeHiddenElements: true });

  await act(() => syncInOrder(tablet, phone));
  await performStep('Unsure');

  expect(await screen.findByText('tyler flash prompt en')).toBeVisible();
});

test('only the focused screen animates its loading placeholder', async () => {
  const services = await createTestServices();
  jest.useFakeTimers();
  await renderAsync(
    <AppearanceProvider platform={services} theme="light" language="en">
      <NavigationContainer initialState={{ routes: [{ name: 'Loading' }, { name: 'Loading' }] }}>
        <Stack.Navigator>
          <Stack.Screen name="Loading" component={LoadingPlaceholder} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppearanceProvider>,
  );

  await act(() => jest.advanceTimersByTimeAsync(150));

  expect(screen.getAllByRole('progressbar', { includeHiddenElements: true })).toHaveLength(1);
});
