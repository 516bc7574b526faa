import React, { useState } from 'react';
import { Animated, View } from 'react-native';
import { useActions } from '../../hooks';
import { movePreset } from '../../presets/actions';
import type { Preset } from '../../types';
import PresetRow from './PresetRow';
import { useStyles } from './styles';

interface Drag {
  from: number;
  to: number;
}

/** The position that a row dragged by `distance` has reached: past the middle of each row it has crossed. */
const positionAfter = (heights: number[], from: number, distance: number): number => {
  const step = Math.sign(distance);
  let [to, left] = [from, Math.abs(distance)];
  while (step !== 0 && left > heights[to + step] / 2) {
    to += step;
    left -= heights[to];
  }
  return to;
};

/** The presets in order. A dragged row follows the finger, and the rows it crosses make room. */
const PresetList: React.FC<{ presets: Preset[] }> = ({ presets }) => {
  const { perform } = useActions();
  const styles = useStyles();
  const [measured] = useState(() => new Map<string, number>());
  const [distance] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<Drag | null>(null);
  const heights = (): number[] => presets.map(preset => measured.get(preset.id) ?? 0);

  const shiftOf = (index: number): Animated.Value | number => {
    if (!drag || index < Math.min(drag.from, drag.to) || index > Math.max(drag.from, drag.to)) {
      return 0;
    }
    return index === drag.from ? distance : Math.sign(drag.from - drag.to) * heights()[drag.from];
  };

  const move = (from: number, to: number): void => {
    if (to !== from) {
      perform(tx => movePreset(tx, presets[from].id, to));
    }
  };

  return (
    <View role="list" aria-label="Presets">
      {presets.map((preset, from) => (
        <Animated.View
          key={preset.id}
          role="listitem"
          onLayout={event => measured.set(preset.id, event.nativeEvent.layout.height)}
          style={[styles.slot, drag?.from === from && styles.lifted, { transform: [{ translateY: shiftOf(from) }] }]}
        >
          <PresetRow
            preset={preset}
            first={from === 0}
            last={from === presets.length - 1}
            onStep={step => move(from, from + step)}
            onDrag={dragged => {
              const to = positionAfter(heights(), from, dragged);
              distance.setValue(dragged);
              setDrag(current => (current?.to === to ? current : { from, to }));
            }}
            onDrop={dragged => {
              setDrag(null);
              move(from, positionAfter(heights(), from, dragged));
            }}
          />
        </Animated.View>
      ))}
    </View>
  );
};

export default PresetList;
