import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isPlanEmpty} from '../../../domain/setAside/setAsidePlan';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import type {CreditToClaim} from '../../../domain/tax/schedule/credits';
import {listVatQuarters} from '../../../domain/tax/vatOverview';
import type {ShowBreakdown} from '../../components/breakdown/FigureButton';
import {Button} from '../../components/common/Button';
import {ButtonRow} from '../../components/common/ButtonRow';
import {ListCard} from '../../components/common/Card';
import {ListRow} from '../../components/common/ListRow';
import {EmptyState} from '../../components/feedback/EmptyState';
import {GuideTarget} from '../../components/guide/GuideTarget';
import {ProvisionalRatesNote} from '../../components/home/ProvisionalRatesNote';
import {TabScreen} from '../../components/layout/TabScreen';
import {CreditsCard} from '../../components/setAside/CreditsCard';
import {MonthlySavingCard} from '../../components/setAside/MonthlySavingCard';
import {NextYearCard} from '../../components/setAside/NextYearCard';
import {RecentHistory, type HistoryProps} from '../../components/setAside/RecentHistory';
import {RegimeNotice} from '../../components/setAside/RegimeNotice';
import {RevenueLimitCard} from '../../components/setAside/RevenueLimitCard';
import {ReverseChargeNotice} from '../../components/setAside/ReverseChargeNotice';
import {TargetSummary} from '../../components/setAside/TargetSummary';
import {TargetTermsCard} from '../../components/setAside/TargetTermsCard';
import {VatQuartersCard} from '../../components/setAside/VatQuartersCard';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';

interface Props {
  sectionTabs: ReactNode;
  position: TaxPosition;
  history: HistoryProps;
  refresh: PullToRefresh;
  onShowBreakdown: ShowBreakdown;
  onOpen: (route: 'TransferForm' | 'AutomaticSetAside' | 'SetAsideHistory' | 'WhatIf') => void;
  onConfirmRegime: () => void;
  onAddIncome: () => void;
  onClaimCredit: (credit: CreditToClaim) => void;
}

export function SetAsideScreen({
  sectionTabs,
  position,
  history,
  refresh,
  onShowBreakdown,
  onOpen,
  onConfirmRegime,
  onAddIncome,
  onClaimCredit,
}: Props) {
  const {t} = useTranslation();
  const {setAside: plan, currentYear, notices} = position;
  const isEmpty = isPlanEmpty(plan);
  return (
    <TabScreen
      refresh={refresh}
      header={
        <>
          {sectionTabs}
          <TargetSummary plan={plan} onShowBreakdown={onShowBreakdown} />
        </>
      }>
      <ButtonRow>
        <GuideTarget id="logTransferButton">
          <Button
            icon="plus"
            label={t('setAside.logTransfer')}
            onPress={() => onOpen('TransferForm')}
          />
        </GuideTarget>
        <Button
          variant="secondary"
          icon="repeat"
          label={t('setAside.automatic')}
          onPress={() => onOpen('AutomaticSetAside')}
        />
      </ButtonRow>
      <RegimeNotice summary={currentYear} onConfirmRegime={onConfirmRegime} />
      {isEmpty ? (
        <EmptyState
          icon="pie-chart"
          title={t('setAside.empty.title')}
          message={t('setAside.empty.message')}>
          <Button
            variant="link"
            icon="plus"
            label={t('setAside.empty.action')}
            onPress={onAddIncome}
          />
        </EmptyState>
      ) : (
        <>
          <TargetTermsCard target={plan.target} onShowBreakdown={onShowBreakdown} />
          <ReverseChargeNotice target={plan.target} />
          <MonthlySavingCard plan={plan} onShowBreakdown={onShowBreakdown} />
          <NextYearCard nextYear={plan.nextYear} onShowBreakdown={onShowBreakdown} />
        </>
      )}
      <CreditsCard
        credits={notices.creditsToClaim}
        onShowBreakdown={onShowBreakdown}
        onClaim={onClaimCredit}
      />
      <ListCard>
        <ListRow
          icon="sliders"
          title={t('setAside.whatIf.title')}
          subtitle={t('setAside.whatIf.subtitle', {year: currentYear.year})}
          onPress={() => onOpen('WhatIf')}
        />
      </ListCard>
      {!isEmpty && (
        <>
          <RevenueLimitCard summary={currentYear} onShowBreakdown={onShowBreakdown} />
          <VatQuartersCard quarters={listVatQuarters(position)} onShowBreakdown={onShowBreakdown} />
          <RecentHistory {...history} onShowAll={() => onOpen('SetAsideHistory')} />
          <ProvisionalRatesNote summary={currentYear} />
        </>
      )}
    </TabScreen>
  );
}
