export const GROUP_TABS = {};

export const GROUP_SCREENS = {};
