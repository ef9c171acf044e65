import { STORAGE_FAULTS, type StorageFault } from '../fakes/createFaultyStorage';
import { STORAGE_FAULT_KEY } from './storageKeys';

export function getStorageFault(): StorageFault {
  const storedFault = localStorage.getItem(STORAGE_FAULT_KEY);
  return STORAGE_FAULTS.find((fault) => fault === storedFault) ?? 'none';
}

export function getTextScale(): number {
  const textScale = Number(new URLSearchParams(location.search).get('textScale'));
  return textScale > 0 ? textScale : 1;
}

function bindSelect(id: string, value: string, onChange: (value: string) => void): void {
  const select = document.getElementById(id);
  if (!(select instanceof HTMLSelectElement)) {
    throw new Error(`index.html has no select with id "${id}".`);
  }
  select.value = value;
  select.addEventListener('change', () => onChange(select.value));
}

/** Connects the panel that index.html shows beside the app in a wide window. */
export function bindDevControls(): void {
  bindSelect('storage-fault', getStorageFault(), (fault) => {
    localStorage.setItem(STORAGE_FAULT_KEY, fault);
  });
  bindSelect('text-scale', String(getTextScale()), (textScale) => {
    location.search = `textScale=${textScale}`;
  });
  document.getElementById('clear-storage')?.addEventListener('click', () => {
    localStorage.clear();
    location.reload();
  });
}
