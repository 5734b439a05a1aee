import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { BRAND_ACCENT } from '../theme/colors';
import { LOGO } from '../theme/logo';
import { useTheme } from '../theme/theme-provider';

export function AppLogo({ size }: { size: number }): ReactNode {
    const { palette } = useTheme();
    return (
        <View aria-hidden className="self-center bg-card" style={{ borderRadius: size / 4 }}>
            <Svg width={size} height={size} viewBox={LOGO.viewBox} fill="none">
                <Path
                    d={LOGO.path}
                    stroke={palette.ink}
                    strokeWidth={LOGO.strokeWidth}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                <Circle {...LOGO.dot} fill={BRAND_ACCENT} />
            </Svg>
        </View>
    );
}
