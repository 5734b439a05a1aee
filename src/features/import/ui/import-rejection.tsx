import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_CSV_MEGABYTES, MAX_CSV_ROWS } from '@entities/entry/csv-format';
import { Button } from '@shared/ui/button';
import { Caption } from '@shared/ui/caption';
import { MessageCard } from '@shared/ui/message-card';
import { useAnnouncement } from '@shared/ui/use-announcement';
import type { ImportError } from '../file/import-error';

export function ImportRejection({
    error,
    onPickAnother,
}: {
    error: ImportError;
    onPickAnother: () => void;
}): ReactNode {
    const { t } = useTranslation();
    const message = t(`import.errors.${error.reason}`, {
        line: error.line,
        megabytes: MAX_CSV_MEGABYTES,
        rows: MAX_CSV_ROWS,
    });
    useAnnouncement(message);
    return (
        <MessageCard icon={CircleAlert} title={t('import.rejected')} message={message}>
            <Caption align="center">{t('import.logUnchanged')}</Caption>
            <Button label={t('import.pickAnother')} onPress={onPickAnother} />
        </MessageCard>
    );
}
