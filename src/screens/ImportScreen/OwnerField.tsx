import React from 'react';
import { IconLine, SelectField } from '../../components';
import type { Choice } from '../../handover/review';
import type { Child } from '../../types';
import type { Answer } from './useImport';

interface Props {
  label: string;
  choice: Choice;
  family: Child[];
  create?: { value: string; label: string };
  onAnswer: Answer;
}

const OwnerField: React.FC<Props> = ({ label, choice, family, create, onAnswer }) => {
  const options = [...family.map(({ id, name }) => ({ value: id, label: name })), ...(create ? [create] : [])];
  if (options.length === 0) {
    return (
      <IconLine icon="information-outline" tone="banner">
        There is no child to add these to. Put a line such as “Child: Sam” above them, or add a child first.
      </IconLine>
    );
  }
  return (
    <SelectField
      label={label}
      value={choice.value}
      options={choice.value ? options : [{ value: '', label: 'Choose a child' }, ...options]}
      onChange={value => onAnswer(choice, value)}
    />
  );
};

export default OwnerField;
