import Config from 'react-native-config';
import { readReleaseConfiguration } from '../../../src/utils/platform/buildConfiguration';

jest.mock('react-native-config', () => ({}));

it('needs only API_URL', () => {
  Config.API_URL = 'https://api.example.com';
  expect(readReleaseConfiguration()).toEqual({
    apiUrl: 'https://api.example.com',
    googleWebClientId: '',
    googleIosClientId: '',
    googleIosUrlScheme: '',
    googleMapsAndroidApiKey: '',
    bugsnagApiKey: '',
  });
});

it.each([undefined, 'http://api.example.com', 'https://'])('rejects API_URL %s', (apiUrl) => {
  Config.API_URL = apiUrl;
  expect(readReleaseConfiguration).toThrow('API_URL in .env must be an https:// URL.');
});
