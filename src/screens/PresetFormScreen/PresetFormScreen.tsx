import React from 'react';
import { ActionButton, FormScreen, QuantityFields, TextField } from '../../components';
import type { RouteProps } from '../../navigation';
import { usePresetForm } from './usePresetForm';

const PresetFormScreen: React.FC<RouteProps<'PresetForm'>> = ({ route }) => {
  const { form, editing, save, remove } = usePresetForm(route.params.presetId);
  const { draft, errors, updateDraft } = form;
  return (
    <FormScreen title={editing ? 'Edit preset' : 'Add preset'} form={form} onSave={save}>
      <TextField
        label="Name"
        autoFocus={!editing}
        value={draft.name}
        error={errors.name}
        onChangeText={name => updateDraft({ name })}
      />
      <QuantityFields amountLabel="Default amount" optional draft={draft} errors={errors} onChange={updateDraft} />
      <TextField
        label="Label note"
        optional
        placeholder="The strength on the bottle"
        value={draft.labelNote}
        error={errors.labelNote}
        onChangeText={labelNote => updateDraft({ labelNote })}
      />
      {editing && <ActionButton kind="dangerPlain" icon="trash-can-outline" label="Delete preset" onPress={remove} />}
    </FormScreen>
  );
};

export default PresetFormScreen;
