// A test core whose network is the fake AI provider, and builders for scripted answers.
import { type AiSettingsInput, saveAiSettings } from '../../core/ai/aiSettings';
import { getItems } from '../../core/items/readItems';
import { createFakeAi, FAKE_AI_KEY, isAiRequest, readAiInput } from '../../dev/fakeAi';
import { openTestCore } from '../support/testCore';

/** A Chat Completions response. `confidences` is keyed by tag. */
export function createAnswer(confidences: Record<string, number>) {
  const tags = Object.entries(confidences).map(([tag, confidence]) => ({ tag, confidence }));
  return Response.json({
    choices: [{ message: { content: JSON.stringify({ tags }) }, finish_reason: 'stop' }],
  });
}

/** AI is off until `enableAi` is called. */
export async function openAiTestCore(...parameters: Parameters<typeof openTestCore>) {
  const core = await openTestCore(...parameters);
  const { context, network } = core;
  const fakeAi = createFakeAi();
  network.setHandler(fakeAi.handleRequest);
  return {
    ...core,
    fakeAi,
    enableAi: (input: Partial<AiSettingsInput> = {}) =>
      saveAiSettings(context, { provider: 'openai', apiKey: FAKE_AI_KEY, ...input }),
    listSentTitles: () => network.requests.filter(isAiRequest).map((request) => readAiInput(request).title),
    /** Keyed by item title. A number is an error status. */
    setAnswers(answers: Record<string, Record<string, number> | number>) {
      network.setHandler((request) => {
        const answer = answers[readAiInput(request).title] ?? {};
        return typeof answer === 'number' ? new Response('', { status: answer }) : createAnswer(answer);
      });
    },
    /** Runs `action` while each request is in flight, and then responds. */
    runDuringRequest(action: () => unknown, createResponse = () => createAnswer({ late: 0.9 })) {
      network.setHandler(async () => {
        await action();
        return createResponse();
      });
    },
    async getItemState({ id }: { id: string }) {
      const [{ status, tags, suggestions }] = await getItems(context, [id]);
      return { status, tags: tags.map(({ name }) => name), pending: suggestions.map(({ name }) => name) };
    },
  };
}

export const UNSUGGESTED_STATE = { status: 'queued', tags: [], pending: [] };
