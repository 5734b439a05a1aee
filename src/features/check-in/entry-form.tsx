import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@shared/ui/button';
import { DateRow } from '@shared/ui/calendar/date-row';
import { Card } from '@shared/ui/card';
import { ConfirmSheet } from '@shared/ui/confirm-sheet';
import { ErrorText } from '@shared/ui/error-text';
import { RowGroup } from '@shared/ui/row';
import { ScreenScrollView } from '@shared/ui/screen';
import { TimeRow } from '@shared/ui/time-row';
import { useKeyboardScroll } from '@shared/ui/use-keyboard-scroll';
import { NoteField } from './note-field';
import { RatingPicker } from './rating-picker';
import type { EntryEditor } from './use-entry-editor';

export function EntryForm({ editor }: { editor: EntryEditor }): ReactNode {
    const { t } = useTranslation();
    const { draft, updateDraft } = editor;
    const { inputRef, scrollViewProps, onSectionLayout } = useKeyboardScroll();
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

    return (
        <ScreenScrollView {...scrollViewProps}>
            <View onLayout={onSectionLayout}>
                <Card>
                    <RatingPicker selectedRating={draft.rating} onSelect={rating => updateDraft({ rating })} />
                    <NoteField ref={inputRef} note={draft.note} onChange={note => updateDraft({ note })} />
                </Card>
            </View>
            <RowGroup>
                <DateRow label={t('fields.date')} value={draft.date} onChange={date => updateDraft({ date })} />
                <TimeRow label={t('fields.time')} value={draft.time} onChange={time => updateDraft({ time })} />
            </RowGroup>
            {editor.isInFuture && <ErrorText message={t('editEntry.inFuture')} />}
            {!editor.isNew && (
                <Button
                    variant="dangerLink"
                    size="medium"
                    label={t('common.delete')}
                    onPress={() => setIsConfirmingDelete(true)}
                />
            )}
            {isConfirmingDelete && !editor.isFinished && (
                <ConfirmSheet
                    title={t('editEntry.deleteTitle')}
                    message={t('editEntry.deleteMessage')}
                    confirmLabel={t('common.delete')}
                    isBusy={editor.isDeleting}
                    onConfirm={editor.removeEntry}
                    onClose={() => setIsConfirmingDelete(false)}
                />
            )}
        </ScreenScrollView>
    );
}

export function EntryFormFooter({ editor }: { editor: EntryEditor }): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            {editor.hasSaveFailed && <ErrorText message={t('errors.saveFailed')} />}
            <Button
                label={t('common.save')}
                isDisabled={editor.draft.rating === null || editor.isInFuture}
                isBusy={editor.isSaving}
                onPress={editor.saveDraft}
            />
        </>
    );
}
