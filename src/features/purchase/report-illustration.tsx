import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { listIntegers } from '@shared/lib/collections';
import { getRatingColors } from '@shared/theme/colors';
import { useTheme } from '@shared/theme/theme-provider';
import { Text } from '@shared/ui/text';

const ILLUSTRATED_RATINGS = [4, 3, 5, 4, 2, 4, 5, 6, 4, 6, 7, 5, 7, 6, 8, 7, 9, 8];

/** A decorative sketch of the report's first page. It shows no numbers, so it cannot be taken for the user's data. */
export function ReportIllustration(): ReactNode {
    const { t } = useTranslation();
    const { palette } = useTheme();
    return (
        <View aria-hidden className="items-center rounded-card bg-well pt-5">
            <View className="rounded-t-md bg-page px-4 pt-3">
                <Text size="sm" weight="bold" isCompact>
                    {t('report.heading')}
                </Text>
                <Svg width={210} height={124} fill="none" strokeLinecap="round">
                    <Path d="M0 5H210" stroke={palette.ink} />
                    <Path d="M2 14H200M2 22H140" stroke={palette.line} strokeWidth={3} />
                    {listIntegers(6).map(index => (
                        <Rect key={index} x={index * 35.5} y={31} width={32} height={18} rx={4} fill={palette.card} />
                    ))}
                    <Path d="M0 58H210M0 77H210M0 96H210M0 115H210" stroke={palette.line} strokeWidth={0.7} />
                    <Path d="M4 97C40 101 60 98 90 89S160 80 208 70" stroke={palette.ink} strokeWidth={2} />
                    {ILLUSTRATED_RATINGS.map((rating, index) => (
                        <Circle
                            key={index}
                            cx={4 + index * 11.9}
                            cy={121 - rating * 6.3}
                            r={3}
                            fill={getRatingColors(rating).fill}
                        />
                    ))}
                </Svg>
            </View>
        </View>
    );
}
