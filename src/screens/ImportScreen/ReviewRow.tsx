import React from 'react';
import { View } from 'react-native';
import { AppText, Card, IconLine, layout, SectionTitle, SelectField } from '../../components';
import type { Child } from '../../types';
import { counted } from '../../utils/text';
import OwnerField from './OwnerField';
import ReviewedDoseCard from './ReviewedDoseCard';
import type { Row } from './rows';
import type { Answer } from './useImport';

/** The whole line is in the box above. This is enough to find it by. */
const LONGEST_QUOTE = 400;

interface Props {
  row: Row;
  family: Child[];
  onAnswer: Answer;
}

const ReviewRow: React.FC<Props> = ({ row, family, onAnswer }) => {
  switch (row.kind) {
    case 'heading':
      return <SectionTitle title={row.title} />;
    case 'problem': {
      const { line, text, cause } = row.problem;
      return (
        <Card>
          <AppText>{text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}</AppText>
          <IconLine icon="alert-circle-outline" tone="danger">{`Line ${line}: ${cause}`}</IconLine>
        </Card>
      );
    }
    case 'owner': {
      const { named, owner, newChildId } = row.section;
      return (
        <View style={layout.stack}>
          <SectionTitle title={named ? `Doses for ${named.name}` : 'Doses with no child named'} />
          <OwnerField
            label={named ? `Add ${named.name}'s doses to` : 'Child'}
            choice={owner}
            family={family}
            create={named && newChildId ? { value: newChildId, label: `New child: ${named.name}` } : undefined}
            onAnswer={onAnswer}
          />
        </View>
      );
    }
    case 'medicine': {
      const { name, child, familiar, mapping } = row.medicine;
      return (
        <Card>
          <IconLine
            icon="information-outline"
            tone="banner"
          >{`${child.name} has never had “${name}” in this log`}</IconLine>
          {familiar.length > 0 && (
            <SelectField
              label={`Add “${name}” as`}
              value={mapping.value}
              options={[
                { value: '', label: 'A new medicine' },
                ...familiar.map(known => ({ value: known, label: known })),
              ]}
              onChange={value => onAnswer(mapping, value)}
            />
          )}
        </Card>
      );
    }
    case 'dose':
      return (
        <ReviewedDoseCard dose={row.dose} onAnswer={onAnswer}>
          {row.ownChild && family.length > 1 && (
            <OwnerField
              label={`Line ${row.dose.read.line} is for`}
              choice={row.dose.owner}
              family={family}
              onAnswer={onAnswer}
            />
          )}
        </ReviewedDoseCard>
      );
    case 'known':
      return <IconLine icon="equal">{`${counted(row.count, 'dose')} already here, left out`}</IconLine>;
  }
};

export default ReviewRow;
