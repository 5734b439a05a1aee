import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
    icon: LucideIcon;
    label: string;
    onPress: () => void;
    isDisabled?: boolean;
    isDirectional?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled = false, isDirectional }: IconButtonProps): ReactNode {
    return (
        <Touchable
            label={label}
            onPress={onPress}
            disabled={isDisabled}
            className="h-11 w-11 items-center justify-center rounded-full"
        >
            <Icon icon={icon} size={24} color={isDisabled ? 'faint' : 'ink'} isDirectional={isDirectional} />
        </Touchable>
    );
}
