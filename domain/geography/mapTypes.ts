/** `[longitude, latitude]` in GeoJSON, and `[x, y]` once projected. */
export type Point = [number, number];

export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export type MapGeometry =
  | { type: 'Point'; coordinates: Point }
  | { type: 'MultiLineString'; coordinates: Point[][] }
  | { type: 'MultiPolygon'; coordinates: Point[][][] };

export const LANDFORMS = ['mountains', 'hills', 'plateau', 'plain'] as const;

export type FeatureProperties = {
  id: string;
  kind: 'county' | 'seat' | 'river' | 'relief' | 'state' | 'capital' | 'land' | 'border';
  name: string;
  description: string;
  /** A point on the feature, for its label and its marker. */
  anchor: Point;
  /** The nearest features of the same layer, the nearest first. */
  neighborIds: string[];
  /** The feature is a point, or an area too small to see. */
  hasMarker: boolean;
  landform?: (typeof LANDFORMS)[number];
};

export type GeoJsonFeature = {
  type: 'Feature';
  properties: FeatureProperties;
  geometry: MapGeometry;
};

/** A feature in map units, whose origin is the centre of the map. */
export type MapFeature = FeatureProperties & { geometry: MapGeometry; box: Box; svgPath: string };

export type Size = { width: number; height: number };

export type MapScene = {
  size: Size;
  /** The most that the map zooms by itself to show a feature. */
  maxFocusZoom: number;
  /** Descriptions call this part the centre, and name the eight zones around it. */
  centralBox: Box;
  /** The land around the region. */
  landPath: string;
  /** The borders between the region's neighbours. */
  borderPath: string;
  /** The counties or states beneath a layer of points or rivers. */
  basePath: string;
  features: MapFeature[];
};
