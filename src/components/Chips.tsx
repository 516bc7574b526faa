import React, { useState } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Chip } from 'react-native-paper';
import { SIZE, SPACE, TYPE } from '../constants/theme';
import { themedStyles } from '../hooks';
import ActionButton from './ActionButton';

/** Paper marks every chip as not selected, which ARIA forbids on a button. Null clears that, but a phone takes no null. */
const NO_SELECTION = Platform.select<object>({ web: { selected: null }, default: {} });

interface Shortcut {
  label: string;
  onPress: () => void;
}

/** A chip has one line. One that is wider than the screen gives way to a button that wraps, so its amount shows. */
const FittedChip: React.FC<Shortcut & { room: number }> = ({ label, onPress, room }) => {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return width > room ? (
    <ActionButton kind="tonal" label={label} onPress={onPress} style={[styles.chip, { maxWidth: room }]} />
  ) : (
    <Chip
      {...NO_SELECTION}
      compact
      onPress={onPress}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chip}
      textStyle={styles.label}
    >
      {label}
    </Chip>
  );
};

/** A sideways-scrolling row of one-tap ways to fill a field. */
const Chips: React.FC<{ shortcuts: Shortcut[] }> = ({ shortcuts }) => {
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  if (shortcuts.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={event => setRoom(event.nativeEvent.layout.width - 2 * SPACE.gutter)}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {shortcuts.map((shortcut, index) => (
        <FittedChip key={`${index} ${shortcut.label}`} {...shortcut} room={room} />
      ))}
    </ScrollView>
  );
};

const useStyles = themedStyles(colors => ({
  row: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  content: { alignItems: 'center', gap: SPACE.tight, paddingHorizontal: SPACE.gutter },
  chip: { borderRadius: SIZE.target / 2 },
  label: {
    color: colors.text,
    minWidth: 28,
    marginLeft: SPACE.gap,
    marginRight: SPACE.gap,
    marginVertical: (SIZE.target - TYPE.small.lineHeight) / 2,
    textAlign: 'center',
  },
}));

export default Chips;
