import { useState } from 'react';
import { findWallIndex } from '../../../utils/job/forms/foundation/layoutPaths';
import type { KeypadForm } from '../../shared/form/useKeypadForm';

/** Returns the selected wall's index, which follows the keypad's focus, and a function that sets it. */
export function useSelectedWall(
  { requestedPath, blurField }: KeypadForm,
  wallCount: number,
): [number | null, (wallIndex: number) => void] {
  const [storedIndex, setStoredIndex] = useState<number | null>(null);
  const wallIndex = findWallIndex(requestedPath ?? '') ?? storedIndex;
  if (wallIndex !== storedIndex) setStoredIndex(wallIndex);

  function selectWall(nextIndex: number): void {
    blurField();
    setStoredIndex(nextIndex);
  }
  return [wallIndex === null ? null : Math.min(wallIndex, wallCount - 1), selectWall];
}
