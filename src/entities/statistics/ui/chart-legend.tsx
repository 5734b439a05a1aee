import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '@shared/ui/caption';

interface ChartLegendProps {
    lineKind: 'movingAverage' | 'monthlyAverage';
    hasRangeBars: boolean;
}

function LegendItem({ label, symbolClassName }: { label: string; symbolClassName: string }): ReactNode {
    return (
        <View className="max-w-full flex-row items-center gap-1.5">
            <View className={symbolClassName} />
            <Caption size="xs" className="shrink">
                {label}
            </Caption>
        </View>
    );
}

export function ChartLegend({ lineKind, hasRangeBars }: ChartLegendProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="flex-row flex-wrap justify-center gap-x-3">
            <LegendItem label={t('chart.dailyAverage')} symbolClassName="h-2 w-2 rounded-full border border-muted" />
            <LegendItem label={t(`chart.line.${lineKind}`)} symbolClassName="h-0.5 w-3 rounded-full bg-ink" />
            {hasRangeBars && (
                <LegendItem label={t('chart.dayRange')} symbolClassName="h-3 w-1 rounded-full bg-faint opacity-50" />
            )}
        </View>
    );
}
