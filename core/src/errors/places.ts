import type { ErrorTable } from './table';

export const placeErrors = {
  place_kind: {
    status: 400,
    en: 'Choose free shop, repair café, lending library or event',
    de: 'Wähle Umsonstladen, Repair-Café, Leihladen oder Veranstaltung',
  },
  place_name_length: {
    status: 400,
    en: 'The name needs 1–150 characters',
    de: 'Der Name braucht 1–150 Zeichen',
  },
  place_address_length: {
    status: 400,
    en: 'The address can have 200 characters at most',
    de: 'Die Adresse darf höchstens 200 Zeichen haben',
  },
  place_hours_length: {
    status: 400,
    en: 'Opening hours can have 300 characters at most',
    de: 'Die Öffnungszeiten dürfen höchstens 300 Zeichen haben',
  },
  event_needs_start: {
    status: 400,
    en: 'Say when the event starts',
    de: 'Gib an, wann die Veranstaltung beginnt',
  },
  event_ends_before_start: {
    status: 400,
    en: 'The event cannot end before it starts',
    de: 'Die Veranstaltung kann nicht vor ihrem Beginn enden',
  },
  event_over: {
    status: 400,
    en: 'This event is already over',
    de: 'Diese Veranstaltung ist schon vorbei',
  },
  suggestion_limit: {
    status: 409,
    en: 'You have 10 suggestions waiting. Please try again once a moderator has seen them.',
    de: '10 Vorschläge von dir warten noch. Versuch es wieder, wenn die Moderation sie gesehen hat.',
  },
} as const satisfies ErrorTable;
