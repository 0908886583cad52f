export const SETTINGS_TABS = {};

export const SETTINGS_SCREENS = {};
