// What the AI screens say about providers, and about an auto-sort run.
import type { AiFailure } from '../../core/ai/aiResults';
import type { AiSettings } from '../../core/ai/aiSettings';
import type { AutoSortPlan, AutoSortResult } from '../../core/ai/autoSort';
import type { AiProvider } from '../../core/models';
import { getDomain } from '../../core/text/urls';
import { formatCount, formatNumber } from '../../utils/formatCount';

export const PROVIDER_LABELS: Record<AiProvider, string> = {
  off: 'Off',
  openai: 'OpenAI',
  anthropic: 'Anthropic',
  gemini: 'Gemini',
  custom: 'Custom',
};

export function describeRecipient({ provider, baseUrl }: Pick<AiSettings, 'provider' | 'baseUrl'>): string {
  return provider === 'custom' ? getDomain(baseUrl) || 'your server' : PROVIDER_LABELS[provider];
}

export function describeFailure({ title, advice }: AiFailure): string {
  return `${title}. ${advice}`;
}

export function describePlan(
  { unsentIds, answeredIds, extractingIds }: AutoSortPlan,
  recipient: string,
): string {
  const formatItems = (ids: string[]): string => formatCount(ids.length, 'item');
  return [
    `This sends ${unsentIds.length > 0 ? formatItems(unsentIds) : 'nothing'} to ${recipient}.`,
    answeredIds.length > 0 && `It reuses the suggestions for ${formatItems(answeredIds)}.`,
    extractingIds.length > 0 && `It skips ${formatItems(extractingIds)} still waiting to be read.`,
    'Items with a confident suggestion get that tag and move to your library. The rest stay here.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeResult({ movedItemCount, stayedItemCount, failure }: AutoSortResult): string {
  const counts = `${formatNumber(movedItemCount)} moved to library, ${formatNumber(stayedItemCount)} stayed.`;
  // A rejected key has a notice of its own.
  return failure && failure.outcome !== 'key_rejected' ? `${counts} ${describeFailure(failure)}` : counts;
}
