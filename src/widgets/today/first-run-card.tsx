import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@shared/ui/button';
import { Caption } from '@shared/ui/caption';
import { Card } from '@shared/ui/card';
import { Icon } from '@shared/ui/icon';

export function FirstRunCard({ onImport }: { onImport: () => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <Card>
            <View className="flex-row items-center gap-3">
                <Icon icon={ShieldCheck} size={24} color="muted" />
                <Caption className="flex-1">{t('today.privacy')}</Caption>
            </View>
            <Button variant="outline" size="medium" label={t('today.importEarlier')} onPress={onImport} />
        </Card>
    );
}
