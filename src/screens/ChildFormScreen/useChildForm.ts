import { addChild, editChild, removeChild } from '../../children/actions';
import { checkChild, leastUsedColor, type ChildDetails, type ChildDraft } from '../../children/childForm';
import { CANCEL } from '../../components';
import { useDialog, useForm, useRecordsOnce, type Editor } from '../../hooks';
import type { RouteProps } from '../../navigation';
import { allChildren } from '../../storage/children';

export const useChildForm = ({ route, navigation }: RouteProps<'ChildForm'>): Editor<ChildDraft, ChildDetails> => {
  const ask = useDialog();
  const children = useRecordsOnce(allChildren);
  const child = children.find(({ id }) => id === route.params.childId);
  const form = useForm(
    {
      name: child?.name ?? '',
      birthDate: child?.birthDate ?? '',
      color: child?.color ?? leastUsedColor(children),
      notes: child?.notes ?? '',
    },
    checkChild,
  );

  return {
    form,
    editing: child !== undefined,
    save: () =>
      form.submit(details => {
        form.commit(tx => (child ? editChild(tx, child.id, details) : addChild(tx, details)));
      }),
    remove: async () => {
      const confirmed = await ask({
        title: `Delete ${child?.name}?`,
        message: "This also deletes their doses and reminders. It can't be undone.",
        choices: [{ label: 'Delete', value: true, kind: 'danger' }, CANCEL],
      });
      if (child && confirmed) {
        form.commit(tx => removeChild(tx, child.id), navigation.popToTop);
      }
    },
  };
};
