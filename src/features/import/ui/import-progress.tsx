import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@shared/ui/button';
import { MessageCard } from '@shared/ui/message-card';

interface ImportProgressProps {
    title: string;
    progress: number;
    /** Omit once the work can no longer be cancelled. */
    onCancel?: () => void;
}

export function ImportProgress({ title, progress, onCancel }: ImportProgressProps): ReactNode {
    const { t } = useTranslation();
    const percent = Math.round(progress * 100);
    return (
        <MessageCard icon={FileSpreadsheet} title={title}>
            <View
                accessible
                role="progressbar"
                aria-label={title}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                className="my-2 h-2 rounded-full bg-well"
            >
                <View className="h-2 rounded-full bg-ink" style={{ width: `${percent}%` }} />
            </View>
            {onCancel && <Button variant="outline" size="medium" label={t('common.cancel')} onPress={onCancel} />}
        </MessageCard>
    );
}
