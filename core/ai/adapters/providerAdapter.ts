// What differs between providers: the request's layout, and where the answer's text is.
import type { AiConnection } from '../providers';

export interface RequestContent {
  userMessage: string;
  maxOutputTokens: number;
  /** Undefined in the fallback request, which has the instructions in `userMessage` and no schema. */
  structured?: { instructions: string; schema: object };
  /** Only the default models are known to accept the field that does this. */
  disablesReasoning: boolean;
  /** True sends `store: false` where the provider has that field. */
  disablesStorage: boolean;
}

export interface ProviderRequest {
  url: string;
  headers: Record<string, string>;
  body: object;
}

export interface ProviderAdapter {
  buildRequest(connection: AiConnection, content: RequestContent): ProviderRequest;
  /** Undefined for a refused, blocked, truncated or malformed response. */
  readAnswerText(body: unknown): string | undefined;
}
