import { GroupRankingScreen } from '../screens/groups/GroupRankingScreen';
import { GroupSettingsScreen } from '../screens/groups/GroupSettingsScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';

export const GROUP_TABS = { Groups: GroupsScreen };

export const GROUP_SCREENS = {
  GroupRanking: GroupRankingScreen,
  GroupSettings: GroupSettingsScreen,
};
