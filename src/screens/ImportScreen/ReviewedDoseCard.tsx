import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText, Card, IconLine, Segments, ToggleRow } from '../../components';
import { RECENT } from '../../constants/limits';
import { doseText } from '../../doses/units';
import type { ReviewedDose } from '../../handover/review';
import { useServices, useTimeText } from '../../hooks';
import type { DoseEntry } from '../../types';
import { styles } from './styles';
import type { Answer } from './useImport';

const VERDICTS = [
  { value: 'leave', label: 'Same dose' },
  { value: 'add', label: 'Separate dose' },
];

interface Props {
  dose: ReviewedDose;
  onAnswer: Answer;
}

const ReviewedDoseCard: React.FC<PropsWithChildren<Props>> = ({ dose, onAnswer, children }) => {
  const { now } = useServices().device.clock();
  const time = useTimeText();
  const { read, entry, match, verdict } = dose;

  const detailOf = ({ givenAt, givenBy, note }: DoseEntry): string =>
    `${time.dateClock(givenAt)}${givenBy ? `, given by ${givenBy}` : ''}${note ? `\n${note}` : ''}`;

  const renderEntry = (heading: string, shown: DoseEntry): React.ReactElement => (
    <View>
      <AppText size="caption" strong tone={match.kind === 'double' ? 'banner' : 'secondary'}>
        {heading}
      </AppText>
      <AppText>{doseText(shown)}</AppText>
      <AppText size="small" tone="secondary">
        {detailOf(shown)}
      </AppText>
    </View>
  );

  return (
    <Card style={match.kind === 'new' && styles.dose}>
      {match.kind === 'new' && (
        <ToggleRow
          role="checkbox"
          label={doseText(entry)}
          detail={detailOf(entry)}
          value={verdict.value === 'add'}
          onChange={ticked => onAnswer(verdict, ticked ? 'add' : 'leave')}
        />
      )}
      {match.kind === 'known' && renderEntry('Already here, left out', entry)}
      {match.kind === 'double' && (
        <>
          {renderEntry('Likely double', entry)}
          {renderEntry(match.resembles.source ? 'Also in this text' : 'Already on this phone', match.resembles.entry)}
          <Segments
            label={`${doseText(entry)} at ${time.dateClock(entry.givenAt)}`}
            value={verdict.value}
            options={VERDICTS}
            onChange={value => onAnswer(verdict, value)}
          />
        </>
      )}
      {read.typed && now - entry.givenAt > RECENT && (
        <IconLine icon="information-outline" tone="banner">
          That is over 48 h ago. Check the day.
        </IconLine>
      )}
      {!read.typed && read.offset === undefined && (
        <IconLine icon="information-outline" tone="banner">
          No time zone was given, so this phone's is used.
        </IconLine>
      )}
      {children}
    </Card>
  );
};

export default ReviewedDoseCard;
