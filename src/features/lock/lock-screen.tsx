import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@shared/lib/use-android-back';
import { useAsyncAction } from '@shared/lib/use-async-action';
import type { AuthenticationResult } from '@shared/services/types';
import { AppLogo } from '@shared/ui/app-logo';
import { Button } from '@shared/ui/button';
import { ErrorText } from '@shared/ui/error-text';
import { Text } from '@shared/ui/text';

export function PrivacyCover({ children, footer }: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
    const insets = useSafeAreaInsets();
    // The keyboard's suggestions would reveal part of a note.
    useEffect(() => Keyboard.dismiss(), []);
    return (
        <View
            className="absolute h-full w-full bg-page"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
            <ScrollView contentContainerClassName="w-full max-w-content grow justify-center gap-4 self-center p-6">
                <AppLogo size={116} />
                {children}
            </ScrollView>
            <View className="min-h-[78px] w-full max-w-content self-center px-4 py-3">{footer}</View>
        </View>
    );
}

interface LockScreenProps {
    onAuthenticate: () => Promise<AuthenticationResult>;
    onOpenWithoutPasscode: () => void;
}

export function LockScreen({ onAuthenticate, onOpenWithoutPasscode }: LockScreenProps): ReactNode {
    const { t } = useTranslation();
    const [result, setResult] = useState<AuthenticationResult | null>(null);
    // Otherwise Back would reach the hidden navigator and could discard a draft.
    useAndroidBack(() => BackHandler.exitApp());

    const [startPrompt, isPrompting] = useAsyncAction(
        async () => {
            setResult(null);
            setResult(await onAuthenticate());
        },
        () => setResult('failed')
    );

    const footer =
        result === 'noPasscode' ? (
            <Button label={t('common.continue')} onPress={onOpenWithoutPasscode} />
        ) : (
            <Button icon={ScanFace} label={t('lock.unlock')} isBusy={isPrompting} onPress={startPrompt} />
        );

    return (
        <PrivacyCover footer={footer}>
            <Text role="heading" aria-level={1} size="xl" weight="semibold" align="center">
                {t('lock.title')}
            </Text>
            {result === 'failed' && <ErrorText message={t('lock.failed')} />}
            {result === 'noPasscode' && <ErrorText message={t('lock.noPasscode')} />}
        </PrivacyCover>
    );
}
