export const VOICE_SCREENS = {};
