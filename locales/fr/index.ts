import auth from "./auth.json";
import chat from "./chat.json";
import common from "./common.json";
import errors from "./errors.json";
import friends from "./friends.json";
import home from "./home.json";
import league from "./league.json";
import lesson from "./lesson.json";
import library from "./library.json";
import onboarding from "./onboarding.json";
import preferences from "./preferences.json";
import premium from "./premium.json";
import progress from "./progress.json";
import quiz from "./quiz.json";
import reminders from "./reminders.json";
import reports from "./reports.json";
import review from "./review.json";
import settings from "./settings.json";
import topics from "./topics.json";
import welcome from "./welcome.json";
import widget from "./widget.json";

export const fr = {
  auth,
  chat,
  common,
  errors,
  friends,
  home,
  league,
  lesson,
  library,
  onboarding,
  preferences,
  premium,
  progress,
  quiz,
  reminders,
  reports,
  review,
  settings,
  topics,
  welcome,
  widget,
};
