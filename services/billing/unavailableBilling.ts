import type { Billing } from './billing';

export const unavailableBilling: Billing = {
  storeId: null,
  getProducts: async () => [],
  getStatus: async () => ({ state: 'free' }),
  purchase: (productId) => Promise.reject(new Error(`No store sells productId ${productId}`)),
  restore: async () => ({ state: 'free' }),
  onChange: () => () => {},
};
