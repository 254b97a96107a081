import { VoiceAndWatchScreen } from 'features/voice/VoiceAndWatchScreen';

export const VOICE_SCREENS = { VoiceAndWatch: VoiceAndWatchScreen };
