export const SHARED_LIMIT_SCREENS = {};
