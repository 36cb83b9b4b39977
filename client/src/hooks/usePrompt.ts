import { useEffect, useRef, useState } from 'react';

interface Prompt<Question, Answer> {
  /** The question that awaits an answer. */
  question: Question | undefined;
  /** Resolves to undefined if the user gives no answer, or the caller unmounts. */
  askQuestion: (question: Question) => Promise<Answer | undefined>;
  answerQuestion: (answer: Answer | undefined) => void;
}

/** Lets an asynchronous task wait for the answer to a dialog or sheet. */
export function usePrompt<Question, Answer>(): Prompt<Question, Answer> {
  const [question, setQuestion] = useState<Question>();
  const resolveRef = useRef<(answer: Answer | undefined) => void>(undefined);

  useEffect(() => () => resolveRef.current?.(undefined), []);

  function askQuestion(newQuestion: Question): Promise<Answer | undefined> {
    setQuestion(newQuestion);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  function answerQuestion(answer: Answer | undefined): void {
    setQuestion(undefined);
    resolveRef.current?.(answer);
  }

  return { question, askQuestion, answerQuestion };
}
