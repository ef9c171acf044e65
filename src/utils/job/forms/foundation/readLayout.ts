import type { FoundationParams, Pop } from '../../../api/generated/types.gen';
import type { TraverseLeg } from '../../../geometry/traverse';
import { getTurnToHeadingDeg } from '../../../geometry/wallOutline';
import { convertFeetToNm, convertNmToFeet } from '../../../units/nanometers';
import { DEFAULT_FOUNDATION_PARAMS } from '../../defaults';
import { PLAN_LENGTH, PLAN_OFFSET, SECTION_SIZE } from '../fieldRules';
import type { FormReader } from '../formReader';
import { readLegs, substituteUnknownLegs } from '../legForm';
import type { LayoutForm, PopForm } from './foundationForm';
import { getInteriorFootingPath, getPopPath } from './layoutPaths';

const RIGHT_ANGLE_DEG = 90;

/** Preview sizes for a pop's unknown fields, as fractions of its wall's length. */
const SUBSTITUTE_POP_RATIOS = { width: 0.25, depth: 0.05 };

function readRectangleLegs(reader: FormReader): TraverseLeg[] {
  const lengthFt = reader.readField('layout.length', PLAN_LENGTH);
  const widthFt = reader.readField('layout.width', PLAN_LENGTH);
  const previewLengthFt = lengthFt || 1.5 * widthFt || 30;
  const previewWidthFt = widthFt || previewLengthFt / 1.5;
  return [previewLengthFt, previewWidthFt, previewLengthFt, previewWidthFt].map((sideFt) => ({
    lengthFt: sideFt,
    angleDeg: RIGHT_ANGLE_DEG,
  }));
}

/** The last turn of a closed outline leads back to the first heading. An open one never uses it. */
function readWallLegs(reader: FormReader, { walls, isClosed }: LayoutForm): TraverseLeg[] {
  const legs = substituteUnknownLegs(readLegs(reader, 'layout.walls', walls));
  const angleDeg = isClosed ? getTurnToHeadingDeg(legs, 0) : RIGHT_ANGLE_DEG;
  return legs.map((leg, index) => (index === legs.length - 1 ? { ...leg, angleDeg } : leg));
}

function readPop(reader: FormReader, path: string, { type }: PopForm, wallLengthFt: number): Pop {
  const widthFt =
    reader.readField(`${path}.width`, PLAN_LENGTH) || wallLengthFt * SUBSTITUTE_POP_RATIOS.width;
  const depthFt =
    reader.readField(`${path}.depth`, PLAN_LENGTH) || wallLengthFt * SUBSTITUTE_POP_RATIOS.depth;
  const offsetFt = reader.readOptionalField(`${path}.offset`, PLAN_OFFSET) ?? NaN;
  const centeredNm = Math.max(0, convertFeetToNm(wallLengthFt) - convertFeetToNm(widthFt)) / 2;
  return {
    type,
    offsetFt: Number.isNaN(offsetFt) ? convertNmToFeet(centeredNm) : offsetFt,
    widthFt,
    depthFt,
  };
}

/** Returns the layout in the direction that it was entered, with a substitute for each unknown size. */
export function readLayout(
  reader: FormReader,
  layout: LayoutForm,
): Pick<FoundationParams, 'segments' | 'isClosed' | 'interiorFootings'> {
  const isRectangle = layout.shape === 'rectangle';
  const legs = isRectangle ? readRectangleLegs(reader) : readWallLegs(reader, layout);
  const segments = legs.map((leg, wallIndex) => ({
    ...leg,
    pops: (layout.walls[wallIndex]?.pops ?? []).map((pop, popIndex) =>
      readPop(reader, getPopPath(wallIndex, popIndex), pop, leg.lengthFt),
    ),
  }));
  const { footingWidthIn, footingDepthIn } = DEFAULT_FOUNDATION_PARAMS;
  const interiorFootings = layout.interiorFootings.map((_, index) => {
    const path = getInteriorFootingPath(index);
    return {
      lengthFt: reader.readField(`${path}.length`, PLAN_LENGTH) || (legs[0]?.lengthFt ?? 0),
      widthIn: reader.readField(`${path}.width`, SECTION_SIZE) || footingWidthIn,
      depthIn: reader.readField(`${path}.depth`, SECTION_SIZE) || footingDepthIn,
    };
  });
  return { segments, isClosed: isRectangle || layout.isClosed, interiorFootings };
}
