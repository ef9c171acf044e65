import { createContext, useContext } from 'react';
import type { Formatter } from '../../utils/i18n/createFormatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** Returns the formatter of the user's unit system. */
export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterContext provider.');
  return formatter;
}
