import { editDose, logDose, removeDose, type DoseSubmission } from '../../doses/actions';
import {
  useActions,
  useDialog,
  useForm,
  useRecordsOnce,
  useServices,
  useSettings,
  useTimeText,
  type Editor,
} from '../../hooks';
import type { RouteProps } from '../../navigation';
import { reminderOfDose, type OwnReminder } from '../../reminders/corrections';
import { allChildren } from '../../storage/children';
import type { Child } from '../../types';
import { createTimeText } from '../../utils/timeText';
import { askToDelete, settleGivenAt } from './confirmations';
import { checkDoseForm, startDoseForm, type DoseFormDraft, type DoseFormStart } from './draft';

interface DoseEditor extends Editor<DoseFormDraft, DoseSubmission> {
  start: DoseFormStart;
  children: Child[];
  child: Child;
  ownReminder?: OwnReminder;
}

export const useDoseForm = ({ route: { params }, navigation }: RouteProps<'DoseForm'>): DoseEditor => {
  const { device, alerts } = useServices();
  const { clock24h } = useSettings();
  const { offerUndo } = useActions();
  const ask = useDialog();
  const time = useTimeText();
  const start = useRecordsOnce(records => startDoseForm(records, params));
  const { edited, prefill } = start;
  const children = useRecordsOnce(allChildren);
  const ownReminder = useRecordsOnce(records => edited && reminderOfDose(records, edited.id));
  const form = useForm(start.draft, (draft, moment) =>
    checkDoseForm(draft, prefill, { ...moment, shortestIntervalMin: device.shortestIntervalMin }),
  );
  const [child] = children.filter(({ id }) => id === form.draft.childId);

  /** To the child's detail; or, if an alert opened this above something else in progress, back to that. */
  const leave = (): void => {
    const { routes } = navigation.getState();
    const beneath = routes[routes.length - 2].name;
    if (beneath === 'Tabs' || beneath === 'ChildDetail') {
      navigation.popTo('ChildDetail', { childId: child.id });
    } else {
      navigation.goBack();
    }
  };

  const write = async (checked: DoseSubmission): Promise<void> => {
    const moment = device.clock();
    const givenAt =
      form.draft.givenAt === edited?.givenAt
        ? edited.givenAt
        : await settleGivenAt(form.draft, moment.now, createTimeText(moment, clock24h), ask);
    if (givenAt === undefined) {
      return;
    }
    const submission = { ...checked, entry: { ...checked.entry, givenAt }, answers: params };
    const written = form.commit(tx => (edited ? editDose(tx, edited.id, submission) : logDose(tx, submission)), leave);
    if (written) {
      offerUndo(`Dose ${edited ? 'updated' : 'saved'} for ${child.name}`, written.reversal, written.result.followUps);
      if (submission.schedule) {
        alerts.askPermission();
      }
    }
  };

  return {
    form,
    start,
    children,
    child,
    ownReminder,
    editing: edited !== undefined,
    save: () => form.submit(write),
    remove: async () => {
      const choice = edited && (await askToDelete(edited, ownReminder, time, ask));
      const written = choice && form.commit(tx => removeDose(tx, edited.id, choice === 'withReminder'));
      if (written) {
        offerUndo('Dose deleted', written.reversal);
      }
    },
  };
};
