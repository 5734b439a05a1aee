import type { ComponentProps, ReactNode } from 'react';
import { Caption } from '@shared/ui/caption';
import { ChoiceGroup } from '@shared/ui/choice-group';
import { SectionHeader } from '@shared/ui/section-header';

type ChoiceSectionProps<Value extends string> = ComponentProps<typeof ChoiceGroup<Value>> & { hint: string };

export function ChoiceSection<Value extends string>({ hint, ...groupProps }: ChoiceSectionProps<Value>): ReactNode {
    return (
        <>
            <SectionHeader title={groupProps.label} />
            <ChoiceGroup {...groupProps} />
            <Caption className="-mt-1 px-1">{hint}</Caption>
        </>
    );
}
