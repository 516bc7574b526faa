import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Written } from '../storage/store';
import type { Moment } from '../types';
import type { FieldErrors, Outcome } from '../utils/checks';
import { useActions, type Action } from './useActions';
import { useDialog } from './useDialog';
import { useServices } from './useServices';

export interface FormState {
  /** How often Save has been pressed. Errors show from the first time on, and clear as they are mended. */
  attempts: number;
  /** How many writes have failed. */
  failures: number;
}

export interface Form<Draft, Value> extends FormState {
  draft: Draft;
  errors: FieldErrors;
  /** Merges `changes` into `draft`. Its identity is stable, so it can be passed to memoized fields. */
  updateDraft: (changes: Partial<Draft>) => void;
  /** Calls `save` if the draft is valid, and only once however often it is tapped. */
  submit: (save: (value: Value) => void | Promise<void>) => Promise<void>;
  /** Writes and leaves. If the write fails, the form stays as it is and says so. */
  commit: <Result>(action: Action<Result>, leave?: () => void) => Written<Result> | null;
}

/** What the hook beside a form screen gives it. */
export interface Editor<Draft, Value> {
  form: Form<Draft, Value>;
  editing: boolean;
  save: () => void;
  remove: () => void;
}

export const useForm = <Draft extends object, Value>(
  initial: Draft,
  check: (draft: Draft, moment: Moment) => Outcome<Value>,
): Form<Draft, Value> => {
  const navigation = useNavigation();
  const { clock } = useServices().device;
  const { attempt } = useActions();
  const ask = useDialog();
  const [start] = useState(initial);
  const [draft, setDraft] = useState(initial);
  const [attempts, setAttempts] = useState(0);
  const [failures, setFailures] = useState(0);
  const busy = useRef(false);
  const committed = useRef(false);
  const updateDraft = useCallback((changes: Partial<Draft>) => setDraft(current => ({ ...current, ...changes })), []);

  usePreventRemove(JSON.stringify(draft) !== JSON.stringify(start), async ({ data }) => {
    const leaving =
      committed.current ||
      (await ask({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        choices: [
          { label: 'Discard', value: true, kind: 'danger' },
          { label: 'Keep editing', value: false, kind: 'tonal' },
        ],
      }));
    if (leaving) {
      navigation.dispatch(data.action);
    }
  });

  return {
    draft,
    attempts,
    failures,
    errors: (attempts > 0 && check(draft, clock()).errors) || {},
    updateDraft,
    submit: async save => {
      if (busy.current || committed.current) {
        return;
      }
      const outcome = check(draft, clock());
      if (outcome.errors) {
        setAttempts(count => count + 1);
        return;
      }
      busy.current = true;
      try {
        await save(outcome.value);
      } finally {
        busy.current = false;
      }
    },
    commit: (action, leave = navigation.goBack) => {
      if (committed.current) {
        return null;
      }
      const written = attempt(action);
      if (written) {
        committed.current = true;
        Keyboard.dismiss();
        leave();
      } else {
        setFailures(count => count + 1);
      }
      return written;
    },
  };
};
