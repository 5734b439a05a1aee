import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '@shared/services/types';
import { Button } from '@shared/ui/button';
import { Screen, ScreenScrollView } from '@shared/ui/screen';
import { Text } from '@shared/ui/text';
import { DUPLICATE_POLICIES, type DuplicatePolicy } from '../preview/build-entries';
import type { PreviewRows } from '../preview/build-preview';
import { ChoiceSection } from './choice-section';
import { ColumnsSection } from './columns-section';
import { CountsCard } from './counts-card';
import { ImportProgress } from './import-progress';
import { ImportRejection } from './import-rejection';
import { SampleRowsSection, SkippedRowsSection } from './row-sections';
import { useImportCommit } from './use-import-commit';
import { useImportPreview, type LoadedImport } from './use-import-preview';
import { DateOrderSection, LongNotesSection, RatingScaleSection, RatingWordsSection } from './value-sections';

function ImportFooter({
    loaded,
    onImport,
}: {
    loaded: LoadedImport;
    onImport: (rows: PreviewRows) => void;
}): ReactNode {
    const { t } = useTranslation();
    const { openQuestion, rows } = loaded.preview;
    const hasValidRows = rows !== null && rows.newRows.length + rows.duplicates.length > 0;
    return (
        <>
            {openQuestion !== null && (
                <Text size="sm" weight="semibold" align="center" aria-live="polite">
                    {t(`import.questions.${openQuestion}`)}
                </Text>
            )}
            <Button
                label={t('import.confirm')}
                isDisabled={openQuestion !== null || !hasValidRows}
                isBusy={loaded.isStale}
                onPress={() => rows && onImport(rows)}
            />
        </>
    );
}

interface ImportFlowProps {
    file: PickedFile;
    onPickAnother: () => void;
    onClose: () => void;
}

export function ImportFlow({ file, onPickAnother, onClose }: ImportFlowProps): ReactNode {
    const { t } = useTranslation();
    const { progress, error, loaded } = useImportPreview(file);
    const commit = useImportCommit(onClose);
    const [policy, setPolicy] = useState<DuplicatePolicy>('skip');

    function renderContent(): ReactNode {
        if (error) return <ImportRejection error={error} onPickAnother={onPickAnother} />;
        if (!loaded) return <ImportProgress title={t('import.reading')} progress={progress} onCancel={onClose} />;
        if (commit.isImporting) {
            return (
                <ImportProgress
                    title={t('import.importing')}
                    progress={commit.progress}
                    onCancel={commit.progress < 1 ? onClose : undefined}
                />
            );
        }
        const { rows } = loaded.preview;
        return (
            <>
                <CountsCard fileName={file.name} rows={rows} />
                <DateOrderSection loaded={loaded} />
                <RatingScaleSection loaded={loaded} />
                <LongNotesSection loaded={loaded} />
                <RatingWordsSection loaded={loaded} />
                <ColumnsSection loaded={loaded} />
                {rows && rows.duplicates.length > 0 && (
                    <ChoiceSection
                        label={t('import.duplicates')}
                        hint={t(`import.policyHints.${policy}`)}
                        options={DUPLICATE_POLICIES.map(value => ({ value, label: t(`import.policies.${value}`) }))}
                        selectedValue={policy}
                        onSelect={setPolicy}
                    />
                )}
                {rows && <SkippedRowsSection rows={rows} ratingScale={loaded.mapping.ratingScale} />}
                {rows && <SampleRowsSection rows={rows} />}
            </>
        );
    }

    const isEditable = loaded !== null && error === null && !commit.isImporting;
    return (
        <Screen
            title={t('import.title')}
            onBack={onClose}
            footer={
                isEditable ? (
                    <ImportFooter loaded={loaded} onImport={rows => commit.startImport(rows, policy)} />
                ) : undefined
            }
        >
            <ScreenScrollView>{renderContent()}</ScreenScrollView>
        </Screen>
    );
}
