import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type QuizDraft, useQuiz, useQuizDraft } from '@/hooks/training/use-quiz';

import { type InstalledModuleProps, InstalledModuleScreen } from './installed-module-screen';
import { QuizFeedback } from './quiz-feedback';
import { QuizQuestion } from './quiz-question';
import { QuizResult } from './quiz-result';
import { RoundProgress } from './round-progress';
import { QueryScreen } from '../common/query-screen';

export function QuizScreen(): ReactElement {
  return <InstalledModuleScreen>{(props) => <QuizLoader {...props} />}</InstalledModuleScreen>;
}

function QuizLoader(props: InstalledModuleProps): ReactElement {
  return (
    <QueryScreen title={props.module.title} query={useQuizDraft(props.module)}>
      {(draft) => <QuizSteps key={draft.attemptId} initialDraft={draft} {...props} />}
    </QueryScreen>
  );
}

function QuizSteps({
  module,
  summary,
  installed,
  initialDraft,
}: InstalledModuleProps & { initialDraft: QuizDraft }): ReactElement {
  const { t } = useTranslation();
  const quiz = useQuiz(module, initialDraft);
  const { draft, questionIndex, score } = quiz;
  if (score !== null) {
    return (
      <QuizResult
        module={module}
        answers={draft.answers}
        score={score}
        bestScore={summary.bestScore}
        onRetry={quiz.restart}
      />
    );
  }

  const position = { number: questionIndex + 1, total: module.quiz.length };
  const stepProps = {
    installed,
    question: module.quiz[questionIndex]!,
    title: <RoundProgress {...position} label={t('training.quiz.position', position)} />,
  };
  const answer = draft.answers[questionIndex];
  return answer === undefined ? (
    <QuizQuestion
      {...stepProps}
      optionOrder={draft.optionOrders[questionIndex]!}
      onAnswer={quiz.answerQuestion}
    />
  ) : (
    <QuizFeedback {...stepProps} answer={answer} onNext={quiz.advance} />
  );
}
