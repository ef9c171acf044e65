import {
  convertFeetToNm,
  convertInchesToNm,
  convertNmToFeet,
  NM_PER_FOOT,
} from '../units/nanometers';
import { sumBy } from './arithmetic';
import { groupBy } from './groupBy';
import type {
  BoardName,
  BoltLayout,
  ElementMaterials,
  FormBoard,
  FormRun,
  Materials,
} from './takeoff';

/** One face of formwork. */
export interface FormFace {
  lengthNm: number;
  depthIn: number;
}

export const NO_MATERIALS: Omit<ElementMaterials, 'details'> = {
  formRuns: [],
  bolts: null,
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
export const BOLTS_PER_SILL_JOINT = 2;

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
function createFormRun({ lengthNm, depthIn }: FormFace): FormRun {
  const depthNm = convertInchesToNm(depthIn);
  const courseCount = Math.ceil(depthNm / COURSE_DEPTH_NM);
  return {
    boardName: selectBoardName(depthNm),
    depthIn,
    faceLengthFt: convertNmToFeet(lengthNm),
    courseCount,
    lengthFt: convertNmToFeet(lengthNm * courseCount),
  };
}

export function calculateFormBoards(
  faces: readonly FormFace[],
): Pick<ElementMaterials, 'formBoardFt' | 'formBoards' | 'formRuns'> {
  const formRuns = Array.from(
    groupBy(faces, (face) => face.depthIn),
    ([depthIn, facesOfDepth]) =>
      createFormRun({ depthIn, lengthNm: sumBy(facesOfDepth, (face) => face.lengthNm) }),
  );
  return { ...sumFormBoards(formRuns), formRuns };
}

/** Bolts along `lengthNm` of sill, and two more at each corner or end (IRC R403.1.6). */
export function calculateBolts(
  lengthNm: number,
  jointCount: number,
  spacingIn: number | null,
): Pick<ElementMaterials, 'boltCount' | 'bolts'> {
  if (spacingIn === null) {
    return { boltCount: 0, bolts: null };
  }
  const bolts: BoltLayout = {
    sillLengthFt: convertNmToFeet(lengthNm),
    spacingIn,
    spacedBoltCount: Math.ceil(lengthNm / convertInchesToNm(spacingIn)),
    jointCount,
    jointBoltCount: BOLTS_PER_SILL_JOINT * jointCount,
  };
  return { boltCount: bolts.spacedBoltCount + bolts.jointBoltCount, bolts };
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
