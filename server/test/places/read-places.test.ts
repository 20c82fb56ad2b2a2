import { expect, test } from 'vitest';
import { readPlaces } from '../../src/places/import/read-places';

const CLEAN =
  'kind,name,lat,lng,address,hours\nrepaircafe,Café Nähe,52.5,-13.25,"Weg 1, 10115 Berlin",Sa 10–14\n';

test('a clean sheet gives its places', () => {
  expect(readPlaces(CLEAN)).toEqual([
    {
      kind: 'repaircafe',
      name: 'Café Nähe',
      lat: 52.5,
      lng: -13.25,
      addressText: 'Weg 1, 10115 Berlin',
      hours: 'Sa 10–14',
      startsAt: null,
      endsAt: null,
    },
  ]);
});

test.each(
  Object.entries({
    'semicolons and decimal commas':
      'kind;name;lat;lng;address;hours\r\nrepaircafe;Café Nähe;52,5;-13,25;Weg 1, 10115 Berlin;Sa 10–14',
    'tabs and German headings':
      'Art\tName\tBreitengrad\tLängengrad\tStraße\tHausnummer\tPLZ\tOrt\tÖffnungszeiten\nRepair-Café\tCafé Nähe\t52.5\t−13.25\tWeg\t1\t10115\tBerlin\tSa 10–14',
    'a title, empty rows and padding': `"Places", 2030\n\n,,,\n${CLEAN.replace('\n', '\n,,,,,\n').replace(',52.5,', ', 52.5 ,')}\n\n`,
    'other headings and more columns': CLEAN.replace(
      'kind,name,lat,lng',
      'Note,KIND, Name ,Latitude (°),LON',
    ).replace('\nrepair', '\nx,repair'),
    'decomposed accents': CLEAN.normalize('NFD'),
  }),
)('a sheet with %s gives the same places', (_form, text) => {
  expect(readPlaces(text)).toEqual(readPlaces(CLEAN));
});

test('the default kind fills only the rows that name none, and a name may be missing', () => {
  const places = readPlaces('lat,lon,kind\n1,2,\n3,4,Lending library', 'freeshop');
  expect(places.map(({ kind, name }) => [kind, name])).toEqual([
    ['freeshop', ''],
    ['lendinglibrary', ''],
  ]);
});

test('event dates are read in local time unless they have an offset', () => {
  const dates = (start, end) => {
    const [{ startsAt, endsAt }] = readPlaces(`lat;lng;start;end\n1;2;${start};${end}`, 'event');
    return [Date.parse(startsAt), Date.parse(endsAt)];
  };
  const local = (...time) => new Date(2030, 2, 4, ...time).getTime();
  expect(dates('4.3.2030 9:30', '2030-03-04 14:00:00')).toEqual([local(9, 30), local(14)]);
  expect(dates('2030-03-04', '04.03.2030')).toEqual([local(), local(23, 59)]);
  expect(dates('2030-03-04T09:00+02:00', '')).toEqual([Date.UTC(2030, 2, 4, 7), NaN]);
});

test.each([
  [
    'name,lat,lng\n"Two\nlines",1,2\n\nB,north,2',
    'Line 5: the latitude "north" is not a number from -90 to 90.',
  ],
  ['lat,lng\n1,\n1,181', /^Line 2: the longitude is empty.*\nLine 3: the longitude "181"/],
  ['lat;lng\n52.520.008;13', 'Line 2: the latitude "52.520.008" is not'],
  ['lat,lng,name,hours\n52,5,13,4,,', 'Line 2: it has more cells than the header.'],
  ['lat,lng,kind\n1,2,pub', 'Line 2: the kind "pub" is none of freeshop,'],
  ['lat,lng,kind\n1,2,event', 'Line 2: Say when the event starts.'],
  ['lat,lng,kind,start\n1,2,event,01/02/2030', 'Line 2: "01/02/2030" is not a date like'],
  ['lat,lng,kind,start\n1,2,event,30.02.2030', 'Line 2: "30.02.2030" is not a date like'],
  ['lat,lng,name\n1,2,"Open', 'Quote Not Closed'],
  ['lat,lng,latitude\n1,2,3', 'Line 1: the columns "lat" and "latitude" mean the same.'],
  ['name,x,y\nA,1,2', 'No header row'],
  ['', 'No header row'],
  ['lat,lng\n', 'There are no places'],
])('%j is refused with its cause', (text, message) => {
  expect(() => readPlaces(text, 'freeshop')).toThrow(message);
});
