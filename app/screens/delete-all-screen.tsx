import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EraseFlow } from '@features/erase/erase-flow';
import { ExportRow } from '@features/export/export-row';
import { countEntries } from '@entities/entry/log';
import { selectLog } from '@entities/entry/log-slice';
import { RowGroup } from '@shared/ui/row';
import { SectionHeader } from '@shared/ui/section-header';
import type { StackScreenProps } from '../navigation/routes';

export function DeleteAllScreen({ navigation }: StackScreenProps<'DeleteAll'>): ReactNode {
    const { t } = useTranslation();
    const entryCount = countEntries(useSelector(selectLog));

    // A reset remounts the tabs, which also drops any draft in them.
    function resetNavigation(): void {
        navigation.reset({ routes: [{ name: 'Tabs' }] });
    }

    return (
        <EraseFlow
            heading={t('erase.heading', { count: entryCount })}
            onCancel={navigation.goBack}
            onErased={resetNavigation}
        >
            {entryCount > 0 && (
                <>
                    <SectionHeader title={t('erase.keepCopy')} />
                    <RowGroup>
                        <ExportRow format="csv" />
                    </RowGroup>
                </>
            )}
        </EraseFlow>
    );
}
