import { randomUUID } from 'node:crypto';

import { describeWithS3, testObjectStore } from '@/test/testObjectStore';

describeWithS3('on an S3 server', () => {
  it.each([
    ['a larger body', 'image/jpeg', 'photo!'],
    ['another content type', 'text/html', 'photo'],
  ])('an upload URL refuses %s', async (_name, contentType, body) => {
    const file = { contentType: 'image/jpeg', byteCount: 5 };
    const url = await testObjectStore.getUploadUrl(randomUUID(), file);

    const response = await fetch(url, {
      method: 'PUT',
      headers: { 'Content-Type': contentType },
      body,
    });

    expect(response.status).toBe(403);
  });

  it('a download URL reads no other key', async () => {
    const [ownKey, otherKey] = [randomUUID(), randomUUID()];
    await testObjectStore.putObject(ownKey, Buffer.from('own'), 'text/plain');
    await testObjectStore.putObject(otherKey, Buffer.from('other'), 'text/plain');
    const url = (await testObjectStore.getDownloadUrl(ownKey, 60)) ?? '';

    const response = await fetch(url.replace(ownKey, otherKey));

    expect(response.status).toBe(403);
  });

  it('deleteObjects deletes several pages of keys, and only those under the prefix', async () => {
    const prefix = randomUUID();
    const keys = Array.from({ length: 60 }, (_, index) => `${prefix}/${index}`);
    const allKeys = [...keys, `${prefix}2/kept`];
    await Promise.all(
      allKeys.map((key) => testObjectStore.putObject(key, Buffer.from('x'), 'text/plain')),
    );

    await testObjectStore.deleteObjects(`${prefix}/`);

    const objects = await Promise.all(allKeys.map((key) => testObjectStore.getObject(key)));
    expect(allKeys.filter((_, index) => objects[index])).toEqual([`${prefix}2/kept`]);
  });
});
