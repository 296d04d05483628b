import type { ReactNode } from "react";

import { CuriosityMap } from "@/components/progress/curiosity-map";
import { FirstDay } from "@/components/progress/first-day";
import { WeeklyChart } from "@/components/progress/weekly-chart";
import { StatTile, StatTileRow } from "@/components/ui/stat-tile";
import { useTranslation } from "@/hooks/use-translation";
import { formatNumber } from "@/lib/format";
import type { ProgressResponse } from "@/store/api/generated";

export function ProgressContent({ progress }: { progress: ProgressResponse }): ReactNode {
  const { translate, language } = useTranslation();
  if (progress.lesson_count === 0) {
    return <FirstDay />;
  }
  return (
    <>
      <StatTileRow>
        <StatTile
          icon="flame"
          iconColor="flame"
          value={translate("common.days", { count: progress.best_streak })}
          label={translate("progress.bestStreak")}
        />
        <StatTile
          icon="book"
          iconColor="primary"
          value={formatNumber(progress.lesson_count, language)}
          label={translate("progress.lessonsDone")}
        />
      </StatTileRow>
      {progress.retained_fact_count > 0 && (
        <StatTileRow>
          <StatTile
            icon="bulb"
            iconColor="primary"
            value={formatNumber(progress.retained_fact_count, language)}
            label={translate("review.retainedFacts")}
          />
        </StatTileRow>
      )}
      <WeeklyChart weeks={progress.weeks} />
      <CuriosityMap topics={progress.topics} />
    </>
  );
}
