import { common } from './en/common';
import { drawing } from './en/drawing';
import { elementEditor } from './en/elementEditor';
import { fields } from './en/fields';
import { jobEditor } from './en/jobEditor';
import { jobs } from './en/jobs';
import { keypad } from './en/keypad';
import { results } from './en/results';
import { settings } from './en/settings';
import { slabEditor } from './en/slabEditor';
import { startup } from './en/startup';
import { units } from './en/units';

export const englishStrings = {
  common,
  drawing,
  elementEditor,
  fields,
  jobEditor,
  jobs,
  keypad,
  results,
  settings,
  slabEditor,
  startup,
  units,
} as const;
