import stations from '@/content/geography/stations.json';
import { listClimogramQuestions } from '@/domain/geography/climogramQuestions';
import type { Station } from '@/domain/geography/questionTypes';

export const STATIONS: Station[] = stations;

export const CLIMOGRAM_QUESTIONS = listClimogramQuestions(STATIONS);
