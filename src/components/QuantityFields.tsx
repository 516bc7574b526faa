import React from 'react';
import { View } from 'react-native';
import type { QuantityDraft } from '../doses/doseForm';
import { UNITS } from '../doses/units';
import type { FieldErrors } from '../utils/checks';
import AppText from './AppText';
import { layout } from './layout';
import SelectField from './SelectField';
import TextField from './TextField';

const UNIT_OPTIONS = UNITS.map(unit => ({ value: unit, label: unit }));

interface Props {
  amountLabel: string;
  optional?: boolean;
  /** Where a filled-in amount came from. */
  origin?: string;
  draft: QuantityDraft;
  errors: FieldErrors;
  onChange: (changes: Partial<QuantityDraft>) => void;
}

const QuantityFields: React.FC<Props> = ({ amountLabel, optional, origin, draft, errors, onChange }) => (
  <>
    <View style={layout.stack}>
      <View style={layout.columns}>
        <TextField
          label={amountLabel}
          placeholder={optional ? 'Optional' : undefined}
          inputMode="decimal"
          value={draft.amount}
          error={errors.amount}
          onChangeText={amount => onChange({ amount })}
          style={layout.grow}
        />
        <SelectField
          label="Unit"
          value={draft.unit}
          options={UNIT_OPTIONS}
          onChange={unit => onChange({ unit })}
          style={layout.grow}
        />
      </View>
      {origin && (
        <AppText size="small" tone="secondary">
          {origin}
        </AppText>
      )}
    </View>
    {draft.unit === 'other' && (
      <TextField
        label="Other unit"
        autoCapitalize="none"
        value={draft.unitCustom}
        error={errors.unitCustom}
        onChangeText={unitCustom => onChange({ unitCustom })}
      />
    )}
  </>
);

export default QuantityFields;
