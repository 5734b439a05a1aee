import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { useAccessGate } from '@entities/access/access-gate';
import { selectSettings } from '@entities/settings/settings-slice';
import { useUpdateSettings } from '@entities/settings/use-update-settings';
import { useLocalization } from '@shared/i18n/localization-provider';
import { waitForPaint } from '@shared/lib/async';
import { buildFileName } from '@shared/lib/file-name';
import { useAsyncAction } from '@shared/lib/use-async-action';
import { useServices } from '@shared/services/services-context';
import { Button, ButtonRow } from '@shared/ui/button';
import { Caption } from '@shared/ui/caption';
import { useIsInert } from '@shared/ui/inert-view';
import { useToast } from '@shared/ui/toast';
import { renderReport } from '../pdf/render-report';
import type { ReportDraft } from './use-report-draft';

type Destination = 'print' | 'share';

export function ReportActions({ draft: { model, range, title } }: { draft: ReportDraft }): ReactNode {
    const localization = useLocalization();
    const { t, paperSize } = localization;
    const { printing, files } = useServices();
    const { reportIncludeNotes } = useSelector(selectSettings);
    const updateSettings = useUpdateSettings();
    const requireFullAccess = useAccessGate();
    const showToast = useToast();
    const [lastDestination, setLastDestination] = useState<Destination>('share');

    // A PDF is discarded if the options change, the app locks or the screen closes while it is being created.
    const isInert = useIsInert();
    const controllerRef = useRef<AbortController>(null);
    useEffect(() => () => controllerRef.current?.abort(), [model, title, isInert]);

    const [sendReport, isBusy] = useAsyncAction(
        async (destination: Destination) => {
            if (model === null) return;
            controllerRef.current = new AbortController();
            const { signal } = controllerRef.current;
            setLastDestination(destination);
            await waitForPaint();
            const html = renderReport(model, title.trim(), localization);
            const file = await printing.createPdf(buildFileName(range, 'pdf'), html, paperSize);
            if (signal.aborted) return;
            await (destination === 'print' ? printing.printPdf(file) : files.shareFile(file));
            updateSettings({ lastReportRange: range });
        },
        () => showToast(t('errors.fileFailed'), 'error')
    );

    function renderButton(destination: Destination): ReactNode {
        return (
            <Button
                variant={destination === 'share' ? 'primary' : 'outline'}
                icon={destination === 'share' ? Share : Printer}
                label={t(`report.actions.${destination}`)}
                isDisabled={model === null}
                isBusy={isBusy && destination === lastDestination}
                onPress={() => requireFullAccess(() => sendReport(destination))}
            />
        );
    }

    return (
        <>
            {model && reportIncludeNotes && (
                <Caption align="center">{t('report.noteCount', { count: model.noteCount })}</Caption>
            )}
            <ButtonRow>
                {renderButton('print')}
                {renderButton('share')}
            </ButtonRow>
        </>
    );
}
