import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const styles = css.create({
    fadeIn: { animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }), animationDuration: 180 },
});

export function FadeInView({ children }: PropsWithChildren): ReactNode {
    return <Animated.View style={useReducedMotion() ? undefined : styles.fadeIn}>{children}</Animated.View>;
}
