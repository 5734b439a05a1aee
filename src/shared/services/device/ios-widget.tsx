import { Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
    containerBackground,
    font,
    foregroundStyle,
    frame,
    minimumScaleFactor,
    widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { ColorScheme, Palette } from '../../theme/colors';
import type { WidgetFrame } from '../types';

export interface IosWidgetProps extends WidgetFrame {
    readonly url: string;
    readonly palettes: Readonly<Record<ColorScheme, Palette>>;
}

/** Babel turns this function into a string that runs in the widget extension, so it cannot use module scope values. */
export function IosWidget(props: Partial<IosWidgetProps>, environment: WidgetEnvironment): JSX.Element {
    'widget';
    // WidgetKit renders its placeholder without props.
    if (!props.palettes || !props.url) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

    const palette = props.palettes[environment.colorScheme ?? 'light'];
    return (
        <VStack
            alignment="leading"
            spacing={4}
            modifiers={[
                frame({ maxWidth: Infinity, alignment: 'leading' }),
                containerBackground(palette.card, 'widget'),
                widgetURL(props.url),
            ]}
        >
            <Image
                systemName={props.isCheckedIn ? 'circle.fill' : 'plus.circle'}
                size={26}
                color={props.indicatorColor}
            />
            <Spacer />
            <Text
                modifiers={[
                    font({ size: 16, weight: 'semibold' }),
                    foregroundStyle(palette.ink),
                    minimumScaleFactor(0.7),
                ]}
            >
                {props.statusLabel}
            </Text>
            <Text modifiers={[font({ size: 12 }), foregroundStyle(palette.muted), minimumScaleFactor(0.7)]}>
                {props.dateLabel}
            </Text>
        </VStack>
    );
}
