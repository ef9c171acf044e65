import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { computeContrastRatio, readTextColors } from './textColors';

const MIN_TARGET_SIZE_PT = 48;
const MIN_CONTRAST_RATIO = 4.5;

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
];
/** A `Pressable` without a role has only `tabindex`. */
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  '[tabindex="0"]',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join(',');

const NAME_OPTIONS = {
  runOnly: [
    'aria-command-name',
    'aria-dialog-name',
    'aria-input-field-name',
    'aria-progressbar-name',
    'aria-tab-name',
    'aria-toggle-field-name',
    'button-name',
    'image-alt',
    'label',
    'link-name',
    'role-img-alt',
  ],
};

/** Replaces the default thresholds, which accept 3:1 for large text. */
const CONTRAST_OPTIONS = {
  runOnly: ['color-contrast'],
  checks: {
    'color-contrast': {
      options: {
        contrastRatio: {
          normal: { expected: MIN_CONTRAST_RATIO },
          large: { expected: MIN_CONTRAST_RATIO },
        },
      },
    },
  },
};

/** Legacy mode runs in `page` itself. The default mode opens a second page to merge iframe results. */
function createAxeBuilder(page: Page): AxeBuilder {
  return new AxeBuilder({ page }).setLegacyMode();
}

export async function findUnlabeledControls(page: Page): Promise<string[]> {
  const { violations } = await createAxeBuilder(page).options(NAME_OPTIONS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export function findSmallTargets(page: Page): Promise<string[]> {
  const visibleControls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return visibleControls.evaluateAll(
    (controls: HTMLElement[], minSizePt) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSizePt)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `${ariaLabel ?? textContent}: ${offsetWidth} × ${offsetHeight} pt`,
        ),
    MIN_TARGET_SIZE_PT,
  );
}

/**
 * axe-core exempts disabled controls, as WCAG does. It returns no ratio for SVG text, symbols and
 * overlapped text, so those nodes are measured from their computed styles.
 */
export async function findLowContrastText(page: Page): Promise<string[]> {
  const { violations, incomplete } = await createAxeBuilder(page)
    .options(CONTRAST_OPTIONS)
    .analyze();
  const axeFindings = violations
    .flatMap(({ nodes }) => nodes)
    .map(({ html, failureSummary }) => `${html}: ${failureSummary}`);

  const incompleteSelectors = incomplete
    .flatMap(({ nodes }) => nodes)
    .map(({ target }) => String(target));
  const measuredFindings = (await readTextColors(page, incompleteSelectors))
    .filter(
      ({ foreground, background }) =>
        computeContrastRatio(foreground, background) < MIN_CONTRAST_RATIO,
    )
    .map(({ text, foreground, background }) => `${text}: ${foreground} on ${background}`);

  return [...axeFindings, ...measuredFindings];
}
