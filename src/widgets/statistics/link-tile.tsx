import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '@shared/ui/caption';
import { Icon } from '@shared/ui/icon';
import { Text } from '@shared/ui/text';
import { Touchable } from '@shared/ui/touchable';

interface LinkTileProps {
    icon: LucideIcon;
    label: string;
    description: string;
    isLocked?: boolean;
    onPress: () => void;
}

export function LinkTile({ icon, label, description, isLocked = false, onPress }: LinkTileProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Touchable
            label={label}
            accessibilityHint={isLocked ? t('purchase.required') : description}
            onPress={onPress}
            className="min-w-[47%] max-w-full grow rounded-card bg-card px-1 py-4"
        >
            <View className="items-center pb-1">
                <Icon icon={icon} size={26} />
            </View>
            <Text size="lg" weight="bold" align="center">
                {label}
            </Text>
            <Caption align="center">{description}</Caption>
            {isLocked && (
                <View className="absolute end-4 top-4">
                    <Icon icon={Lock} size={16} color="muted" />
                </View>
            )}
        </Touchable>
    );
}
