// uuid needs crypto.getRandomValues, which Hermes does not implement.
import 'react-native-get-random-values';
import { v4 as generateUuid } from 'uuid';

export function generateNativeId(): string {
  return generateUuid();
}
