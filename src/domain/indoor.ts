import type { MatchFigures } from './types';

type IndoorInput = Pick<MatchFigures, 'indoorReason'>;

/** The indoor flag of a new match. Without a kept point there is nothing to measure outdoors. */
export function isInitiallyIndoor(figures: IndoorInput): boolean {
  return figures.indoorReason === 'noPositions';
}

export function isIndoorSuggested(figures: IndoorInput): boolean {
  return figures.indoorReason !== null;
}
