import type { TFunction } from 'i18next';
import type { SlabParams } from '../../../utils/api/generated/types.gen';
import type { Formatter } from '../../../utils/i18n/createFormatter';

type SectionName = 'rebar' | 'edges' | 'cutouts' | 'base';

function listSettings(
  section: SectionName,
  params: SlabParams,
  t: TFunction,
  { formatSectionLength }: Formatter,
): (string | false)[] {
  switch (section) {
    case 'rebar': {
      const { barSize, barSpacingXIn: xIn, barSpacingYIn: yIn } = params;
      if (!barSize || Number.isNaN(xIn + yIn)) return [barSize ?? false];
      const values = { barSize, x: formatSectionLength(xIn), y: formatSectionLength(yIn) };
      return [t(xIn === yIn ? 'slabEditor.summary.evenGrid' : 'slabEditor.summary.grid', values)];
    }
    case 'edges': {
      const thickenedCount = params.thickEdges.length;
      const unformedCount = params.unformedEdgeIndexes.length;
      return [
        thickenedCount > 0 && t('slabEditor.summary.thickened', { count: thickenedCount }),
        unformedCount > 0 && t('slabEditor.summary.unformed', { count: unformedCount }),
        params.boltSpacingIn !== null && t('slabEditor.bolts'),
      ];
    }
    case 'cutouts': {
      const count = params.cutouts.length;
      return [count > 0 && t('slabEditor.summary.cutouts', { count })];
    }
    case 'base':
      return [
        params.gravelDepthIn > 0 &&
          t('slabEditor.summary.gravel', { depth: formatSectionLength(params.gravelDepthIn) }),
        params.hasVaporBarrier && t('slabEditor.vaporBarrier'),
        params.hasWireMesh && t('slabEditor.wireMesh'),
      ];
  }
}

/** Returns the text under a collapsed section's title. */
export function summarizeSection(
  section: SectionName,
  params: SlabParams,
  t: TFunction,
  formatter: Formatter,
): string {
  const settings = listSettings(section, params, t, formatter).filter(Boolean);
  return settings.join(' · ') || t(`slabEditor.emptySummary.${section}`);
}
