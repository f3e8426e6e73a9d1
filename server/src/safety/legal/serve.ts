import escapeHtml from 'escape-html';
import type { Api } from '../../platform/feature';
import { LEGAL_PAGES, type LegalPage, type Passage } from './pages';

const STYLE = `:root { color-scheme: light dark }
body { max-width: 40rem; margin: auto; padding: 1.5rem; background: Canvas;
  font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere }
h2 { margin: 2rem 0 0; font-size: 1.15rem }
nav { display: flex; flex-wrap: wrap; gap: 0 1.5rem }
nav a { padding: 0.7rem 0 }`;

function element(tag: string, text: string): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`;
}

function renderPassage(passage: Passage): string {
  if (typeof passage === 'string') return element('p', passage);
  return `<ul>${passage.map(line => element('li', line)).join('')}</ul>`;
}

function render({ title, sections }: LegalPage, links: string[]): string {
  const body = Object.entries(sections).flatMap(([heading, passages]) => [
    element('h2', heading),
    ...passages.map(renderPassage),
  ]);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element('title', `${title} · Live Video Meeting`)}
<style>${STYLE}</style>
<nav>${links.join('')}</nav>
<main>
${element('h1', title)}
${body.join('\n')}
</main>
</html>`;
}

export function serveLegalPages({ app, platform: { config } }: Api): void {
  const operator = {
    name: config.OPERATOR_NAME,
    contact: config.OPERATOR_CONTACT,
  };
  const pages = Object.entries(LEGAL_PAGES).map(([name, write]) => ({
    path: `/legal/${name}`,
    page: write(operator),
  }));
  const links = pages.map(
    ({ path, page }) => `<a href="${path}">${escapeHtml(page.title)}</a>`
  );
  for (const { path, page } of pages) {
    const html = render(page, links);
    app.get(path, { schema: { hide: true } }, (_, reply) =>
      reply.type('text/html; charset=utf-8').send(html)
    );
  }
}
