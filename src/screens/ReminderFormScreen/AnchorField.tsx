import React from 'react';
import { SelectField } from '../../components';
import { useTimeText } from '../../hooks';
import type { ReminderFormStart } from './draft';

interface Props {
  start: ReminderFormStart;
  value: string;
  error?: string;
  onChange: (doseId: string) => void;
}

/** The dose that an interval counts from, which also gives it its medicine. */
const AnchorField: React.FC<Props> = ({ start: { doses, edited, draft }, ...select }) => {
  const time = useTimeText();
  const options = doses.map(dose => ({ value: dose.id, label: `${time.when(dose.givenAt)} · ${dose.medicineName}` }));
  if (draft.anchorDoseId === '') {
    const deleted =
      edited?.type === 'afterInterval' && `${time.when(edited.startAt)} · ${edited.medicineName} (deleted)`;
    options.unshift({ value: '', label: deleted || 'No doses logged yet' });
  }
  return <SelectField label="Counted from this dose" options={options} {...select} />;
};

export default AnchorField;
