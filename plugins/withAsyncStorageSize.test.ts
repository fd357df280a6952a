import withAsyncStorageSize from './withAsyncStorageSize';

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

it.each([
  ['adds a missing', []],
  ['replaces an existing', [{ ...SIZE_PROPERTY, value: '6' }]],
])('%s database size property', async (_description, modResults) => {
  const config = withAsyncStorageSize({ name: 'app', slug: 'app' });

  const result = await config.mods.android.gradleProperties({
    ...config,
    modRequest: {},
    modResults,
  });

  expect(result.modResults).toEqual([SIZE_PROPERTY]);
});
