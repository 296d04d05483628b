/** The widget's name in app.config.ts. */
export const WIDGET_NAME = "StreakWidget";

export const HOME_URL = "dayleaf:///";
