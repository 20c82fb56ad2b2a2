import {
  CenteredTextSymbolizer,
  GeomType,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
  exp,
  type Feature,
  type Filter,
  type LabelRule,
  type PaintRule,
} from 'protomaps-leaflet';
import { labelFont, type Palette } from './palette';

const GREEN = `park national_park nature_reserve protected_area forest wood grass grassland meadow
  scrub garden allotments village_green playground pitch cemetery golf_course dog_park zoo`;
const GROUNDS = 'school university college hospital industrial aerodrome pedestrian';
const DRAWABLE_NAME = /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{M}]*$/u;

/** Further out, towns are named from the town list, as they are beyond the edge of the streets. */
export const OWN_TOWNS_ZOOM = 12;

/** Widths in points at zooms 10, 14 and 18. */
const ROAD_WIDTHS = {
  minor_road: [0, 1.1, 13],
  major_road: [0.7, 2.6, 18],
  highway: [1.4, 3.6, 20],
} as const;

function ofKind(kinds: string, shape: GeomType): Filter {
  const wanted = new Set(kinds.split(/\s+/));
  return (_zoom, { props, geomType }) => geomType === shape && wanted.has(String(props.kind));
}

function area(dataLayer: string, fill: string, kinds?: string): PaintRule {
  const isArea: Filter = (_zoom, feature) => feature.geomType === GeomType.Polygon;
  const filter = kinds ? ofKind(kinds, GeomType.Polygon) : isArea;
  return { dataLayer, filter, symbolizer: new PolygonSymbolizer({ fill }) };
}

function line(
  dataLayer: string,
  kinds: string,
  color: string,
  widths: readonly number[],
  extraWidth = 0,
): PaintRule {
  const widthAt = exp(
    1.5,
    widths.map((width, step) => [10 + step * 4, width + extraWidth]),
  );
  const isKind = ofKind(kinds, GeomType.Line);
  const isUnderground = ({ props }: Feature): boolean =>
    Boolean(props.is_tunnel || props.tunnel) || Number(props.layer) < 0;
  return {
    dataLayer,
    minzoom: widths[0] === 0 ? 13 : 0,
    filter: (zoom, feature) => isKind(zoom, feature) && !isUnderground(feature),
    symbolizer: new LineSymbolizer({
      color,
      width: zoom => widthAt(zoom),
      lineCap: 'round',
      lineJoin: 'round',
    }),
  };
}

export function paintRules(palette: Palette): PaintRule[] {
  const roads = Object.entries(ROAD_WIDTHS);
  return [
    area('earth', palette.land),
    area('landuse', palette.grounds, GROUNDS),
    area('landuse', palette.green, GREEN),
    area('landuse', palette.sand, 'beach sand'),
    area('water', palette.water),
    line('water', 'river canal', palette.water, [0.6, 1.6, 8]),
    area('landuse', palette.land, 'pier'),
    { ...area('buildings', palette.building), minzoom: 15 },
    { ...line('roads', 'path other', palette.road, [0, 0.4, 2.5]), minzoom: 15 },
    ...roads.map(([kind, widths]) => {
      const edge = kind === 'highway' ? palette.highwayEdge : palette.roadEdge;
      return line('roads', kind, edge, widths, 1);
    }),
    ...roads.map(([kind, widths]) =>
      line('roads', kind, kind === 'highway' ? palette.highway : palette.road, widths),
    ),
    line('roads', 'rail', palette.rail, [0, 0.5, 1.2]),
    line('boundaries', 'country', palette.border, [1, 1, 1]),
  ];
}

/** Names are in the local language, or in English where the font lacks the script. */
const labelProps = (_zoom: number, feature?: Feature): string[] => [
  DRAWABLE_NAME.test(String(feature?.props.name)) ? 'name' : 'name:en',
];

/** In order of precedence. */
export function labelRules(palette: Palette): LabelRule[] {
  const point = (dataLayer: string, kinds: string, size: number, fill: string): LabelRule => {
    const isKind = ofKind(kinds, GeomType.Point);
    return {
      dataLayer,
      filter: (zoom, feature) =>
        isKind(zoom, feature) && zoom > Number(feature.props.min_zoom ?? 0),
      sort: (a, b) => Number(a.min_zoom) - Number(b.min_zoom),
      symbolizer: new CenteredTextSymbolizer({
        labelProps,
        fill,
        font: labelFont(size),
        stroke: dataLayer === 'water' ? palette.water : palette.land,
        width: 1.5,
        lineHeight: 1.3,
      }),
    };
  };
  const street = (kinds: string): LabelRule => ({
    dataLayer: 'roads',
    filter: ofKind(kinds, GeomType.Line),
    symbolizer: new LineLabelSymbolizer({
      labelProps,
      fill: palette.mutedLabel,
      font: labelFont(10),
      stroke: palette.land,
      width: 2.5,
      position: LineLabelPlacement.Center,
      repeatDistance: 320,
    }),
  });
  return [
    { ...point('places', 'locality', 14, palette.label), minzoom: OWN_TOWNS_ZOOM, maxzoom: 13 },
    { ...point('places', 'macrohood', 11.5, palette.mutedLabel), minzoom: 12, maxzoom: 14 },
    { ...point('places', 'neighbourhood locality', 11.5, palette.label), minzoom: 14, maxzoom: 16 },
    point('water', 'ocean sea bay strait lake', 11, palette.waterLabel),
    { ...street('major_road'), minzoom: 14 },
    { ...point('pois', 'park station', 10, palette.mutedLabel), minzoom: 15 },
    { ...street('minor_road'), minzoom: 15 },
  ];
}
