import type { PurchaseResult, PurchaseService } from '@shared/services/types';
import { getDevState, updateDevState } from '../dev-state';
import { createEmitter } from '../emitter';

const TIMEOUT_DELAY_MS = 2000;

const storeChanges = createEmitter();

/** Simulates an approval or a refund that happens outside the app. */
export function setStoreOwnership(isOwnedInStore: boolean): void {
    updateDevState({ isOwnedInStore });
    storeChanges.emitEvent();
}

async function queryStore(): Promise<PurchaseResult> {
    const { purchase, isOwnedInStore } = getDevState();
    if (navigator.onLine === false) return { status: 'offline' };
    if (purchase === 'fail') return { status: 'failed' };
    if (purchase === 'timeout') {
        await new Promise(resolve => setTimeout(resolve, TIMEOUT_DELAY_MS));
        return { status: 'timeout' };
    }
    return {
        status: 'verified',
        fullAccess: isOwnedInStore,
        transactionId: isOwnedInStore ? 'stand-in-transaction' : null,
    };
}

export const purchaseStandIn: PurchaseService = {
    getState: queryStore,
    restore: queryStore,
    getPrice: async () => ((await queryStore()).status === 'verified' ? '$9.99' : null),
    async buy() {
        const result = await queryStore();
        if (result.status !== 'verified') return result;
        if (getDevState().purchase === 'cancel') return { status: 'cancelled' };
        if (getDevState().purchase === 'pending') return { status: 'pending' };
        updateDevState({ isOwnedInStore: true });
        return queryStore();
    },
    subscribeToChanges: storeChanges.addListener,
};
