import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from '@shared/theme/theme-provider';
import type { ChartGeometry } from '../chart-geometry';

const DRAG_ACTIVATION_DISTANCE = 6;
const SCROLL_ACTIVATION_DISTANCE = 12;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartPlotProps {
    geometry: ChartGeometry;
    width: number;
    height: number;
    dayCount: number;
    selectedIndex: number | null;
    spokenValue: string;
    onSelect: (dayIndex: number | null) => void;
}

/** Selects a day by tap, by drag or with a screen reader's adjust gesture. */
export function ChartPlot({
    geometry,
    width,
    height,
    dayCount,
    selectedIndex,
    spokenValue,
    onSelect,
}: ChartPlotProps): ReactNode {
    const { t } = useTranslation();
    const { palette } = useTheme();
    const currentIndex = selectedIndex ?? dayCount - 1;

    const tapGesture = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(SCROLL_ACTIVATION_DISTANCE)
        .onStart(({ x }) => onSelect(geometry.getDayIndex(x) === selectedIndex ? null : geometry.getDayIndex(x)));
    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
        .onUpdate(({ x }) => onSelect(geometry.getDayIndex(x)));

    function adjustSelection({ nativeEvent }: AccessibilityActionEvent): void {
        const nextIndex = currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
        if (nextIndex >= 0 && nextIndex < dayCount) onSelect(nextIndex);
    }

    return (
        <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
            <View
                accessible
                collapsable={false}
                // role="slider" does not set the adjustable trait on iOS.
                accessibilityRole="adjustable"
                aria-label={t('chart.title')}
                aria-valuemin={0}
                aria-valuemax={dayCount - 1}
                aria-valuenow={currentIndex}
                aria-valuetext={spokenValue}
                accessibilityActions={ADJUST_ACTIONS}
                onAccessibilityAction={adjustSelection}
            >
                <Svg width={width} height={height} fill="none" strokeLinecap="round" strokeLinejoin="round">
                    {selectedIndex !== null && (
                        <Path
                            d={`M${geometry.getX(selectedIndex)} 0V${height}`}
                            stroke={palette.ink}
                            strokeDasharray="2 3"
                        />
                    )}
                    {geometry.strokes.map(stroke => (
                        <Path
                            key={stroke.id}
                            d={stroke.path}
                            stroke={stroke.color}
                            strokeWidth={stroke.width}
                            strokeOpacity={stroke.opacity}
                        />
                    ))}
                </Svg>
            </View>
        </GestureDetector>
    );
}
