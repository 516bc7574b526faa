import React from 'react';
import { SAVE_FAILED } from '../hooks';
import type { FormState } from '../hooks/useForm';
import ActionButton from './ActionButton';
import ErrorText from './ErrorText';

interface Props {
  form: FormState;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A form's main button. Each failed write is announced afresh above it. */
const SaveButton: React.FC<Props> = ({ form, ...button }) => (
  <>
    {form.failures > 0 && <ErrorText key={form.failures} message={SAVE_FAILED} />}
    <ActionButton large {...button} />
  </>
);

export default SaveButton;
