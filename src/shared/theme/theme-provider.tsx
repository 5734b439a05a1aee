import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { createRequiredContext } from '../lib/required-context';
import { PALETTES, type ColorScheme, type Palette } from './colors';

interface Theme {
    readonly colorScheme: ColorScheme;
    readonly palette: Palette;
    readonly cssVariables: ReturnType<typeof vars>;
}

function createTheme(colorScheme: ColorScheme): Theme {
    const palette = PALETTES[colorScheme];
    const variables = Object.entries(palette).map(([token, color]) => [`--${token}`, color]);
    return { colorScheme, palette, cssVariables: vars(Object.fromEntries(variables)) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeProvider');
export { useTheme };

interface ThemeProviderProps extends PropsWithChildren {
    appearance: ColorScheme | 'system';
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
    return (
        <ThemeContext value={theme}>
            <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
            <View className="flex-1 bg-page" style={theme.cssVariables}>
                {children}
            </View>
        </ThemeContext>
    );
}
