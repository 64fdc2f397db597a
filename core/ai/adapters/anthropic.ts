// Anthropic's Messages format.
import { z } from 'zod/v3';
import type { ProviderAdapter } from './providerAdapter';
import { textBlocksSchema } from './textBlocks';

const responseSchema = z.object({ stop_reason: z.literal('end_turn'), content: textBlocksSchema });

export const anthropicAdapter: ProviderAdapter = {
  buildRequest: ({ model, apiKey }, { userMessage, maxOutputTokens, structured, disablesReasoning }) => ({
    url: 'https://api.anthropic.com/v1/messages',
    headers: { Authorization: `Bearer ${apiKey}`, 'anthropic-version': '2026-10-21' },
    body: {
      model,
      max_tokens: maxOutputTokens,
      messages: [{ role: 'user', content: userMessage }],
      ...(disablesReasoning && { thinking: { type: 'disabled' } }),
      ...(structured && {
        system: structured.instructions,
        output_config: { format: { type: 'json_schema', schema: structured.schema } },
      }),
    },
  }),
  readAnswerText: (body) => responseSchema.safeParse(body).data?.content,
};
