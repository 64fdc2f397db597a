// Stands in for the web: it serves fixed HTML for any URL, or times out.
import { escapeMarkup } from './samples/generators/svg';
import { SAMPLE_PAGES, type SamplePage } from './samples/pages';

export type FakePageMode = 'answer' | 'timeout';

function createDefaultPage(url: string): SamplePage {
  return {
    url,
    title: `Stand-in page of ${new URL(url).hostname}`,
    text: 'This fixed page stands in for the website. No request left the browser.',
  };
}

export function serveFakePage(url: string, mode: FakePageMode): Response | Promise<never> {
  if (mode === 'timeout') return new Promise<never>(() => undefined);
  const { title, text } =
    Object.values(SAMPLE_PAGES).find((page) => url.startsWith(page.url)) ?? createDefaultPage(url);
  return new Response(
    `<!doctype html><title>${escapeMarkup(title)}</title><main><p>${escapeMarkup(text)}</p></main>`,
    {
      headers: { 'Content-Type': 'text/html; charset=utf-8' },
    },
  );
}
