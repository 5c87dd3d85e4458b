import {useTranslation} from 'react-i18next';
import type {Deadline} from '../../../domain/calendar/deadline';
import type {ShowBreakdown} from '../../components/breakdown/FigureButton';
import {
  DeadlineOptions,
  type DeadlineOptionsProps,
} from '../../components/calendar/DeadlineOptions';
import {DeadlineSummary} from '../../components/calendar/DeadlineSummary';
import {
  EntryRefusals,
  isEntryWaiting,
  type DeadlineSync,
} from '../../components/calendar/EntryRefusals';
import {F24FormCards} from '../../components/calendar/F24FormCards';
import {FilingCard} from '../../components/calendar/FilingCard';
import {PaymentCard} from '../../components/calendar/PaymentCard';
import {PrevisionaleCard} from '../../components/calendar/PrevisionaleCard';
import {RavvedimentoCard} from '../../components/calendar/RavvedimentoCard';
import {useF24Text} from '../../components/calendar/useF24Text';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {Notice} from '../../components/feedback/Notice';
import {StackScreen} from '../../components/layout/StackScreen';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';

interface Props extends DeadlineOptionsProps {
  sync: DeadlineSync;
  /** The tax practice that prepares the user's F24, if any. */
  practiceName: string | null;
  onBack: () => void;
  onShare: (text: string) => void;
  onShowBreakdown: ShowBreakdown;
  onMarkPaid: () => void;
  onUndoPayment: (payment: Deadline) => void;
}

export function DeadlineScreen({
  details,
  sync,
  practiceName,
  onBack,
  onShare,
  onShowBreakdown,
  onMarkPaid,
  onUndoPayment,
  ...options
}: Props) {
  const {t} = useTranslation();
  const {getEntryTitle} = useDeadlineNames();
  const {formatForm} = useF24Text();
  const {entry, form, ravvedimento, previsionale} = details;
  const isUnpaid = entry.rows.length > 0;
  const hasF24 = isUnpaid && !entry.custom;
  return (
    <StackScreen
      title={getEntryTitle(entry)}
      onBack={onBack}
      actions={
        hasF24 && (
          <IconButton
            icon="share"
            label={t('calendar.f24.share')}
            onPress={() => onShare(formatForm(details))}
          />
        )
      }
      footer={
        isUnpaid && <Button icon="check" label={t('calendar.payment.title')} onPress={onMarkPaid} />
      }>
      <DeadlineSummary
        entry={entry}
        isWaiting={isEntryWaiting(entry, sync)}
        onShowBreakdown={onShowBreakdown}
      />
      <EntryRefusals entry={entry} sync={sync} />
      {entry.isEstimate && <Notice message={t('calendar.detail.estimateNotice')} />}
      {hasF24 && practiceName !== null && (
        <Notice
          icon="briefcase"
          message={t('calendar.detail.practiceNotice', {name: practiceName})}
        />
      )}
      {ravvedimento && (
        <RavvedimentoCard ravvedimento={ravvedimento} onShowBreakdown={onShowBreakdown} />
      )}
      {previsionale && (
        <PrevisionaleCard
          warning={previsionale}
          onShowBreakdown={onShowBreakdown}
          onEnterAmounts={options.onOverride}
        />
      )}
      <F24FormCards form={form} onShowBreakdown={onShowBreakdown} />
      {entry.payments.map((payment, index) => (
        <PaymentCard
          key={payment.record.id}
          payment={payment}
          onShowBreakdown={onShowBreakdown}
          onUndo={index === entry.payments.length - 1 ? () => onUndoPayment(payment.record) : null}
        />
      ))}
      {entry.filings.map(filing => (
        <FilingCard key={filing.kind} filing={filing} />
      ))}
      <DeadlineOptions details={details} {...options} />
    </StackScreen>
  );
}
