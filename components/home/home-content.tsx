import type { ReactNode } from "react";

import { ExtraLessonList } from "@/components/extra-lessons/extra-lesson-list";
import { ReceivedCheers } from "@/components/friends/received-cheers";
import { DailyLesson } from "@/components/home/daily-lesson";
import { SyncNotices } from "@/components/home/sync-notices";
import { WeeklyStats } from "@/components/home/weekly-stats";
import { PermissionOffer } from "@/components/notifications/permission-offer";
import { PaymentProblemNotice } from "@/components/premium/payment-problem-notice";
import { ReviewOffer } from "@/components/review/review-offer";
import { WeekStrip } from "@/components/streak/week-strip";
import { Card } from "@/components/ui/card";
import type { HomeView } from "@/store/home-selectors";

export function HomeContent({ home }: { home: HomeView }): ReactNode {
  return (
    <>
      <PaymentProblemNotice />
      <DailyLesson home={home} />
      <ExtraLessonList lessons={home.extraLessons} />
      {home.lesson?.is_completed && <ReviewOffer />}
      <SyncNotices />
      <ReceivedCheers />
      <Card className="py-3">
        <WeekStrip today={home.today} completedDates={home.completedDates} />
      </Card>
      <WeeklyStats home={home} />
      <PermissionOffer />
    </>
  );
}
