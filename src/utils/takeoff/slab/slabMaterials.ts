import Fraction from 'fraction.js';

import type { SlabParams } from '../../api/generated/types.gen';
import { convertSqNmToSqFeet, SQ_NM_PER_SQ_FOOT } from '../../geometry/area';
import { convertFeetToNm, convertInchesToNm, convertNmToFeet } from '../../units/nanometers';
import { convertCuNmToYards, divideRoundingUp, sumBy } from '../arithmetic';
import {
  calculateFormBoards,
  countBolts,
  NO_MATERIALS,
  type ElementMaterials,
  type FormFace,
} from '../materials';
import { memoizeByReference } from '../memoizeByReference';
import type { Materials } from '../takeoff';
import { layOutControlJoints } from './controlJoints';
import { listDiagonals } from './diagonals';
import { measureSlab } from './slabGeometry';

const STAKE_SPACING_NM = convertFeetToNm(3);
const SQ_NM_PER_CHAIR = 9n * SQ_NM_PER_SQ_FOOT;
/** A 5 × 10 ft sheet covers 4.5 × 9.5 = 42.75 ft² after its 6 in laps. */
const SQ_NM_PER_MESH_SHEET = (SQ_NM_PER_SQ_FOOT * 4275n) / 100n;
const VAPOR_BARRIER_LAP_FACTOR = new Fraction('1.1');
/** 1.5 tons per yd³, plus 20% for compaction. */
const GRAVEL_TONS_PER_YARD = new Fraction('1.5').mul('1.2');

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
    chairCount: barSize !== null || hasWireMesh ? divideRoundingUp(areaSqNm, SQ_NM_PER_CHAIR) : 0,
    meshSheetCount: hasWireMesh ? divideRoundingUp(areaSqNm, SQ_NM_PER_MESH_SHEET) : 0,
    vaporBarrierSqFt: hasVaporBarrier
      ? convertSqNmToSqFeet(areaSqNm.mul(VAPOR_BARRIER_LAP_FACTOR))
      : 0,
    gravelYd: convertCuNmToYards(gravelCuNm),
    gravelTons: convertCuNmToYards(gravelCuNm.mul(GRAVEL_TONS_PER_YARD)),
  };
}

export const calculateSlabMaterials = memoizeByReference((params: SlabParams): ElementMaterials => {
  const { areaSqNm, outlineEdges, thickEdges } = measureSlab(params);
  const faces = listFormFaces(params);
  const formedLengthNm = sumBy(faces, (face) => face.lengthNm);
  const thickEdgeLengthNm = sumBy(thickEdges, (thickEdge) => thickEdge.lengthNm);
  const controlJoints = layOutControlJoints(params).summary;
  return {
    ...NO_MATERIALS,
    ...calculateFormBoards(faces),
    ...calculateAreaMaterials(params, areaSqNm),
    stakeCount: Math.ceil(formedLengthNm / STAKE_SPACING_NM) + faces.length,
    boltCount: countBolts(thickEdgeLengthNm, thickEdges.length, params.boltSpacingIn),
    sawCutFt: controlJoints.sawCutFt,
    details: {
      type: 'slab',
      perimeterFt: convertNmToFeet(sumBy(outlineEdges, (edge) => convertFeetToNm(edge.lengthFt))),
      formedLengthFt: convertNmToFeet(formedLengthNm),
      formedEdgeCount: faces.length,
      thickEdgeLengthFt: convertNmToFeet(thickEdgeLengthNm),
      thickEdgeCount: thickEdges.length,
      boltSpacingIn: params.boltSpacingIn,
      gravelDepthIn: params.gravelDepthIn,
      controlJoints,
      diagonals: listDiagonals(params),
    },
  };
});
