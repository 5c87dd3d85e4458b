import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {createShareContract, revokeShareContract} from '../../../domain/accountant/contracts';
import {formatPeriod} from '../../../domain/accountant/formatPeriod';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {
  RequestChecklist,
  type RequestChecklistProps,
} from '../../components/accountant/RequestChecklist';
import {RequestMenu, type RequestMenuActions} from '../../components/accountant/RequestMenu';
import {RequestState, type RequestStateProps} from '../../components/accountant/RequestState';
import {ShareLinkCard} from '../../components/accountant/ShareLinkCard';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Column, Row} from '../../components/common/Stack';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {Notice} from '../../components/feedback/Notice';
import {RefusalMessage} from '../../components/feedback/SyncStatus';
import {StackScreen} from '../../components/layout/StackScreen';
import {useFormatters} from '../../hooks/useFormatters';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';
import type {RefusalActions} from '../../hooks/useRefusalActions';

export interface LinkActions {
  isCopying: boolean;
  error: ErrorDetails | null;
  /** Sends the first link, or renews it. */
  onSend: () => void;
  onCancelSend: () => void;
  onCopy: () => void;
  onRevoke: () => void;
}

interface Props extends RequestStateProps, RequestChecklistProps {
  isPremium: boolean;
  refresh: PullToRefresh;
  linkActions: LinkActions;
  menuActions: RequestMenuActions;
  refusalActions: RefusalActions;
  onUpgrade: () => void;
  onBack: () => void;
}

function hasQueuedCall({syncState}: Props): boolean {
  return (
    syncState !== undefined && syncState.status !== 'refused' && syncState.functionNames.length > 0
  );
}

function PrimaryButton(props: Props) {
  const {t} = useTranslation();
  const {link, syncState, isPremium, linkActions, onUpgrade} = props;
  const isQueued = hasQueuedCall(props);
  if (!isPremium) {
    return <Button icon="star" label={t('common.premium.action')} onPress={onUpgrade} />;
  }
  if (isQueued && syncState?.status === 'waiting') {
    const isRevoking = syncState.functionNames.includes(revokeShareContract.name);
    const message = t(isRevoking ? 'accountant.link.revokeQueued' : 'accountant.link.sendQueued');
    return <Notice tone="neutral" icon="cloud-off" message={message} />;
  }
  if (link?.isActive) {
    const isLoading = isQueued || linkActions.isCopying;
    return (
      <Button
        icon="copy"
        label={t('accountant.link.copy')}
        isLoading={isLoading}
        onPress={linkActions.onCopy}
      />
    );
  }
  const label = t(link ? 'accountant.link.renew' : 'accountant.request.send');
  return <Button icon="send" label={label} isLoading={isQueued} onPress={linkActions.onSend} />;
}

function RequestOverview({request, link, syncState, review, linkActions}: Props) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const documentIds = link ? request.documentIds : review.documentIds;
  const isSendWaiting =
    syncState?.status === 'waiting' && syncState.functionNames.includes(createShareContract.name);
  return (
    <Column gap={10} align="center" style={styles.overview}>
      <Column gap={2}>
        <AppText variant="hero" align="center" maxFontSizeMultiplier={1} style={styles.count}>
          {t('accountant.documentCount', {count: documentIds.length})}
        </AppText>
        <AppText variant="detail" color="secondary" align="center">
          {formatPeriod(request, locale)}
        </AppText>
        <AppText variant="detail" color="secondary" align="center">
          {t('accountant.request.recipient', {email: (link ?? request).recipientEmail})}
        </AppText>
      </Column>
      <Row>
        <RequestState request={request} link={link} syncState={syncState} />
      </Row>
      {/* In the footer, a double tap would also press the Send button that replaces it. */}
      {isSendWaiting && (
        <Button
          variant="link"
          icon="x"
          label={t('common.cancelSend')}
          onPress={linkActions.onCancelSend}
        />
      )}
    </Column>
  );
}

export function RequestScreen(props: Props) {
  const {t} = useTranslation();
  const {request, link, syncState, review, linkActions, menuActions, refusalActions} = props;
  const isQueued = hasQueuedCall(props);
  const menu = (
    <RequestMenu
      isClosed={request.closedAt !== null}
      hasActiveLink={link?.isActive ?? false}
      actions={menuActions}
    />
  );
  const footer = (
    <>
      <RefusalMessage recordId={request.id} syncState={syncState} actions={refusalActions} />
      <ErrorMessage error={linkActions.error} />
      <PrimaryButton {...props} />
    </>
  );
  return (
    <StackScreen
      title={request.title}
      actions={!isQueued && menu}
      refresh={props.refresh}
      footer={footer}
      onBack={props.onBack}>
      <RequestOverview {...props} />
      {link && (
        <ShareLinkCard
          link={link}
          isBusy={isQueued}
          onRenew={linkActions.onSend}
          onRevoke={linkActions.onRevoke}
        />
      )}
      {review.hasChangedSinceShare && request.closedAt === null && (
        <Notice message={t('accountant.request.changed')} />
      )}
      <RequestChecklist
        review={review}
        isReadOnly={isQueued}
        onOpenKind={props.onOpenKind}
        onOpenMissing={props.onOpenMissing}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  overview: {paddingBottom: 4},
  count: {fontSize: 36},
});
