import { notificationPath, notificationText, type Locale, type Notification } from '@giveaway/core';
import type { Mail } from '../platform/mail';

const WORDING = {
  en: {
    more: (count: number): string => `and ${count} more`,
    why: 'You get this mail because you had not seen this in Giveaway after two minutes.',
    stop: 'Stop these mails:',
  },
  de: {
    more: (count: number): string => `und ${count} weitere`,
    why: 'Du bekommst diese E-Mail, weil du das nach zwei Minuten noch nicht in Giveaway gesehen hattest.',
    stop: 'Diese E-Mails abbestellen:',
  },
};

interface Letter {
  to: string;
  locale: Locale;
  publicUrl: string;
  unsubscribeUrl: string;
}

/** Plain text only, so that nothing a neighbour typed can become markup. */
export function composeMail(
  newest: Notification,
  older: Notification[],
  { to, locale, publicUrl, unsubscribeUrl }: Letter,
): Mail {
  const { more, why, stop } = WORDING[locale];
  const entries = [newest, ...older].map(notification => {
    const { title, body } = notificationText(notification, locale);
    return [title, body, publicUrl + notificationPath(notification)].filter(Boolean).join('\n');
  });
  const { title } = notificationText(newest, locale);
  return {
    to,
    subject: older.length > 0 ? `${title} (${more(older.length)})` : title,
    text: [...entries, `-- \n${why}\n${stop} ${unsubscribeUrl}`].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
