import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDatabase } from '@entities/persistence/database-context';
import { useAsyncAction } from '@shared/lib/use-async-action';
import { useServices } from '@shared/services/services-context';
import { Button } from '@shared/ui/button';
import { Card } from '@shared/ui/card';
import { MessageCard } from '@shared/ui/message-card';
import { Screen, ScreenScrollView } from '@shared/ui/screen';
import { Text } from '@shared/ui/text';
import { TextField } from '@shared/ui/text-field';
import { useToast } from '@shared/ui/toast';
import { useKeyboardScroll } from '@shared/ui/use-keyboard-scroll';

/** Accepted in every language, in addition to its translation. */
const CONFIRMATION_WORD = 'DELETE';

interface EraseFlowProps extends PropsWithChildren {
    /** States what will be deleted. */
    heading: string;
    onCancel: () => void;
    onErased: () => void;
}

/** `children` offer an export first. */
export function EraseFlow({ heading, onCancel, onErased, children }: EraseFlowProps): ReactNode {
    const { t } = useTranslation();
    const { eraseState } = useDatabase();
    const { files, reminders } = useServices();
    const showToast = useToast();
    const { inputRef, scrollViewProps, onSectionLayout } = useKeyboardScroll();
    const [typedWord, setTypedWord] = useState('');
    const isConfirmed = [CONFIRMATION_WORD, t('erase.word')].includes(typedWord.trim());
    const instruction = t('erase.instruction', { word: t('erase.word') });

    // The widget follows the reset state by itself.
    const [eraseAllData, isErasing] = useAsyncAction(
        async () => {
            await eraseState();
            await Promise.all([files.removeTemporaryFiles(), reminders.cancelReminders()]);
            showToast(t('erase.done'), 'success');
            onErased();
        },
        () => showToast(t('erase.failed'), 'error')
    );

    return (
        <Screen
            title={t('erase.title')}
            onBack={onCancel}
            footer={
                <Button
                    testID="erase-confirm"
                    variant="danger"
                    label={t('erase.confirm')}
                    isDisabled={!isConfirmed}
                    isBusy={isErasing}
                    onPress={eraseAllData}
                />
            }
        >
            <ScreenScrollView {...scrollViewProps}>
                <MessageCard icon={Trash} title={heading} message={t('erase.warning')} />
                {children}
                <View onLayout={onSectionLayout}>
                    <Card>
                        <Text weight="semibold">{instruction}</Text>
                        <TextField
                            ref={inputRef}
                            testID="erase-input"
                            label={instruction}
                            value={typedWord}
                            onChangeText={setTypedWord}
                            autoCapitalize="characters"
                            autoCorrect={false}
                            enterKeyHint="done"
                            className="min-h-12 border border-faint bg-page"
                        />
                    </Card>
                </View>
            </ScreenScrollView>
        </Screen>
    );
}
