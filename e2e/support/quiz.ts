import type { AppDriver } from "./app-driver";

export function waitForQuestion(app: AppDriver) {
  return app.page.getByTestId("answer-option").first().waitFor();
}

export function chooseOption(app: AppDriver, question, { isCorrect = true } = {}) {
  const optionIndex = (question.correct_index + (isCorrect ? 0 : 1)) % 4;
  return app.page.getByTestId("answer-option").nth(optionIndex).click();
}

/** Answers the open quiz's remaining `questions` correctly, and opens Results. */
export async function finishQuiz(app: AppDriver, questions) {
  for (const question of questions) {
    await chooseOption(app, question);
    const isLast = question === questions.at(-1);
    await app.getButton(isLast ? "quiz.seeResults" : "quiz.nextQuestion").click();
  }
}
