import { AI_FAILURES } from '../../core/ai/aiResults';
import { describePlan, describeRecipient, describeResult } from './aiMessages';

test.each([
  ['gemini', 'https://old.example', 'Gemini'],
  ['custom', 'https://ai.example/v1', 'ai.example'],
  ['custom', '', 'your server'],
])('provider %s with base URL %j is named %j', (provider, baseUrl, expected) => {
  expect(describeRecipient({ provider, baseUrl })).toBe(expected);
});

test('a plan states what is sent, reused and skipped', () => {
  expect(describePlan({ unsentIds: [], answeredIds: ['a', 'b'], extractingIds: ['c'] }, 'Gemini')).toContain(
    'This sends nothing to Gemini. It reuses the suggestions for 2 items. It skips 1 item still waiting',
  );
});

test('a result names its failure', () => {
  expect(describeResult({ movedItemCount: 1, stayedItemCount: 1200, failure: AI_FAILURES.rateLimited })).toBe(
    '1 moved to library, 1,200 stayed. Too many requests. Try again shortly.',
  );
});
