import type { ReactNode, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { MAX_NOTE_LENGTH } from '@entities/entry/entry';
import { useLocalization } from '@shared/i18n/localization-provider';
import { countCodePoints } from '@shared/lib/text';
import { Caption } from '@shared/ui/caption';
import { TextField } from '@shared/ui/text-field';
import { limitNoteEdit } from './limit-note-edit';

interface NoteFieldProps {
    note: string;
    onChange: (note: string) => void;
    ref?: Ref<TextInput>;
}

export function NoteField({ note, onChange, ref }: NoteFieldProps): ReactNode {
    const { t, formatInteger } = useLocalization();
    const noteLength = countCodePoints(note);
    return (
        <View className="rounded-lg bg-page">
            {/* Not `maxLength`, which counts UTF-16 units instead of code points. */}
            <TextField
                ref={ref}
                testID="note-input"
                label={t('fields.note')}
                placeholder={t('checkIn.notePlaceholder')}
                value={note}
                onChangeText={text => onChange(limitNoteEdit(note, text))}
                multiline
                textAlignVertical="top"
                className="max-h-32 pb-0 pt-3 web:[field-sizing:content]"
            />
            <Caption
                variant={noteLength < MAX_NOTE_LENGTH ? 'muted' : 'danger'}
                size="xs"
                align="end"
                className="px-3 pb-1.5"
            >
                {`${formatInteger(noteLength)}/${formatInteger(MAX_NOTE_LENGTH)}`}
            </Caption>
        </View>
    );
}
