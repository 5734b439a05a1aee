import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createRequiredContext } from '../lib/required-context';
import { InertView } from './inert-view';

export const SHEET_HOST_NAME = 'sheets';

/** Marks a sheet as open until the returned function is called. */
type RegisterSheet = () => () => void;

const [SheetRegistryContext, useSheetRegistry] = createRequiredContext<RegisterSheet>('SheetHost');
export { useSheetRegistry };

/** Sheets render inside the view tree, because native modals would draw above the lock screen. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
    const [openSheetCount, setOpenSheetCount] = useState(0);
    const registerSheet = useCallback(() => {
        setOpenSheetCount(count => count + 1);
        return () => setOpenSheetCount(count => count - 1);
    }, []);

    return (
        <SheetRegistryContext value={registerSheet}>
            <PortalProvider shouldAddRootHost={false}>
                <InertView isInert={openSheetCount > 0}>{children}</InertView>
                <PortalHost name={SHEET_HOST_NAME} />
            </PortalProvider>
        </SheetRegistryContext>
    );
}
