import { useCallback, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { AccessGateContext } from '@entities/access/access-gate';
import { selectHasFullAccess } from '@entities/access/access-slice';
import { createRequiredContext } from '@shared/lib/required-context';
import { PurchasePrompt } from './purchase-prompt';
import { usePurchaseController, type PurchaseController } from './use-purchase-controller';

const [PurchaseContext, usePurchase] = createRequiredContext<PurchaseController>('PurchaseProvider');
export { usePurchase };

/** Implements the one gate in front of all paid features. */
export function PurchaseProvider({ children }: PropsWithChildren): ReactNode {
    const hasFullAccess = useSelector(selectHasFullAccess);
    const [isPromptOpen, setIsPromptOpen] = useState(false);
    const pendingActionRef = useRef<() => void>(null);

    const closePrompt = useCallback(() => {
        pendingActionRef.current = null;
        setIsPromptOpen(false);
    }, []);

    const resumePendingAction = useCallback(() => {
        pendingActionRef.current?.();
        closePrompt();
    }, [closePrompt]);

    const requireFullAccess = useCallback(
        (action: () => void) => {
            if (hasFullAccess) {
                action();
            } else {
                pendingActionRef.current = action;
                setIsPromptOpen(true);
            }
        },
        [hasFullAccess]
    );

    const controller = usePurchaseController(resumePendingAction);

    return (
        <PurchaseContext value={controller}>
            <AccessGateContext value={requireFullAccess}>{children}</AccessGateContext>
            {isPromptOpen && <PurchasePrompt controller={controller} onClose={closePrompt} />}
        </PurchaseContext>
    );
}
