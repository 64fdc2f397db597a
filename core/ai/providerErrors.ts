// Reads the providers' error responses: what failed, and how long to wait before the retry.
import { z } from 'zod/v3';
import { AI_FAILURES, type AiFailure } from './aiResults';
import type { EnabledProvider } from './providers';

export const DEFAULT_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const QUOTA_CODE_PATTERN = /^(insufficient_quota|credit_balance_exhausted)$|(spend|usage)_limit_exceeded$/;

const textSchema = z.string().catch('');
const detailSchema = z.object({
  reason: textSchema,
  error_code: textSchema,
  retryDelay: textSchema,
  violations: z.array(z.object({ quotaId: textSchema })).catch([]),
});
const errorSchema = z.object({
  message: textSchema,
  type: textSchema,
  status: textSchema,
  code: z.union([z.string(), z.number()]).catch(''),
  // Gemini sends a list, and Anthropic one object.
  details: z.union([z.array(detailSchema), detailSchema.transform((detail) => [detail])]).catch([]),
});
const envelopeSchema = z.object({
  error: z.preprocess(
    (error) => (error && typeof error === 'string' ? { message: error } : error),
    errorSchema,
  ),
});
const envelopeListSchema = z
  .tuple([envelopeSchema])
  .rest(z.unknown())
  .transform(([envelope]) => envelope);
const errorBodySchema = z.union([
  envelopeSchema,
  envelopeListSchema,
  z.object({ choices: envelopeListSchema }).transform(({ choices }) => choices),
]);

interface ProviderError {
  httpStatus: number;
  /** Undefined unless the body is a JSON error. */
  error: z.infer<typeof errorSchema> | undefined;
}

/** Null for a success. A gateway can report an error inside a 200 response. */
export function readProviderError(httpStatus: number, body: unknown): ProviderError | null {
  const error = errorBodySchema.safeParse(body).data?.error;
  // Some OpenAI-compatible servers send the error's fields without an envelope.
  if (httpStatus < 200 || httpStatus > 299)
    return { httpStatus, error: error ?? errorSchema.safeParse(body).data };
  if (!error) return null;
  const code = Number(error.code);
  return { httpStatus: code >= 400 && code <= 599 ? code : 500, error };
}

function classifyBadRequest(provider: EnabledProvider, { error }: ProviderError): AiFailure {
  const message = error?.message ?? '';
  // Gemini can also be reached through a custom base URL.
  if (error?.details.some(({ reason }) => reason === 'API_KEY_INVALID')) return AI_FAILURES.invalidKey;
  if (provider === 'gemini') {
    if (error?.status === 'FAILED_PRECONDITION') return AI_FAILURES.regionUnsupported;
  } else if (provider === 'anthropic') {
    if (/anthropic-workspace-id/i.test(message)) return AI_FAILURES.workspaceRequired;
    if (/credit balance|usage limits/i.test(message)) return AI_FAILURES.quotaExhausted;
  } else if (provider === 'custom') {
    if (/incorrect API key/i.test(message)) return AI_FAILURES.invalidKey;
    if (/valid model/i.test(message)) return AI_FAILURES.modelNotFound;
  }
  return AI_FAILURES.badRequest;
}

function isQuotaExhausted({ error }: ProviderError): boolean {
  if (!error) return false;
  return (
    [error.type, String(error.code)].some((code) => QUOTA_CODE_PATTERN.test(code)) ||
    error.details.some(
      (detail) =>
        detail.error_code.endsWith('spend_limit_reached') ||
        detail.violations.some(({ quotaId }) => quotaId.includes('PerDay')),
    )
  );
}

export function classifyProviderError(provider: EnabledProvider, providerError: ProviderError): AiFailure {
  const { httpStatus, error } = providerError;
  const isCustom = provider === 'custom';
  switch (httpStatus) {
    case 400:
      return classifyBadRequest(provider, providerError);
    case 401:
      return AI_FAILURES.invalidKey;
    case 402:
      return AI_FAILURES.quotaExhausted;
    case 403:
      return AI_FAILURES.forbidden;
    case 404:
      return isCustom && !/model/i.test(error?.message ?? '')
        ? AI_FAILURES.endpointNotFound
        : AI_FAILURES.modelNotFound;
    case 405:
      return isCustom ? AI_FAILURES.endpointNotFound : AI_FAILURES.serverError;
    case 422:
      return AI_FAILURES.badRequest;
    case 429:
      return isQuotaExhausted(providerError) ? AI_FAILURES.quotaExhausted : AI_FAILURES.rateLimited;
    default:
      return httpStatus < 400 ? AI_FAILURES.redirected : AI_FAILURES.serverError;
  }
}

export function getRetryDelayMs(headers: Record<string, string>, { error }: ProviderError): number {
  const retryAfter = headers['retry-after'] ?? '';
  const delayMs = [
    parseFloat(headers['retry-after-ms'] ?? ''),
    parseFloat(retryAfter) * 1000,
    Date.parse(retryAfter) - Date.now(),
    ...(error?.details ?? []).map(({ retryDelay }) => parseFloat(retryDelay) * 1000),
  ].find((candidate) => candidate >= 0);
  return Math.min(delayMs ?? DEFAULT_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
}
