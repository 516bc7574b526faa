import { answerQuestion, nextQuestion, type FollowUp } from '../reminders/questions';
import { questionText } from '../reminders/questionText';
import type { Reversal, Transaction, Written } from '../storage/store';
import { useDialog } from './useDialog';
import { useNotice } from './useNotice';
import { useServices } from './useServices';
import { useTimeText } from './useSettings';
import { useTapGuard } from './useTapGuard';

export const SAVE_FAILED = "Couldn't save — try again";

export type Action<Result> = (tx: Transaction) => Result;

interface Actions {
  /** Runs an action. Null means that it failed and changed nothing, which the caller must show. */
  attempt: <Result>(action: Action<Result>) => Written<Result> | null;
  /** Asks whatever the saved doses raise, and then offers one Undo for the write and the answers. */
  offerUndo: (text: string, reversal: Reversal, followUps?: FollowUp[]) => Promise<void>;
  /** Runs an action outside any form. With `undoText`, it can be undone. */
  perform: (action: Action<unknown>, undoText?: string) => boolean;
}

export const useActions = (): Actions => {
  const { store } = useServices();
  const notice = useNotice();
  const ask = useDialog();
  const guardTaps = useTapGuard();
  const time = useTimeText();

  const attempt: Actions['attempt'] = action => {
    try {
      const written = store.write(action);
      // An earlier Undo knows nothing of this write.
      notice.set(null);
      return written;
    } catch {
      return null;
    }
  };

  const showUndo = (text: string, reversal: Reversal): void =>
    notice.set({
      text,
      undo: () => {
        guardTaps();
        try {
          store.undo(reversal);
          notice.set({ text: 'Undone' });
        } catch {
          showUndo("Couldn't undo — try again", reversal);
        }
      },
    });

  const offerUndo: Actions['offerUndo'] = async (text, reversal, followUps = []) => {
    const asked = new Set<string>();
    const next = () => store.read(records => nextQuestion(records, followUps, asked));
    let [whole, failed] = [reversal, false];
    guardTaps();
    for (let question = next(); question; question = next()) {
      const current = question;
      const { agree, decline, ...wording } = questionText(current, time);
      const agreed: boolean | undefined = await ask({
        ...wording,
        error: failed ? SAVE_FAILED : undefined,
        choices: [
          { label: agree, value: true, kind: 'tonal' },
          { label: decline, value: false, kind: 'tonal' },
        ],
      });
      guardTaps();
      const answer: Reversal | undefined =
        agreed === undefined ? [] : attempt(tx => answerQuestion(tx, current, agreed))?.reversal;
      failed = !answer;
      if (answer) {
        whole = whole.concat(answer);
        asked.add(current.standing.reminder.id);
      }
    }
    showUndo(text, whole);
  };

  return {
    attempt,
    offerUndo,
    perform: (action, undoText) => {
      const written = attempt(action);
      if (!written) {
        notice.set({ text: SAVE_FAILED });
      } else if (undoText) {
        offerUndo(undoText, written.reversal);
      }
      return written !== null;
    },
  };
};
