import React, { type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import AppText from './AppText';

/** A section's heading, with its action at the right. */
const SectionTitle: React.FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => (
  <View style={styles.row}>
    <AppText role="heading" aria-level={2} size="heading">
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.tight,
    marginTop: SPACE.hair,
  },
});

export default SectionTitle;
