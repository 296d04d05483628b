import germanSample from "@/assets/sample-lesson/de.json";

import { chooseOption, finishQuiz } from "../support/quiz";
import type { Scenarios } from "../support/scenarios";

const LONG_QUESTION = {
  prompt: "Warum blieben die römischen Fernhandelsstraßen jahrhundertelang befahrbar?",
  options: [1, 2, 3, 4].map(
    (number) =>
      `Weil ${number} Entwässerungsgräben das Niederschlagswasser zuverlässig von der Fahrbahn wegleiteten`,
  ),
  correct_index: 0,
  explanation:
    "Die gewölbte Fahrbahnoberfläche leitete das Regenwasser in seitliche Gräben, sodass der Unterbau trocken blieb und auch strenger Frost die Steinschichten kaum beschädigen konnte.",
};

async function launchWithLesson({ api, app }, overrides) {
  const account = await api.createAccount();
  const lesson = { ...(await api.getDailyLesson(account)), ...overrides };
  await app.stubResponse(`/v1/lessons/${lesson.id}`, lesson);
  await app.launch(account, `/lessons/${lesson.id}`);
  await app.getButton("lesson.takeQuiz").waitFor();
}

export const scenarios: Scenarios = {
  async sample({ app, capture }) {
    await app.launch(null, "/sample");
    await app.getButton("lesson.audio.play").click();
    await app.getControl("slider", "lesson.audio.position").click();
    await capture("lesson-sample");

    await app.getButton("lesson.takeQuiz").click();
    await finishQuiz(
      app,
      [1, 2, 0, 0].map((index) => ({ correct_index: index })),
    );
    await app.getButton("quiz.signUpPrompt.signUp").waitFor();
    await capture("lesson-sample-results");
  },

  async quiz({ api, app, capture }) {
    const account = await api.createAccount();
    await api.completeDailyLesson(account, { daysAgo: 1 });
    const { id, questions } = await api.getDailyLesson(account);
    await app.launch(account, `/lessons/${id}`);
    await app.getButton("lesson.takeQuiz").click();
    await capture("quiz-question");

    await chooseOption(app, questions[0]);
    await capture("quiz-correct");

    await app.getButton("quiz.nextQuestion").click();
    await finishQuiz(app, questions.slice(1));
    await app.getText("quiz.results.perfect").waitFor();
    await capture("results-perfect");

    await app.openPath(`/lessons/${id}`);
    await app.getButton("lesson.retakeQuiz").click();
    await app.setOnline(false);
    await chooseOption(app, questions[0], { isCorrect: false });
    await capture("quiz-incorrect");

    await app.getButton("quiz.nextQuestion").click();
    await finishQuiz(app, questions.slice(1));
    await app.getText("quiz.results.savedOffline").scrollIntoViewIfNeeded();
    await capture("results-retake-offline");
  },

  async "failed audio and long text"({ api, app, capture }) {
    await launchWithLesson(
      { api, app },
      {
        title: germanSample.title,
        body: germanSample.body,
        topic_key: "health",
        audio_status: "failed",
        audio_url: null,
        language: "de",
        questions: [LONG_QUESTION, LONG_QUESTION, LONG_QUESTION],
      },
    );
    await capture("lesson-audio-unavailable");

    await app.getButton("lesson.takeQuiz").click();
    await capture("quiz-long-question");

    await app.page.getByTestId("answer-option").last().scrollIntoViewIfNeeded();
    await capture("quiz-long-question-end");

    await chooseOption(app, LONG_QUESTION, { isCorrect: false });
    await capture("quiz-long-feedback");
  },

  async "device voice"({ api, app, capture }) {
    await app.page.addInitScript(() => {
      speechSynthesis.getVoices = () => [{ lang: "zu-ZA" } as SpeechSynthesisVoice];
    });
    await launchWithLesson(
      { api, app },
      { audio_status: "device_voice", audio_url: null },
    );
    await app.getButton("lesson.audio.sentence.forward").click();
    await capture("lesson-device-voice");

    await app.getButton("lesson.audio.play").click();
    await app.getText("lesson.audio.noDeviceVoice").waitFor();
    await capture("lesson-no-device-voice");
  },

  async "audio not downloaded"({ api, app, capture }) {
    await app.stallResponse("/audio/stalled.mp3");
    await launchWithLesson(
      { api, app },
      { audio_status: "ready", audio_url: "/audio/stalled.mp3" },
    );
    await app.setOnline(false);
    await app.getText("lesson.audio.unavailable").waitFor();
    await capture("lesson-audio-offline");
  },

  async "pending audio"({ api, app, capture }) {
    await launchWithLesson({ api, app }, { audio_status: "pending", audio_url: null });
    await capture("lesson-audio-pending");
  },

  async "no cache"({ api, app, capture }) {
    const path = `/lessons/${crypto.randomUUID()}`;
    await app.stallResponse(`/v1${path}`);
    await app.launch(await api.createAccount(), path);
    await app.getControl("progressbar", "common.loading").waitFor();
    await capture("lesson-loading");

    await app.setOnline(false);
    await app.openPath(path);
    await app.getText("lesson.offline").waitFor();
    await capture("lesson-offline");
  },
};
