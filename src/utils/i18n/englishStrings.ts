import { common } from './en/common';
import { crash } from './en/crash';
import { cutList } from './en/cutList';
import { drawing } from './en/drawing';
import { elementEditor } from './en/elementEditor';
import { fields } from './en/fields';
import { foundationEditor } from './en/foundationEditor';
import { jobEditor } from './en/jobEditor';
import { jobs } from './en/jobs';
import { keypad } from './en/keypad';
import { lastTruck } from './en/lastTruck';
import { location } from './en/location';
import { paywall } from './en/paywall';
import { pierEditor } from './en/pierEditor';
import { pours } from './en/pours';
import { results } from './en/results';
import { settings } from './en/settings';
import { signIn } from './en/signIn';
import { slabEditor } from './en/slabEditor';
import { startup } from './en/startup';
import { stepsEditor } from './en/stepsEditor';
import { sync } from './en/sync';
import { units } from './en/units';
import { weather } from './en/weather';
import { working } from './en/working';

export const englishStrings = {
  common,
  crash,
  cutList,
  drawing,
  elementEditor,
  fields,
  foundationEditor,
  jobEditor,
  jobs,
  keypad,
  lastTruck,
  location,
  paywall,
  pierEditor,
  pours,
  results,
  settings,
  signIn,
  slabEditor,
  startup,
  stepsEditor,
  sync,
  units,
  weather,
  working,
} as const;
