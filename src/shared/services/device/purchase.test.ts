import { storeBilling } from '@modules/store-billing';
import { purchaseService } from './purchase';

jest.mock('@modules/store-billing', () => ({ storeBilling: {} }));

const PURCHASE = { transactionId: 'token', state: 'purchased', isAcknowledged: false };
const OWNED = { status: 'verified', fullAccess: true, transactionId: 'token' };

beforeEach(() => {
    jest.useFakeTimers();
    Object.assign(storeBilling, {
        getPrice: jest.fn().mockResolvedValue('9,99 €'),
        getPurchases: jest.fn().mockResolvedValue([]),
        purchaseProduct: jest.fn().mockResolvedValue([PURCHASE]),
        acknowledgePurchase: jest.fn().mockResolvedValue(),
        syncPurchases: jest.fn().mockResolvedValue(),
    });
});

test.each([
    [[PURCHASE], OWNED],
    [[], { status: 'verified', fullAccess: false, transactionId: null }],
    [[{ ...PURCHASE, state: 'pending' }], { status: 'pending' }],
    [[{ ...PURCHASE, state: 'unverified' }], { status: 'failed' }],
])('getState maps the purchases %j to %j', async (purchases, expected) => {
    storeBilling.getPurchases.mockResolvedValue(purchases);
    expect(await purchaseService.getState()).toEqual(expected);
});

test.each([
    [PURCHASE, [['token']]],
    [{ ...PURCHASE, isAcknowledged: true }, []],
    [{ ...PURCHASE, state: 'pending' }, []],
])('the purchase %j causes the acknowledgements %j', async (purchase, expectedCalls) => {
    storeBilling.purchaseProduct.mockResolvedValue([purchase]);
    await purchaseService.buy();
    expect(storeBilling.acknowledgePurchase.mock.calls).toEqual(expectedCalls);
});

test('a failed acknowledgement does not withhold access', async () => {
    storeBilling.acknowledgePurchase.mockRejectedValue({ code: 'ERR_STORE_OFFLINE' });
    expect(await purchaseService.buy()).toEqual(OWNED);
});

test.each([
    ['ERR_STORE_CANCELLED', 'cancelled'],
    ['ERR_STORE_OFFLINE', 'offline'],
    ['ERR_STORE_FAILED', 'failed'],
    ['ERR_UNEXPECTED', 'failed'],
])('buy maps %s to %s', async (code, status) => {
    storeBilling.purchaseProduct.mockRejectedValue({ code });
    expect(await purchaseService.buy()).toEqual({ status });
});

test('buying an owned product restores it', async () => {
    storeBilling.purchaseProduct.mockRejectedValue({ code: 'ERR_STORE_ALREADY_OWNED' });
    storeBilling.getPurchases.mockResolvedValue([PURCHASE]);
    expect(await purchaseService.buy()).toEqual(OWNED);
});

test.each([
    ['getState', { status: 'timeout' }],
    ['buy', { status: 'timeout' }],
    ['restore', { status: 'timeout' }],
    ['getPrice', null],
])('%s gives %j if the store does not respond', async (method, expected) => {
    storeBilling.getPrice.mockReturnValue(new Promise(() => {}));
    storeBilling.getPurchases.mockReturnValue(new Promise(() => {}));
    const result = purchaseService[method]();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await result).toEqual(expected);
});

test.each([
    ['getState', 0],
    ['buy', 0],
    ['restore', 1],
])('%s syncs with the store %d times', async (method, expectedCount) => {
    await purchaseService[method]();
    expect(storeBilling.syncPurchases).toHaveBeenCalledTimes(expectedCount);
});
