import { CANCEL } from '../../components';
import { useActions, useDialog, useForm, useRecords, useRecordsOnce, useServices, type Editor } from '../../hooks';
import type { RouteProps } from '../../navigation';
import { addReminder, cancelReminder, editReminder } from '../../reminders/actions';
import type { Standing } from '../../reminders/standing';
import {
  checkReminderForm,
  startReminderForm,
  type CheckedReminder,
  type ReminderDraft,
  type ReminderFormStart,
} from './draft';

interface ReminderEditor extends Editor<ReminderDraft, CheckedReminder> {
  start: ReminderFormStart;
  preview?: Standing;
}

export const useReminderForm = ({ route }: RouteProps<'ReminderForm'>): ReminderEditor => {
  const { store, alerts, device } = useServices();
  const { offerUndo } = useActions();
  const ask = useDialog();
  const start = useRecordsOnce(records => startReminderForm(records, route.params));
  const { edited } = start;
  const form = useForm(start.draft, draft =>
    store.read(records => checkReminderForm(records, draft, start, device.shortestIntervalMin)),
  );

  return {
    form,
    start,
    preview: useRecords(checkReminderForm, form.draft, start, device.shortestIntervalMin).value?.preview,
    editing: edited !== undefined,
    save: () =>
      form.submit(({ basis, schedule }) => {
        const written = form.commit(tx =>
          edited ? editReminder(tx, edited.id, basis, schedule) : addReminder(tx, basis, schedule),
        );
        if (written) {
          offerUndo('Reminder saved', written.reversal);
          alerts.askPermission();
        }
      }),
    remove: async () => {
      const confirmed = await ask({
        title: 'Delete this reminder?',
        message: 'It will not ring again. Logged doses stay as they are.',
        choices: [{ label: 'Delete', value: true, kind: 'danger' }, CANCEL],
      });
      const written = edited && confirmed && form.commit(tx => cancelReminder(tx, edited.id));
      if (written) {
        offerUndo('Reminder deleted', written.reversal);
      }
    },
  };
};
