import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

/** React Native has a `window` without a DOM, and a `navigator` with only `product`. */
const PHONE_GLOBALS_SCRIPT = `
  globalThis.window = globalThis.self = globalThis;
  globalThis.navigator = { product: 'ReactNative' };
  globalThis.process = { env: {} };
  delete globalThis.WebAssembly;
`;

function loadWithPhoneGlobals(bundleName: string) {
  const exports = {};
  const context = { module: { exports }, exports, console, performance, setTimeout };
  const source = readFileSync(`generated/vendor/${bundleName}.js`, 'utf8');
  runInNewContext(`${PHONE_GLOBALS_SCRIPT}(function () {${source}\n})();`, context);
  return context.module.exports;
}

it.each(['mathjax', 'mathParser', 'sqlite'])('evaluates %s with the globals of a phone', (name) => {
  expect(() => loadWithPhoneGlobals(name)).not.toThrow();
});
