import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { StudyPlanScreen } from '../screens/premium/StudyPlanScreen';
import { SubscriptionScreen } from '../screens/premium/SubscriptionScreen';

export const PREMIUM_SCREENS = {
  Paywall: { screen: PaywallScreen, options: { animation: 'slide_from_bottom' } },
  StudyPlan: StudyPlanScreen,
  Subscription: SubscriptionScreen,
} as const;
