import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { createContext, useMemo, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from "react-native-paper";

import {
  getColorVariableName,
  PALETTES,
  type ColorScheme,
  type Palette,
} from "@/lib/theme/palettes";
import type { ThemePreference } from "@/types/entities";

import { useRequiredContext } from "./useRequiredContext";

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

const ThemeContext = createContext<Theme | undefined>(undefined);

function createPaperTheme({ colorScheme, colors }: Theme) {
  const baseTheme = colorScheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      error: colors.danger,
      background: colors.inputBackground,
      surface: colors.background,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
    },
  };
}

function createColorVariables({ colors }: Theme) {
  const entries = Object.entries(colors).map(
    ([token, color]) => [getColorVariableName(token), color] as const,
  );
  return vars(Object.fromEntries(entries));
}

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const colorScheme = preference === "system" ? systemScheme : preference;
  const theme = useMemo(() => ({ colorScheme, colors: PALETTES[colorScheme] }), [colorScheme]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const colorVariables = useMemo(() => createColorVariables(theme), [theme]);
  const barContentStyle = colorScheme === "dark" ? "light" : "dark";

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <StatusBar style={barContentStyle} />
        <NavigationBar style={barContentStyle} />
        <View className="flex-1 bg-background" style={colorVariables}>
          {children}
        </View>
      </PaperThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, "ThemeProvider");
}
