import { getDirection } from "@/lib/languages";
import type { AppThunk } from "@/store";
import { flushPersistedState } from "@/store/persistence";
import { restartRequested, restartSucceeded } from "@/store/slices/preferences";

/** Restarts the app in the direction of its language, and then opens `resumePath`. */
export function restartApp(resumePath: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { layoutDirection }) => {
    const direction = getDirection(getState().preferences.language);
    dispatch(restartRequested({ direction, resumePath }));
    await dispatch(flushPersistedState());
    await layoutDirection.restartWithDirection(direction);
  };
}

/** At launch, restarts at most once if the layout's direction is not the language's. */
export function alignLayoutDirection(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { layoutDirection }) => {
    const { language, restartDirection } = getState().preferences;
    const direction = getDirection(language);
    if (direction === layoutDirection.getDirection()) {
      dispatch(restartSucceeded());
    } else if (direction !== restartDirection) {
      await dispatch(restartApp(null));
    }
  };
}
