import React from 'react';
import { ActionButton, DateTimeField, FormScreen, TextField } from '../../components';
import type { RouteProps } from '../../navigation';
import ColorChoice from './ColorChoice';
import { useChildForm } from './useChildForm';

const ChildFormScreen: React.FC<RouteProps<'ChildForm'>> = props => {
  const { form, editing, save, remove } = useChildForm(props);
  const { draft, errors, updateDraft } = form;
  return (
    <FormScreen title={editing ? 'Edit child' : 'Add child'} form={form} onSave={save}>
      <TextField
        label="Name"
        autoFocus={!editing}
        autoCapitalize="words"
        value={draft.name}
        error={errors.name}
        onChangeText={name => updateDraft({ name })}
      />
      <DateTimeField
        mode="date"
        label="Birth date"
        optional
        value={draft.birthDate}
        error={errors.birthDate}
        onChange={birthDate => updateDraft({ birthDate })}
        onRemove={draft.birthDate ? () => updateDraft({ birthDate: '' }) : undefined}
      />
      <ColorChoice value={draft.color} onChange={color => updateDraft({ color })} />
      <TextField
        label="Notes"
        optional
        multiline
        placeholder="Anything a caregiver should know"
        value={draft.notes}
        error={errors.notes}
        onChangeText={notes => updateDraft({ notes })}
      />
      {editing && <ActionButton kind="dangerPlain" icon="trash-can-outline" label="Delete child" onPress={remove} />}
    </FormScreen>
  );
};

export default ChildFormScreen;
