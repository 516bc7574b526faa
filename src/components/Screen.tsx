import { useNavigation } from '@react-navigation/native';
import React, { type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/theme';
import { themedStyles } from '../hooks';
import type { Child, ChildColor } from '../types';
import AppText from './AppText';
import ColorDot from './ColorDot';
import IconAction from './IconAction';
import { layout } from './layout';
import NoticeBar from './NoticeBar';

export interface ScreenProps extends Pick<ViewProps, 'onLayout'> {
  title: string;
  titleColor?: ChildColor;
  /** Whom the screen is about, named at the right of its header. */
  child?: Child;
  headerAction?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen above the tabs: a header with Back, safe areas, and room for the keyboard. */
const Screen: React.FC<PropsWithChildren<ScreenProps>> = props => {
  const { title, titleColor, child, headerAction, footer, onLayout, children } = props;
  const navigation = useNavigation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    // The header is inside, so the only offset is the bottom inset, which the keyboard covers.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layout.fill}>
      <View
        onLayout={onLayout}
        style={[layout.fill, { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right }]}
      >
        <View style={styles.header}>
          <IconAction icon="arrow-left" label="Back" onPress={() => navigation.isFocused() && navigation.goBack()} />
          <View style={styles.titles}>
            <View style={styles.name}>
              {titleColor && <ColorDot color={titleColor} />}
              <AppText role="heading" size="heading" numberOfLines={3}>
                {title}
              </AppText>
            </View>
            {child && (
              <View style={styles.name}>
                <ColorDot color={child.color} />
                <AppText strong numberOfLines={1}>
                  {child.name}
                </AppText>
              </View>
            )}
          </View>
          {headerAction}
        </View>
        <View style={layout.fill}>
          {children}
          <NoticeBar bottom={0} />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.tight },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.gap,
    paddingRight: SPACE.gap,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight, maxWidth: '100%' },
  footer: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
}));

export default Screen;
