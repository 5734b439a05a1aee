import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutContent } from '@features/about/about-content';
import { Screen, ScreenScrollView } from '@shared/ui/screen';
import type { StackScreenProps } from '../navigation/routes';

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen title={t('about.title')} onBack={navigation.goBack}>
            <ScreenScrollView>
                <AboutContent />
            </ScreenScrollView>
        </Screen>
    );
}
