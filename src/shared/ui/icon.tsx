import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../i18n/localization-provider';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';

interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorToken;
    /** Mirrors the icon in a right-to-left layout. */
    isDirectional?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'ink', isDirectional = false }: IconProps): ReactNode {
    const { palette } = useTheme();
    const { isRightToLeft } = useLocalization();
    return (
        <View aria-hidden style={{ transform: [{ scaleX: isDirectional && isRightToLeft ? -1 : 1 }] }}>
            <Glyph size={size} color={palette[color]} strokeWidth={1.75} />
        </View>
    );
}
