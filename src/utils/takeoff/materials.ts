import {
  convertFeetToNm,
  convertInchesToNm,
  convertNmToFeet,
  NM_PER_FOOT,
} from '../units/nanometers';
import { sumBy } from './arithmetic';
import type { BoardName, ElementDetails, FormBoard, Materials } from './takeoff';

export interface ElementMaterials extends Materials {
  details: ElementDetails;
}

/** One face of formwork. */
export interface FormFace {
  lengthNm: number;
  depthIn: number;
}

export const NO_MATERIALS: Materials = {
  formBoardFt: 0,
  formBoards: [],
  stakeCount: 0,
  chairCount: 0,
  gravelYd: 0,
  gravelTons: 0,
  vaporBarrierSqFt: 0,
  meshSheetCount: 0,
  boltCount: 0,
  sawCutFt: 0,
  panelCount: 0,
  snapTieCount: 0,
};

const BOARDS: { boardName: BoardName; nominalWidthIn: number }[] = [
  { boardName: '2x4', nominalWidthIn: 4 },
  { boardName: '2x6', nominalWidthIn: 6 },
  { boardName: '2x8', nominalWidthIn: 8 },
  { boardName: '2x10', nominalWidthIn: 10 },
  { boardName: '2x12', nominalWidthIn: 12 },
];
const COURSE_DEPTH_NM = NM_PER_FOOT;
const BOLTS_PER_SILL_JOINT = 2;

function selectBoardName(depthNm: number): BoardName {
  const board = BOARDS.find(({ nominalWidthIn }) => convertInchesToNm(nominalWidthIn) >= depthNm);
  return board?.boardName ?? '2x12';
}

/** Sums in nanometers, so that a whole number of feet stays whole. */
function sumLengthsFt(lengthsFt: readonly number[]): number {
  return convertNmToFeet(sumBy(lengthsFt, convertFeetToNm));
}

function sumFormBoards(
  boards: readonly FormBoard[],
): Pick<Materials, 'formBoardFt' | 'formBoards'> {
  const formBoards = BOARDS.map(({ boardName }) => ({
    boardName,
    lengthFt: sumLengthsFt(
      boards.filter((board) => board.boardName === boardName).map((board) => board.lengthFt),
    ),
  })).filter((board) => board.lengthFt > 0);
  return { formBoards, formBoardFt: sumLengthsFt(formBoards.map((board) => board.lengthFt)) };
}

/** Each face takes one course of boards per 12 in of depth. */
export function calculateFormBoards(
  faces: readonly FormFace[],
): Pick<Materials, 'formBoardFt' | 'formBoards'> {
  return sumFormBoards(
    faces.map(({ lengthNm, depthIn }) => {
      const depthNm = convertInchesToNm(depthIn);
      const courseCount = Math.ceil(depthNm / COURSE_DEPTH_NM);
      return {
        boardName: selectBoardName(depthNm),
        lengthFt: convertNmToFeet(lengthNm * courseCount),
      };
    }),
  );
}

/** Bolts along `lengthNm` of sill, and two more at each corner or end (IRC R403.1.6). */
export function countBolts(lengthNm: number, jointCount: number, spacingIn: number | null): number {
  return spacingIn === null
    ? 0
    : Math.ceil(lengthNm / convertInchesToNm(spacingIn)) + BOLTS_PER_SILL_JOINT * jointCount;
}

export function sumMaterials(items: readonly Materials[]): Materials {
  return {
    ...sumFormBoards(items.flatMap((item) => item.formBoards)),
    stakeCount: sumBy(items, (item) => item.stakeCount),
    chairCount: sumBy(items, (item) => item.chairCount),
    gravelYd: sumBy(items, (item) => item.gravelYd),
    gravelTons: sumBy(items, (item) => item.gravelTons),
    vaporBarrierSqFt: sumBy(items, (item) => item.vaporBarrierSqFt),
    meshSheetCount: sumBy(items, (item) => item.meshSheetCount),
    boltCount: sumBy(items, (item) => item.boltCount),
    sawCutFt: sumLengthsFt(items.map((item) => item.sawCutFt)),
    panelCount: sumBy(items, (item) => item.panelCount),
    snapTieCount: sumBy(items, (item) => item.snapTieCount),
  };
}
