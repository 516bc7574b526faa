import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { Pressable, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { ChildOverview } from '../../children/overview';
import { ActionButton, AppText, Card, ColorDot, Icon, LastDoseRow, layout, OverdueBadge } from '../../components';
import { useLook } from '../../hooks';
import CardReminders from './CardReminders';
import { useStyles } from './styles';

const MEDICINES_SHOWN = 3;

const ChildCard: React.FC<ChildOverview> = ({ child, lastDoses, standings }) => {
  const navigation = useNavigation();
  const { colors } = useLook();
  const styles = useStyles();
  const overdue = standings.some(standing => standing.overdue);
  const hidden = lastDoses.length - MEDICINES_SHOWN;
  const open = (): void => navigation.navigate('ChildDetail', { childId: child.id });

  // The whole card opens the child. A screen reader gets its heading for that, so the buttons inside stay reachable.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={open} style={({ pressed }) => pressed && styles.pressed}>
      <Card role="group" aria-label={child.name} stripe={child.color} style={styles.card}>
        <TouchableRipple role="button" aria-label={overdue ? `${child.name}, Overdue` : child.name} onPress={open}>
          <View style={styles.heading}>
            <ColorDot color={child.color} />
            <View style={styles.name}>
              <AppText size="heading">{child.name}</AppText>
              {overdue && <OverdueBadge />}
            </View>
            <Icon name="chevron-right" color={colors.secondary} />
          </View>
        </TouchableRipple>
        {lastDoses.slice(0, MEDICINES_SHOWN).map(dose => (
          <LastDoseRow key={dose.medicineKey} child={child} dose={dose} />
        ))}
        {hidden > 0 && (
          <ActionButton
            kind="plain"
            label={`+${hidden} more`}
            about={`medicines for ${child.name}`}
            onPress={open}
            style={layout.atStart}
          />
        )}
        {lastDoses.length === 0 && (
          <View style={layout.wrapToEnd}>
            <AppText tone="secondary" style={layout.grow}>
              No doses logged yet
            </AppText>
            <ActionButton
              kind="tonal"
              label="Log dose"
              about={child.name}
              onPress={() => navigation.navigate('DoseForm', { childId: child.id })}
            />
          </View>
        )}
        <CardReminders child={child} standings={standings} />
      </Card>
    </Pressable>
  );
};

export default ChildCard;
