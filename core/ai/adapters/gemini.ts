// Gemini's generateContent format.
import { z } from 'zod/v3';
import type { ProviderAdapter } from './providerAdapter';

const MODELS_URL = 'https://generativelanguage.googleapis.com/v1/models';

const partSchema = z.object({ text: z.string().optional(), thought: z.boolean().optional() });
const candidateSchema = z.object({
  finishReason: z.literal('STOP'),
  content: z.object({ parts: z.array(partSchema) }),
});
const responseSchema = z.object({
  promptFeedback: z.object({ blockReason: z.null().optional() }).optional(),
  candidates: z.tuple([candidateSchema]).rest(z.unknown()),
});

export const geminiAdapter: ProviderAdapter = {
  buildRequest: ({ model, apiKey }, { structured, ...content }) => ({
    url: `${MODELS_URL}/${encodeURIComponent(model.replace(/^models\//, ''))}:generateContent`,
    headers: { 'x-goog-api-key': apiKey },
    body: {
      systemInstruction: structured && { role: 'user', parts: [{ text: structured.instructions }] },
      contents: [{ role: 'user', parts: [{ text: content.userMessage }] }],
      ...(content.disablesStorage && { store: false }),
      generationConfig: {
        maxOutputTokens: content.maxOutputTokens,
        ...(structured && { responseMimeType: 'application/json', responseJsonSchema: structured.schema }),
        ...(content.disablesReasoning && { thinkingConfig: { thinkingLevel: 'MINIMAL' } }),
      },
    },
  }),
  readAnswerText: (body) =>
    responseSchema
      .safeParse(body)
      .data?.candidates[0]?.content.parts.map(({ text, thought }) => (thought ? '' : text))
      .join(''),
};
