// A stand-in for the AI providers at the HTTP boundary. It answers in each one's format, so the real adapters run.
import type { RecordedRequest, RequestHandler } from './fakeNetwork';

/** The only key that the stand-in accepts, for every provider. */
export const FAKE_AI_KEY = 'tagnook-test-key';

export const FAKE_AI_MODES = ['answer', 'refuse', 'slow', 'offline'] as const;
/** "refuse" rejects every key. "slow" never answers, so the request times out. */
export type FakeAiMode = (typeof FAKE_AI_MODES)[number];

interface FakeAi {
  getMode(): FakeAiMode;
  /** Requests that mode "slow" holds are then handled in the new mode. */
  setMode(mode: FakeAiMode): void;
  handleRequest: RequestHandler;
}

interface AiInput {
  title: string;
  text: string;
  existingTags: string[];
}

interface RequestBody {
  messages?: { content: string }[];
  contents?: { parts: { text: string }[] }[];
}

interface WireFormat {
  pathSuffix: string;
  formatAnswer(text: string): object;
  rejection: { status: number; body: object };
}

const REJECTION_MESSAGE = 'The API key is not valid.';

const WIRE_FORMATS: WireFormat[] = [
  {
    pathSuffix: '/chat/completions',
    formatAnswer: (content) => ({
      object: 'chat.completion',
      choices: [{ index: 0, message: { role: 'assistant', content, refusal: null }, finish_reason: 'stop' }],
    }),
    rejection: {
      status: 401,
      body: { error: { message: REJECTION_MESSAGE, type: 'invalid_request_error', code: 'invalid_api_key' } },
    },
  },
  {
    pathSuffix: '/v1/messages',
    formatAnswer: (text) => ({
      type: 'message',
      role: 'assistant',
      content: [{ type: 'text', text }],
      stop_reason: 'end_turn',
    }),
    rejection: {
      status: 401,
      body: { type: 'error', error: { type: 'authentication_error', message: REJECTION_MESSAGE } },
    },
  },
  {
    pathSuffix: ':generateContent',
    formatAnswer: (text) => ({
      candidates: [{ content: { role: 'model', parts: [{ text }] }, finishReason: 'STOP' }],
    }),
    rejection: {
      status: 400,
      body: {
        error: {
          code: 400,
          message: REJECTION_MESSAGE,
          status: 'INVALID_ARGUMENT',
          details: [{ reason: 'API_KEY_INVALID' }],
        },
      },
    },
  },
];

const TOPICS: [tag: string, confidence: number, pattern: RegExp][] = [
  ['invoice', 0.95, /\binvoice/],
  ['receipt', 0.93, /\b(receipt|subtotal)/],
  ['travel', 0.92, /\b(boarding|flight|hotel|itinerary|train\b|trip\b|travel)/],
  ['recipe', 0.91, /\b(recipe|ingredients|tbsp|preheat|sourdough)/],
  ['health', 0.86, /\b(doctor|dentist|prescription|clinic|vaccin)/],
  ['programming', 0.85, /\b(sqlite|javascript|typescript|python|github|react)\b/],
  ['work', 0.82, /\b(meeting|agenda|roadmap|quarterly)/],
  ['finance', 0.74, /\b(invoice|bill|tax|bank|payment|budget)\b/],
  ['ticket', 0.72, /\b(ticket|boarding|seat|admission)/],
  ['home', 0.68, /\b(electricity|rent|lease|wi-?fi|furniture|garden)\b/],
  ['shopping', 0.62, /\b(order|coupon|loyalty|warranty|discount)/],
  ['reading', 0.55, /\b(article|essay|guide|book|chapter)\b/],
];

/** Existing tags that occur in the text, then known topics, then the title's longest word as a weak guess. */
function deriveTags({ title, text, existingTags }: AiInput): { tag: string; confidence: number }[] {
  const content = `${title} ${text}`.toLowerCase();
  const spacedWords = ` ${content.replace(/[^\p{L}\p{N}]+/gu, ' ')} `;
  const tags = [
    ...existingTags
      .filter((tag) => spacedWords.includes(` ${tag} `))
      .map((tag) => ({ tag, confidence: 0.96 })),
    ...TOPICS.filter(([, , pattern]) => pattern.test(content)).map(([tag, confidence]) => ({
      tag: existingTags.includes(`${tag}s`) ? `${tag}s` : tag,
      confidence,
    })),
  ];
  if (tags.length > 0) return tags.slice(0, 5);
  const titleWords = [...(title.toLowerCase().match(/\p{L}{4,20}/gu) ?? [])];
  titleWords.sort((first, second) => second.length - first.length);
  return titleWords.slice(0, 1).map((tag) => ({ tag, confidence: 0.4 }));
}

function findWireFormat({ method, url }: RecordedRequest): WireFormat | undefined {
  return WIRE_FORMATS.find(
    ({ pathSuffix }) => method === 'POST' && new URL(url).pathname.endsWith(pathSuffix),
  );
}

export function isAiRequest(request: RecordedRequest): boolean {
  return findWireFormat(request) !== undefined;
}

/** The item's data in a request: the last line of the user message. */
export function readAiInput(request: RecordedRequest): AiInput {
  const { messages, contents } = JSON.parse(request.body ?? '{}') as RequestBody;
  const userMessage = messages?.at(-1)?.content ?? contents?.[0]?.parts[0]?.text ?? '';
  return JSON.parse(userMessage.slice(userMessage.lastIndexOf('\n') + 1)) as AiInput;
}

export function createFakeAi(): FakeAi {
  let mode: FakeAiMode = 'answer';
  const modeListeners: (() => void)[] = [];
  return {
    getMode: () => mode,
    setMode(value) {
      mode = value;
      modeListeners.splice(0).forEach((listener) => listener());
    },
    async handleRequest(request) {
      while (mode === 'slow') await new Promise<void>((resolve) => modeListeners.push(resolve));
      if (mode === 'offline') throw new TypeError('Network request failed');
      const format = findWireFormat(request);
      if (!format) return new Response(null, { status: 404 });
      const apiKey =
        request.headers['x-goog-api-key'] ?? request.headers.authorization?.replace('Bearer ', '');
      if (mode === 'refuse' || apiKey !== FAKE_AI_KEY)
        return Response.json(format.rejection.body, { status: format.rejection.status });
      return Response.json(format.formatAnswer(JSON.stringify({ tags: deriveTags(readAiInput(request)) })));
    },
  };
}
