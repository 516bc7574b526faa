import React from 'react';
import { AppText, Card, Field, IconLine, SelectField } from '../../components';
import { styles } from './styles';

/** iOS cannot draw one very tall block of text. */
const LINES_PER_BLOCK = 60;

const blocksOf = (text: string): string[] => {
  const lines = text.split('\n');
  return Array.from({ length: Math.ceil(lines.length / LINES_PER_BLOCK) }, (_, block) =>
    lines.slice(block * LINES_PER_BLOCK, (block + 1) * LINES_PER_BLOCK).join('\n'),
  );
};

interface Props {
  parts: string[];
  part: number;
  onPart: (part: number) => void;
}

const SummaryPreview: React.FC<Props> = ({ parts, part, onPart }) => (
  <>
    {parts.length > 1 && (
      <>
        <IconLine icon="information-outline" tone="banner">
          {`This is too long for one message, so it comes in ${parts.length} parts. Share each in turn.`}
        </IconLine>
        <SelectField
          label="Part"
          value={String(part)}
          options={parts.map((_, index) => ({ value: String(index), label: `Part ${index + 1} of ${parts.length}` }))}
          onChange={value => onPart(Number(value))}
        />
      </>
    )}
    <Field label="Preview">
      <Card role="region" aria-label="Preview" style={styles.preview}>
        {blocksOf(parts[part]).map((block, index) => (
          <AppText key={index} size="small" selectable>
            {block}
          </AppText>
        ))}
      </Card>
    </Field>
  </>
);

export default SummaryPreview;
