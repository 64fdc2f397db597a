// The list of typed content blocks that Anthropic and some OpenAI-compatible servers return.
import { z } from 'zod/v3';

/** Parses to the joined text of the blocks with type "text". */
export const textBlocksSchema = z
  .array(z.object({ type: z.string(), text: z.string().nullish() }))
  .transform((blocks) => blocks.map(({ type, text }) => (type === 'text' ? text : '')).join(''));
