import { LOCALES, PUBLIC_PAGES, type Locale, type PublicPage } from '@giveaway/core';
import { marked } from 'marked';
import { english } from './english';
import { german } from './german';
import type { PageTexts } from './texts';

export const PAGE_TEXTS: Record<Locale, PageTexts> = { en: english, de: german };

const STYLE = `
:root { color-scheme: light dark; }
body { max-width: 40rem; margin: auto; padding: 20px; font: 17px/1.5 system-ui, sans-serif;
  background: #fff; color: #2a2a2a; overflow-wrap: anywhere; }
h1 { font-size: 1.6rem; } h2 { font-size: 1.15rem; margin: 1.6em 0 0; }
a { color: #a3540b; }
nav { display: flex; flex-wrap: wrap; gap: 0 20px; } nav a { padding: 10px 0; }
footer { margin-top: 32px; border-top: 1px solid #8d8d93; }
@media (prefers-color-scheme: dark) { body { background: #2a2a2a; color: #d5d5d5; } a { color: #ff9500; } }`;

export function renderPage(page: PublicPage, locale: Locale, markdown: string): string {
  const { titles } = PAGE_TEXTS[locale];
  const links = [
    ...PUBLIC_PAGES.filter(other => other !== page).map(
      other => `<a href="/${other}?lang=${locale}">${titles[other]}</a>`,
    ),
    ...LOCALES.filter(other => other !== locale).map(
      other => `<a href="/${page}?lang=${other}" lang="${other}">${PAGE_TEXTS[other].language}</a>`,
    ),
  ];
  return `<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${titles[page]} – Giveaway</title>
<link rel="icon" href="/icon.svg">
<style>${STYLE}</style>
<header><a href="/">Giveaway</a></header>
<main><h1>${titles[page]}</h1>${marked.parse(markdown, { async: false })}</main>
<footer><nav>${links.join('')}</nav></footer>
</html>`;
}
