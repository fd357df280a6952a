import { requireOptionalNativeModule } from 'expo';

import { PREMIUM_PRODUCT_ID } from '@/domain/subscription/entitlement';

import { createDeviceBilling } from './createDeviceBilling';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function createBilling(nativeMethods: object | null) {
  const nativeModule = nativeMethods && { storeId: 'appStore', ...nativeMethods };
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return createDeviceBilling();
}

it('has no store when the native module is absent', () => {
  expect(createBilling(null).storeId).toBeNull();
});

it.each([
  ['29,99 RON', [{ id: PREMIUM_PRODUCT_ID, priceText: '29,99 RON' }]],
  [null, []],
])('lists the products for the price %s', async (priceText, expectedProducts) => {
  const billing = createBilling({ getPriceText: async () => priceText });

  expect(await billing.getProducts()).toEqual(expectedProducts);
});

it.each(['getStatus', 'restore', 'purchase'] as const)(
  'returns a receipt from %s',
  async (method) => {
    const billing = createBilling({
      [method]: async () => ({ state: 'premium', purchaseToken: '42' }),
    });

    const status = await billing[method](PREMIUM_PRODUCT_ID, 'account');

    expect(status).toEqual({
      state: 'premium',
      receipt: { storeId: 'appStore', purchaseToken: '42' },
    });
  },
);

it.each(['cancelled', 'pending'])('returns a %s purchase without a receipt', async (state) => {
  const billing = createBilling({ purchase: async () => ({ state }) });

  expect(await billing.purchase(PREMIUM_PRODUCT_ID, 'account')).toEqual({ state });
});

it('passes accountToken to the store', async () => {
  const purchase = jest.fn(async () => ({ state: 'pending' }));

  await createBilling({ purchase }).purchase(PREMIUM_PRODUCT_ID, 'account');

  expect(purchase).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID, 'account');
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  const unsubscribe = createBilling({ addListener: () => ({ remove }) }).onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
