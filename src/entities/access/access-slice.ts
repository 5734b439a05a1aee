import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { FULL_ACCESS_PRODUCT_ID } from '@shared/app-identity';

export const purchaseStateSchema = v.object({
    fullAccess: v.boolean(),
    productId: v.string(),
    transactionId: v.nullable(v.string()),
    verifiedAt: v.nullable(v.number()),
});

/** The store's last answer, cached for offline use. `verifiedAt` is in epoch milliseconds. */
export type PurchaseState = Readonly<v.InferOutput<typeof purchaseStateSchema>>;

export const DEFAULT_PURCHASE_STATE: PurchaseState = {
    fullAccess: false,
    productId: FULL_ACCESS_PRODUCT_ID,
    transactionId: null,
    verifiedAt: null,
};

export const accessSlice = createSlice({
    name: 'access',
    initialState: DEFAULT_PURCHASE_STATE,
    reducers: {
        cachePurchaseState: (state, { payload }: PayloadAction<Omit<PurchaseState, 'productId'>>) => {
            // The store is queried on every foreground, and an unchanged answer needs no write.
            const isUnchanged =
                state.fullAccess === payload.fullAccess && state.transactionId === payload.transactionId;
            return isUnchanged ? state : { ...state, ...payload };
        },
    },
});

export const { cachePurchaseState } = accessSlice.actions;

export function selectHasFullAccess(state: { access: PurchaseState }): boolean {
    return state.access.fullAccess;
}
