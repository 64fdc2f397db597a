import { AI_FAILURES } from './aiResults';
import { classifyProviderError, getRetryDelayMs, readProviderError } from './providerErrors';

test.each([
  ['openai', 401, { code: 'invalid_api_key', param: null }, 'invalidKey'],
  ['gemini', 401, undefined, 'invalidKey'],
  ['openai', 403, { code: 'model_not_found' }, 'forbidden'],
  ['gemini', 400, { details: [{ '@type': 'Help' }, { reason: 'API_KEY_INVALID' }] }, 'invalidKey'],
  ['custom', 400, 'Incorrect API key provided', 'invalidKey'],
  ['anthropic', 400, { message: 'Header anthropic-workspace-id is required' }, 'workspaceRequired'],
  ['custom', 402, undefined, 'quotaExhausted'],
  ['anthropic', 400, { message: 'Your Credit Balance is too low' }, 'quotaExhausted'],
  ['anthropic', 400, { message: 'You reached your usage limits' }, 'quotaExhausted'],
  ['openai', 429, { type: 'insufficient_quota', code: null }, 'quotaExhausted'],
  ['openai', 429, { code: 'credit_balance_exhausted' }, 'quotaExhausted'],
  ['custom', 429, { code: 'project_spend_limit_exceeded' }, 'quotaExhausted'],
  ['anthropic', 429, { details: { error_code: 'workspace_spend_limit_reached' } }, 'quotaExhausted'],
  ['gemini', 429, { details: [{ violations: [{ quotaId: 'RequestsPerDay' }] }] }, 'quotaExhausted'],
  ['gemini', 429, { details: [{ violations: [{ quotaId: 'RequestsPerMinute' }] }] }, 'rateLimited'],
  ['custom', 429, undefined, 'rateLimited'],
  ['anthropic', 404, { type: 'not_found_error' }, 'modelNotFound'],
  ['custom', 404, { message: 'Unknown model' }, 'modelNotFound'],
  ['custom', 400, { message: 'That is not a valid model' }, 'modelNotFound'],
  ['custom', 404, undefined, 'endpointNotFound'],
  ['custom', 405, undefined, 'endpointNotFound'],
  ['gemini', 400, { status: 'FAILED_PRECONDITION' }, 'regionUnsupported'],
  ['openai', 400, { message: 'Unknown parameter' }, 'badRequest'],
  ['custom', 422, undefined, 'badRequest'],
  ['custom', 308, undefined, 'redirected'],
  ['anthropic', 529, { type: 'overloaded_error' }, 'serverError'],
  ['custom', 200, { code: 402 }, 'quotaExhausted'],
  ['custom', 200, { code: 'upstream_closed' }, 'serverError'],
])('%s status %i with error %j is %s', (provider, status, error, failureName) => {
  expect(classifyProviderError(provider, readProviderError(status, { error }))).toBe(
    AI_FAILURES[failureName],
  );
});

test('reads an error inside the first choice', () => {
  expect(readProviderError(200, { choices: [{ error: { code: 429 } }, {}] }).httpStatus).toBe(429);
});

test.each([
  ['custom', 404, { object: 'error', message: 'The model does not exist' }, 'modelNotFound'],
  ['custom', 400, { object: 'error', message: 'Invalid model: other' }, 'modelNotFound'],
  ['custom', 400, [{ error: { details: [{ reason: 'API_KEY_INVALID' }] } }], 'invalidKey'],
])('%s status %i with body %j is %s', (provider, status, body, failureName) => {
  expect(classifyProviderError(provider, readProviderError(status, body))).toBe(AI_FAILURES[failureName]);
});

test.each([undefined, {}, { error: null }, { error: '' }, { choices: [{ error: null }] }])(
  'status 200 with body %j is no error',
  (body) => expect(readProviderError(200, body)).toBeNull(),
);

test.each([
  [{ 'retry-after-ms': '250', 'retry-after': '9' }, undefined, 250],
  [{ 'retry-after': '9' }, undefined, 9000],
  [{ 'retry-after': '0' }, undefined, 0],
  [{ 'retry-after': 'Fri, 01 Jan 2100 00:00:00 GMT' }, undefined, 30_000],
  [{ 'retry-after': 'soon' }, undefined, 1000],
  [{}, { details: [{}, { retryDelay: '2.5s' }] }, 2500],
  [{}, { details: [{ retryDelay: '7200s' }] }, 30_000],
  [{}, undefined, 1000],
])('headers %j and error %j delay the retry by %i ms', (headers, error, expectedMs) => {
  expect(getRetryDelayMs(headers, readProviderError(429, { error }))).toBe(expectedMs);
});
