import { Redirect, useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Celebration } from "@/components/results/celebration";
import { useSample } from "@/components/sample/sample-provider";
import { SignUpPrompt } from "@/components/sample/sign-up-prompt";
import { Button } from "@/components/ui/button";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { useTranslation } from "@/hooks/use-translation";
import { countCorrectAnswers } from "@/lib/points";

export default function SampleResultsRoute(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const { lesson, answers, isFinished } = useSample();

  if (!isFinished) {
    return <Redirect href="/sample" />;
  }
  return (
    <Screen
      contentClassName="justify-center"
      footer={
        <ScreenFooter>
          <Button
            label={translate("quiz.signUpPrompt.signUp")}
            onPress={() => router.navigate("/sign-up")}
          />
          <Button
            variant="link"
            label={translate("quiz.signUpPrompt.notNow")}
            onPress={() => router.dismissTo("/welcome")}
          />
        </ScreenFooter>
      }
    >
      <Celebration
        correctCount={countCorrectAnswers(lesson.questions, answers)}
        questionCount={lesson.questions.length}
      />
      <SignUpPrompt />
    </Screen>
  );
}
