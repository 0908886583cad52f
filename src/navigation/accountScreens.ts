import { EmailCodeScreen } from '../screens/account/EmailCodeScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { ExamDateStepScreen } from '../screens/onboarding/ExamDateStepScreen';
import { SubjectsStepScreen } from '../screens/onboarding/SubjectsStepScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';

export const ONBOARDING_SCREENS = {
  Welcome: WelcomeScreen,
  ExamDateStep: ExamDateStepScreen,
  SubjectsStep: SubjectsStepScreen,
  SignInStep: SignInScreen,
  EmailCodeStep: EmailCodeScreen,
};

export const ACCOUNT_SCREENS = { SignIn: SignInScreen, EmailCode: EmailCodeScreen };
