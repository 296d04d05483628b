import { FakeBilling } from "@/dev/fakeBilling";
import { FakeIdentityProvider } from "@/dev/fakeIdentityProvider";
import { FakeHomeWidget } from "@/dev/fakeHomeWidget";
import { FakePush } from "@/dev/fakePush";
import { createEventStream } from "@/services/event-stream";
import { createStore, startStore } from "@/store";
import { flushPersistedState } from "@/store/persistence";
import { startSession } from "@/store/session-thunks";

import { buildHome, buildLesson, buildUser } from "./fixtures";
import { API_URL, MockApi } from "./mock-api";
import { createMockSocketClass } from "./mock-socket";

/** A phone whose storage outlives the app, so that a test can launch it again. */
export class TestPhone {
  readonly api = new MockApi();
  readonly Socket = createMockSocketClass();
  readonly storedValues = new Map<string, string>();
  readonly cachedAudioUrls = new Set<string>();
  readonly sharedFiles = new Map<string, string>();
  /** The direction passed to each restart. */
  readonly restarts: string[] = [];
  direction = "ltr";
  token: string | null = null;
  private isOnline = true;
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>();

  readonly services = {
    apiUrl: API_URL,
    eventStream: createEventStream(API_URL, this.Socket),
    homeWidget: new FakeHomeWidget(),
    httpClient: this.api.httpClient,
    identityProvider: new FakeIdentityProvider("apple"),
    TimePicker: () => null,
    billing: new FakeBilling(),
    push: new FakePush(),
    storage: {
      getItem: async (key) => this.storedValues.get(key) ?? null,
      setItem: async (key, value) => void this.storedValues.set(key, value),
      removeItem: async (key) => void this.storedValues.delete(key),
      getAllKeys: async () => [...this.storedValues.keys()],
    },
    tokenStorage: {
      loadToken: async () => this.token,
      saveToken: async (token) => void (this.token = token),
      deleteToken: async () => void (this.token = null),
    },
    audioCache: {
      getLocalUri: async (url) => (this.cachedAudioUrls.has(url) ? `file:${url}` : null),
      downloadAudio: async (url) => void this.cachedAudioUrls.add(url),
      retainAudio: async (urls) =>
        this.cachedAudioUrls.forEach(
          (url) => urls.includes(url) || this.cachedAudioUrls.delete(url),
        ),
    },
    fileSharing: {
      shareJsonFile: async (name, json) => void this.sharedFiles.set(name, json),
      deleteSharedFiles: async () => this.sharedFiles.clear(),
    },
    connectivity: {
      subscribe: (listener) => {
        this.connectivityListeners.add(listener);
        listener(this.isOnline);
        return () => this.connectivityListeners.delete(listener);
      },
    },
    layoutDirection: {
      getDirection: () => this.direction,
      restartWithDirection: async (direction) => void this.restarts.push(direction),
    },
  };

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.api.isReachable = isOnline;
    this.connectivityListeners.forEach((listener) => listener(isOnline));
  }

  async launchStore() {
    const store = createStore(this.services);
    await startStore(store);
    return store;
  }
}

/** Returns a phone that is signed in, and whose API serves `user`, `home` and `lesson`. */
export async function createSignedInPhone({
  user = buildUser(),
  lesson = buildLesson(),
  home = buildHome({ lesson }),
} = {}) {
  const phone = new TestPhone();
  let profile = user;
  phone.api.setRoute("GET /v1/me", () => profile);
  phone.api.setRoute("PATCH /v1/me", ({ body }) => (profile = { ...profile, ...body }));
  phone.api.setRoute("GET /v1/home", home);
  phone.api.setRoute(`GET /v1/lessons/${lesson.id}`, lesson);

  const store = await phone.launchStore();
  await store.dispatch(startSession({ session_token: `token-${user.id}`, user }));
  await store.dispatch(flushPersistedState());
  phone.direction = user.language === "he" ? "rtl" : "ltr";
  return phone;
}
