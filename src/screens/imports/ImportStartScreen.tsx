import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import type {ImportRecord} from '../../../domain/imports/importRecord';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {PageTitle} from '../../components/common/PageTitle';
import {SectionHeader} from '../../components/common/SectionHeader';
import {Column} from '../../components/common/Stack';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {Illustration} from '../../components/feedback/Illustration';
import {Notice} from '../../components/feedback/Notice';
import {PastImportCard} from '../../components/imports/PastImportCard';
import {SourceCards} from '../../components/imports/SourceCards';
import {RecordList} from '../../components/layout/RecordList';
import {StackScreen} from '../../components/layout/StackScreen';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';

interface ActionState {
  isRunning: boolean;
  error: ErrorDetails | null;
}

interface Props {
  /** Newest first. */
  pastImports: ImportRecord[];
  isOnline: boolean;
  picking: ActionState;
  /** The latest undo, and the import that it concerns. */
  undoing: ActionState & {importId: string | null};
  refresh: PullToRefresh;
  onPick: () => void;
  onUndo: (importId: string) => void;
  onBack: () => void;
}

export function ImportStartScreen({
  pastImports,
  isOnline,
  picking,
  undoing,
  refresh,
  onPick,
  onUndo,
  onBack,
}: Props) {
  const {t} = useTranslation();
  const hasHistory = pastImports.length > 0;
  return (
    <StackScreen
      layout="fill"
      title={t('imports.title')}
      onBack={onBack}
      footer={
        <>
          {!isOnline && (
            <Notice tone="neutral" icon="cloud-off" message={t('imports.start.offline')} />
          )}
          <ErrorMessage error={picking.error} />
          <Button
            icon="folder"
            label={t('imports.start.action')}
            disabled={!isOnline}
            isLoading={picking.isRunning}
            onPress={onPick}
          />
        </>
      }>
      <RecordList
        {...refresh}
        data={pastImports}
        keyExtractor={({id}) => id}
        ListHeaderComponent={
          <Column gap={14} style={styles.header}>
            {!hasHistory && (
              <Column align="center">
                <Illustration icon="download" />
              </Column>
            )}
            <PageTitle title={t('imports.start.title')} subtitle={t('imports.start.subtitle')} />
            <SourceCards />
            <AppText variant="caption" color="secondary">
              {t('imports.start.limits')}
            </AppText>
            {hasHistory && <SectionHeader title={t('imports.history.title')} />}
          </Column>
        }
        renderItem={({item}) => (
          <PastImportCard
            record={item}
            canUndo={isOnline && !undoing.isRunning}
            isUndoing={item.id === undoing.importId && undoing.isRunning}
            error={item.id === undoing.importId ? undoing.error : null}
            onUndo={() => onUndo(item.id)}
          />
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: 12},
});
