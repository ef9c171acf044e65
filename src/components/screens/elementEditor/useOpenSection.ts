import { useState } from 'react';
import { getFieldSection } from '../../../utils/job/forms/fieldPath';
import type { KeypadForm } from '../../shared/form/useKeypadForm';

/**
 * Returns the section of the form to show, and a function that picks another. The section follows
 * the keypad's focus, so a field that Done or the drawing focuses is always on screen.
 */
export function useOpenSection(
  { requestedPath, blurField }: KeypadForm,
  initialSection: string,
): [string, (section: string) => void] {
  const [section, setSection] = useState(initialSection);
  const requestedSection = requestedPath === null ? section : getFieldSection(requestedPath);
  if (requestedSection !== section) setSection(requestedSection);

  function openSection(nextSection: string): void {
    blurField();
    setSection(nextSection);
  }
  return [requestedSection, openSection];
}
