import { formatCoordinates } from '../../../src/utils/location/coordinates';
import { parseCoordinates } from '../../../src/utils/location/parseCoordinates';

it.each([
  ['43.6, -116.2', 43.6, -116.2],
  ['43.6,-116.2', 43.6, -116.2],
  [' 43.6 -116.2\n', 43.6, -116.2],
  ['(43.6, −116.2)', 43.6, -116.2],
  ['43.6 N 116.2 W', 43.6, -116.2],
  ['43.6n, 116.2w', 43.6, -116.2],
  ['43.6° N, -116.2° W', 43.6, -116.2],
  ['N43.6 W116.2', 43.6, -116.2],
  ['116.2 W 43.6 N', 43.6, -116.2],
  [`43°36'54.0"N 116°12'09.0"W`, 43.615, -116.2025],
  ['43°36′54″N, 116°12′9″W', 43.615, -116.2025],
  ['43° 36’ 54” -116° 12’ 9”', 43.615, -116.2025],
  ['N 43 36.9 W 116 12.15', 43.615, -116.2025],
  ['-0 30, 10 30', -0.5, 10.5],
  ['33.9 S 151.2 E', -33.9, 151.2],
  ['90, 180', 90, 180],
])('parses %j', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({ status: 'valid', coordinates: { lat, lon } });
});

it.each(['90.1, 0', '0, -180.1', '-116.2, 43.6', '43 60 N 116 12 W', '43 N 44 S'])(
  'reports %j as out of range',
  (text) => expect(parseCoordinates(text)).toEqual({ status: 'outOfRange' }),
);

it.each(['', 'Boise, ID', '83702', '83702-1234', '43.6,', '29 Palms', '1, 2, 3'])(
  'does not treat %j as coordinates',
  (text) => expect(parseCoordinates(text)).toEqual({ status: 'notCoordinates' }),
);

it('parses the output of formatCoordinates', () => {
  const coordinates = { lat: -14.2756, lon: -170.702 };
  expect(parseCoordinates(formatCoordinates(coordinates))).toEqual({
    status: 'valid',
    coordinates,
  });
});
