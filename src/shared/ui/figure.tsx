import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from './caption';
import { Text } from './text';

interface FigureProps {
    label: string;
    value: string;
    detail?: string;
    /** Set on the value alone. */
    testID?: string;
}

export function Figure({ label, value, detail, testID }: FigureProps): ReactNode {
    return (
        <View accessible className="max-w-full">
            <Caption align="center">{label}</Caption>
            <Text testID={testID} size="xl" weight="bold" align="center">
                {value}
            </Text>
            {detail !== undefined && <Caption align="center">{detail}</Caption>}
        </View>
    );
}

/** Wraps when the figures do not fit. Nest rows to keep figures together in pairs. */
export function FigureRow({ children }: PropsWithChildren): ReactNode {
    return <View className="max-w-full grow flex-row flex-wrap justify-around gap-x-2 gap-y-3">{children}</View>;
}
