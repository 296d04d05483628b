const COMPLETION_POINTS = 10;
const POINTS_PER_CORRECT_ANSWER = 5;
const PERFECT_BONUS_POINTS = 10;

export type PointsBreakdown = {
  completion: number;
  correctAnswers: number;
  perfectBonus: number;
  total: number;
};

/** Returns the points of a first attempt. The server's score is authoritative. */
export function calculatePoints(
  correctCount: number,
  questionCount: number,
): PointsBreakdown {
  const correctAnswers = correctCount * POINTS_PER_CORRECT_ANSWER;
  const perfectBonus = correctCount === questionCount ? PERFECT_BONUS_POINTS : 0;
  return {
    completion: COMPLETION_POINTS,
    correctAnswers,
    perfectBonus,
    total: COMPLETION_POINTS + correctAnswers + perfectBonus,
  };
}

export function countCorrectAnswers(
  questions: { correct_index: number }[],
  answers: number[],
): number {
  return questions.filter((question, index) => answers[index] === question.correct_index)
    .length;
}
