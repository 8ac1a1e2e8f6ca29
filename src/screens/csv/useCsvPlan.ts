import unionBy from 'lodash-es/unionBy';
import { useEffect, useEffectEvent, useState } from 'react';
import type { CsvChoices, CsvPlan, CsvQuestion, CsvTable } from '../../domain/csv/csvTypes';
import { previewCsvImport } from '../../services/csv/importCsv';
import { useLocalizer } from '../../store/FormatterContext';
import { useOverlays } from '../../store/OverlayContext';
import { useServiceContext } from '../../store/ServicesContext';

/** Planning more rows than this takes long enough to show progress. */
const MAX_ROWS_WITHOUT_PROGRESS = 500;

export function getQuestionKey(question: CsvQuestion): string {
  return 'key' in question ? question.key : question.code;
}

function listOpenQuestions(plan: CsvPlan): CsvQuestion[] {
  return plan.status === 'questions' ? plan.questions : [];
}

/** Holds the user's choices, and plans again when they or the tier change. */
export function useCsvPlan(table: CsvTable, initialPlan: CsvPlan) {
  const { t } = useLocalizer();
  const context = useServiceContext();
  const { runWithProgress } = useOverlays();
  const [state, setState] = useState<{
    choices: CsvChoices;
    plan: CsvPlan;
    questions: CsvQuestion[];
  }>({ choices: {}, plan: initialPlan, questions: listOpenQuestions(initialPlan) });

  function changeChoices(changes: CsvChoices): void {
    const choices = { ...state.choices, ...changes };
    function replan(): void {
      const plan = previewCsvImport(context, table, choices);
      const answerable = state.questions.filter(({ code }) => code !== 'missingColumns');
      setState({
        choices,
        plan,
        questions: unionBy(answerable, listOpenQuestions(plan), getQuestionKey),
      });
    }
    if (table.rows.length <= MAX_ROWS_WITHOUT_PROGRESS) replan();
    else void runWithProgress(t('common.readingFile'), () => Promise.resolve(replan()));
  }

  const replanAfterUpgrade = useEffectEvent(() => {
    const isBlockedByLimit =
      state.plan.status === 'preview' && state.plan.preview.blocker?.code === 'assetLimit';
    if (isBlockedByLimit && context.store.getState().settings.tier === 'pro') changeChoices({});
  });
  useEffect(() => context.store.subscribe(() => replanAfterUpgrade()), [context]);

  return {
    ...state,
    openKeys: new Set(listOpenQuestions(state.plan).map(getQuestionKey)),
    changeChoices,
  };
}
