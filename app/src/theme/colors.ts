import { createContext, useContext } from 'react';
import palette from './palette.json';

const themes = {
  light: { ...palette.light, ...palette.fixed },
  dark: { ...palette.dark, ...palette.fixed },
};

export type Colors = typeof themes.light;
export type Accent = 'green' | 'yellow' | 'red' | 'blue' | 'violet' | 'sand';
export type Tone = 'ink' | 'quiet' | 'link' | 'alarm' | 'paper' | 'onAccent';

/** `ThemeRoot` follows the system for all, since every icon and bar asks. */
export const SchemeContext = createContext<keyof typeof themes>('light');

export const useScheme = () => useContext(SchemeContext);

/** For what a class name cannot reach: SVG, icons and native controls. */
export const useColors = (): Colors => themes[useScheme()];
