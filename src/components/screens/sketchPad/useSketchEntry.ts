import { useState } from 'react';
import { applyEdit } from '../../../utils/sketch/applyEdit';
import { pushSketch, type SketchHistory } from '../../../utils/sketch/history';
import { formatFieldText } from '../../../utils/units/formatFieldText';
import { applyKeypadKey, isAppendingKey, type KeypadKey } from '../../../utils/units/keypadKeys';
import { parseFieldText } from '../../../utils/units/parseField';
import { useServices } from '../../shared/ServicesContext';
import { useFormatter } from '../../ui/FormatterContext';
import {
  createEntryEdit,
  findNextEntry,
  getEntryKind,
  getInitialValueFt,
  type EntryMode,
  type SketchEntry,
} from './sketchEntry';

export interface SketchEntryControls {
  entry: SketchEntry | null;
  /** True after Next on an invalid value. "2" on the way to "20" is not yet an error. */
  isErrorVisible: boolean;
  openEntry: (mode: EntryMode, index: number, firstIndex?: number) => void;
  pressKey: (key: KeypadKey) => void;
  openNextEntry: () => void;
  closeEntry: () => void;
  /** Closes the entry and unlocks the typed lengths, after an edit of another kind. */
  resetEntry: () => void;
}

/** Applies every key to the sketch at once. An invalid value leaves the sketch as it was. */
export function useSketchEntry(
  history: SketchHistory,
  saveHistory: (nextHistory: SketchHistory) => void,
): SketchEntryControls {
  const { haptics } = useServices();
  const { unitSystem } = useFormatter();
  const [entry, setEntry] = useState<SketchEntry | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [typedEdgeIndexes, setTypedEdgeIndexes] = useState<number[]>([]);

  function openEntry(mode: EntryMode, index: number, firstIndex = index): void {
    setIsErrorVisible(false);
    setEntry({ mode, index, firstIndex, baseHistory: history, text: null, isValid: true });
  }

  function getEditableText(current: SketchEntry, key: KeypadKey): string {
    if (current.text !== null) return current.text;
    const valueFt = getInitialValueFt(current);
    if (!isAppendingKey(key) || valueFt === 0) return '';
    return formatFieldText(valueFt, getEntryKind(current.mode), unitSystem);
  }

  function pressKey(key: KeypadKey): void {
    if (!entry) return;
    const { baseHistory, mode } = entry;
    const text = applyKeypadKey(getEditableText(entry, key), key);
    const valueFt = parseFieldText(text, getEntryKind(mode), unitSystem);
    const result =
      valueFt === null
        ? null
        : applyEdit(baseHistory.present, createEntryEdit(entry, valueFt, typedEdgeIndexes));
    setIsErrorVisible(false);
    if (getEntryKind(mode) === 'planLength' && !typedEdgeIndexes.includes(entry.index)) {
      setTypedEdgeIndexes([...typedEdgeIndexes, entry.index]);
    }
    setEntry({ ...entry, text, isValid: result?.isValid ?? text === '' });
    saveHistory(result?.isValid ? pushSketch(baseHistory, result.sketch) : baseHistory);
  }

  function openNextEntry(): void {
    if (!entry) return;
    if (!entry.isValid) {
      haptics.playCue('error');
      setIsErrorVisible(true);
      return;
    }
    const next = findNextEntry(entry);
    if (next) openEntry(next.mode, next.index, entry.firstIndex);
    else setEntry(null);
  }

  function resetEntry(): void {
    setEntry(null);
    setTypedEdgeIndexes([]);
  }

  return {
    entry,
    isErrorVisible,
    openEntry,
    pressKey,
    openNextEntry,
    closeEntry: () => setEntry(null),
    resetEntry,
  };
}
