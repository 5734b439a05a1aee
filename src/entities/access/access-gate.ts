import { createRequiredContext } from '@shared/lib/required-context';

/** Runs `action` now if full access is owned. Otherwise opens the purchase prompt and runs it after a purchase. */
type RequireFullAccess = (action: () => void) => void;

export const [AccessGateContext, useAccessGate] = createRequiredContext<RequireFullAccess>('AccessGateContext');
