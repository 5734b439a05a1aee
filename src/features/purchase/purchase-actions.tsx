import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow } from '@shared/ui/button';
import { Text } from '@shared/ui/text';
import type { PurchaseController } from './use-purchase-controller';

interface PurchaseActionsProps {
    controller: PurchaseController;
    size: 'medium' | 'large';
}

export function PurchaseActions({
    controller: { price, runningRequest, sendRequest },
    size,
}: PurchaseActionsProps): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <View className="flex-row flex-wrap items-baseline justify-center gap-x-2">
                {price !== null && (
                    <Text weight="bold" isUserContent>
                        {price}
                    </Text>
                )}
                <Text size="sm" align="center" className="shrink">
                    {t('purchase.terms')}
                </Text>
            </View>
            <ButtonRow>
                <Button
                    variant="outline"
                    size={size}
                    label={t('purchase.restore')}
                    isBusy={runningRequest === 'restore'}
                    onPress={() => sendRequest('restore')}
                />
                <Button
                    size={size}
                    label={t('purchase.buy')}
                    isBusy={runningRequest === 'buy'}
                    onPress={() => sendRequest('buy')}
                />
            </ButtonRow>
        </>
    );
}
