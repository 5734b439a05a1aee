import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '@shared/ui/caption';
import { RowGroup, StaticRow } from '@shared/ui/row';
import { Text } from '@shared/ui/text';
import licenses from './licenses.json';

export function LicenseList(): ReactNode {
    return (
        <RowGroup>
            {licenses.map(({ name, license, copyright }) => (
                <StaticRow key={name}>
                    <View accessible className="flex-1">
                        <Text weight="semibold" isUserContent>
                            {name}
                        </Text>
                        <Caption isUserContent>{copyright ? `${license} · ${copyright}` : license}</Caption>
                    </View>
                </StaticRow>
            ))}
        </RowGroup>
    );
}
