import { SharedLimitFormScreen } from 'features/sharedLimits/SharedLimitFormScreen';
import { SharedLimitsScreen } from 'features/sharedLimits/SharedLimitsScreen';

export const SHARED_LIMIT_SCREENS = { SharedLimits: SharedLimitsScreen, SharedLimitForm: SharedLimitFormScreen };
