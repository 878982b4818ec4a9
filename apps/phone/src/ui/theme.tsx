import { colorsByScheme, type Colors } from '@remote-mac/theme';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

export type ColorName = keyof Colors;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const IsDarkForcedContext = createContext(false);

export function useScheme(): 'light' | 'dark' {
  const systemScheme = useColorScheme();
  return use(IsDarkForcedContext) || systemScheme === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return colorsByScheme[useScheme()];
}

/** Makes a screen dark whatever the system setting is. */
export function DarkScheme({ children }: PropsWithChildren) {
  return (
    <IsDarkForcedContext value={true}>
      <StatusBar style="light" />
      {children}
    </IsDarkForcedContext>
  );
}
