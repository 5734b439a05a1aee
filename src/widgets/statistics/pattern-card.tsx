import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_RATING } from '@entities/entry/entry';
import { describePattern } from '@entities/statistics/labels';
import type { PatternGroup, Patterns } from '@entities/statistics/patterns';
import { MISSING_VALUE } from '@shared/i18n/formatters';
import { useLocalization } from '@shared/i18n/localization-provider';
import { getRatingColors } from '@shared/theme/colors';
import { Caption } from '@shared/ui/caption';
import { Card } from '@shared/ui/card';
import { Heading } from '@shared/ui/heading';
import { Text } from '@shared/ui/text';

const MAX_BAR_HEIGHT = 150;
// What fits in one row of labels on a screen 320 wide.
const ROW_CHARACTER_COUNT = 36;

interface GroupNames {
    readonly short: string;
    readonly spoken: string;
}

function PatternBar({
    group: { key, average, entryCount, hasFewEntries },
    name,
}: {
    group: PatternGroup;
    name: string;
}): ReactNode {
    const { t, formatAverage } = useLocalization();
    const label =
        average === null
            ? t('spoken.empty', { name })
            : t('spoken.average', { name, average: formatAverage(average), count: entryCount });
    return (
        <View
            accessible
            role="img"
            aria-label={label}
            testID={`pattern-${key}`}
            className="flex-1 items-center justify-end gap-1 px-1"
        >
            <Text variant={average === null ? 'muted' : 'ink'} size="sm" weight="bold" isCompact>
                {average === null ? MISSING_VALUE : formatAverage(average)}
            </Text>
            {average === null ? (
                <View className="h-1 w-full max-w-12 rounded-full bg-well" />
            ) : (
                <View
                    className="w-full max-w-12 rounded-md bg-faint"
                    style={[
                        { height: (average / MAX_RATING) * MAX_BAR_HEIGHT },
                        !hasFewEntries && { backgroundColor: getRatingColors(average).fill },
                    ]}
                />
            )}
        </View>
    );
}

interface PatternBarLabelProps {
    group: PatternGroup;
    name: string;
    nameSize: 'xs' | 'sm';
}

function PatternBarLabel({ group, name, nameSize }: PatternBarLabelProps): ReactNode {
    const { t, formatInteger } = useLocalization();
    return (
        <View className="flex-1">
            <Text size={nameSize} align="center" numberOfLines={1} adjustsFontSizeToFit isCompact>
                {name}
            </Text>
            <Caption size="xs" align="center" isCompact>{`${formatInteger(group.entryCount)}×`}</Caption>
            {group.hasFewEntries && (
                <Caption size="xs" align="center" isCompact>
                    {t('patterns.fewEntries')}
                </Caption>
            )}
        </View>
    );
}

interface PatternCardProps {
    title: string;
    pattern: Patterns['weekdays' | 'timeBands'];
    /** One per group of `pattern`. */
    groupNames: readonly GroupNames[];
}

export function PatternCard({ title, pattern, groupNames }: PatternCardProps): ReactNode {
    const localization = useLocalization();
    const hasLongNames = groupNames.some(({ short }) => short.length > ROW_CHARACTER_COUNT / groupNames.length);
    const fallbackKey = pattern.isComparable ? 'patterns.noDifference' : 'statistics.notEnough';
    const sentences = describePattern(pattern, localization);
    return (
        <Card>
            <View>
                <Heading>{title}</Heading>
                <Caption>{sentences.length > 0 ? sentences.join(' ') : localization.t(fallbackKey)}</Caption>
            </View>
            <View className="-mx-2 gap-1">
                <View className="flex-row">
                    {pattern.groups.map((group, index) => (
                        <PatternBar key={group.key} group={group} name={groupNames[index].spoken} />
                    ))}
                </View>
                <View aria-hidden className="flex-row">
                    {pattern.groups.map((group, index) => (
                        <PatternBarLabel
                            key={group.key}
                            group={group}
                            name={groupNames[index].short}
                            nameSize={hasLongNames ? 'xs' : 'sm'}
                        />
                    ))}
                </View>
            </View>
        </Card>
    );
}
