import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { SubscriptionScreen } from '../screens/premium/SubscriptionScreen';

export const PREMIUM_SCREENS = {
  Paywall: { screen: PaywallScreen, options: { animation: 'slide_from_bottom' } },
  Subscription: SubscriptionScreen,
} as const;
