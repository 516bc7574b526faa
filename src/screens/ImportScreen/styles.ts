import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.hair, paddingBottom: SPACE.gutter },
  row: { paddingTop: SPACE.gap },
  dose: { paddingVertical: SPACE.gap },
  help: { paddingTop: SPACE.gutter },
});
