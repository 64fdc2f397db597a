import { createFakeNetwork } from '../../dev/fakeNetwork';
import { MAX_RESPONSE_BYTES, sendHttpRequest } from './httpClient';

const REQUEST = { method: 'GET', url: 'https://example.com/', headers: {}, timeoutMs: 60_000 } as const;

function createNetwork(handler) {
  const network = createFakeNetwork();
  network.setHandler(handler);
  return network;
}

test('returns a redirect without following it, and sends no credentials', async () => {
  const network = createNetwork(() => new Response('moved', { status: 302, headers: { Location: '/next' } }));
  const fetchSpy = jest.spyOn(network, 'fetch');
  expect(await sendHttpRequest(network, REQUEST)).toMatchObject({
    status: 302,
    headers: { location: '/next' },
    isComplete: true,
  });
  expect(fetchSpy.mock.calls).toMatchObject([[REQUEST.url, { redirect: 'manual', credentials: 'omit' }]]);
});

test('refuses an http: URL without a request', async () => {
  const network = createFakeNetwork();
  await expect(sendHttpRequest(network, { ...REQUEST, url: 'http://example.com/' })).rejects.toMatchObject({
    reason: 'insecure_url',
  });
  expect(network.requests).toEqual([]);
});

test('stops reading an endless body at the size limit', async () => {
  const network = createNetwork(
    () => new Response(new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(70_000)) })),
  );
  const { body, isComplete } = await sendHttpRequest(network, REQUEST);
  expect([body.length, isComplete]).toEqual([MAX_RESPONSE_BYTES, false]);
});

test('reports a timeout before the response', async () => {
  const network = createNetwork(() => new Promise(() => undefined));
  await expect(sendHttpRequest(network, { ...REQUEST, timeoutMs: 20 })).rejects.toMatchObject({
    reason: 'timeout',
  });
});

test('reports a timeout where AbortSignal has no reason, as in React Native', async () => {
  const reasonSpy = jest.spyOn(AbortSignal.prototype, 'reason', 'get').mockReturnValue(undefined);
  const fetch = (_, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('fetch failed'))));
  const result = sendHttpRequest({ ...createFakeNetwork(), fetch }, { ...REQUEST, timeoutMs: 20 });
  await expect(result.finally(() => reasonSpy.mockRestore())).rejects.toMatchObject({ reason: 'timeout' });
});

test('keeps the bytes that arrived before a timeout during the body', async () => {
  const network = createNetwork(
    () => new Response(new ReadableStream({ start: (stream) => stream.enqueue(Uint8Array.of(1, 2)) })),
  );
  const { body, isComplete } = await sendHttpRequest(network, { ...REQUEST, timeoutMs: 1000 });
  expect([[...body], isComplete]).toEqual([[1, 2], false]);
});
