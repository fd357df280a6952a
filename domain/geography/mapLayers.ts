export const REGION_IDS = ['romania', 'europe'] as const;

export type RegionId = (typeof REGION_IDS)[number];

export const LAYER_IDS = [
  'counties',
  'seats',
  'rivers',
  'relief',
  'states',
  'capitals',
  'europe-rivers',
] as const;

export type LayerId = (typeof LAYER_IDS)[number];

type MapLayer = {
  regionId: RegionId;
  /** The areas that are drawn beneath the layer. */
  baseLayerId?: LayerId;
  /** Some or all of its shapes are drawn, not surveyed. */
  isSchematic?: boolean;
};

export const MAP_LAYERS: Record<LayerId, MapLayer> = {
  counties: { regionId: 'romania' },
  seats: { regionId: 'romania', baseLayerId: 'counties' },
  rivers: { regionId: 'romania', baseLayerId: 'counties', isSchematic: true },
  relief: { regionId: 'romania', isSchematic: true },
  states: { regionId: 'europe' },
  capitals: { regionId: 'europe', baseLayerId: 'states' },
  'europe-rivers': { regionId: 'europe', baseLayerId: 'states' },
};

/** `locate`: tap the named feature. `name`: name the highlighted feature. */
export const QUIZ_MODES = ['name', 'locate'] as const;

export type QuizMode = (typeof QUIZ_MODES)[number];
