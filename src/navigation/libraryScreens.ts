export const LIBRARY_TABS = {};

export const LIBRARY_SCREENS = {};
