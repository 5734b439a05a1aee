import { useTranslation } from 'react-i18next';
import { useToast } from '@shared/ui/toast';
import { useDatabase } from '../persistence/database-context';
import { updateSettings, type Settings } from './settings-slice';

/** The returned function commits `changes` and shows an error toast if the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
    const { t } = useTranslation();
    const { commitAction } = useDatabase();
    const showToast = useToast();
    return changes => {
        commitAction(updateSettings(changes)).catch(() => showToast(t('errors.writeFailed'), 'error'));
    };
}
