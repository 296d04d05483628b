import type { AppThunk } from "@/store";
import { generatedApi, type SessionResponse } from "@/store/api/generated";
import { deleteAttempt, loadAttempts } from "@/store/attempt-storage";
import { flushPersistedState } from "@/store/persistence";
import { sessionEnded } from "@/store/session-actions";
import { queueLoaded } from "@/store/slices/attempts";
import { reviewAnswersDeleted } from "@/store/slices/review-answers";
import { sessionStarted } from "@/store/slices/session";

function openSession({ session_token, user }: SessionResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const queue = await loadAttempts(storage, user.id);
    dispatch(sessionStarted({ user, token: session_token }));
    dispatch(queueLoaded(queue));
  };
}

/** Signs the phone in with the response of any sign-in call. */
export function startSession(session: SessionResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStorage }) => {
    const currentUser = getState().session.user;
    if (currentUser && currentUser.id !== session.user.id) {
      dispatch(sessionEnded({ reason: "signed_out" }));
    }
    // The previous account must be off the disk first, or a crash would pair it with this token.
    await dispatch(flushPersistedState());
    await tokenStorage.saveToken(session.session_token);
    await dispatch(openSession(session));
  };
}

/** Resumes the stored session. The iOS keychain outlives a reinstall; the stored user does not. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStorage }) => {
    const { user } = getState().session;
    // Android cannot decrypt a token that was restored from another phone's backup.
    const token = await tokenStorage.loadToken().catch(() => null);
    if (user && token) {
      await dispatch(openSession({ session_token: token, user }));
    } else {
      dispatch(sessionEnded({ reason: user ? "token_missing" : "user_missing" }));
    }
  };
}

/** Signs out, offline too. Unsent attempts stay stored until their account returns. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(generatedApi.endpoints.signOut.initiate(undefined, { track: false }));
    dispatch(sessionEnded({ reason: "signed_out" }));
  };
}

/** Removes everything of the signed-in account from the phone, once the server has deleted it. */
export function forgetDeletedAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { queue } = getState().attempts;
    dispatch(reviewAnswersDeleted({ userId: getState().session.user?.id }));
    dispatch(sessionEnded({ reason: "signed_out" }));
    await Promise.all(queue.map((attempt) => deleteAttempt(storage, attempt)));
  };
}
