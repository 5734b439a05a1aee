import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { playTapHaptic } from './haptics';
import { Touchable, type TouchableProps } from './touchable';

const PRESSED_SCALE = 0.96;
const SPRING_CONFIG = { duration: 160, dampingRatio: 0.7 };

/** A Touchable with a haptic and a scale animation. */
export function SpringTouchable({ onPress, ...touchableProps }: TouchableProps): ReactNode {
    const scale = useSharedValue(1);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    function handlePress(): void {
        playTapHaptic();
        onPress();
    }

    return (
        <Animated.View style={scaleStyle}>
            <Touchable
                onPress={handlePress}
                onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
                onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
                {...touchableProps}
            />
        </Animated.View>
    );
}
