// The providers' default models, and what one request needs to reach a provider.
import type { AiProvider } from '../models';

export type EnabledProvider = Exclude<AiProvider, 'off'>;

/** Empty where there is no default. */
export const DEFAULT_MODELS: Record<AiProvider, string> = {
  off: '',
  openai: 'gpt-6-luna',
  anthropic: 'claude-haiku-5-5',
  gemini: 'gemini-3.5-flash-lite',
  custom: '',
};

export interface AiConnection {
  provider: EnabledProvider;
  model: string;
  /** Read for provider "custom" only. */
  baseUrl: string;
  apiKey: string;
}
