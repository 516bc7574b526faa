import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import React, { type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../constants/theme';
import AppText from './AppText';
import { layout } from './layout';
import NoticeBar from './NoticeBar';

interface Props {
  title: string;
  add?: { label: string; onPress: () => void };
}

/**
 * Layout of a tab screen, padded so that its content scrolls clear of the floating tab bar. The `add` button is in the
 * title row, because at the bottom right it would overlap the buttons on the cards.
 */
const TabScreen: React.FC<PropsWithChildren<Props>> = ({ title, add, children }) => {
  const { top, left, right } = useSafeAreaInsets();
  const bottomOffset = useBottomTabBarHeight() + SPACE.gap;
  return (
    <View style={[layout.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomOffset + SPACE.gap }]}>
        <View style={styles.titleRow}>
          <AppText role="heading" size="title">
            {title}
          </AppText>
          {add && (
            <FAB
              icon="plus"
              mode="flat"
              customSize={SIZE.addButton}
              accessibilityLabel={add.label}
              onPress={() => add.onPress()}
              style={styles.addButton}
            />
          )}
        </View>
        {children}
      </ScrollView>
      <NoticeBar bottom={bottomOffset} />
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.gap, paddingHorizontal: SPACE.gutter },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZE.addButton,
    marginTop: SPACE.tight,
  },
  addButton: { borderRadius: SIZE.addButton / 2 },
});

export default TabScreen;
