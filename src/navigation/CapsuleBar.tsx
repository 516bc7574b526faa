import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import React, { useContext, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText, Icon, type IconName } from '../components';
import { RADIUS, SPACE } from '../constants/theme';
import { themedStyles, useLook } from '../hooks';

const ICONS: Record<string, IconName> = { Children: 'teddy-bear', Presets: 'pill', Settings: 'cog-outline' };
const SLIDE_MS = 200;

const CapsuleBar: React.FC<BottomTabBarProps> = ({ state, navigation, insets }) => {
  const { colors, reducedMotion } = useLook();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [position] = useState(() => new Animated.Value(state.index));
  const [tabWidth, setTabWidth] = useState(0);

  useEffect(() => {
    const duration = reducedMotion ? 0 : SLIDE_MS;
    Animated.timing(position, { toValue: state.index, duration, useNativeDriver: true }).start();
  }, [position, state.index, reducedMotion]);

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.dock, { left: insets.left, right: insets.right, paddingBottom: insets.bottom + SPACE.tight }]}
    >
      <View style={styles.capsule}>
        <View
          role="tablist"
          onLayout={event => setTabWidth(event.nativeEvent.layout.width / state.routes.length)}
          style={styles.tabs}
        >
          <Animated.View
            style={[
              styles.highlight,
              { width: tabWidth, transform: [{ translateX: Animated.multiply(position, tabWidth) }] },
            ]}
          />
          {state.routes.map(({ key, name }, index) => {
            const selected = index === state.index;
            return (
              <TouchableRipple
                key={key}
                borderless
                role="tab"
                aria-label={name}
                aria-selected={selected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <>
                  <Icon name={ICONS[name]} color={selected ? colors.accent : colors.secondary} />
                  <AppText
                    size="caption"
                    strong={selected}
                    tone={selected ? 'text' : 'secondary'}
                    maxFontSizeMultiplier={2}
                    numberOfLines={1}
                  >
                    {name}
                  </AppText>
                </>
              </TouchableRipple>
            );
          })}
        </View>
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  dock: { position: 'absolute', bottom: 0, alignItems: 'center', pointerEvents: 'box-none' },
  capsule: {
    width: '92%',
    minWidth: 312,
    padding: SPACE.hair,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
    boxShadow: `0 4px 20px 6px ${colors.page}`,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderRadius: RADIUS.card,
    backgroundColor: 'transparent',
  },
  highlight: { position: 'absolute', top: 0, bottom: 0, borderRadius: 999, backgroundColor: colors.raised },
}));

export default CapsuleBar;
