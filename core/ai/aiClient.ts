// Asks one provider for tags: one retry after a timeout or a 429, and one fallback request after a 400.
import { HttpError, type HttpResponse, MAX_RESPONSE_BYTES, sendHttpRequest } from '../network/httpClient';
import type { NetworkService } from '../services';
import { decodeText } from '../text/decodeText';
import { parseJson } from '../text/parseJson';
import { anthropicAdapter } from './adapters/anthropic';
import { customAdapter, openAiAdapter } from './adapters/chatCompletions';
import { geminiAdapter } from './adapters/gemini';
import type { ProviderAdapter, RequestContent } from './adapters/providerAdapter';
import { AI_FAILURES, type AiResult } from './aiResults';
import { parseAnswer } from './parseAnswer';
import { ANSWER_SCHEMA, formatInput, INSTRUCTIONS } from './prompt';
import {
  classifyProviderError,
  DEFAULT_RETRY_DELAY_MS,
  getRetryDelayMs,
  readProviderError,
} from './providerErrors';
import { type AiConnection, DEFAULT_MODELS, type EnabledProvider } from './providers';

const TIMEOUT_MS = 15_000;
/** Reasoning tokens count toward this limit. */
const MAX_OUTPUT_TOKENS = 4096;

const ADAPTERS: Record<EnabledProvider, ProviderAdapter> = {
  openai: openAiAdapter,
  anthropic: anthropicAdapter,
  gemini: geminiAdapter,
  custom: customAdapter,
};

interface AiClient {
  suggestTags(title: string, text: string, existingTags: readonly string[]): Promise<AiResult>;
}

export interface AiRequestOptions {
  timeoutMs?: number;
  skipRetryDelays?: boolean;
  signal?: AbortSignal;
  /** Awaited before every request, retries included. False gives the outcome "cancelled". */
  canSendRequest?(): Promise<boolean>;
}

type RequestFormat = 'structured' | 'plain' | 'plainWithoutStore';

interface Attempt {
  result: AiResult;
  retryDelayMs?: number;
  fallbackFormat?: RequestFormat;
}

const TIMED_OUT_ATTEMPT: Attempt = { result: AI_FAILURES.timeout, retryDelayMs: DEFAULT_RETRY_DELAY_MS };

/** The format that last succeeded, by provider, base URL and model. */
const formatCaches = new WeakMap<NetworkService, Map<string, RequestFormat>>();

function buildContent(
  { provider, model }: AiConnection,
  input: string,
  format: RequestFormat,
): RequestContent {
  const isStructured = format === 'structured';
  return {
    userMessage: isStructured ? input : `${INSTRUCTIONS}\n\n${input}`,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    structured: isStructured ? { instructions: INSTRUCTIONS, schema: ANSWER_SCHEMA } : undefined,
    disablesReasoning: isStructured && model === DEFAULT_MODELS[provider],
    disablesStorage: format !== 'plainWithoutStore',
  };
}

function interpretResponse(provider: EnabledProvider, response: HttpResponse): Attempt {
  const body = parseJson(decodeText(response.body));
  const providerError = readProviderError(response.status, body);
  if (providerError) {
    const result = classifyProviderError(provider, providerError);
    if (providerError.httpStatus === 429)
      return { result, retryDelayMs: getRetryDelayMs(response.headers, providerError) };
    if (result !== AI_FAILURES.badRequest) return { result };
    const isStoreRejected = /\bstore\b/i.test(providerError.error?.message ?? '');
    return { result, fallbackFormat: isStoreRejected ? 'plainWithoutStore' : 'plain' };
  }
  if (!response.isComplete && response.body.length < MAX_RESPONSE_BYTES) return TIMED_OUT_ATTEMPT;
  const suggestions = parseAnswer(ADAPTERS[provider].readAnswerText(body) ?? '');
  return { result: suggestions ? { outcome: 'suggestions', suggestions } : AI_FAILURES.invalidResponse };
}

/** Resolves early when `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve) => {
    const finishWait = (): void => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWait);
      resolve();
    };
    const timer = setTimeout(finishWait, signal?.aborted ? 0 : delayMs);
    signal?.addEventListener('abort', finishWait);
  });
}

export function createAiClient(
  network: NetworkService,
  connection: AiConnection,
  { timeoutMs = TIMEOUT_MS, skipRetryDelays, signal, canSendRequest }: AiRequestOptions = {},
): AiClient {
  const { provider, baseUrl, model } = connection;
  const cacheKey = `${provider} ${baseUrl} ${model}`;
  const formatCache = formatCaches.get(network) ?? new Map<string, RequestFormat>();
  formatCaches.set(network, formatCache);

  async function sendAttempt(input: string, format: RequestFormat): Promise<Attempt> {
    if (signal?.aborted || (await canSendRequest?.()) === false) return { result: AI_FAILURES.cancelled };
    if (!(await network.isOnline())) return { result: AI_FAILURES.offline };
    const { url, headers, body } = ADAPTERS[provider].buildRequest(
      connection,
      buildContent(connection, input, format),
    );
    try {
      const response = await sendHttpRequest(network, {
        method: 'POST',
        url,
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
        timeoutMs,
        signal,
      });
      return interpretResponse(provider, response);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      if (error.reason === 'cancelled') return { result: AI_FAILURES.cancelled };
      return error.reason === 'timeout' ? TIMED_OUT_ATTEMPT : { result: AI_FAILURES.offline };
    }
  }

  return {
    async suggestTags(title, text, existingTags) {
      const input = formatInput(title, text, existingTags);
      let format = formatCache.get(cacheKey) ?? 'structured';
      let hasRetried = false;
      for (;;) {
        const { result, retryDelayMs, fallbackFormat }: Attempt = await sendAttempt(input, format);
        if (retryDelayMs !== undefined && !hasRetried) {
          hasRetried = true;
          if (!skipRetryDelays) await waitForDelay(retryDelayMs, signal);
        } else if (fallbackFormat && format === 'structured') {
          format = fallbackFormat;
        } else {
          if (result.outcome === 'suggestions') formatCache.set(cacheKey, format);
          return result;
        }
      }
    },
  };
}
