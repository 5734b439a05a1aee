import FileUp from 'lucide-react-native/icons/file-up';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { countEntries } from '@entities/entry/log';
import { selectLog } from '@entities/entry/log-slice';
import type { Database, Recovery } from '@entities/persistence/open-database';
import { EraseFlow } from '@features/erase/erase-flow';
import { ExportSheet } from '@features/export/export-sheet';
import { useAsyncAction } from '@shared/lib/use-async-action';
import { Button } from '@shared/ui/button';
import { ConfirmSheet } from '@shared/ui/confirm-sheet';
import { ErrorText } from '@shared/ui/error-text';
import { MessageCard } from '@shared/ui/message-card';
import { LinkRow, RowGroup } from '@shared/ui/row';
import { Screen, ScreenScrollView } from '@shared/ui/screen';
import { SectionHeader } from '@shared/ui/section-header';
import { useToast } from '@shared/ui/toast';

interface RecoveryFlowProps {
    recovery: Recovery;
    reopenDatabase: () => Promise<Database>;
}

export function RecoveryFlow({ recovery, reopenDatabase }: RecoveryFlowProps): ReactNode {
    const { t } = useTranslation();
    const showToast = useToast();
    const readableCount = countEntries(useSelector(selectLog));
    const [step, setStep] = useState<'overview' | 'export' | 'continue' | 'erase'>('overview');
    const [hasRetryFailed, setHasRetryFailed] = useState(false);
    const showOverview = (): void => setStep('overview');

    const [retryLoad, isRetrying] = useAsyncAction(
        async () => setHasRetryFailed((await reopenDatabase()).recovery !== null),
        () => setHasRetryFailed(true)
    );
    const [continueWithReadable, isContinuing] = useAsyncAction(
        async () => {
            await recovery.saveReadableState();
            await reopenDatabase();
        },
        () => showToast(t('errors.writeFailed'), 'error')
    );

    if (step === 'erase') {
        return <EraseFlow heading={t('recovery.eraseHeading')} onCancel={showOverview} onErased={retryLoad} />;
    }

    return (
        <Screen title={t('recovery.title')}>
            <ScreenScrollView>
                <MessageCard
                    icon={TriangleAlert}
                    title={t('recovery.heading')}
                    message={t(`recovery.causes.${recovery.failure}`)}
                >
                    {hasRetryFailed && !isRetrying && <ErrorText message={t('recovery.retryFailed')} />}
                    <Button label={t('recovery.retry')} isBusy={isRetrying} onPress={retryLoad} />
                </MessageCard>
                <SectionHeader title={t('recovery.readable', { total: readableCount })} />
                <RowGroup>
                    {/* Deliberately not behind the purchase gate. */}
                    {readableCount > 0 && (
                        <LinkRow icon={FileUp} label={t('export.title.csv')} onPress={() => setStep('export')} />
                    )}
                    <LinkRow icon={History} label={t('recovery.continue')} onPress={() => setStep('continue')} />
                    <LinkRow
                        icon={Trash}
                        label={t('recovery.startAfresh')}
                        variant="danger"
                        onPress={() => setStep('erase')}
                    />
                </RowGroup>
            </ScreenScrollView>
            {step === 'export' && <ExportSheet format="csv" onClose={showOverview} />}
            {step === 'continue' && (
                <ConfirmSheet
                    title={t('recovery.continue')}
                    message={t('recovery.continueMessage')}
                    confirmLabel={t('common.continue')}
                    isBusy={isContinuing}
                    onConfirm={continueWithReadable}
                    onClose={showOverview}
                />
            )}
        </Screen>
    );
}
