import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';

export const styles = StyleSheet.create({
  reminder: { gap: SPACE.card },
  facts: { gap: 2 },
});
