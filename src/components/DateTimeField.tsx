import React from 'react';
import { View } from 'react-native';
import type { DateTimeInputProps } from '../device/types';
import { useServices, useSettings, useTimeText } from '../hooks';
import AppText from './AppText';
import Field, { type FieldProps } from './Field';
import FieldFace from './FieldFace';
import IconAction from './IconAction';
import { layout } from './layout';

interface Props extends FieldProps, Pick<DateTimeInputProps, 'mode' | 'value' | 'onChange'> {
  /** What it shows in place of the plain date or time, or while it is empty. */
  text?: string;
  aside?: string;
  onRemove?: () => void;
}

const DateTimeField: React.FC<Props> = ({ mode, value, onChange, text, aside, onRemove, ...field }) => {
  const { DateTimeInput } = useServices().device;
  const { clock24h } = useSettings();
  const time = useTimeText();
  const plainText = mode === 'time' ? time.dailyTime : time.calendarDate;
  const valueText = text ?? (value ? plainText(value) : `Choose a ${mode}`);
  return (
    <Field {...field}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <DateTimeInput
            label={field.label}
            mode={mode}
            value={value}
            valueText={valueText}
            clock24h={clock24h}
            onChange={picked => picked !== value && onChange(picked)}
          >
            <FieldFace
              icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
              invalid={Boolean(field.error)}
            >
              <AppText tone={value ? 'text' : 'hint'}>{valueText}</AppText>
              {aside && (
                <AppText size="small" tone="secondary">
                  {aside}
                </AppText>
              )}
            </FieldFace>
          </DateTimeInput>
        </View>
        {onRemove && <IconAction icon="close" label={`Remove ${value ? valueText : 'this row'}`} onPress={onRemove} />}
      </View>
    </Field>
  );
};

export default DateTimeField;
