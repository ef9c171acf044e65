import type Fraction from 'fraction.js';

import type { SlabParams } from '../../api/generated/types.gen';
import { convertSqNmToSqFeet, SQ_NM_PER_SQ_FOOT } from '../../geometry/area';
import { convertFeetToNm, convertInchesToNm, convertNmToFeet } from '../../units/nanometers';
import {
  addPercent,
  convertCuNmToYards,
  convertDecimalToFraction,
  divideRoundingUp,
  sumBy,
} from '../arithmetic';
import { calculateFormBoards, calculateBolts, NO_MATERIALS, type FormFace } from '../materials';
import { memoizeByReference } from '../memoizeByReference';
import type { ElementMaterials, Materials } from '../takeoff';
import { layOutControlJoints } from './controlJoints';
import { listDiagonals } from './diagonals';
import { measureSlab } from './slabGeometry';

export const STAKE_SPACING_FT = 3;
export const SQ_FT_PER_CHAIR = 9;
export const MESH_SHEET_WIDTH_FT = 5;
export const MESH_SHEET_LENGTH_FT = 10;
const MESH_LAP_FT = 0.5;
export const SQ_FT_PER_MESH_SHEET =
  (MESH_SHEET_WIDTH_FT - MESH_LAP_FT) * (MESH_SHEET_LENGTH_FT - MESH_LAP_FT);
export const VAPOR_BARRIER_LAP_PCT = 10;
export const GRAVEL_TONS_PER_YARD = 1.5;
export const GRAVEL_COMPACTION_PCT = 20;

function countPiecesCovering(areaSqNm: Fraction, pieceAreaSqFt: number): number {
  return divideRoundingUp(areaSqNm.div(convertDecimalToFraction(pieceAreaSqFt)), SQ_NM_PER_SQ_FOOT);
}

function listFormFaces(params: SlabParams): FormFace[] {
  const { outlineEdges, cutoutEdges } = measureSlab(params);
  const depthsIn = new Map(params.thickEdges.map(({ edgeIndex, depthIn }) => [edgeIndex, depthIn]));
  const outlineFaces = outlineEdges
    .map((edge, edgeIndex) => ({
      lengthNm: convertFeetToNm(edge.lengthFt),
      depthIn: depthsIn.get(edgeIndex) ?? params.thicknessIn,
    }))
    .filter((_, edgeIndex) => !params.unformedEdgeIndexes.includes(edgeIndex));
  const cutoutFaces = cutoutEdges.map((edge) => ({
    lengthNm: convertFeetToNm(edge.lengthFt),
    depthIn: params.thicknessIn,
  }));
  return [...outlineFaces, ...cutoutFaces];
}

function calculateAreaMaterials(params: SlabParams, areaSqNm: Fraction): Partial<Materials> {
  const { barSize, hasWireMesh, hasVaporBarrier } = params;
  const gravelCuNm = areaSqNm.mul(convertInchesToNm(params.gravelDepthIn));
  return {
    chairCount:
      barSize !== null || hasWireMesh ? countPiecesCovering(areaSqNm, SQ_FT_PER_CHAIR) : 0,
    meshSheetCount: hasWireMesh ? countPiecesCovering(areaSqNm, SQ_FT_PER_MESH_SHEET) : 0,
    vaporBarrierSqFt: hasVaporBarrier
      ? convertSqNmToSqFeet(addPercent(areaSqNm, VAPOR_BARRIER_LAP_PCT))
      : 0,
    gravelYd: convertCuNmToYards(gravelCuNm),
    gravelTons: convertCuNmToYards(
      addPercent(gravelCuNm, GRAVEL_COMPACTION_PCT).mul(
        convertDecimalToFraction(GRAVEL_TONS_PER_YARD),
      ),
    ),
  };
}

export const calculateSlabMaterials = memoizeByReference((params: SlabParams): ElementMaterials => {
  const { areaSqNm, outlineEdges, thickEdges } = measureSlab(params);
  const faces = listFormFaces(params);
  const formedLengthNm = sumBy(faces, (face) => face.lengthNm);
  const thickEdgeLengthNm = sumBy(thickEdges, (thickEdge) => thickEdge.lengthNm);
  const spacedStakeCount = Math.ceil(formedLengthNm / convertFeetToNm(STAKE_SPACING_FT));
  const controlJoints = layOutControlJoints(params).summary;
  return {
    ...NO_MATERIALS,
    ...calculateFormBoards(faces),
    ...calculateAreaMaterials(params, areaSqNm),
    stakeCount: spacedStakeCount + faces.length,
    ...calculateBolts(thickEdgeLengthNm, thickEdges.length, params.boltSpacingIn),
    sawCutFt: controlJoints.sawCutFt,
    details: {
      type: 'slab',
      perimeterFt: convertNmToFeet(sumBy(outlineEdges, (edge) => convertFeetToNm(edge.lengthFt))),
      formedLengthFt: convertNmToFeet(formedLengthNm),
      formedEdgeCount: faces.length,
      spacedStakeCount,
      gravelDepthIn: params.gravelDepthIn,
      controlJoints,
      diagonals: listDiagonals(params),
    },
  };
});
