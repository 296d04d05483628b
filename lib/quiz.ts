export type Question = {
  prompt: string;
  options: string[];
  correct_index: number;
  explanation: string;
};

export type ScoreLevel = "perfect" | "good" | "finished";

export function getScoreLevel(correctCount: number, questionCount: number): ScoreLevel {
  if (correctCount === questionCount) {
    return "perfect";
  }
  return correctCount >= questionCount / 2 ? "good" : "finished";
}

/** Records the first answer to the next open question, and ignores any other. */
export function appendAnswer(
  answers: number[],
  questionIndex: number,
  optionIndex: number,
): number[] {
  return questionIndex === answers.length ? [...answers, optionIndex] : answers;
}
