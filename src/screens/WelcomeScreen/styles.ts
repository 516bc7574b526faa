import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';

export const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.hair, paddingVertical: SPACE.gap },
  mark: { width: 112, height: 112, marginBottom: SPACE.card, borderRadius: 26 },
  privacy: { alignSelf: 'center', maxWidth: '100%' },
});
