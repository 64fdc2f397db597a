// Turns a model's answer into at most five valid, distinct tags.
import { z } from 'zod/v3';
import { LIMITS } from '../models';
import { parseJson } from '../text/parseJson';
import { isTagNameTooLong, parseTagNames } from '../text/tagNames';
import type { SuggestedTag } from './aiResults';

// A confidence outside 0-1 is not rescaled: 95 must not move an item.
const entrySchema = z.object({ tag: z.string(), confidence: z.number().min(0).max(1).catch(0) });
const answerSchema = z.object({ tags: z.array(entrySchema.catch({ tag: '', confidence: 0 })) });

/** Without a schema, models put reasoning, prose and code fences around the object. */
function findJsonObject(text: string): unknown {
  const answer = text.split('</think>').pop() ?? '';
  if (answer.includes('<think>')) return undefined;
  return parseJson(answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1));
}

/** Null unless `text` holds an object with a `tags` array. The model's order is kept. */
export function parseAnswer(text: string): SuggestedTag[] | null {
  const answer = answerSchema.safeParse(parseJson(text) ?? findJsonObject(text)).data;
  if (!answer) return null;
  const suggestions = new Map<string, SuggestedTag>();
  for (const { tag: typedName, confidence } of answer.tags) {
    for (const tag of parseTagNames(typedName)) {
      if (!isTagNameTooLong(tag) && !suggestions.has(tag)) suggestions.set(tag, { tag, confidence });
    }
  }
  return [...suggestions.values()].slice(0, LIMITS.suggestionsPerItem);
}
