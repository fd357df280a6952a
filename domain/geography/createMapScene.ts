import { geoAzimuthalEqualArea } from 'd3-geo';

import { getBox, listLines, transformGeometry } from './geometry';
import type { RegionId } from './mapLayers';
import type { GeoJsonFeature, MapFeature, MapGeometry, MapScene, Point } from './mapTypes';

type Region = Pick<MapScene, 'size' | 'maxFocusZoom' | 'centralBox'> & {
  /** The longitude and latitude that the projection is centred on. */
  center: Point;
  /** Where `center` falls, in map units. */
  offset: Point;
  /** The Earth's radius in map units. */
  scale: number;
};

const REGIONS: Record<RegionId, Region> = {
  romania: {
    size: { width: 1020, height: 770 },
    maxFocusZoom: 2,
    centralBox: [-135, -100, 135, 100],
    center: [24.95, 45.98],
    offset: [0, 0],
    scale: 8250,
  },
  europe: {
    size: { width: 1020, height: 880 },
    maxFocusZoom: 2.5,
    centralBox: [-175, -30, 100, 172],
    center: [17, 54],
    offset: [-35, -5],
    scale: 1260,
  },
};

function formatSvgPath(geometry: MapGeometry): string {
  const formatPoint = ([x, y]: Point): string =>
    `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  return listLines(geometry)
    .map((line) => `M${line.map(formatPoint).join('L')}`)
    .join('');
}

export function projectFeatures(features: GeoJsonFeature[], regionId: RegionId): MapFeature[] {
  const { center, offset, scale } = REGIONS[regionId];
  const projection = geoAzimuthalEqualArea()
    .rotate([-center[0], -center[1]])
    .translate(offset)
    .scale(scale);
  // The result is null only at the antipode of `center`.
  const projectPoint = (point: Point): Point => projection(point) as Point;

  return features.map((feature) => {
    const geometry = transformGeometry(feature.geometry, projectPoint);
    return {
      ...feature.properties,
      anchor: projectPoint(feature.properties.anchor),
      geometry,
      box: getBox(listLines(geometry).flat()),
      svgPath: formatSvgPath(geometry),
    };
  });
}

function joinPaths(features: MapFeature[]): string {
  return features.map(({ svgPath }) => svgPath).join('');
}

export function createMapScene(
  regionId: RegionId,
  { land, base, features }: Record<'land' | 'base' | 'features', MapFeature[]>,
): MapScene {
  const { size, maxFocusZoom, centralBox } = REGIONS[regionId];
  return {
    size,
    maxFocusZoom,
    centralBox,
    landPath: joinPaths(land.filter(({ kind }) => kind === 'land')),
    borderPath: joinPaths(land.filter(({ kind }) => kind === 'border')),
    basePath: joinPaths(base),
    features,
  };
}
