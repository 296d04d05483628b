import {
  BROWSER_PREREQUISITE,
  requirePrerequisites,
  SERVER_PREREQUISITES,
} from "./prerequisites";

requirePrerequisites([...SERVER_PREREQUISITES, BROWSER_PREREQUISITE]);
