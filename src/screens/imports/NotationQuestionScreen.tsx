import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StatementAnswers, StatementQuestion} from '../../../domain/imports/statement';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {PageTitle} from '../../components/common/PageTitle';
import {OptionCards} from '../../components/form/OptionCards';
import {QuestionFrame, type QuestionProps} from '../../components/imports/QuestionFrame';
import {useFormatters} from '../../hooks/useFormatters';

type NotationQuestion = Exclude<StatementQuestion, {topic: 'columnMapping'}>;

interface Reading {
  answers: StatementAnswers;
  /** What the cell means under `answers`. Null if it is not valid. */
  text: string | null;
  description: string;
}

function useReadings(question: NotationQuestion): Reading[] {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  if (question.topic === 'dateOrder') {
    return (['dayFirst', 'monthFirst'] as const).map(dateOrder => {
      const date = question.readings[dateOrder];
      return {
        answers: {dateOrder},
        text: date === null ? null : formatDate(date),
        description: t(`imports.question.dateOrder.${dateOrder}`),
      };
    });
  }
  return (['comma', 'point'] as const).map(decimalSeparator => {
    const amountCents = question.readings[decimalSeparator];
    return {
      answers: {decimalSeparator},
      text: amountCents === null ? null : formatAmount(amountCents),
      description: t(`imports.question.decimalSeparator.${decimalSeparator}`),
    };
  });
}

/** Asks how to read an ambiguous date or amount. Nothing is preselected: a guess would misread the file. */
export function NotationQuestionScreen({
  question,
  fileName,
  onAnswer,
  ...frameProps
}: QuestionProps & {question: NotationQuestion}) {
  const {t} = useTranslation();
  const readings = useReadings(question);
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedReading = readings[selectedIndex];
  const title = t(`imports.question.${question.topic}.title`);
  return (
    <QuestionFrame
      {...frameProps}
      submitButton={
        <Button
          label={t('common.continue')}
          disabled={!selectedReading}
          onPress={() => selectedReading && onAnswer(selectedReading.answers)}
        />
      }>
      <PageTitle title={title} subtitle={t(`imports.question.${question.topic}.subtitle`)} />
      <Card gap={4}>
        <AppText variant="amount" align="center">
          {question.text}
        </AppText>
        <AppText variant="caption" color="secondary" align="center">
          {t('imports.question.source', {fileName, rowNumber: question.rowNumber})}
        </AppText>
      </Card>
      <OptionCards
        label={title}
        options={readings.map(({text, description}, index) => ({
          value: index,
          label: text ?? t('imports.question.unreadable'),
          description,
        }))}
        value={selectedIndex}
        onChange={setSelectedIndex}
      />
    </QuestionFrame>
  );
}
