import { useIsFocused } from '@react-navigation/native';
import React from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { COLORS, FONTS, RADIUS, SIZE, SPACE, TYPE } from '../constants/theme';
import { useNotice, useSignal } from '../hooks';

/** The notice's provider times it, so that it lasts as long wherever the parent goes meanwhile. */
const leaveToProvider = (): void => undefined;

/** Draws the current notice on the screen in front, `bottom` above the foot of its parent. */
const NoticeBar: React.FC<{ bottom: number }> = ({ bottom }) => {
  const notice = useSignal(useNotice());
  const focused = useIsFocused();
  if (!notice || !focused) {
    return null;
  }
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={leaveToProvider}
      action={
        notice.undo && { label: 'Undo', onPress: notice.undo, contentStyle: styles.undo, labelStyle: styles.label }
      }
      wrapperStyle={{ paddingBottom: bottom }}
      style={styles.bar}
    >
      {notice.text}
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  bar: { marginHorizontal: SPACE.gap, borderRadius: RADIUS.input, borderWidth: 1, borderColor: COLORS.dark.outline },
  undo: { minHeight: SIZE.target },
  label: { ...TYPE.body, fontFamily: FONTS.strong },
});

export default NoticeBar;
