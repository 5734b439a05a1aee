import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { FadeInView } from './fade-in-view';

export function Card({ className, ...viewProps }: ViewProps): ReactNode {
    return (
        <FadeInView>
            <View className={twMerge('gap-3 rounded-card bg-card p-4', className)} {...viewProps} />
        </FadeInView>
    );
}
