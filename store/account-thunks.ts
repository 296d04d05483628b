/** Each thunk rejects with an `ApiError`. None leaves a password or token in the API cache. */
import { isPlausibleEmail, isValidPassword, normalizeEmail } from "@/lib/account-inputs";
import { getErrorCode, type ApiError, type ApiErrorCode } from "@/lib/api-error";
import { getDeviceTimeZone } from "@/lib/device-time";
import type { IdentityProvider } from "@/services/identity-provider";
import type { AppThunk } from "@/store";
import {
  generatedApi,
  type Language,
  type ProofResponse,
  type SessionResponse,
} from "@/store/api/generated";
import { forgetDeletedAccount, startSession } from "@/store/session-thunks";
import {
  accountDeleted,
  codeRequested,
  emailProven,
  type CodePurpose,
} from "@/store/slices/account";
import { textSizeChosen } from "@/store/slices/preferences";

const { endpoints } = generatedApi;
const UNTRACKED = { track: false };

function createLocalError(code: ApiErrorCode): ApiError {
  return { code, status: null };
}

function parseEmail(text: string): string {
  const email = normalizeEmail(text);
  if (!isPlausibleEmail(email)) {
    throw createLocalError("invalid_email");
  }
  return email;
}

function parsePassword(password: string): string {
  if (!isValidPassword(password)) {
    throw createLocalError("invalid_password");
  }
  return password;
}

type AccountDefaults = { language: Language; timezone: string };

/** Makes a call that can create an account. A zone that the server lacks must not block it. */
function sendWithAccountDefaults<Response>(
  sendRequest: (defaults: AccountDefaults) => { unwrap(): Promise<Response> },
): AppThunk<Promise<Response>> {
  return (_dispatch, getState) => {
    const { language } = getState().preferences;
    const sendInZone = (timezone: string) => sendRequest({ language, timezone }).unwrap();
    return sendInZone(getDeviceTimeZone()).catch((error: unknown) => {
      if (getErrorCode(error) === "invalid_timezone") {
        return sendInZone("UTC");
      }
      throw error;
    });
  };
}

/** An account that is not set up yet takes the phone's text size instead of resetting it. */
function enterAccount(session: SessionResponse): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    if (session.user.topic_keys.length === 0) {
      dispatch(textSizeChosen(getState().preferences.textSize));
    }
    return dispatch(startSession(session));
  };
}

export function signUpWithPassword(
  email: string,
  password: string,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const body = { email: parseEmail(email), password: parsePassword(password) };
    const session = await dispatch(
      sendWithAccountDefaults((defaults) =>
        dispatch(endpoints.signUp.initiate({ ...body, ...defaults }, UNTRACKED)),
      ),
    );
    await dispatch(enterAccount(session));
  };
}

export function signInWithPassword(
  email: string,
  password: string,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const body = { email: parseEmail(email), password: parsePassword(password) };
    const session = await dispatch(endpoints.signIn.initiate(body, UNTRACKED)).unwrap();
    await dispatch(enterAccount(session));
  };
}

export function requestCode(
  email: string,
  purpose: CodePurpose,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const body = { email: parseEmail(email), language: getState().preferences.language };
    dispatch(codeRequested(purpose));
    await dispatch(endpoints.requestCode.initiate(body, UNTRACKED)).unwrap();
  };
}

function submitProof(
  sendRequest: (defaults: AccountDefaults) => { unwrap(): Promise<ProofResponse> },
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const proof = await dispatch(sendWithAccountDefaults(sendRequest));
    await dispatch(enterAccount(proof));
    dispatch(emailProven({ wereCredentialsRemoved: proof.were_credentials_removed }));
  };
}

export function verifyCode(email: string, code: string): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      submitProof((defaults) =>
        dispatch(endpoints.verifyCode.initiate({ email, code, ...defaults }, UNTRACKED)),
      ),
    );
}

export function verifyLink(token: string): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      submitProof((defaults) =>
        dispatch(endpoints.verifyLink.initiate({ token, ...defaults }, UNTRACKED)),
      ),
    );
}

/** Resolves without signing in if the user closes the provider's sheet. */
export function signInWithProvider(provider: IdentityProvider): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const credential = await provider.requestCredential().catch(() => {
      throw createLocalError("identity_unavailable");
    });
    if (!credential) {
      return;
    }
    const body = {
      provider: provider.name,
      identity_token: credential.identityToken,
      nonce: credential.nonce,
      authorization_code: credential.authorizationCode,
    };
    await dispatch(
      submitProof((defaults) =>
        dispatch(endpoints.verifyIdentity.initiate({ ...body, ...defaults }, UNTRACKED)),
      ),
    );
  };
}

/** Replaces an unverified address. The server mails a code to the new one. */
export function changeEmail(email: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const body = { email: parseEmail(email) };
    await dispatch(endpoints.changeEmail.initiate(body, UNTRACKED)).unwrap();
  };
}

export function setPassword(password: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const body = { password: parsePassword(password) };
    await dispatch(endpoints.setPassword.initiate(body, UNTRACKED)).unwrap();
    dispatch(generatedApi.util.invalidateTags(["User"]));
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(endpoints.deleteMe.initiate(undefined, UNTRACKED)).unwrap();
    await dispatch(forgetDeletedAccount());
    dispatch(accountDeleted());
  };
}
