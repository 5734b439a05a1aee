import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHasFullAccess } from '@entities/access/access-slice';
import { Caption } from '@shared/ui/caption';
import { Card } from '@shared/ui/card';
import { Heading } from '@shared/ui/heading';
import { Icon } from '@shared/ui/icon';
import { PurchaseActions } from './purchase-actions';
import { usePurchase } from './purchase-provider';

export function PurchaseCard(): ReactNode {
    const { t } = useTranslation();
    const controller = usePurchase();
    const hasFullAccess = useSelector(selectHasFullAccess);

    if (hasFullAccess) {
        return (
            <Card className="flex-row items-center">
                <Icon icon={BadgeCheck} />
                <View className="flex-1">
                    <Heading size="base">{t('purchase.title')}</Heading>
                    <Caption>{t('purchase.owned')}</Caption>
                </View>
            </Card>
        );
    }

    return (
        <Card className="gap-2">
            <View>
                <Heading align="center">{t('purchase.title')}</Heading>
                <Caption align="center">{t('purchase.summary')}</Caption>
            </View>
            <PurchaseActions controller={controller} size="medium" />
        </Card>
    );
}
