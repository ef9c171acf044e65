import { budget } from './en/budget';
import { common } from './en/common';
import { crash } from './en/crash';
import { credits } from './en/credits';
import { cutList } from './en/cutList';
import { describe } from './en/describe';
import { describeReview } from './en/describeReview';
import { drawing } from './en/drawing';
import { elementEditor } from './en/elementEditor';
import { exportFile } from './en/exportFile';
import { fields } from './en/fields';
import { foundationEditor } from './en/foundationEditor';
import { jobEditor } from './en/jobEditor';
import { jobs } from './en/jobs';
import { keypad } from './en/keypad';
import { lastTruck } from './en/lastTruck';
import { location } from './en/location';
import { paywall } from './en/paywall';
import { pierEditor } from './en/pierEditor';
import { planSheet } from './en/planSheet';
import { pours } from './en/pours';
import { priceBook } from './en/priceBook';
import { report } from './en/report';
import { results } from './en/results';
import { settings } from './en/settings';
import { share } from './en/share';
import { sheet } from './en/sheet';
import { signIn } from './en/signIn';
import { sketchPad } from './en/sketchPad';
import { slabEditor } from './en/slabEditor';
import { startup } from './en/startup';
import { stepsEditor } from './en/stepsEditor';
import { sync } from './en/sync';
import { titleBlock } from './en/titleBlock';
import { units } from './en/units';
import { weather } from './en/weather';
import { working } from './en/working';

export const englishStrings = {
  budget,
  common,
  crash,
  credits,
  cutList,
  describe,
  describeReview,
  drawing,
  elementEditor,
  exportFile,
  fields,
  foundationEditor,
  jobEditor,
  jobs,
  keypad,
  lastTruck,
  location,
  paywall,
  pierEditor,
  planSheet,
  pours,
  priceBook,
  report,
  results,
  settings,
  share,
  sheet,
  signIn,
  sketchPad,
  slabEditor,
  startup,
  stepsEditor,
  sync,
  titleBlock,
  units,
  weather,
  working,
} as const;
