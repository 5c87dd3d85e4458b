import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import type {Answers} from '../../../domain/taxProfile/answers';
import {asksPastDeadlines} from '../../../domain/taxProfile/profileChange';
import {listSectionFractions, type PageName} from '../../../domain/taxProfile/progress';
import type {Questionnaire} from '../../../domain/taxProfile/questionnaire';
import {listSteps} from '../../../domain/taxProfile/steps';
import {useBackPress} from '../../hooks/useBackPress';

/** Tracks the current page. Android's back button returns to the previous one. */
export function useQuestionnairePages(questionnaire: Questionnaire, answers: Answers) {
  const isFocused = useIsFocused();
  const [pageIndex, setPageIndex] = useState(0);
  const [hasPastDeadlines, setHasPastDeadlines] = useState(false);
  const steps = listSteps(questionnaire, answers);
  const lastPages: PageName[] = hasPastDeadlines ? ['pastDeadlines', 'result'] : ['result'];
  const pages = [...steps, ...lastPages];

  function goForward() {
    if (pageIndex === steps.length - 1 && !steps.includes('pastDeadlines')) {
      setHasPastDeadlines(asksPastDeadlines(questionnaire, answers));
    }
    setPageIndex(pageIndex + 1);
  }

  const goBack = () => setPageIndex(pageIndex - 1);

  useBackPress(goBack, isFocused && pageIndex > 0);

  return {
    page: pages[pageIndex] ?? 'result',
    isFirstPage: pageIndex === 0,
    sectionFractions: listSectionFractions(questionnaire.scope, pages, pageIndex),
    goForward,
    goBack,
  };
}
