import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import type {RefusalActions} from '../../hooks/useRefusalActions';
import {ListCard} from '../common/Card';
import {SwipeToDelete} from '../common/SwipeToDelete';
import {RefusalMessage} from '../feedback/SyncStatus';

interface Props extends ComponentProps<typeof SwipeToDelete> {
  syncState: RecordSyncState | undefined;
  refusalActions: RefusalActions;
}

/** A record's row in a card of its own, with the server's refusal, if any, below it. */
export function SwipeableCard({syncState, refusalActions, children, ...swipeProps}: Props) {
  return (
    <SwipeToDelete {...swipeProps}>
      {rowProps => (
        <ListCard>
          {children(rowProps)}
          {syncState?.status === 'refused' && (
            <View style={styles.refusal}>
              <RefusalMessage
                recordId={swipeProps.recordId}
                syncState={syncState}
                actions={refusalActions}
              />
            </View>
          )}
        </ListCard>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  refusal: {paddingTop: 12},
});
