import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TransmissionStatus} from '../../../../domain/invoices/displayStatus';
import type {Invoice} from '../../../../domain/invoices/invoice';
import {isIssued} from '../../../../domain/invoices/invoiceStatus';
import {needsNewNumber} from '../../../../domain/invoices/rejectReasons';
import {isDeliverable} from '../../../../domain/invoices/routing';
import {useFormatters} from '../../../hooks/useFormatters';
import {createThemedStyles} from '../../../styles/createThemedStyles';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {IconCircle} from '../../common/IconCircle';
import {Column, Row} from '../../common/Stack';
import {TermText} from '../../common/TermText';

const STEP_MARKS = {
  draft: {icon: 'check', tone: 'success'},
  waiting: {icon: 'cloud-off', tone: 'neutral'},
  sending: {icon: 'send', tone: 'accent'},
  submitted: {icon: 'check', tone: 'success'},
  awaitingNotice: {icon: 'clock', tone: 'accent'},
  delivered: {icon: 'check', tone: 'success'},
  issuedAbroad: {icon: 'check', tone: 'success'},
  undelivered: {icon: 'check', tone: 'warning'},
  rejected: {icon: 'x', tone: 'error'},
  failed: {icon: 'x', tone: 'error'},
} as const;

type StepKind = keyof typeof STEP_MARKS;

function findStepInProgress(status: TransmissionStatus) {
  if (status === 'waiting' || status === 'sending') {
    return status;
  }
  return status === 'submitted' ? 'awaitingNotice' : null;
}

function TimelineStep({kind, caption, isLast}: {kind: StepKind; caption: string; isLast: boolean}) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Row gap={12} align="stretch">
      <Column align="center">
        <IconCircle {...STEP_MARKS[kind]} size={28} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column flex={1} style={[styles.text, !isLast && styles.spaced]}>
        <TermText>{t(`invoices.timeline.${kind}`)}</TermText>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      </Column>
    </Row>
  );
}

export function InvoiceTimeline({invoice, status}: {invoice: Invoice; status: TransmissionStatus}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const rejectedHint = t(
    `invoices.timeline.rejectedHints.${needsNewNumber(invoice) ? 'newNumber' : 'sameNumber'}`,
  );
  const events = [{status: 'draft' as const, timestamp: invoice.createdAt}, ...invoice.timeline];
  const steps = events.map((event): {kind: StepKind; caption: string} => {
    const kind = isIssued(event) && !isDeliverable(invoice.client) ? 'issuedAbroad' : event.status;
    const time = formatTimestamp(event.timestamp);
    return {kind, caption: kind === 'rejected' ? `${time} · ${rejectedHint}` : time};
  });
  const stepInProgress = findStepInProgress(status);
  if (stepInProgress) {
    steps.push({kind: stepInProgress, caption: t(`invoices.timeline.hints.${stepInProgress}`)});
  }
  return (
    <Card gap={0}>
      {steps.map((step, index) => (
        <TimelineStep key={index} {...step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    connector: {flex: 1, width: 2, backgroundColor: colors.border},
    text: {paddingTop: 2},
    spaced: {paddingBottom: 14},
  }),
);
