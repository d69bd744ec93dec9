import { defineQuery } from '../store/defineQuery.js';
import { readExercise, readStrokes } from './writingReads.js';

export const useStrokes = defineQuery('strokes', readStrokes);

export const useExercise = defineQuery('exercise', readExercise, ['writing'], { showsLast: true });
