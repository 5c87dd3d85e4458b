import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RequestDocument} from '../../../domain/accountant/documents';
import {MissingReceiptRow} from '../../components/accountant/DocumentRows';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {RecordList} from '../../components/layout/RecordList';
import {StackScreen} from '../../components/layout/StackScreen';
import {SIZE} from '../../styles/metrics';

interface Props {
  missingReceipts: RequestDocument[];
  onOpenExpense: (transactionId: string) => void;
  onBack: () => void;
}

export function MissingReceiptsScreen({missingReceipts, onOpenExpense, onBack}: Props) {
  const {t} = useTranslation();
  return (
    <StackScreen layout="fill" title={t('accountant.missingReceipts.title')} onBack={onBack}>
      {missingReceipts.length > 0 ? (
        <RecordList
          data={missingReceipts}
          keyExtractor={item => item.id}
          ListHeaderComponent={<Notice message={t('accountant.missingReceipts.hint')} />}
          ListHeaderComponentStyle={styles.listHeader}
          renderItem={({item}) => <MissingReceiptRow item={item} onOpen={onOpenExpense} />}
        />
      ) : (
        <EmptyState
          icon="check"
          title={t('accountant.missingReceipts.doneTitle')}
          message={t('accountant.missingReceipts.doneMessage')}
          action={{label: t('common.done'), onPress: onBack}}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: {paddingBottom: SIZE.cardGap},
});
