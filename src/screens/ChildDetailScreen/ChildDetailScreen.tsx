import { FlashList } from '@shopify/flash-list';
import React, { useState } from 'react';
import { childOverview } from '../../children/overview';
import { ActionButton, AppText, IconAction, Screen } from '../../components';
import { RANGES } from '../../constants/ranges';
import { useRecords, useSettings } from '../../hooks';
import type { RouteProps } from '../../navigation';
import DetailHeader from './DetailHeader';
import HistoryRow from './HistoryRow';
import { useStyles } from './styles';
import { useHistory } from './useHistory';

const ChildDetailScreen: React.FC<RouteProps<'ChildDetail'>> = ({ route, navigation }) => {
  const { childId } = route.params;
  const styles = useStyles();
  const [range, setRange] = useState(useSettings().defaultHistoryRange);
  const overview = useRecords(childOverview, childId);
  const { doses, loadMore } = useHistory(childId, range);

  // A deleted child's screen is still drawn while it slides away.
  if (!overview) {
    return null;
  }
  return (
    <Screen
      title={overview.child.name}
      titleColor={overview.child.color}
      headerAction={
        <IconAction
          icon="pencil-outline"
          label="Edit child"
          onPress={() => navigation.navigate('ChildForm', { childId })}
        />
      }
      footer={
        <ActionButton large icon="plus" label="Log dose" onPress={() => navigation.navigate('DoseForm', { childId })} />
      }
    >
      <FlashList
        // Resets the scroll offset when `childId` changes, as it does after a dose is moved to another child.
        key={childId}
        data={doses}
        keyExtractor={dose => dose.id}
        renderItem={({ item, index }) => <HistoryRow dose={item} newer={doses[index - 1]} />}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<DetailHeader {...overview} range={range} onRange={setRange} />}
        ListEmptyComponent={
          <AppText tone="secondary" style={styles.nothing}>
            {range === 'all' ? 'No doses logged yet' : `No doses in the last ${RANGES[range].label}`}
          </AppText>
        }
      />
    </Screen>
  );
};

export default ChildDetailScreen;
