import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { APP_NAME, APP_VERSION } from '@shared/app-identity';
import { AppLogo } from '@shared/ui/app-logo';
import { Caption } from '@shared/ui/caption';
import { Card } from '@shared/ui/card';
import { Heading } from '@shared/ui/heading';
import { RowGroup } from '@shared/ui/row';
import { SheetRow } from '@shared/ui/sheet-row';
import { Text } from '@shared/ui/text';
import { LicenseList } from './license-list';

const PRIVACY_PARAGRAPHS = ['local', 'backup', 'files', 'store'] as const;

export function AboutContent(): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <View className="pb-2">
                <AppLogo size={80} />
                <Text size="lg" weight="bold" align="center" className="pt-2">
                    {APP_NAME}
                </Text>
                <Caption align="center">{t('about.version', { version: APP_VERSION })}</Caption>
            </View>
            <Card>
                <Heading>{t('about.privacyTitle')}</Heading>
                {PRIVACY_PARAGRAPHS.map(paragraph => (
                    <Text key={paragraph}>{t(`about.privacy.${paragraph}`)}</Text>
                ))}
            </Card>
            <Card>
                <Heading>{t('about.medicalTitle')}</Heading>
                <Text>{t('about.medical')}</Text>
            </Card>
            <RowGroup>
                <SheetRow icon={Scale} label={t('about.licenses')}>
                    <LicenseList />
                </SheetRow>
            </RowGroup>
        </>
    );
}
