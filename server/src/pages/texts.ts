import type { PublicPage } from '@giveaway/core';

export interface PageTexts {
  language: string;
  noContact: string;
  titles: Record<PublicPage, string>;
  /** Markdown, in which `{{contact}}` and `{{crashReports}}` are filled in. */
  bodies: Record<PublicPage, string>;
  crashReports: { on: string; off: string };
}
