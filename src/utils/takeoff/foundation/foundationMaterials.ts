import type { FoundationParams } from '../../api/generated/types.gen';
import { convertFeetToNm, convertInchesToNm, convertNmToFeet } from '../../units/nanometers';
import { sumBy } from '../arithmetic';
import {
  calculateFormBoards,
  countBolts,
  NO_MATERIALS,
  type ElementMaterials,
  type FormFace,
} from '../materials';
import { memoizeByReference } from '../memoizeByReference';
import { measureFoundation } from './foundationGeometry';

const PANEL_WIDTH_NM = convertFeetToNm(2);
const PANEL_LENGTH_NM = convertFeetToNm(8);
const FACE_COUNT = 2;
const SNAP_TIES_PER_PANEL_PAIR = 4;

/** Whole panels on one face of a run, laid flat or upright, whichever takes fewer. */
function countFacePanels(lengthNm: number, heightNm: number): number {
  return Math.min(
    Math.ceil(lengthNm / PANEL_LENGTH_NM) * Math.ceil(heightNm / PANEL_WIDTH_NM),
    Math.ceil(lengthNm / PANEL_WIDTH_NM) * Math.ceil(heightNm / PANEL_LENGTH_NM),
  );
}

function listFootingFaces(params: FoundationParams, perimeterNm: number): FormFace[] {
  if (params.isTrenchPoured) {
    return [];
  }
  const oneSide = [
    { lengthNm: perimeterNm, depthIn: params.footingDepthIn },
    ...params.interiorFootings.map(({ lengthFt, depthIn }) => ({
      lengthNm: convertFeetToNm(lengthFt),
      depthIn,
    })),
  ];
  return [...oneSide, ...oneSide];
}

export const calculateFoundationMaterials = memoizeByReference(
  (params: FoundationParams): ElementMaterials => {
    const { runs, perimeterNm, cornerCount, freeEndCount } = measureFoundation(params);
    const wallHeightNm = convertInchesToNm(params.wallHeightIn);
    const panelPairCount = sumBy(runs, (run) => countFacePanels(run.lengthNm, wallHeightNm));
    return {
      ...NO_MATERIALS,
      ...calculateFormBoards(listFootingFaces(params, perimeterNm)),
      panelCount: FACE_COUNT * panelPairCount,
      snapTieCount: SNAP_TIES_PER_PANEL_PAIR * panelPairCount,
      boltCount: countBolts(perimeterNm, cornerCount + freeEndCount, params.boltSpacingIn),
      details: {
        type: 'foundation',
        perimeterFt: convertNmToFeet(perimeterNm),
        runCount: runs.length,
        cornerCount,
        freeEndCount,
        boltSpacingIn: params.boltSpacingIn,
      },
    };
  },
);
