import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryForm, EntryFormFooter } from '@features/check-in/entry-form';
import { useEntryEditor } from '@features/check-in/use-entry-editor';
import { ConfirmSheet } from '@shared/ui/confirm-sheet';
import { Screen } from '@shared/ui/screen';
import type { StackScreenProps } from '../navigation/routes';

export function EditEntryScreen({ navigation, route }: StackScreenProps<'EditEntry'>): ReactNode {
    const { t } = useTranslation();
    const editor = useEntryEditor(route.params);
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

    usePreventRemove(editor.hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

    // In an effect, so that the removal guard is already off.
    useEffect(() => {
        if (editor.isFinished) navigation.goBack();
    }, [editor.isFinished, navigation]);

    return (
        <Screen
            title={editor.isNew ? t('editEntry.newTitle') : t('editEntry.title')}
            onBack={navigation.goBack}
            footer={<EntryFormFooter editor={editor} />}
        >
            <EntryForm editor={editor} />
            {blockedAction && (
                <ConfirmSheet
                    title={t('editEntry.discardTitle')}
                    message={t('editEntry.discardMessage')}
                    confirmLabel={t('editEntry.discard')}
                    cancelLabel={t('editEntry.keepEditing')}
                    onConfirm={() => navigation.dispatch(blockedAction)}
                    onClose={() => setBlockedAction(null)}
                />
            )}
        </Screen>
    );
}
