import type { Page } from '@playwright/test';
import * as account from '../../../dev/screenshots/scenes/account';
import * as crash from '../../../dev/screenshots/scenes/crash';
import * as credits from '../../../dev/screenshots/scenes/credits';
import * as describe from '../../../dev/screenshots/scenes/describe';
import * as describeReview from '../../../dev/screenshots/scenes/describeReview';
import * as foundationEditor from '../../../dev/screenshots/scenes/foundationEditor';
import * as jobDetails from '../../../dev/screenshots/scenes/jobDetails';
import * as jobEditor from '../../../dev/screenshots/scenes/jobEditor';
import * as jobs from '../../../dev/screenshots/scenes/jobs';
import * as lastTruck from '../../../dev/screenshots/scenes/lastTruck';
import * as location from '../../../dev/screenshots/scenes/location';
import * as paywall from '../../../dev/screenshots/scenes/paywall';
import * as pierEditor from '../../../dev/screenshots/scenes/pierEditor';
import * as planSheet from '../../../dev/screenshots/scenes/planSheet';
import * as pours from '../../../dev/screenshots/scenes/pours';
import * as priceBook from '../../../dev/screenshots/scenes/priceBook';
import * as results from '../../../dev/screenshots/scenes/results';
import * as settings from '../../../dev/screenshots/scenes/settings';
import * as share from '../../../dev/screenshots/scenes/share';
import * as signIn from '../../../dev/screenshots/scenes/signIn';
import * as sketchPad from '../../../dev/screenshots/scenes/sketchPad';
import * as slabEditor from '../../../dev/screenshots/scenes/slabEditor';
import * as startup from '../../../dev/screenshots/scenes/startup';
import * as stepsEditor from '../../../dev/screenshots/scenes/stepsEditor';
import * as titleBlock from '../../../dev/screenshots/scenes/titleBlock';
import * as weather from '../../../dev/screenshots/scenes/weather';
import * as working from '../../../dev/screenshots/scenes/working';

type Scene = (page: Page) => Promise<void>;

/** The scenes to audit, by route name. Startup and Crash render outside the navigator. */
export const SCENES_BY_SCREEN: Record<string, Scene[]> = {
  Jobs: [jobs.showEmpty, jobs.showSaved],
  PriceBook: [priceBook.showLocked, priceBook.showAmbiguousPrice],
  Settings: [settings.showDefaults, account.showDeletion],
  JobEditor: [jobEditor.showElements, jobEditor.showPicker],
  JobDetails: [jobDetails.showInvalidWaste],
  Location: [location.showMatches, location.showSite],
  Weather: [weather.showFree, weather.showPaid],
  ElementEditor: [
    slabEditor.showRectangle,
    slabEditor.showRebar,
    foundationEditor.showWalls,
    foundationEditor.showSection,
    stepsEditor.showStoop,
    pierEditor.showRound,
  ],
  Describe: [describe.showRecorded],
  DescribeReview: [describeReview.showFieldsToFix],
  Results: [results.showOrder, priceBook.showBudget, share.showSlabCard],
  CutList: [working.showCutList],
  Pour: [pours.showDetails],
  TitleBlock: [titleBlock.showFilled],
  Credits: [credits.showSources],
  PlanSheet: [planSheet.showPaid],
  LastTruck: [lastTruck.showOrder],
  SketchPad: [sketchPad.showFreshStroke, sketchPad.showList],
  SignIn: [signIn.showIdle],
  Paywall: [paywall.showTrialAvailable],
  Startup: [startup.showCorruptData],
  Crash: [crash.showCrashedScreen],
};
