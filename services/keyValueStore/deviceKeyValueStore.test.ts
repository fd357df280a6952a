import 'fake-indexeddb/auto';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe.each([
  ['AsyncStorage', './deviceKeyValueStore'],
  ['IndexedDB', './deviceKeyValueStore.web'],
])('on %s', (_name, modulePath) => {
  const store = jest.requireActual(modulePath).deviceKeyValueStore;

  beforeEach(() => store.setMany(Object.entries({ first: 'ă', second: 'ț' })));

  it('returns values in the order of the keys, with null for a missing key', async () => {
    expect(await store.getMany(['second', 'missing', 'first'])).toEqual(['ț', null, 'ă']);
  });

  it('removes only the given keys', async () => {
    await store.removeMany(['first']);

    expect(await store.getAllKeys()).toEqual(['second']);
  });
});
