import { timeoutManager } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { App } from '../../App';
import { completeOnboarding } from '../../src/services/onboarding';
import { createTestServices } from './services';

configure({ asyncUtilTimeout: 20_000 });

// React Query's five-minute cache timers would otherwise keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

export const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app on the storage of `device`, with React Native's own components. */
export function launchApp(device) {
  render(<App services={device} initialMetrics={PHONE_METRICS} />);
}

/** Launches a new onboarded device at Home, and returns its services. */
export async function renderApp(options = {}) {
  const services = await createTestServices(options);
  await completeOnboarding(services);
  launchApp(services);
  return services;
}
