import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { APPEARANCES, selectSettings, type Settings } from '@entities/settings/settings-slice';
import { useUpdateSettings } from '@entities/settings/use-update-settings';
import { getLanguageInfo, LANGUAGE_TAGS } from '@shared/i18n/languages';
import { SelectRow } from '@shared/ui/select-row';

const LANGUAGE_OPTIONS = LANGUAGE_TAGS.map(tag => ({ value: tag, label: getLanguageInfo(tag).nativeName }));

export function PreferenceRows(): ReactNode {
    const { t } = useTranslation();
    const settings = useSelector(selectSettings);
    const updateSettings = useUpdateSettings();
    return (
        <>
            <SelectRow<Settings['language']>
                icon={Languages}
                label={t('settings.language')}
                options={[{ value: 'system', label: t('settings.systemLanguage') }, ...LANGUAGE_OPTIONS]}
                selectedValue={settings.language}
                onSelect={language => updateSettings({ language })}
            />
            <SelectRow
                icon={Moon}
                label={t('settings.appearance')}
                options={APPEARANCES.map(value => ({ value, label: t(`settings.appearances.${value}`) }))}
                selectedValue={settings.appearance}
                onSelect={appearance => updateSettings({ appearance })}
            />
        </>
    );
}
