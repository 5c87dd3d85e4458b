import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ShareLink} from '../../../domain/accountant/shareLink';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountRow} from '../common/AmountRow';
import {Button} from '../common/Button';
import {Card, Divider} from '../common/Card';
import {Column, Row} from '../common/Stack';

const END_LABELS = {
  unopened: 'expires',
  opened: 'expires',
  expired: 'expired',
  revoked: 'revoked',
} as const;

interface Props {
  link: ShareLink;
  /** True while a renewal or revocation is queued. */
  isBusy: boolean;
  onRenew: () => void;
  onRevoke: () => void;
}

export function ShareLinkCard({link, isBusy, onRenew, onRevoke}: Props) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const unopenedText = t(link.isActive ? 'accountant.link.notOpened' : 'common.no');
  return (
    <Card>
      <Column>
        <AmountRow label={t('accountant.link.sent')} value={formatTimestamp(link.sentAt)} />
        <AmountRow
          label={t('accountant.link.opened')}
          value={link.openedAt ? formatTimestamp(link.openedAt) : unopenedText}
        />
        <AmountRow
          label={t(`accountant.link.${END_LABELS[link.state]}`)}
          value={formatTimestamp(link.endsAt)}
        />
      </Column>
      {link.isActive && (
        <>
          <Divider />
          <Row justify="space-between" gap={0} wrap style={styles.actions}>
            <Button
              variant="link"
              label={t('accountant.link.renew')}
              disabled={isBusy}
              onPress={onRenew}
            />
            <Button
              variant="destructiveLink"
              label={t('accountant.link.revoke')}
              disabled={isBusy}
              onPress={onRevoke}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The buttons' 44-point targets extend into the card's padding.
  actions: {marginTop: -4, marginBottom: -12},
});
