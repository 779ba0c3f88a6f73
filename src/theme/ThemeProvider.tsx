import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './themes';

type ThemePreference = 'system' | 'light' | 'dark';

interface Props {
  preference: ThemePreference;
  children: ReactNode;
}

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ preference, children }: Props): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
