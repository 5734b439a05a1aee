import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@shared/lib/use-async-action';
import { useServices } from '@shared/services/services-context';
import type { PickedFile } from '@shared/services/types';
import { useToast } from '@shared/ui/toast';

export function useFilePicker(onPicked: (file: PickedFile) => void): () => void {
    const { t } = useTranslation();
    const { files } = useServices();
    const showToast = useToast();
    const [pickFile] = useAsyncAction(
        async () => {
            const file = await files.pickFile();
            if (file !== null) onPicked(file);
        },
        () => showToast(t('import.errors.unreadable'), 'error')
    );
    return pickFile;
}
