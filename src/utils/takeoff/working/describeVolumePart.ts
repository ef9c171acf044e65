import type { FlightProfile, VolumePart } from '../order/order';
import type { WorkingContext, WorkingLine } from './working';

function describeProfile(profile: FlightProfile, { t, formatter }: WorkingContext): string {
  const { formatCompactLength, formatSectionLength } = formatter;
  const base = t('working.concrete.flightBase', {
    length: formatCompactLength(profile.baseLengthFt),
    thickness: formatSectionLength(profile.baseThicknessIn),
  });
  const blocks = t('working.concrete.flightBlocks', {
    count: profile.blockCount,
    tread: formatSectionLength(profile.treadDepthIn),
    riser: formatSectionLength(profile.riserHeightIn),
  });
  const landing = t('working.concrete.flightLanding', {
    length: formatCompactLength(profile.landingLengthFt),
    height: formatSectionLength(profile.landingHeightIn),
  });
  const hasLanding = profile.landingLengthFt > 0 && profile.landingHeightIn > 0;
  return [profile.baseThicknessIn > 0 && base, blocks, hasLanding && landing]
    .filter(Boolean)
    .join(' + ');
}

function describeFormula(part: VolumePart, context: WorkingContext): string {
  const { t } = context;
  const { formatArea, formatCompactLength, formatSectionLength } = context.formatter;
  switch (part.kind) {
    case 'slab':
      return t('working.concrete.slabFormula', {
        area: formatArea(part.areaSqFt).text,
        thickness: formatSectionLength(part.thicknessIn),
      });
    case 'thickEdge':
      return t('working.concrete.thickEdgeFormula', {
        length: formatCompactLength(part.lengthFt),
        width: formatSectionLength(part.widthIn),
        depth: formatSectionLength(part.extraDepthIn),
      });
    case 'edgeSlope':
      return t('working.concrete.edgeSlopeFormula', {
        length: formatCompactLength(part.lengthFt),
        depth: formatSectionLength(part.extraDepthIn),
      });
    case 'footing':
    case 'interiorFooting':
      return t('working.concrete.footingFormula', {
        length: formatCompactLength(part.lengthFt),
        width: formatSectionLength(part.widthIn),
        depth: formatSectionLength(part.depthIn),
      });
    case 'wall':
      return t('working.concrete.wallFormula', {
        length: formatCompactLength(part.lengthFt),
        height: formatSectionLength(part.heightIn),
        thickness: formatSectionLength(part.thicknessIn),
      });
    case 'flight':
      return t('working.concrete.flightFormula', {
        width: formatCompactLength(part.widthFt),
        profile: describeProfile(part, context),
      });
    case 'piers':
      return t(`working.concrete.${part.shape}Piers`, {
        pierCount: part.pierCount,
        size: formatSectionLength(part.sizeIn),
        depth: formatCompactLength(part.depthFt),
      });
  }
}

export function describeVolumePart(part: VolumePart, context: WorkingContext): WorkingLine {
  const label =
    part.kind === 'flight'
      ? context.t('working.concrete.flight', { flightNumber: part.flightIndex + 1 })
      : context.t(`working.concrete.${part.kind}`);
  return { label, formula: describeFormula(part, context), amount: part.exactYd };
}
