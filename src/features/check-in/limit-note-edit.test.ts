import { limitNoteEdit } from './limit-note-edit';

test('the limit counts code points', () => {
    expect(limitNoteEdit('', '🙂'.repeat(501))).toBe('🙂'.repeat(500));
});

test('an insertion in the middle is shortened instead of the end of the note', () => {
    const ending = 'z'.repeat(497);
    expect(limitNoteEdit(`a${ending}`, `a12345${ending}`)).toBe(`a12${ending}`);
});

test('typing the last character again at the limit changes nothing', () => {
    const note = `${'a'.repeat(499)}b`;
    expect(limitNoteEdit(note, `${note}b`)).toBe(note);
});
