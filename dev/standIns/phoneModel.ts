import type {
  AuthenticationResult,
  ShareRequest,
  SystemSettingsPage,
} from '../../src/types/device';
import type { Observable } from '../../src/types/observable';
import type { Language } from '../../src/types/settings';
import {
  createEmitter,
  createObservable,
  type Emitter,
} from '../../src/utils/observable';
import { DEFAULT_PHONE_STATE, type PhoneState } from './phoneState';

/** Something that the app made the simulated phone do. */
export type PhoneOutput =
  | { kind: 'chime' }
  | { kind: 'haptic' }
  | { kind: 'speech'; text: string; language: Language }
  | { kind: 'share'; request: ShareRequest }
  | { kind: 'upiChooser'; link: string }
  | { kind: 'systemSettings'; page: SystemSettingsPage | 'voiceInstaller' }
  | { kind: 'clipboard'; text: string }
  | {
      kind: 'biometricPrompt';
      text: string;
      answerPrompt?(result: AuthenticationResult): void;
    }
  | { kind: 'serviceNotification'; text: string }
  | { kind: 'error'; text: string };

export interface PhoneModel extends Observable<PhoneState> {
  updateState(changes: Partial<PhoneState>): void;
  outputs: PhoneOutput[];
  recordOutput(output: PhoneOutput): void;
  subscribeToOutputs: Emitter<PhoneOutput>['subscribe'];
  getTime(): number;
}

export function createPhoneModel(
  initialState: Partial<PhoneState>
): PhoneModel {
  const { getState, setState, subscribe } = createObservable({
    ...DEFAULT_PHONE_STATE,
    ...initialState,
  });
  const outputs: PhoneOutput[] = [];
  const outputEmitter = createEmitter<PhoneOutput>();
  return {
    getState,
    subscribe,
    updateState: (changes) => setState({ ...getState(), ...changes }),
    outputs,
    recordOutput(output) {
      outputs.push(output);
      outputEmitter.emit(output);
    },
    subscribeToOutputs: outputEmitter.subscribe,
    getTime: () =>
      (getState().fixedTime ?? Date.now()) + getState().clockOffsetMs,
  };
}

/** Derives an observable that notifies only when the selected value changes. */
export function selectState<Value>(
  model: PhoneModel,
  select: (state: PhoneState) => Value
): Observable<Value> {
  const selected = createObservable(select(model.getState()));
  model.subscribe(() => selected.setState(select(model.getState())));
  return selected;
}
