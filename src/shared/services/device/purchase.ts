import { storeBilling, type StorePurchase } from '@modules/store-billing';
import { FULL_ACCESS_PRODUCT_ID } from '../../app-identity';
import { awaitWithTimeout, ignoreError, TimeoutError } from '../../lib/async';
import type { PurchaseResult, PurchaseService } from '../types';
import { getErrorCode } from './error-code';

const QUERY_TIMEOUT_MS = 15_000;
// Covers a store dialog that waits for the user. A purchase that completes later arrives through getState.
const DIALOG_TIMEOUT_MS = 10 * 60_000;

function convertError(error: unknown): PurchaseResult {
    if (error instanceof TimeoutError) return { status: 'timeout' };
    if (getErrorCode(error) === 'ERR_STORE_CANCELLED') return { status: 'cancelled' };
    return { status: getErrorCode(error) === 'ERR_STORE_OFFLINE' ? 'offline' : 'failed' };
}

function evaluatePurchases(purchases: readonly StorePurchase[]): PurchaseResult {
    const ownedPurchase = purchases.find(purchase => purchase.state === 'purchased');
    if (ownedPurchase) {
        // Play refunds an unacknowledged purchase after three days. The next getState retries a failure.
        if (!ownedPurchase.isAcknowledged) {
            storeBilling.acknowledgePurchase(ownedPurchase.transactionId).catch(ignoreError);
        }
        return { status: 'verified', fullAccess: true, transactionId: ownedPurchase.transactionId };
    }
    if (purchases.length === 0) return { status: 'verified', fullAccess: false, transactionId: null };
    return { status: purchases.some(purchase => purchase.state === 'pending') ? 'pending' : 'failed' };
}

function queryPrice(): Promise<string> {
    return awaitWithTimeout(storeBilling.getPrice(FULL_ACCESS_PRODUCT_ID), QUERY_TIMEOUT_MS);
}

function queryState(): Promise<PurchaseResult> {
    return awaitWithTimeout(storeBilling.getPurchases(FULL_ACCESS_PRODUCT_ID), QUERY_TIMEOUT_MS).then(
        evaluatePurchases,
        convertError
    );
}

export const purchaseService: PurchaseService = {
    getState: queryState,
    getPrice: () => queryPrice().catch(() => null),
    async buy() {
        try {
            // Fails quickly if the store is unreachable, instead of within DIALOG_TIMEOUT_MS.
            await queryPrice();
            const purchases = await awaitWithTimeout(
                storeBilling.purchaseProduct(FULL_ACCESS_PRODUCT_ID),
                DIALOG_TIMEOUT_MS
            );
            return purchases.length > 0 ? evaluatePurchases(purchases) : { status: 'failed' };
        } catch (error) {
            return getErrorCode(error) === 'ERR_STORE_ALREADY_OWNED' ? queryState() : convertError(error);
        }
    },
    restore: () => awaitWithTimeout(storeBilling.syncPurchases(), DIALOG_TIMEOUT_MS).then(queryState, convertError),
    subscribeToChanges(listener) {
        const subscription = storeBilling.addListener('onPurchasesChanged', listener);
        return () => subscription.remove();
    },
};
