import React from 'react';
import { ActionButton, FormScreen, MedicineField, ReminderFields } from '../../components';
import type { RouteProps } from '../../navigation';
import AnchorField from './AnchorField';
import RingTimes from './RingTimes';
import { useReminderForm } from './useReminderForm';

const ReminderFormScreen: React.FC<RouteProps<'ReminderForm'>> = props => {
  const { form, start, preview, editing, save, remove } = useReminderForm(props);
  const { draft, errors, updateDraft } = form;
  return (
    <FormScreen
      title={editing ? 'Edit reminder' : 'Add reminder'}
      child={start.child}
      form={form}
      facts={preview && <RingTimes preview={preview} editedId={start.edited?.id} />}
      onSave={save}
    >
      <ReminderFields draft={draft} errors={errors} onChange={updateDraft}>
        {draft.type === 'afterInterval' ? (
          <AnchorField
            start={start}
            value={draft.anchorDoseId}
            error={errors.anchorDoseId}
            onChange={anchorDoseId => updateDraft({ anchorDoseId })}
          />
        ) : (
          <MedicineField
            optional
            childId={start.child.id}
            value={draft.medicineName}
            error={errors.medicineName}
            onChange={medicineName => updateDraft({ medicineName, presetId: null })}
            onPreset={preset => updateDraft({ medicineName: preset.name, presetId: preset.id })}
          />
        )}
      </ReminderFields>
      {editing && <ActionButton kind="dangerPlain" icon="trash-can-outline" label="Delete reminder" onPress={remove} />}
    </FormScreen>
  );
};

export default ReminderFormScreen;
