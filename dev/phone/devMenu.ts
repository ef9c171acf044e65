import { Alert, DevSettings } from 'react-native';
import type { Services } from '../../src/utils/platform/services';
import { ACCOUNT_STATES, requireToken, setSignedInAccountState } from '../fakes/setAccountState';
import { AI_OUTCOMES, postAiOutcome, postAiReadsUsed } from '../fakes/setAiState';

const AI_READ_COUNTS = [0, 69, 70];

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

export function addAiMenuItems(services: Services): void {
  addCyclingMenuItem('AI result', AI_OUTCOMES, (outcome) => {
    requireToken(services)
      .then((token) => postAiOutcome(services.http, token, outcome))
      .catch((error: unknown) => Alert.alert('AI result unchanged', String(error)));
  });
  for (const readCount of AI_READ_COUNTS) {
    DevSettings.addMenuItem(`Set AI reads used: ${readCount}`, () => {
      requireToken(services)
        .then((token) => postAiReadsUsed(services.http, token, readCount))
        .then(
          () => DevSettings.reload(),
          (error: unknown) => Alert.alert('Read count unchanged', String(error)),
        );
    });
  }
}
