import type { FoundationParams } from '../../api/generated/types.gen';
import { convertFeetToNm, convertInchesToNm, convertNmToFeet } from '../../units/nanometers';
import { sumBy } from '../arithmetic';
import { calculateFormBoards, calculateBolts, NO_MATERIALS, type FormFace } from '../materials';
import { memoizeByReference } from '../memoizeByReference';
import type { ElementMaterials, PanelFace } from '../takeoff';
import { measureFoundation } from './foundationGeometry';

export const PANEL_WIDTH_FT = 2;
export const PANEL_LENGTH_FT = 8;
export const FACE_COUNT = 2;
export const SNAP_TIES_PER_PANEL_PAIR = 4;

function layOutPanels(lengthNm: number, heightNm: number, isLaidFlat: boolean): PanelFace {
  const columnWidthNm = convertFeetToNm(isLaidFlat ? PANEL_LENGTH_FT : PANEL_WIDTH_FT);
  const rowHeightNm = convertFeetToNm(isLaidFlat ? PANEL_WIDTH_FT : PANEL_LENGTH_FT);
  const columnCount = Math.ceil(lengthNm / columnWidthNm);
  const rowCount = Math.ceil(heightNm / rowHeightNm);
  const lengthFt = convertNmToFeet(lengthNm);
  return { lengthFt, isLaidFlat, columnCount, rowCount, panelCount: columnCount * rowCount };
}

/** Whole panels on one face of a run, laid flat or upright, whichever takes fewer. */
function selectPanelLayout(lengthNm: number, heightNm: number): PanelFace {
  const flat = layOutPanels(lengthNm, heightNm, true);
  const upright = layOutPanels(lengthNm, heightNm, false);
  return upright.panelCount < flat.panelCount ? upright : flat;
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
    const panelFaces = runs.map((run) => selectPanelLayout(run.lengthNm, wallHeightNm));
    const panelPairCount = sumBy(panelFaces, (face) => face.panelCount);
    return {
      ...NO_MATERIALS,
      ...calculateFormBoards(listFootingFaces(params, perimeterNm)),
      panelCount: FACE_COUNT * panelPairCount,
      snapTieCount: SNAP_TIES_PER_PANEL_PAIR * panelPairCount,
      ...calculateBolts(perimeterNm, cornerCount + freeEndCount, params.boltSpacingIn),
      details: {
        type: 'foundation',
        perimeterFt: convertNmToFeet(perimeterNm),
        runCount: runs.length,
        cornerCount,
        freeEndCount,
        panelFaces,
      },
    };
  },
);
