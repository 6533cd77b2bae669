import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { SchemeContext } from './colors';
import palette from './palette.json';

const toVariables = (colors: Record<string, string>) =>
  vars(Object.fromEntries(Object.entries(colors).map(([role, color]) => [`--${role}`, color])));
const variables = { light: toVariables(palette.light), dark: toVariables(palette.dark) };

/** Gives class names their colours. A modal needs its own, being outside the page on the web. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={variables[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
