import { File } from "expo-file-system";

import { createDeviceAudioCache } from "@/services/device-audio-cache";

jest.mock("expo-file-system", () => {
  class MockFile {
    static downloadFileAsync = jest.fn(async () => {});
    exists = false;
    open = () => ({ readBytes: () => Uint8Array.from([0x49, 0x44, 0x33]), close() {} });
    move() {}
  }
  class MockDirectory {
    create() {}
  }
  return { File: MockFile, Directory: MockDirectory, Paths: { basename: (url) => url } };
});

const AUDIO_URL = "https://api.dayleaf.test/audio/lesson.mp3";
const downloadFile = jest.mocked(File.downloadFileAsync);

beforeEach(() => downloadFile.mockClear());

test("concurrent requests for one file share one download", async () => {
  const cache = createDeviceAudioCache();

  await Promise.all([cache.downloadAudio(AUDIO_URL), cache.downloadAudio(AUDIO_URL)]);

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test("a failed download can be requested again", async () => {
  const cache = createDeviceAudioCache();
  downloadFile.mockRejectedValueOnce(new Error("Connection lost."));
  await expect(cache.downloadAudio(AUDIO_URL)).rejects.toThrow("Connection lost.");

  await cache.downloadAudio(AUDIO_URL);

  expect(downloadFile).toHaveBeenCalledTimes(2);
});
