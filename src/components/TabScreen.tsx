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

/** The frame of a tab. Its content scrolls clear of the floating tab bar and the "+". */
const TabScreen: React.FC<PropsWithChildren<Props>> = ({ title, add, children }) => {
  const { top, left, right } = useSafeAreaInsets();
  const aboveBar = useBottomTabBarHeight() + SPACE.gap;
  const clearance = aboveBar + (add ? SIZE.addButton : 0);
  return (
    <View style={[layout.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: clearance + SPACE.gap }]}>
        <AppText role="heading" size="title" style={styles.title}>
          {title}
        </AppText>
        {children}
      </ScrollView>
      {add && (
        <FAB
          icon="plus"
          mode="flat"
          customSize={SIZE.addButton}
          accessibilityLabel={add.label}
          onPress={() => add.onPress()}
          style={[styles.add, { bottom: aboveBar }]}
        />
      )}
      <NoticeBar bottom={clearance} />
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.gap, paddingHorizontal: SPACE.gutter },
  title: { marginTop: SPACE.card, marginBottom: SPACE.hair },
  add: { position: 'absolute', right: SPACE.gutter, borderRadius: SIZE.addButton / 2 },
});

export default TabScreen;
