import deContent from "@/assets/sample-lesson/de.json";
import deAudio from "@/assets/sample-lesson/de.mp3";
import enContent from "@/assets/sample-lesson/en.json";
import enAudio from "@/assets/sample-lesson/en.mp3";
import esContent from "@/assets/sample-lesson/es.json";
import esAudio from "@/assets/sample-lesson/es.mp3";
import frContent from "@/assets/sample-lesson/fr.json";
import frAudio from "@/assets/sample-lesson/fr.mp3";
import heContent from "@/assets/sample-lesson/he.json";
import heAudio from "@/assets/sample-lesson/he.mp3";
import ptContent from "@/assets/sample-lesson/pt.json";
import ptAudio from "@/assets/sample-lesson/pt.mp3";
import type { ReadableLesson } from "@/lib/readable-lesson";
import type { Language, TopicKey } from "@/store/api/generated";

function createSampleLesson(
  language: Language,
  content: typeof enContent,
  audioAssetId: number,
): ReadableLesson {
  return {
    ...content,
    topic_key: content.topic_key as TopicKey,
    language,
    audio_status: "ready",
    audio_url: null,
    audioAssetId,
  };
}

export const SAMPLE_LESSONS: Record<Language, ReadableLesson> = {
  de: createSampleLesson("de", deContent, deAudio),
  en: createSampleLesson("en", enContent, enAudio),
  es: createSampleLesson("es", esContent, esAudio),
  fr: createSampleLesson("fr", frContent, frAudio),
  he: createSampleLesson("he", heContent, heAudio),
  pt: createSampleLesson("pt", ptContent, ptAudio),
};
