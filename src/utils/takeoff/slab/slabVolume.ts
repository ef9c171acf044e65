import type { SlabParams } from '../../api/generated/types.gen';
import { convertSqNmToSqFeet } from '../../geometry/area';
import { convertInchesToNm, convertNmToFeet, convertNmToInches } from '../../units/nanometers';
import { multiplyIntegers } from '../arithmetic';
import { memoizeByReference } from '../memoizeByReference';
import type { ElementVolume, VolumeTerm } from '../order/elementVolume';
import { measureSlab, type MeasuredThickEdge } from './slabGeometry';

type EdgeSection = Omit<MeasuredThickEdge, 'edgeIndex'>;

/** Adds up the lengths of thickened edges that have the same width and depth. */
function mergeEqualSections(thickEdges: readonly MeasuredThickEdge[]): EdgeSection[] {
  const sections = new Map<string, EdgeSection>();
  for (const { widthIn, depthIn, lengthNm } of thickEdges) {
    const key = `${widthIn},${depthIn}`;
    sections.set(key, {
      widthIn,
      depthIn,
      lengthNm: (sections.get(key)?.lengthNm ?? 0) + lengthNm,
    });
  }
  return [...sections.values()];
}

function listSectionTerms(section: EdgeSection, params: SlabParams): VolumeTerm[] {
  const { lengthNm, widthIn, depthIn } = section;
  const extraDepthNm = convertInchesToNm(depthIn) - convertInchesToNm(params.thicknessIn);
  const lengthFt = convertNmToFeet(lengthNm);
  const extraDepthIn = convertNmToInches(extraDepthNm);
  const terms: VolumeTerm[] = [
    {
      formula: { kind: 'thickEdge', lengthFt, widthIn, extraDepthIn },
      volumeCuNm: multiplyIntegers(lengthNm, convertInchesToNm(widthIn), extraDepthNm),
    },
  ];
  if (params.hasSlopedEdges) {
    terms.push({
      formula: { kind: 'edgeSlope', lengthFt, extraDepthIn },
      volumeCuNm: multiplyIntegers(lengthNm, extraDepthNm, extraDepthNm).div(2),
    });
  }
  return terms;
}

export const calculateSlabVolume = memoizeByReference((params: SlabParams): ElementVolume => {
  const { thicknessIn } = params;
  const { areaSqNm, thickEdges } = measureSlab(params);
  const slabTerm: VolumeTerm = {
    formula: { kind: 'slab', areaSqFt: convertSqNmToSqFeet(areaSqNm), thicknessIn },
    volumeCuNm: areaSqNm.mul(convertInchesToNm(thicknessIn)),
  };
  const edgeTerms = mergeEqualSections(thickEdges).flatMap((section) =>
    listSectionTerms(section, params),
  );
  return { areaSqNm, terms: [slabTerm, ...edgeTerms] };
});
