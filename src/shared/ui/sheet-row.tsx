import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { LinkRow, type LinkRowProps } from './row';
import { Sheet } from './sheet';

export type SheetRowProps = Omit<LinkRowProps, 'onPress'>;

/** A row that opens `children` in a sheet titled with the row's label. */
export function SheetRow({ children, ...rowProps }: PropsWithChildren<SheetRowProps>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <LinkRow {...rowProps} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title={rowProps.label} onClose={() => setIsOpen(false)}>
                    {children}
                </Sheet>
            )}
        </>
    );
}
