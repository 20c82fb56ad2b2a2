import { defineTexts } from './define';

export const notifications = defineTexts(
  {
    title: 'Notifications',
    new: 'New',
    empty: 'Nothing new',
    emptyHint: 'Matches for your search alerts, messages and news about your posts show up here.',
    settings: 'Notification settings',
    undecided: 'Hear about matches and messages while you do something else.',
    allow: 'Turn on notifications',
    denied: 'This device blocks our notifications. You still see everything here, on the bell.',
    openSettings: 'Open settings',
  },
  {
    title: 'Mitteilungen',
    new: 'Neu',
    empty: 'Nichts Neues',
    emptyHint:
      'Hier erscheinen Treffer deiner Suchaufträge, Nachrichten und Neues zu deinen Beiträgen.',
    settings: 'Einstellungen für Mitteilungen',
    undecided: 'Erfahre von Treffern und Nachrichten, während du etwas anderes machst.',
    allow: 'Mitteilungen einschalten',
    denied:
      'Dieses Gerät blockiert unsere Mitteilungen. Hier bei der Glocke siehst du trotzdem alles.',
    openSettings: 'Einstellungen öffnen',
  },
);
