export const CHALLENGE_SCREENS = {};
