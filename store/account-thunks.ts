/** Each thunk rejects with an `ApiError`. None leaves a password or token in the API cache. */
import { isPlausibleEmail, isValidPassword, normalizeEmail } from "@/lib/account-inputs";
import type { ApiError, ApiErrorCode } from "@/lib/api-error";
import { getDeviceTimeZone } from "@/lib/dates";
import type { IdentityProvider } from "@/services/identity-provider";
import type { AppThunk, RootState } from "@/store";
import { generatedApi, type Language, type ProofResponse } from "@/store/api/generated";
import { forgetDeletedAccount, startSession } from "@/store/session-thunks";
import {
  accountDeleted,
  codeRequested,
  emailProven,
  type CodePurpose,
} from "@/store/slices/account";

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

function selectAccountDefaults(state: RootState): {
  language: Language;
  timezone: string;
} {
  return { language: state.preferences.language, timezone: getDeviceTimeZone() };
}

export function signUpWithPassword(
  email: string,
  password: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const body = {
      email: parseEmail(email),
      password: parsePassword(password),
      ...selectAccountDefaults(getState()),
    };
    const session = await dispatch(endpoints.signUp.initiate(body, UNTRACKED)).unwrap();
    await dispatch(startSession(session));
  };
}

export function signInWithPassword(
  email: string,
  password: string,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const body = { email: parseEmail(email), password: parsePassword(password) };
    const session = await dispatch(endpoints.signIn.initiate(body, UNTRACKED)).unwrap();
    await dispatch(startSession(session));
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

function acceptProof(proof: ProofResponse): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(startSession(proof));
    dispatch(emailProven({ wereCredentialsRemoved: proof.were_credentials_removed }));
  };
}

export function verifyCode(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const body = { email, code, ...selectAccountDefaults(getState()) };
    const proof = await dispatch(endpoints.verifyCode.initiate(body, UNTRACKED)).unwrap();
    await dispatch(acceptProof(proof));
  };
}

export function verifyLink(token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const body = { token, ...selectAccountDefaults(getState()) };
    const proof = await dispatch(endpoints.verifyLink.initiate(body, UNTRACKED)).unwrap();
    await dispatch(acceptProof(proof));
  };
}

/** Resolves without signing in if the user closes the provider's sheet. */
export function signInWithProvider(provider: IdentityProvider): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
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
      ...selectAccountDefaults(getState()),
    };
    const proof = await dispatch(
      endpoints.verifyIdentity.initiate(body, UNTRACKED),
    ).unwrap();
    await dispatch(acceptProof(proof));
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
