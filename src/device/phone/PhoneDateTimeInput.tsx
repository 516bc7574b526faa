import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import React from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PickerButton, Sheet } from '../../components';
import { useLook, useNotice } from '../../hooks';
import { instantsAt, localZone, parseWall, wallAt, wallMinuteText } from '../../utils/wallTime';
import type { DateTimeInputProps } from '../types';

type Mode = DateTimeInputProps['mode'];

/** Where each mode's value sits within `yyyy-MM-ddTHH:mm`. */
const SPANS: Record<Mode, [number, number]> = { date: [0, 10], time: [11, 16], datetime: [0, 16] };

const localText = (date: Date): string => wallMinuteText(wallAt(date.getTime(), localZone));

const toDate = (value: string, mode: Mode): Date => {
  const now = localText(new Date());
  const [from, to] = SPANS[mode];
  return new Date(instantsAt(parseWall(value ? now.slice(0, from) + value + now.slice(to) : now), localZone)[0]);
};

const PhoneDateTimeInput: React.FC<DateTimeInputProps> = ({ mode, value, clock24h, onChange, ...face }) => {
  const { scheme } = useLook();
  const notice = useNotice();
  const initial = toDate(value, mode);
  const finish = (date: Date): void => onChange(localText(date).slice(...SPANS[mode]));

  // Android has no picker for both, so the date's is followed by the time's.
  const openDialog = (step: 'date' | 'time', date: Date): void =>
    DateTimePickerAndroid.open({
      mode: step,
      value: date,
      is24Hour: clock24h,
      onValueChange: (_, picked) =>
        mode === 'datetime' && step === 'date' ? openDialog('time', picked) : finish(picked),
      onError: () => notice.set({ text: "Couldn't open the picker — try again" }),
    });

  if (Platform.OS === 'android') {
    return <PickerButton {...face} onPress={() => openDialog(mode === 'time' ? 'time' : 'date', initial)} />;
  }
  return (
    <Sheet
      {...face}
      initial={initial}
      onDone={finish}
      renderWheel={(date, onTurn) => (
        <DateTimePicker
          mode={mode}
          display="spinner"
          value={date}
          // On iOS only the locale decides between 12 and 24 hours.
          locale={clock24h ? 'en-GB' : 'en-US'}
          themeVariant={scheme}
          onValueChange={(_, turned) => onTurn(turned)}
          style={styles.wheel}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});

export default PhoneDateTimeInput;
