import { Linking } from 'react-native';
import { useServices } from './ServicesContext';

/** Returns a function that opens `url` in the phone's browser. */
export function useOpenUrl(): (url: string) => void {
  const { crashReporter } = useServices();
  return (url) => {
    Linking.openURL(url).catch((error) => crashReporter.reportError(error));
  };
}
