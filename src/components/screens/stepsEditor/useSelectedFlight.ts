import { useState } from 'react';
import { parseFlightIndex } from '../../../utils/job/forms/steps/stepsForm';
import type { KeypadForm } from '../../shared/form/useKeypadForm';

/**
 * Returns the index of the flight to show, and a function that selects another. The selection
 * follows the keypad's focus, so a field that Next or Done focuses is always on screen.
 */
export function useSelectedFlight(
  { requestedPath, blurField }: KeypadForm,
  flightCount: number,
): [number, (flightIndex: number) => void] {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const requestedIndex = parseFlightIndex(requestedPath) ?? selectedIndex;
  if (requestedIndex !== selectedIndex) setSelectedIndex(requestedIndex);

  function selectFlight(flightIndex: number): void {
    blurField();
    setSelectedIndex(flightIndex);
  }
  return [Math.min(requestedIndex, flightCount - 1), selectFlight];
}
