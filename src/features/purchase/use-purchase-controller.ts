import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { cachePurchaseState, selectHasFullAccess } from '@entities/access/access-slice';
import { useDatabase } from '@entities/persistence/database-context';
import { ignoreError } from '@shared/lib/async';
import { useAsyncAction } from '@shared/lib/use-async-action';
import { useServices } from '@shared/services/services-context';
import type { PurchaseResult } from '@shared/services/types';
import { useForegroundEffect } from '@shared/services/use-foreground-effect';
import { useToast } from '@shared/ui/toast';

type PurchaseRequest = 'buy' | 'restore';

export interface PurchaseController {
    readonly price: string | null;
    readonly runningRequest: PurchaseRequest | null;
    readonly sendRequest: (request: PurchaseRequest) => void;
}

/** Keeps the cached purchase state in step with the store. `onAccessGranted` must have a stable identity. */
export function usePurchaseController(onAccessGranted: () => void): PurchaseController {
    const { t } = useTranslation();
    const { purchase } = useServices();
    const { commitAction } = useDatabase();
    const showToast = useToast();
    const hasFullAccess = useSelector(selectHasFullAccess);
    const [price, setPrice] = useState<string | null>(null);
    const [lastRequest, setLastRequest] = useState<PurchaseRequest>('buy');

    // A background query that began before a purchase or before Delete all is outdated when it returns.
    const accessVersionRef = useRef(0);
    useEffect(
        () => () => {
            accessVersionRef.current++;
        },
        [hasFullAccess]
    );

    const cacheResult = useCallback(
        async (result: PurchaseResult) => {
            if (result.status !== 'verified') return;
            const { fullAccess, transactionId } = result;
            await commitAction(cachePurchaseState({ fullAccess, transactionId, verifiedAt: Date.now() }));
            if (fullAccess) onAccessGranted();
        },
        [commitAction, onAccessGranted]
    );

    const refreshState = useCallback(() => {
        const accessVersion = ++accessVersionRef.current;
        purchase
            .getState()
            .then(result => (accessVersion === accessVersionRef.current ? cacheResult(result) : undefined))
            .catch(ignoreError);
    }, [purchase, cacheResult]);

    const refreshPrice = useCallback(() => {
        if (!hasFullAccess) void purchase.getPrice().then(storePrice => setPrice(current => storePrice ?? current));
    }, [purchase, hasFullAccess]);

    useForegroundEffect(refreshState);
    useForegroundEffect(refreshPrice);
    useEffect(() => purchase.subscribeToChanges(refreshState), [purchase, refreshState]);

    const [sendRequest, isRunning] = useAsyncAction(
        async (request: PurchaseRequest) => {
            setLastRequest(request);
            const result = await purchase[request]();
            if (result.status !== 'verified') {
                showToast(t(`purchase.results.${result.status}`), 'info');
                return;
            }
            accessVersionRef.current++;
            await cacheResult(result);
            if (result.fullAccess) showToast(t('purchase.results.unlocked'), 'success');
            else showToast(t('purchase.results.notOwned'), 'info');
        },
        () => showToast(t('errors.writeFailed'), 'error')
    );

    return { price, runningRequest: isRunning ? lastRequest : null, sendRequest };
}
