import { listForbiddenSources } from './bundleSources';

it('reports a source under dev/', () => {
  expect(listForbiddenSources(['/index.ts', '/dev/index.ts'])).toEqual(['/dev/index.ts']);
});

it("accepts a package's own dev directory", () => {
  expect(listForbiddenSources(['/node_modules/library/dev/index.js'])).toEqual([]);
});
