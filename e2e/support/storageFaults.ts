type ReadFault = { keyPattern: string; outcome: 'pending' | 'failed' };

/**
 * Makes reads of the keys that match the regular expression `keyPattern` stay pending or fail.
 * Runs in the page: pass it to `page.addInitScript` or `page.evaluate`.
 */
export function injectReadFault({ keyPattern, outcome }: ReadFault) {
  const readValue = IDBObjectStore.prototype.get;
  IDBObjectStore.prototype.get = function (key) {
    if (!new RegExp(keyPattern).test(String(key))) return readValue.call(this, key);
    if (outcome === 'pending') return new EventTarget() as IDBRequest;
    throw new DOMException('Storage is unreadable', 'UnknownError');
  };
}
