import fc from "fast-check";

import { sessionEnded } from "@/store/session-actions";
import { syncAttempts } from "@/store/attempt-thunks";
import { createStore, startStore } from "@/store";
import { startSession } from "@/store/session-thunks";

import { buildLesson, buildUser } from "../support/fixtures";
import { buildErrorResponse, MockApi } from "../support/mock-api";
import { TestPhone } from "../support/test-phone";
import { ATTEMPT_RESPONSE, finishQuiz } from "./attempt-helpers";

const USER_IDS = ["user-a", "user-b"];
const SETTLE_TICK_COUNT = 60;

/** One phone and one server, with faults at any await. */
class Simulation {
  network = "online";
  /** "user/lesson" of each quiz whose Results the learner saw. */
  readonly acknowledgedQuizzes = [];
  /** "user/lesson" by attempt id, as the idempotent server stores them. */
  readonly storedAttempts = new Map();
  private readonly phone = new TestPhone();
  private process;
  private lessonCount = 0;

  /** Kills the running app, whose later storage and network calls then never finish. */
  async relaunch() {
    const process = { store: undefined };
    this.process = process;
    const whileAlive =
      (operation) =>
      (...operationArguments) =>
        this.process === process
          ? operation(...operationArguments)
          : new Promise(() => {});
    const guardService = (service) =>
      Object.fromEntries(
        Object.entries(service).map(([name, call]) => [name, whileAlive(call)]),
      );

    const api = new MockApi();
    api.setRoute("POST /v1/attempts", whileAlive(this.receiveAttempt));
    const { services } = this.phone;
    process.store = createStore({
      ...services,
      httpClient: api.httpClient,
      storage: guardService(services.storage),
      tokenStorage: guardService(services.tokenStorage),
    });
    await startStore(process.store);
  }

  private receiveAttempt = ({ token, body }) => {
    if (this.network === "offline") {
      throw new Error("The request was dropped.");
    }
    if (this.network === "unauthenticated" || !token) {
      return buildErrorResponse(401, "unauthenticated");
    }
    this.storedAttempts.set(body.id, `${token}/${body.lesson_id}`);
    if (this.network === "dropping responses") {
      throw new Error("The response was dropped.");
    }
    return ATTEMPT_RESPONSE;
  };

  async signIn(userId) {
    const { store } = this.process;
    store.dispatch(sessionEnded({ reason: "signed_out" }));
    await store.dispatch(
      startSession({ session_token: userId, user: buildUser({ id: userId }) }),
    );
  }

  startQuizCompletion() {
    const { store } = this.process;
    const userId = store.getState().session.user?.id;
    if (userId) {
      const lesson = buildLesson({ id: `${userId}-lesson-${this.lessonCount++}` });
      void finishQuiz(store, lesson).then(() =>
        this.acknowledgedQuizzes.push(`${userId}/${lesson.id}`),
      );
    }
  }

  sync() {
    return this.process.store.dispatch(syncAttempts());
  }
}

async function waitForTicks(tickCount) {
  for (let tick = 0; tick < tickCount; tick++) {
    await Promise.resolve();
  }
}

const STEPS = {
  "finish a quiz": (simulation) => simulation.startQuizCompletion(),
  "start a sync": (simulation) => void simulation.sync(),
  "kill the app": (simulation) => simulation.relaunch(),
  "write the persisted state": () => jest.advanceTimersByTime(10),
  ...Object.fromEntries(
    USER_IDS.map((userId) => [
      `sign in as ${userId}`,
      (simulation) => simulation.signIn(userId),
    ]),
  ),
  ...Object.fromEntries(
    ["online", "offline", "dropping responses", "unauthenticated"].map((network) => [
      `become ${network}`,
      (simulation) => void (simulation.network = network),
    ]),
  ),
};

// The next step starts after a random number of ticks, so it lands inside the previous one.
const stepSequences = fc.array(
  fc.tuple(
    fc.constantFrom("finish a quiz", "start a sync", ...Object.keys(STEPS)),
    fc.nat(SETTLE_TICK_COUNT),
  ),
  { minLength: 8, maxLength: 24 },
);

test("1,000 random fault sequences lose and duplicate no attempt", async () => {
  await fc.assert(
    fc.asyncProperty(stepSequences, async (steps) => {
      const simulation = new Simulation();
      await simulation.relaunch();
      await simulation.signIn("user-a");
      for (const [stepName, tickCount] of steps) {
        await STEPS[stepName](simulation);
        await waitForTicks(tickCount);
      }

      await simulation.relaunch();
      simulation.network = "online";
      for (const userId of USER_IDS) {
        await simulation.signIn(userId);
        await simulation.sync();
      }
      jest.clearAllTimers();

      const storedQuizzes = [...simulation.storedAttempts.values()];
      expect(storedQuizzes).toEqual(
        expect.arrayContaining(simulation.acknowledgedQuizzes),
      );
      expect(storedQuizzes).toEqual([...new Set(storedQuizzes)]);
      expect(storedQuizzes.filter((quiz) => !/^(user-.)\/\1-/.test(quiz))).toEqual([]);
    }),
    { numRuns: 1000, seed: 20270310 },
  );
}, 240_000);
