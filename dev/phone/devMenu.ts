import { Alert, DevSettings } from 'react-native';
import type { Services } from '../../src/utils/platform/services';
import { ACCOUNT_STATES, setSignedInAccountState } from '../fakes/setAccountState';

/** Adds a dev menu item that steps through `values`. Returns a getter of the current value. */
export function addCyclingMenuItem<Value extends string>(
  title: string,
  values: readonly [Value, ...Value[]],
  onChange?: (value: Value) => void,
): () => Value {
  let [value] = values;
  DevSettings.addMenuItem(`Next: ${title}`, () => {
    value = values[values.indexOf(value) + 1] ?? values[0];
    onChange?.(value);
    Alert.alert(title, value);
  });
  return () => value;
}

export function addAccountStateMenuItems(services: Services): void {
  for (const state of ACCOUNT_STATES) {
    DevSettings.addMenuItem(`Set subscription: ${state}`, () => {
      setSignedInAccountState(services, state).then(
        () => DevSettings.reload(),
        (error: unknown) => Alert.alert('Subscription unchanged', String(error)),
      );
    });
  }
}
