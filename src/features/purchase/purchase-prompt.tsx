import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Spreadsheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@shared/ui/icon';
import { RowGroup, StaticRow } from '@shared/ui/row';
import { Sheet } from '@shared/ui/sheet';
import { Text } from '@shared/ui/text';
import { PurchaseActions } from './purchase-actions';
import { ReportIllustration } from './report-illustration';
import type { PurchaseController } from './use-purchase-controller';

const BENEFITS = [
    { key: 'report', icon: FileText },
    { key: 'export', icon: Spreadsheet },
    { key: 'widget', icon: LayoutGrid },
] as const;

export function PurchasePrompt({
    controller,
    onClose,
}: {
    controller: PurchaseController;
    onClose: () => void;
}): ReactNode {
    const { t } = useTranslation();
    return (
        <Sheet title={t('purchase.title')} onClose={onClose}>
            <ReportIllustration />
            <RowGroup>
                {BENEFITS.map(({ key, icon }) => (
                    <StaticRow key={key}>
                        <Icon icon={icon} color="muted" />
                        <Text className="flex-1">{t(`purchase.benefits.${key}`)}</Text>
                    </StaticRow>
                ))}
            </RowGroup>
            <PurchaseActions controller={controller} size="large" />
        </Sheet>
    );
}
