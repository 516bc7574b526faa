import { useMemo, useState } from 'react';
import { addReviewed } from '../../handover/actions';
import { readSummary } from '../../handover/reader';
import { isAdded, isUndecided, reviewDoses, type Answers, type Choice } from '../../handover/review';
import { useActions, useForm, useServices, useSignal, type Form } from '../../hooks';
import type { RouteProps } from '../../navigation';
import { counted } from '../../utils/text';
import { reviewRows, type Row } from './rows';

export type Answer = (choice: Choice, value: string) => void;

interface Import {
  form: Form<{ text: string }, unknown>;
  /** Why the text as a whole was refused. */
  refusal?: string;
  rows: Row[];
  count: number;
  /** What must be decided before anything can be added. */
  undecided?: string;
  answer: Answer;
  add: () => void;
}

export const useImport = ({ navigation }: RouteProps<'Import'>): Import => {
  const { store, device } = useServices();
  const { offerUndo } = useActions();
  const revision = useSignal(store.revision);
  const form = useForm({ text: '' }, value => ({ value }));
  const [answers, setAnswers] = useState<Answers>(new Map());
  const { text } = form.draft;

  const { value: reading, error: refusal } = useMemo(() => readSummary(text, device.clock()), [text, device]);
  const sections = useMemo(
    () => store.read(records => reviewDoses(records, reading?.doses ?? [], answers)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the database
    [store, revision, reading, answers],
  );
  const rows = useMemo(() => reviewRows(reading?.problems ?? [], sections), [reading, sections]);

  const doses = sections.flatMap(section => section.doses);
  const open = doses.filter(isUndecided);
  const question = open.some(dose => dose.owner.value === '')
    ? 'Choose whose doses these are'
    : `Decide on ${counted(open.length, 'likely double')} first`;

  return {
    form,
    refusal,
    rows,
    count: doses.filter(isAdded).length,
    undecided: open.length > 0 ? question : undefined,
    answer: ({ id }, value) => setAnswers(current => new Map(current).set(id, value)),
    add: () => {
      const written = form.commit(
        tx => addReviewed(tx, sections),
        () => navigation.popTo('Tabs', { screen: 'Children' }),
      );
      if (written) {
        offerUndo(`${counted(written.result.count, 'dose')} added`, written.reversal, written.result.followUps);
      }
    },
  };
};
