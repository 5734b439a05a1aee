import type { ReactNode } from 'react';
import { ImportFlow } from '@features/import/ui/import-flow';
import { useFilePicker } from '@features/import/ui/use-file-picker';
import type { StackScreenProps } from '../navigation/routes';

export function ImportPreviewScreen({ navigation, route }: StackScreenProps<'ImportPreview'>): ReactNode {
    const { file } = route.params;
    const pickFile = useFilePicker(nextFile => navigation.setParams({ file: nextFile }));
    return <ImportFlow key={file.uri} file={file} onPickAnother={pickFile} onClose={navigation.goBack} />;
}
