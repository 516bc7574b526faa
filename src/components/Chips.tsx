import React from 'react';
import { ScrollView } from 'react-native';
import { Chip } from 'react-native-paper';
import { SIZE, SPACE, TYPE } from '../constants/theme';
import { themedStyles } from '../hooks';

export interface Shortcut {
  key: string;
  label: string;
  onPress: () => void;
}

/** One-tap ways to fill a field. The row scrolls, so that no chip ever cuts its amount off. */
const Chips: React.FC<{ shortcuts: Shortcut[] }> = ({ shortcuts }) => {
  const styles = useStyles();
  if (shortcuts.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {shortcuts.map(({ key, label, onPress }) => (
        <Chip key={key} compact onPress={onPress} style={styles.chip} textStyle={styles.label}>
          {label}
        </Chip>
      ))}
    </ScrollView>
  );
};

const useStyles = themedStyles(colors => ({
  row: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  content: { gap: SPACE.tight, paddingHorizontal: SPACE.gutter },
  chip: { borderRadius: SIZE.target / 2 },
  label: {
    color: colors.text,
    minWidth: 28,
    marginLeft: 12,
    marginRight: 12,
    marginVertical: (SIZE.target - TYPE.small.lineHeight) / 2,
    textAlign: 'center',
  },
}));

export default Chips;
