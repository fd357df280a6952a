import type { LayerId, QuizMode } from './mapLayers';

export type Station = {
  id: string;
  name: string;
  country: string;
  lat: number;
  lon: number;
  elevationM: number;
  monthlyTempC: number[];
  monthlyPrecipMm: number[];
};

export type MapQuestion = {
  type: 'map';
  id: string;
  layerId: LayerId;
  featureId: string;
  mode: QuizMode;
};

export type NumberAnswer = { kind: 'number'; value: number; tolerance: number; unit: '°C' | 'mm' };

export type ChoiceAnswer = {
  kind: 'month' | 'choice';
  options: string[];
  acceptedOptions: string[];
};

export type ClimogramQuestion = {
  type: 'climogram';
  id: string;
  topic: string;
  /** One station, or the two that are compared. */
  stations: Station[];
  /** The station's name would give the answer away. */
  isNameHidden?: boolean;
  prompt: string;
  answer: NumberAnswer | ChoiceAnswer;
  explanation: string;
};

export type GeographyQuestion = MapQuestion | ClimogramQuestion;
