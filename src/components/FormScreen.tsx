import React, { useCallback, useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLook, useNotice } from '../hooks';
import type { FormState } from '../hooks/useForm';
import { RevealContext } from './ErrorText';
import { layout } from './layout';
import SaveButton from './SaveButton';
import Screen, { type ScreenProps } from './Screen';

/** Enough to show the field and label that an error belongs to. */
const ABOVE_ERROR = 110;
/** Facts that would take more of the screen than this lead the form instead. */
const LARGEST_PINNED_SHARE = 0.3;

interface Props extends Pick<ScreenProps, 'title' | 'child'> {
  form: FormState;
  /** What should be in view when Save is pressed. */
  facts?: ReactNode;
  saveLabel?: string;
  onSave: () => void;
}

const FormScreen: React.FC<PropsWithChildren<Props>> = ({
  form,
  facts,
  saveLabel = 'Save',
  onSave,
  children,
  ...screen
}) => {
  const { reducedMotion } = useLook();
  const notice = useNotice();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealed = useRef(0);
  const [screenHeight, setScreenHeight] = useState(Infinity);
  const [factsHeight, setFactsHeight] = useState(0);
  const pinned = factsHeight <= screenHeight * LARGEST_PINNED_SHARE;

  // The last save's notice would read as if this form had been saved.
  useEffect(() => notice.set(null), [notice]);

  const reveal = useCallback(
    (error: View) => {
      if (revealed.current < form.attempts && content.current) {
        revealed.current = form.attempts;
        error.measureLayout(content.current, (_, y) =>
          scroller.current?.scrollTo({ y: Math.max(0, y - ABOVE_ERROR), animated: !reducedMotion }),
        );
      }
    },
    [form.attempts, reducedMotion],
  );

  const measuredFacts = facts && (
    <View onLayout={event => setFactsHeight(event.nativeEvent.layout.height)}>{facts}</View>
  );

  return (
    <Screen
      {...screen}
      onLayout={event => setScreenHeight(event.nativeEvent.layout.height)}
      footer={
        <>
          {pinned && measuredFacts}
          <SaveButton form={form} label={saveLabel} onPress={onSave} />
        </>
      }
    >
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View ref={content} collapsable={false} style={layout.page}>
          {!pinned && measuredFacts}
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
    </Screen>
  );
};

export default FormScreen;
