import { ExamDateStepScreen } from '../screens/onboarding/ExamDateStepScreen';
import { SubjectsStepScreen } from '../screens/onboarding/SubjectsStepScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';

export const ONBOARDING_SCREENS = {
  Welcome: WelcomeScreen,
  ExamDateStep: ExamDateStepScreen,
  SubjectsStep: SubjectsStepScreen,
};

export const ACCOUNT_SCREENS = {};
