import { wrapAngleDeg, type Segment, type StraightSegment } from './segment';

const SQUARE_TOLERANCE_DEG = 13;
/** Rounded corners skew the heading of a short segment, so its tolerance is wider. */
const SHORT_SQUARE_TOLERANCE_DEG = 24;
const MAX_SHORT_SAMPLE_COUNT = 6;
const LEVEL_TOLERANCE_DEG = 8;

/** Segments that are nearly parallel or perpendicular to `axisDeg`. */
interface HeadingCluster {
  axisDeg: number;
  members: StraightSegment[];
  sampleCount: number;
}

function getDeviationDeg(segment: StraightSegment, axisDeg: number): number {
  return wrapAngleDeg(segment.headingDeg - axisDeg, 90);
}

function getToleranceDeg({ points }: StraightSegment): number {
  return points.length <= MAX_SHORT_SAMPLE_COUNT
    ? SHORT_SQUARE_TOLERANCE_DEG
    : SQUARE_TOLERANCE_DEG;
}

/** The axis is the mean heading of the members, weighted by their sample counts. */
function createCluster(segments: StraightSegment[], seedDeg: number): HeadingCluster {
  const members = segments.filter(
    (segment) => Math.abs(getDeviationDeg(segment, seedDeg)) <= getToleranceDeg(segment),
  );
  const sampleCount = members.reduce((sum, { points }) => sum + points.length, 0);
  const deviationSumDeg = members.reduce(
    (sum, member) => sum + getDeviationDeg(member, seedDeg) * member.points.length,
    0,
  );
  return {
    axisDeg: wrapAngleDeg(seedDeg + deviationSumDeg / sampleCount, 90),
    members,
    sampleCount,
  };
}

function listClusters(segments: StraightSegment[]): HeadingCluster[] {
  const [largest] = segments
    .map(({ headingDeg }) => createCluster(segments, headingDeg))
    .sort((first, second) => second.sampleCount - first.sampleCount);
  if (!largest) return [];
  return [largest, ...listClusters(segments.filter((item) => !largest.members.includes(item)))];
}

/**
 * Greedy clustering of headings modulo 90°. Each straight segment turns about its centroid onto
 * the axes of its cluster, which are x and y when the cluster is nearly level.
 */
export function squareSegments(segments: Segment[]): Segment[] {
  const clusters = listClusters(segments.filter((segment) => segment.type === 'straight'));
  return segments.map((segment) => {
    if (segment.type === 'curved') return segment;
    const cluster = clusters.find(({ members }) => members.includes(segment));
    if (!cluster) return segment;
    const axisDeg = Math.abs(cluster.axisDeg) <= LEVEL_TOLERANCE_DEG ? 0 : cluster.axisDeg;
    return {
      ...segment,
      headingDeg: axisDeg + 90 * Math.round((segment.headingDeg - axisDeg) / 90),
    };
  });
}
