import about from './about.json';
import account from './account.json';
import cardActions from './cardActions.json';
import cardDetail from './cardDetail.json';
import challenge from './challenge.json';
import common from './common.json';
import groups from './groups.json';
import home from './home.json';
import library from './library.json';
import onboarding from './onboarding.json';
import ownCards from './ownCards.json';
import paywall from './paywall.json';
import question from './question.json';
import recall from './recall.json';
import reminders from './reminders.json';
import report from './report.json';
import review from './review.json';
import settings from './settings.json';
import stats from './stats.json';
import studyPlan from './studyPlan.json';
import theory from './theory.json';
import weakCards from './weakCards.json';

export const en = {
  about,
  account,
  cardActions,
  cardDetail,
  challenge,
  common,
  groups,
  home,
  library,
  onboarding,
  ownCards,
  paywall,
  question,
  recall,
  reminders,
  report,
  review,
  settings,
  stats,
  studyPlan,
  theory,
  weakCards,
};
