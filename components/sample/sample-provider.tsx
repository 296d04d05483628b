import {
  createContext,
  useContext,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";

import { SAMPLE_LESSONS } from "@/constants/sample-lessons";
import { useTranslation } from "@/hooks/use-translation";
import type { ReadableLesson } from "@/lib/readable-lesson";

type Sample = {
  lesson: ReadableLesson;
  answers: number[];
  isFinished: boolean;
  setAnswers: Dispatch<SetStateAction<number[]>>;
};

const SampleContext = createContext<Sample | null>(null);

/** Holds a guest's answers in memory only, for as long as the sample is open. */
export function SampleProvider({ children }: { children: ReactNode }): ReactNode {
  const lesson = SAMPLE_LESSONS[useTranslation().language];
  const [answers, setAnswers] = useState<number[]>([]);
  const isFinished = answers.length === lesson.questions.length;

  return (
    <SampleContext value={{ lesson, answers, isFinished, setAnswers }}>
      {children}
    </SampleContext>
  );
}

export function useSample(): Sample {
  const sample = useContext(SampleContext);
  if (!sample) {
    throw new Error("useSample must be called inside SampleProvider.");
  }
  return sample;
}
