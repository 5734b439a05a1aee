import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet, useCloseSheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    onConfirm: () => void;
    isBusy?: boolean;
}

function CancelButton({ label }: { label: string }): ReactNode {
    return <Button variant="outline" label={label} onPress={useCloseSheet()} />;
}

export function ConfirmSheet({
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
    isBusy,
    ...sheetProps
}: ConfirmSheetProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Sheet {...sheetProps}>
            <Text variant="muted" align="center" className="pb-2">
                {message}
            </Text>
            <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
            <CancelButton label={cancelLabel ?? t('common.cancel')} />
        </Sheet>
    );
}
