import { PaywallScreen } from '../screens/premium/PaywallScreen';

export const PREMIUM_SCREENS = {
  Paywall: { screen: PaywallScreen, options: { animation: 'slide_from_bottom' } },
} as const;
