// The AI client, through axios and real sockets, against loopback TLS servers that the test starts.
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { text as readStreamText } from 'node:stream/consumers';
import { md, pki } from 'node-forge';
import { Agent, fetch } from 'undici';
import { createAiClient } from '../../core/ai/aiClient';
import { createFakeNetwork } from '../../dev/fakeNetwork';

const LOOPBACK_ADDRESS = '127.0.0.1';
const ANSWER_BODY = JSON.stringify({
  choices: [{ message: { content: '{"tags":[{"tag":"café","confidence":0.9}]}' } }],
});

function generateCredentials() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = pki.createCertificate();
  const subject = [{ name: 'commonName', value: LOOPBACK_ADDRESS }];
  certificate.publicKey = pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: LOOPBACK_ADDRESS }] }]);
  certificate.sign(pki.privateKeyFromPem(privateKey), md.sha256.create());
  return { key: privateKey, cert: pki.certificateToPem(certificate) };
}

const credentials = generateCredentials();
const cleanupCallbacks = [];
afterEach(() => Promise.all(cleanupCallbacks.splice(0).map((runCleanup) => runCleanup())));

/** Each handler serves one request, in order. A request without a handler gets no response. */
async function startServer(...handlers) {
  const requests = [];
  const server = createServer(credentials, async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await readStreamText(request) });
    handlers.shift()?.(response);
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  cleanupCallbacks.push(() => server.close().closeAllConnections());
  return { requests, baseUrl: `https://${LOOPBACK_ADDRESS}:${server.address().port}` };
}

function suggestTags(baseUrl, trustedCertificates = [credentials.cert]) {
  const dispatcher = new Agent({ connect: { ca: trustedCertificates } });
  cleanupCallbacks.push(() => dispatcher.destroy());
  const network = { ...createFakeNetwork(), fetch: (url, options) => fetch(url, { ...options, dispatcher }) };
  const connection = { provider: 'custom', baseUrl, model: 'local-model', apiKey: 'secret-key' };
  return createAiClient(network, connection, { skipRetryDelays: true }).suggestTags('Crème brûlée', '', []);
}

// The client's timeout fires when a handler advances the clock, whatever the machine's load.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] }),
);
afterEach(() => jest.useRealTimers());
const expireTimeout = () => jest.advanceTimersByTime(15_000);
const sendAnswer = (response) => response.end(ANSWER_BODY);
const sendRateLimit = (response) => response.writeHead(429).end();

test('sends the key and UTF-8 text, and reads the answer', async () => {
  const { baseUrl, requests } = await startServer(sendAnswer);
  expect(await suggestTags(baseUrl)).toMatchObject({ suggestions: [{ tag: 'café', confidence: 0.9 }] });
  expect(requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer secret-key' },
      body: expect.stringContaining('Crème brûlée'),
    },
  ]);
});

test.each([
  ['a timeout', 'suggestions', [expireTimeout, sendAnswer]],
  ['two timeouts', 'timeout', [expireTimeout, expireTimeout, sendAnswer]],
  ['a 429', 'suggestions', [sendRateLimit, sendAnswer]],
  ['two 429s', 'rate_limited', [sendRateLimit, sendRateLimit, sendAnswer]],
])('after %s the outcome is %s, with one retry', async (_, outcome, handlers) => {
  const { baseUrl, requests } = await startServer(...handlers);
  expect(await suggestTags(baseUrl)).toMatchObject({ outcome });
  expect(requests).toHaveLength(2);
});

test.each([301, 302, 303, 307, 308])('a %i redirect does not carry the key to its target', async (status) => {
  const target = await startServer(sendAnswer);
  const source = await startServer((response) =>
    response.writeHead(status, { location: target.baseUrl }).end(),
  );
  expect(await suggestTags(source.baseUrl)).toMatchObject({ title: 'This address redirects elsewhere' });
  expect([source.requests.length, target.requests.length]).toEqual([1, 0]);
});

test('a server with an untrusted certificate receives nothing', async () => {
  const { baseUrl, requests } = await startServer(sendAnswer);
  expect(await suggestTags(baseUrl, [])).toMatchObject({ outcome: 'offline' });
  expect(requests).toEqual([]);
});
