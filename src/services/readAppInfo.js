import Constants from 'expo-constants';

/** Returns { version, sourceUrl } from the app config. sourceUrl is null while it is unset. */
export function readAppInfo() {
  const { version, extra } = Constants.expoConfig;
  return { version, sourceUrl: extra.sourceUrl || null };
}
