import React, { useCallback } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  FormScreen,
  IconLine,
  MedicineField,
  QuantityFields,
  ReminderFields,
  SelectField,
  TextField,
  ToggleRow,
} from '../../components';
import { quantityDraft } from '../../doses/doseForm';
import type { RouteProps } from '../../navigation';
import type { Preset } from '../../types';
import DoseFacts from './DoseFacts';
import { amountOrigin, reminds } from './draft';
import GivenAtField from './GivenAtField';
import GivenByField from './GivenByField';
import { styles } from './styles';
import { useDoseForm } from './useDoseForm';

const DoseFormScreen: React.FC<RouteProps<'DoseForm'>> = props => {
  const { form, start, children, child, ownReminder, editing, save, remove } = useDoseForm(props);
  const { draft, errors, updateDraft } = form;
  const remind = reminds(draft, start.prefill);
  const setMedicineName = useCallback((medicineName: string) => updateDraft({ medicineName }), [updateDraft]);
  const applyPreset = useCallback(
    (preset: Preset) =>
      updateDraft({ medicineName: preset.name, presetId: preset.id, ...quantityDraft(preset.defaultAmount, preset) }),
    [updateDraft],
  );
  return (
    <FormScreen
      title={editing ? 'Edit dose' : 'Log dose'}
      child={child}
      form={form}
      facts={<DoseFacts draft={draft} remind={remind} />}
      saveLabel={`Save for ${child.name}`}
      onSave={save}
    >
      {editing && children.length > 1 && (
        <SelectField
          label="Child"
          value={child.id}
          options={children.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={childId => updateDraft({ childId })}
        />
      )}
      <MedicineField
        childId={child.id}
        value={draft.medicineName}
        error={errors.medicineName}
        onChange={setMedicineName}
        onPreset={applyPreset}
      />
      <QuantityFields
        amountLabel="Amount"
        origin={amountOrigin(draft, start, child)}
        draft={draft}
        errors={errors}
        onChange={updateDraft}
      />
      <GivenAtField value={draft.givenAt} error={errors.givenAt} onChange={updateDraft} />
      <GivenByField value={draft.givenBy} error={errors.givenBy} onChange={updateDraft} />
      <TextField
        label="Note"
        optional
        multiline
        value={draft.note}
        error={errors.note}
        onChangeText={note => updateDraft({ note })}
      />
      <View style={remind && styles.reminder}>
        {ownReminder ? (
          <IconLine icon="bell-outline">This dose has a reminder, which follows what you change here.</IconLine>
        ) : (
          <ToggleRow label="Remind me for next dose" value={remind} onChange={on => updateDraft({ remind: on })} />
        )}
        {remind && <ReminderFields draft={draft} errors={errors} onChange={updateDraft} />}
        <ToggleRow
          role="checkbox"
          label="Save as preset"
          value={draft.saveAsPreset}
          onChange={saveAsPreset => updateDraft({ saveAsPreset })}
        />
      </View>
      {editing && <ActionButton kind="dangerPlain" icon="trash-can-outline" label="Delete dose" onPress={remove} />}
    </FormScreen>
  );
};

export default DoseFormScreen;
