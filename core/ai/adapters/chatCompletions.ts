// The Chat Completions format: OpenAI, and the compatible servers behind a custom base URL.
import { z } from 'zod/v3';
import type { AiConnection } from '../providers';
import type { ProviderAdapter, ProviderRequest, RequestContent } from './providerAdapter';
import { textBlocksSchema } from './textBlocks';

const choiceSchema = z.object({
  message: z.object({ content: z.union([z.string(), textBlocksSchema]), refusal: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const responseSchema = z.object({ choices: z.tuple([choiceSchema]).rest(z.unknown()) });

function readAnswerText(body: unknown): string | undefined {
  const choice = responseSchema.safeParse(body).data?.choices[0];
  const isIncomplete = choice?.finish_reason === 'length' || choice?.finish_reason === 'content_filter';
  return isIncomplete || choice?.message.refusal ? undefined : choice?.message.content;
}

function buildChatRequest(
  { model, apiKey }: AiConnection,
  { userMessage, structured }: RequestContent,
  dialect: { url: string; instructionsRole: string; fields: object },
): ProviderRequest {
  return {
    url: dialect.url,
    headers: { Authorization: `Bearer ${apiKey}` },
    body: {
      model,
      messages: [
        ...(structured ? [{ role: dialect.instructionsRole, content: structured.instructions }] : []),
        { role: 'user', content: userMessage },
      ],
      ...dialect.fields,
      response_format: structured && {
        type: 'json_schema',
        json_schema: { name: 'tag_suggestions', strict: true, schema: structured.schema },
      },
    },
  };
}

/** "/v1" is added to an empty path only, because paths such as "/api/v3" exist. */
function getCustomEndpoint(baseUrl: string): string {
  const { origin, pathname, search } = new URL(baseUrl);
  const basePath = pathname === '/' ? '/v1' : pathname.replace(/\/chat\/completions$/, '');
  return `${origin}${basePath}/chat/completions${search}`;
}

export const openAiAdapter: ProviderAdapter = {
  buildRequest: (connection, content) =>
    buildChatRequest(connection, content, {
      url: 'https://api.openai.com/v1/chat/completions',
      instructionsRole: 'developer',
      fields: {
        max_completion_tokens: content.maxOutputTokens,
        ...(content.disablesStorage && { store: false }),
        ...(content.disablesReasoning && { reasoning_effort: 'none' }),
      },
    }),
  readAnswerText,
};

export const customAdapter: ProviderAdapter = {
  buildRequest: (connection, content) =>
    buildChatRequest(connection, content, {
      url: getCustomEndpoint(connection.baseUrl),
      instructionsRole: 'system',
      fields: content.structured ? { max_tokens: content.maxOutputTokens } : {},
    }),
  readAnswerText,
};
