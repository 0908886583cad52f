export const STATS_TABS = {};

export const STATS_SCREENS = {};
