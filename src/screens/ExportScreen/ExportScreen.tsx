import React, { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ActionButton, layout, Screen, Segments, SelectField, ToggleRow } from '../../components';
import { DAY, MINUTE } from '../../constants/limits';
import { RANGE_OPTIONS } from '../../constants/ranges';
import { useNotice, useRecordsOnce, useServices } from '../../hooks';
import type { RouteProps } from '../../navigation';
import { allChildren } from '../../storage/children';
import type { HistoryRange } from '../../types';
import CustomRange, { type Bounds } from './CustomRange';
import SummaryPreview from './SummaryPreview';
import { useSummary } from './useSummary';

/** Custom stands where the history's "All" does, and can cover as much. */
const SPANS = RANGE_OPTIONS.map(option => (option.value === 'all' ? { ...option, label: 'Custom' } : option));

const ExportScreen: React.FC<RouteProps<'Export'>> = ({ route }) => {
  const { device } = useServices();
  const notice = useNotice();
  const children = useRecordsOnce(allChildren);
  const { now } = device.clock();
  const [childId, setChildId] = useState(route.params.childId ?? '');
  const [span, setSpan] = useState<HistoryRange>('h48');
  const [bounds, setBounds] = useState<Bounds>({ from: Math.floor(now / MINUTE) * MINUTE - 14 * DAY });
  const [withReminders, setWithReminders] = useState(true);
  const [withNotes, setWithNotes] = useState(true);
  const [chosenPart, setChosenPart] = useState(0);

  const backwards = span === 'all' && (bounds.to ?? now) < bounds.from;
  const range = span === 'all' ? bounds : span;
  const parts = useSummary(backwards ? null : { childId: childId || null, range, withReminders, withNotes });
  const part = chosenPart < parts.length ? chosenPart : 0;

  // The phone does not reliably say whether anything was sent, so only a failure is reported.
  const share = (): Promise<unknown> =>
    device.share(parts[part]).catch(() => notice.set({ text: "Couldn't open the share sheet — try again" }));

  return (
    <Screen
      title="Export summary"
      footer={
        <ActionButton
          large
          icon="export-variant"
          label={parts.length > 1 ? `Share part ${part + 1} of ${parts.length}` : 'Share'}
          disabled={backwards}
          onPress={share}
        />
      }
    >
      <ScrollView contentContainerStyle={layout.page}>
        <SelectField
          label="Child"
          value={childId}
          options={[
            { value: '', label: 'All children' },
            ...children.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={setChildId}
        />
        <Segments label="Time range" value={span} options={SPANS} onChange={setSpan} />
        {span === 'all' && <CustomRange childId={childId} bounds={bounds} backwards={backwards} onChange={setBounds} />}
        <View>
          <ToggleRow label="Include reminders" value={withReminders} onChange={setWithReminders} />
          <ToggleRow label="Include notes" value={withNotes} onChange={setWithNotes} />
        </View>
        {parts.length > 0 && <SummaryPreview parts={parts} part={part} onPart={setChosenPart} />}
      </ScrollView>
    </Screen>
  );
};

export default ExportScreen;
