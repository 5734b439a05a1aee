import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { addEntry } from '@entities/entry/log-slice';
import { useDatabase } from '@entities/persistence/database-context';
import { readClock } from '@shared/dates/clock';
import { createId } from '@shared/lib/ids';
import { useAsyncAction } from '@shared/lib/use-async-action';
import { Button } from '@shared/ui/button';
import { Card } from '@shared/ui/card';
import { ErrorText } from '@shared/ui/error-text';
import { Heading } from '@shared/ui/heading';
import { useToast } from '@shared/ui/toast';
import { createCheckInEntry } from './entry-draft';
import { NoteField } from './note-field';
import { RatingPicker } from './rating-picker';

export function CheckInCard({ noteInputRef }: { noteInputRef: Ref<TextInput> }): ReactNode {
    const { t } = useTranslation();
    const { commitAction } = useDatabase();
    const showToast = useToast();
    // One id per draft makes a repeated save idempotent.
    const [entryId, setEntryId] = useState(createId);
    const [rating, setRating] = useState<number | null>(null);
    const [note, setNote] = useState('');
    const [hasFailed, setHasFailed] = useState(false);

    const [saveEntry, isSaving] = useAsyncAction(
        async () => {
            if (rating === null) return;
            setHasFailed(false);
            await commitAction(addEntry(createCheckInEntry(entryId, rating, note, readClock())));
            setEntryId(createId());
            // Input that changed during the write belongs to the next entry.
            setRating(current => (current === rating ? null : current));
            setNote(current => (current === note ? '' : current));
            Keyboard.dismiss();
            showToast(t('checkIn.saved'), 'success');
        },
        () => setHasFailed(true)
    );

    return (
        <Card>
            <Heading align="center">{t('checkIn.question')}</Heading>
            <RatingPicker selectedRating={rating} onSelect={setRating} />
            <NoteField ref={noteInputRef} note={note} onChange={setNote} />
            {hasFailed && <ErrorText message={t('errors.saveFailed')} />}
            <Button label={t('common.save')} isDisabled={rating === null} isBusy={isSaving} onPress={saveEntry} />
        </Card>
    );
}
