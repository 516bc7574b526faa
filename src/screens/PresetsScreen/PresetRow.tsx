import { useNavigation } from '@react-navigation/native';
import React, { useRef, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector, Swipeable } from 'react-native-gesture-handler';
import { TouchableRipple } from 'react-native-paper';
import { AppText, CANCEL, Icon } from '../../components';
import { quantityText, unitText } from '../../doses/units';
import { useActions, useDialog, useLook } from '../../hooks';
import { removePreset } from '../../presets/actions';
import type { Preset } from '../../types';
import { SWIPE_PANEL_WIDTH, useStyles } from './styles';

const AT_ONCE = { speed: 1000 };

interface Props {
  preset: Preset;
  first: boolean;
  last: boolean;
  onStep: (step: number) => void;
  onDrag: (distance: number) => void;
  onDrop: (distance: number) => void;
}

const PresetRow: React.FC<Props> = ({ preset, first, last, onStep, onDrag, onDrop }) => {
  const navigation = useNavigation();
  const { colors, reducedMotion } = useLook();
  const styles = useStyles();
  const { perform } = useActions();
  const ask = useDialog();
  /** A press that turned into a drag or a swipe is not also a tap. */
  const moved = useRef(false);
  const { name, defaultAmount, labelNote } = preset;
  const amount = defaultAmount ? quantityText(defaultAmount, preset) : `No default amount (${unitText(preset)})`;
  const details = labelNote ? `${amount} · ${labelNote}` : amount;

  const endMove = (): void => {
    setTimeout(() => (moved.current = false));
  };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-4, 4])
    .onUpdate(event => {
      moved.current = true;
      onDrag(event.translationY);
    })
    .onEnd((event, completed) => onDrop(completed ? event.translationY : 0))
    .onFinalize(endMove);

  const askWhere = async (): Promise<void> => {
    const steps = [
      ...(first ? [] : [{ label: 'Move up', value: -1, kind: 'tonal' as const }]),
      ...(last ? [] : [{ label: 'Move down', value: 1, kind: 'tonal' as const }]),
    ];
    onStep((await ask({ title: `Reorder ${name}`, choices: [...steps, { ...CANCEL, kind: 'plain' }] })) ?? 0);
  };

  const renderPanel = (): ReactElement => (
    <View aria-hidden style={styles.panel}>
      <Icon name="trash-can-outline" color={colors.onFill} />
      <AppText size="small" tone="onFill" strong>
        Delete
      </AppText>
    </View>
  );

  return (
    <Swipeable
      renderRightActions={renderPanel}
      rightThreshold={SWIPE_PANEL_WIDTH * 0.7}
      overshootRight={false}
      animationOptions={reducedMotion ? AT_ONCE : undefined}
      onSwipeableOpenStartDrag={() => (moved.current = true)}
      onSwipeableClose={endMove}
      onSwipeableOpen={(_, row) => perform(tx => removePreset(tx, preset.id), 'Preset deleted') || row.close()}
      containerStyle={styles.swipe}
    >
      <View style={styles.row}>
        <TouchableRipple
          role="button"
          aria-label={`${name} ${details}. Edit preset`}
          onPress={() => moved.current || navigation.navigate('PresetForm', { presetId: preset.id })}
          style={styles.text}
        >
          <>
            <AppText strong>{name}</AppText>
            <AppText size="small" tone="secondary">
              {details}
            </AppText>
          </>
        </TouchableRipple>
        {!(first && last) && (
          <GestureDetector gesture={pan}>
            <Pressable
              role="button"
              aria-label={`Reorder ${name}`}
              onPress={() => moved.current || askWhere()}
              style={({ pressed }) => [styles.handle, pressed && styles.held]}
            >
              <Icon name="drag-horizontal-variant" color={colors.secondary} />
            </Pressable>
          </GestureDetector>
        )}
      </View>
    </Swipeable>
  );
};

export default PresetRow;
