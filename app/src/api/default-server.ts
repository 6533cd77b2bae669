import Constants from 'expo-constants';

const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

/** The address set at build time or, in development, the computer that serves the app. */
export const defaultServer =
  process.env.EXPO_PUBLIC_SERVER ?? (developmentHost ? `http://${developmentHost}:4700` : '');
