import { useColorScheme } from 'react-native';
import palette from './palette.json';

const themes = {
  light: { ...palette.light, ...palette.fixed },
  dark: { ...palette.dark, ...palette.fixed },
};

export type Colors = typeof themes.light;
export type Accent = 'green' | 'yellow' | 'red' | 'blue' | 'violet' | 'sand';
export type Tone = 'ink' | 'quiet' | 'link' | 'alarm' | 'paper' | 'onAccent';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** For what a class name cannot reach: SVG, icons and native controls. */
export const useColors = (): Colors => themes[useScheme()];
