// Every way in which a request can end, with the text that the user sees. A provider's own message is never
// shown, because some repeat part of the key.

export interface SuggestedTag {
  tag: string;
  /** From 0 to 1. */
  confidence: number;
}

export interface AiFailure {
  outcome:
    | 'key_rejected'
    | 'quota_exhausted'
    | 'rate_limited'
    | 'model_not_found'
    | 'provider_error'
    | 'invalid_response'
    | 'timeout'
    | 'offline'
    | 'cancelled'
    | 'not_configured';
  title: string;
  advice: string;
}

export type AiResult = { outcome: 'suggestions'; suggestions: SuggestedTag[] } | AiFailure;

function createFailure(outcome: AiFailure['outcome'], title: string, advice: string): AiFailure {
  return { outcome, title, advice };
}

export const AI_FAILURES = {
  invalidKey: createFailure('key_rejected', 'Key rejected', 'Check that you copied the whole key.'),
  forbidden: createFailure(
    'key_rejected',
    'Key rejected',
    'Your region or account may not allow this model or request.',
  ),
  workspaceRequired: createFailure('key_rejected', 'Key rejected', 'Create a key for a single workspace.'),
  quotaExhausted: createFailure(
    'quota_exhausted',
    'Out of credit',
    'Your AI account is out of credit or over its limit.',
  ),
  rateLimited: createFailure('rate_limited', 'Too many requests', 'Try again shortly.'),
  modelNotFound: createFailure('model_not_found', 'Model not found', 'Check the model name.'),
  endpointNotFound: createFailure('provider_error', 'Nothing found at this address', 'Check the base URL.'),
  redirected: createFailure(
    'provider_error',
    'This address redirects elsewhere',
    'Your key wasn’t passed on. Check the address and your network.',
  ),
  regionUnsupported: createFailure(
    'provider_error',
    'Gemini isn’t available',
    'It isn’t offered for your region or billing plan.',
  ),
  badRequest: createFailure(
    'provider_error',
    'The provider couldn’t accept the request',
    'Try another model.',
  ),
  serverError: createFailure('provider_error', 'The provider is having trouble', 'Try again later.'),
  invalidResponse: createFailure(
    'invalid_response',
    'The model gave no usable tags',
    'Try again, or choose another model.',
  ),
  timeout: createFailure('timeout', 'The provider took too long', 'Try again later.'),
  offline: createFailure('offline', 'Can’t reach the provider', 'Check your connection.'),
  cancelled: createFailure('cancelled', 'Stopped', 'Nothing more was sent.'),
  notConfigured: createFailure(
    'not_configured',
    'AI tagging isn’t set up',
    'It needs a provider, a key and a model.',
  ),
};
