import { PLACE_KINDS, type PlaceKind } from '@giveaway/core';
import * as z from 'zod';
import { wordKey } from './columns';
import { ImportError } from './sheet';

const KIND_NAMES: Record<PlaceKind, string[]> = {
  freeshop: ['freeshop', 'freestore', 'givebox', 'umsonstladen'],
  repaircafe: ['repaircafe', 'reparaturcafe'],
  lendinglibrary: ['lendinglibrary', 'libraryofthings', 'toollibrary', 'leihladen'],
  event: ['event', 'veranstaltung'],
};

const ISO_DAY = /^(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)(?=$|[T\s,])/;
const DOTTED_DAY = /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})(?=$|[\s,])/;
const TIME = /^[T\s,]+(\d\d?)(:\d\d)(:\d\d(?:\.\d+)?)?\s*(Z|[+-]\d\d:\d\d)?(?:Uhr)?$/;
const dateTime = z.iso.datetime({ local: true, offset: true });

export function readKind(cell: string): PlaceKind {
  const kind = PLACE_KINDS.find(candidate => KIND_NAMES[candidate].includes(wordKey(cell)));
  if (kind) return kind;
  throw new ImportError(`the kind "${cell}" is none of ${PLACE_KINDS.join(', ')}`);
}

/** Degrees never reach a thousand, so a comma can only be the decimal mark. */
export function readDegrees(cell: string, column: string, limit: number): number {
  const written = cell.replace(/^'|°$/g, '').replace('−', '-').replace(',', '.').trim();
  const degrees = /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(written) ? Number(written) : NaN;
  if (Math.abs(degrees) <= limit) return degrees;
  const fault = cell ? `"${cell}" is not` : 'is empty. It must be';
  throw new ImportError(`the ${column} ${fault} a number from -${limit} to ${limit}`);
}

/** A moment without an offset is in this machine's time zone. 01/02/2030 is refused as ambiguous. */
export function readMoment(cell: string, timeIfNone: string): string | null {
  if (!cell) return null;
  const date = ISO_DAY.exec(cell) ?? DOTTED_DAY.exec(cell);
  const time = date && TIME.exec(cell.slice(date[0].length) || ` ${timeIfNone}`);
  if (date?.groups && time) {
    const { year, month = '', day = '' } = date.groups;
    const [, hour = '', minutes, seconds = ':00', offset = ''] = time;
    const [mm, dd, hh] = [month, day, hour].map(part => part.padStart(2, '0'));
    const written = `${year}-${mm}-${dd}T${hh}${minutes}${seconds}${offset}`;
    if (dateTime.safeParse(written).success) return new Date(written).toISOString();
  }
  throw new ImportError(`"${cell}" is not a date like 2030-03-24 14:00 or 24.03.2030 14:00`);
}
