import { createFakeNetwork } from '../../../dev/fakeNetwork';
import { fetchPage } from './fetchPage';

afterEach(() => jest.useRealTimers());

test('applies one timeout of 5 seconds to all hops', async () => {
  jest.useFakeTimers();
  const network = createFakeNetwork();
  network.setHandler(async ({ url }) => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    return new Response(null, { status: 302, headers: { location: `${url}/next` } });
  });
  const handleError = jest.fn();
  fetchPage(network, 'https://example.com/page').catch(handleError);
  await jest.advanceTimersByTimeAsync(4999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
  expect(network.requests).toHaveLength(3);
});
