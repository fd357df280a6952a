import { weakMapMemoize } from '@reduxjs/toolkit';

import { createMapScene, projectFeatures } from '@/domain/geography/createMapScene';
import {
  type LayerId,
  MAP_LAYERS,
  type QuizMode,
  type RegionId,
} from '@/domain/geography/mapLayers';
import type { GeoJsonFeature, MapFeature, MapScene } from '@/domain/geography/mapTypes';
import { createMapQuestionId } from '@/domain/geography/questionIds';
import type { MapQuestion } from '@/domain/geography/questionTypes';
import { GEOJSON_TEXTS } from '@/generated/geography';

type FileName = keyof typeof GEOJSON_TEXTS;

export const readFeatures = weakMapMemoize(
  (fileName: FileName): GeoJsonFeature[] => JSON.parse(GEOJSON_TEXTS[fileName]).features,
);

const getProjectedFeatures = weakMapMemoize(
  (fileName: FileName, regionId: RegionId): MapFeature[] =>
    projectFeatures(readFeatures(fileName), regionId),
);

/** Parses and projects a layer at its first use, and returns the same object afterwards. */
export const getMapScene = weakMapMemoize((layerId: LayerId): MapScene => {
  const { regionId, baseLayerId } = MAP_LAYERS[layerId];
  return createMapScene(regionId, {
    land: getProjectedFeatures(`${regionId}-land`, regionId),
    base: baseLayerId ? getProjectedFeatures(baseLayerId, regionId) : [],
    features: getProjectedFeatures(layerId, regionId),
  });
});

export function listFeatureIds(layerId: LayerId): string[] {
  return readFeatures(layerId).map(({ properties }) => properties.id);
}

export function listMapQuestions(layerId: LayerId, mode: QuizMode): MapQuestion[] {
  return listFeatureIds(layerId).map((featureId) => ({
    type: 'map',
    id: createMapQuestionId(layerId, featureId, mode),
    layerId,
    featureId,
    mode,
  }));
}
