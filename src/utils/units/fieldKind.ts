/**
 * What a numeric field holds. The stored unit never depends on the unit system.
 *
 * | Kind          | Stored in        | A bare number means |
 * | ------------- | ---------------- | ------------------- |
 * | planLength    | feet             | feet or meters      |
 * | coordinate    | feet, signed     | feet or meters      |
 * | sectionLength | inches           | inches or mm        |
 * | volume        | yd³              | yd³ or m³           |
 * | angle         | degrees, signed  | degrees             |
 * | percent       | percent (5 = 5%) | percent             |
 * | count         | an integer       | an integer          |
 */
export type FieldKind = LengthFieldKind | 'count' | 'angle' | 'percent' | 'volume';

export type LengthFieldKind = 'planLength' | 'sectionLength' | 'coordinate';

export function isLengthKind(kind: FieldKind): kind is LengthFieldKind {
  return kind === 'planLength' || kind === 'sectionLength' || kind === 'coordinate';
}

export function isSignedKind(kind: FieldKind): boolean {
  return kind === 'coordinate' || kind === 'angle';
}
