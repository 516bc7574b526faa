import React, { type PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../constants/theme';
import { themedStyles } from '../hooks';

/** The frame of a screen that stands alone, with nowhere to go back to. */
const Page: React.FC<PropsWithChildren> = ({ children }) => {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: SPACE.card, padding: SPACE.gutter },
}));

export default Page;
