import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { createNativeSiteMap } from '../../../src/utils/platform/createNativeSiteMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

function renderSiteMap(platform: 'android' | 'ios', androidApiKey: string) {
  jest.replaceProperty(Platform, 'OS', platform);
  const SiteMap = createNativeSiteMap(androidApiKey);
  render(<SiteMap lat={43.6} lon={-116.2} label="Map of Boise, ID" />);
}

afterEach(() => jest.restoreAllMocks());

it('marks the site on Android with an API key', () => {
  renderSiteMap('android', 'key');
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual({
    latitude: 43.6,
    longitude: -116.2,
  });
});

it('renders no map on Android without an API key', () => {
  renderSiteMap('android', '');
  expect(screen.toJSON()).toBeNull();
});

it('needs no API key on iOS', () => {
  renderSiteMap('ios', '');
  expect(screen.getByLabelText('Map of Boise, ID')).toBeTruthy();
});
