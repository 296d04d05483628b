import { baseApi as api } from "./base";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
      query: () => ({ url: `/v1/home` }),
    }),
    createDailyLesson: build.mutation<
      CreateDailyLessonApiResponse,
      CreateDailyLessonApiArg
    >({
      query: () => ({ url: `/v1/lessons/daily`, method: "POST" }),
    }),
    getLesson: build.query<GetLessonApiResponse, GetLessonApiArg>({
      query: (queryArg) => ({
        url: `/v1/lessons/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    createExtraLesson: build.mutation<
      CreateExtraLessonApiResponse,
      CreateExtraLessonApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/lessons/extra`,
        method: "POST",
        body: queryArg,
      }),
    }),
    getChat: build.query<GetChatApiResponse, GetChatApiArg>({
      query: (queryArg) => ({
        url: `/v1/lessons/${encodeURIComponent(String(queryArg))}/messages`,
      }),
    }),
    askQuestion: build.mutation<AskQuestionApiResponse, AskQuestionApiArg>({
      query: (queryArg) => ({
        url: `/v1/lessons/${encodeURIComponent(String(queryArg.lessonId))}/messages`,
        method: "POST",
        body: queryArg.chatQuestionRequest,
      }),
    }),
    createAttempt: build.mutation<
      CreateAttemptApiResponse,
      CreateAttemptApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/attempts`,
        method: "POST",
        body: queryArg,
      }),
    }),
    getLeague: build.query<GetLeagueApiResponse, GetLeagueApiArg>({
      query: () => ({ url: `/v1/league` }),
    }),
    getFriendRanking: build.query<
      GetFriendRankingApiResponse,
      GetFriendRankingApiArg
    >({
      query: () => ({ url: `/v1/league/friends` }),
    }),
    markLeagueResultSeen: build.mutation<
      MarkLeagueResultSeenApiResponse,
      MarkLeagueResultSeenApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/league/results/${encodeURIComponent(String(queryArg))}/seen`,
        method: "PUT",
      }),
    }),
    getProgress: build.query<GetProgressApiResponse, GetProgressApiArg>({
      query: () => ({ url: `/v1/progress` }),
    }),
    getExploredSubtopics: build.query<
      GetExploredSubtopicsApiResponse,
      GetExploredSubtopicsApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/progress/topics/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    getLibraryPage: build.query<
      GetLibraryPageApiResponse,
      GetLibraryPageApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/library`,
        params: {
          topic_key: queryArg.topicKey,
          search: queryArg.search,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getReview: build.query<GetReviewApiResponse, GetReviewApiArg>({
      query: () => ({ url: `/v1/review` }),
    }),
    createReviewAnswer: build.mutation<
      CreateReviewAnswerApiResponse,
      CreateReviewAnswerApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/review/answers`,
        method: "POST",
        body: queryArg,
      }),
    }),
    createDataExport: build.mutation<
      CreateDataExportApiResponse,
      CreateDataExportApiArg
    >({
      query: () => ({ url: `/v1/me/exports`, method: "POST" }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/v1/me` }),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: () => ({ url: `/v1/me`, method: "DELETE" }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({ url: `/v1/me`, method: "PATCH", body: queryArg }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({
        url: `/v1/auth/sign-up`,
        method: "POST",
        body: queryArg,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({
        url: `/v1/auth/sign-in`,
        method: "POST",
        body: queryArg,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/v1/auth/sign-out`, method: "POST" }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/v1/auth/codes`,
        method: "POST",
        body: queryArg,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/v1/auth/codes/verify`,
        method: "POST",
        body: queryArg,
      }),
    }),
    verifyLink: build.mutation<VerifyLinkApiResponse, VerifyLinkApiArg>({
      query: (queryArg) => ({
        url: `/v1/auth/links/verify`,
        method: "POST",
        body: queryArg,
      }),
    }),
    verifyIdentity: build.mutation<
      VerifyIdentityApiResponse,
      VerifyIdentityApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/auth/identities/verify`,
        method: "POST",
        body: queryArg,
      }),
    }),
    changeEmail: build.mutation<ChangeEmailApiResponse, ChangeEmailApiArg>({
      query: (queryArg) => ({
        url: `/v1/auth/email`,
        method: "PUT",
        body: queryArg,
      }),
    }),
    setPassword: build.mutation<SetPasswordApiResponse, SetPasswordApiArg>({
      query: (queryArg) => ({
        url: `/v1/auth/password`,
        method: "PUT",
        body: queryArg,
      }),
    }),
    getPremiumStatus: build.query<
      GetPremiumStatusApiResponse,
      GetPremiumStatusApiArg
    >({
      query: () => ({ url: `/v1/premium` }),
    }),
    submitPurchase: build.mutation<
      SubmitPurchaseApiResponse,
      SubmitPurchaseApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/purchases`,
        method: "POST",
        body: queryArg,
      }),
    }),
    listFriends: build.query<ListFriendsApiResponse, ListFriendsApiArg>({
      query: () => ({ url: `/v1/friends` }),
    }),
    getFriendActivity: build.query<
      GetFriendActivityApiResponse,
      GetFriendActivityApiArg
    >({
      query: () => ({ url: `/v1/friends/activity` }),
    }),
    removeFriend: build.mutation<RemoveFriendApiResponse, RemoveFriendApiArg>({
      query: (queryArg) => ({
        url: `/v1/friends/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    sendCheer: build.mutation<SendCheerApiResponse, SendCheerApiArg>({
      query: (queryArg) => ({
        url: `/v1/friends/${encodeURIComponent(String(queryArg))}/cheers`,
        method: "POST",
      }),
    }),
    markCheersSeen: build.mutation<
      MarkCheersSeenApiResponse,
      MarkCheersSeenApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/cheers/seen`,
        method: "POST",
        body: queryArg,
      }),
    }),
    sendFriendRequest: build.mutation<
      SendFriendRequestApiResponse,
      SendFriendRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/friend-requests`,
        method: "POST",
        body: queryArg,
      }),
    }),
    acceptFriendRequest: build.mutation<
      AcceptFriendRequestApiResponse,
      AcceptFriendRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/friend-requests/${encodeURIComponent(String(queryArg))}/accept`,
        method: "POST",
      }),
    }),
    declineFriendRequest: build.mutation<
      DeclineFriendRequestApiResponse,
      DeclineFriendRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/friend-requests/${encodeURIComponent(String(queryArg))}/decline`,
        method: "POST",
      }),
    }),
    cancelFriendRequest: build.mutation<
      CancelFriendRequestApiResponse,
      CancelFriendRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/friend-requests/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
      query: () => ({ url: `/v1/blocks` }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: (queryArg) => ({
        url: `/v1/blocks/${encodeURIComponent(String(queryArg))}`,
        method: "PUT",
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({
        url: `/v1/blocks/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    saveDeviceToken: build.mutation<
      SaveDeviceTokenApiResponse,
      SaveDeviceTokenApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/device-token`,
        method: "PUT",
        body: queryArg,
      }),
    }),
    reportUser: build.mutation<ReportUserApiResponse, ReportUserApiArg>({
      query: (queryArg) => ({
        url: `/v1/users/${encodeURIComponent(String(queryArg.userId))}/reports`,
        method: "POST",
        body: queryArg.userReportRequest,
      }),
    }),
    reportProblem: build.mutation<
      ReportProblemApiResponse,
      ReportProblemApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/reports`,
        method: "POST",
        body: queryArg,
      }),
    }),
    describeEvents: build.query<
      DescribeEventsApiResponse,
      DescribeEventsApiArg
    >({
      query: () => ({ url: `/v1/events` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHomeApiResponse =
  /** status 200 Successful Response */ HomeResponse;
export type GetHomeApiArg = void;
export type CreateDailyLessonApiResponse =
  /** status 200 Successful Response */ LessonResponse;
export type CreateDailyLessonApiArg = void;
export type GetLessonApiResponse =
  /** status 200 Successful Response */ LessonResponse;
export type GetLessonApiArg = string;
export type CreateExtraLessonApiResponse =
  /** status 200 Successful Response */ LessonResponse;
export type CreateExtraLessonApiArg = ExtraLessonRequest;
export type GetChatApiResponse =
  /** status 200 Successful Response */ ChatResponse;
export type GetChatApiArg = string;
export type AskQuestionApiResponse =
  /** status 200 Successful Response */ ChatReplyResponse;
export type AskQuestionApiArg = {
  lessonId: string;
  chatQuestionRequest: ChatQuestionRequest;
};
export type CreateAttemptApiResponse =
  /** status 200 Successful Response */ AttemptResponse;
export type CreateAttemptApiArg = AttemptRequest;
export type GetLeagueApiResponse =
  /** status 200 Successful Response */ LeagueResponse;
export type GetLeagueApiArg = void;
export type GetFriendRankingApiResponse =
  /** status 200 Successful Response */ FriendRankingResponse;
export type GetFriendRankingApiArg = void;
export type MarkLeagueResultSeenApiResponse = unknown;
export type MarkLeagueResultSeenApiArg = string;
export type GetProgressApiResponse =
  /** status 200 Successful Response */ ProgressResponse;
export type GetProgressApiArg = void;
export type GetExploredSubtopicsApiResponse =
  /** status 200 Successful Response */ SubtopicsResponse;
export type GetExploredSubtopicsApiArg = TopicKey;
export type GetLibraryPageApiResponse =
  /** status 200 Successful Response */ LibraryPage;
export type GetLibraryPageApiArg = {
  topicKey?: TopicKey | null;
  search?: string;
  cursor?: string | null;
};
export type GetReviewApiResponse =
  /** status 200 Successful Response */ ReviewResponse;
export type GetReviewApiArg = void;
export type CreateReviewAnswerApiResponse = unknown;
export type CreateReviewAnswerApiArg = ReviewAnswerRequest;
export type CreateDataExportApiResponse =
  /** status 200 Successful Response */ DataExport;
export type CreateDataExportApiArg = void;
export type GetMeApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type UpdateMeApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type UpdateMeApiArg = UserUpdateRequest;
export type SignUpApiResponse =
  /** status 200 Successful Response */ SessionResponse;
export type SignUpApiArg = SignUpRequest;
export type SignInApiResponse =
  /** status 200 Successful Response */ SessionResponse;
export type SignInApiArg = SignInRequest;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = CodeRequest;
export type VerifyCodeApiResponse =
  /** status 200 Successful Response */ ProofResponse;
export type VerifyCodeApiArg = CodeVerificationRequest;
export type VerifyLinkApiResponse =
  /** status 200 Successful Response */ ProofResponse;
export type VerifyLinkApiArg = LinkVerificationRequest;
export type VerifyIdentityApiResponse =
  /** status 200 Successful Response */ ProofResponse;
export type VerifyIdentityApiArg = IdentitySignInRequest;
export type ChangeEmailApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type ChangeEmailApiArg = EmailChangeRequest;
export type SetPasswordApiResponse = unknown;
export type SetPasswordApiArg = PasswordRequest;
export type GetPremiumStatusApiResponse =
  /** status 200 Successful Response */ PremiumStatusResponse;
export type GetPremiumStatusApiArg = void;
export type SubmitPurchaseApiResponse =
  /** status 200 Successful Response */ PremiumStatusResponse;
export type SubmitPurchaseApiArg = PurchaseRequest;
export type ListFriendsApiResponse =
  /** status 200 Successful Response */ FriendsResponse;
export type ListFriendsApiArg = void;
export type GetFriendActivityApiResponse =
  /** status 200 Successful Response */ FriendActivityResponse;
export type GetFriendActivityApiArg = void;
export type RemoveFriendApiResponse = unknown;
export type RemoveFriendApiArg = string;
export type SendCheerApiResponse = unknown;
export type SendCheerApiArg = string;
export type MarkCheersSeenApiResponse = unknown;
export type MarkCheersSeenApiArg = CheersSeenRequest;
export type SendFriendRequestApiResponse =
  /** status 200 Successful Response */ FriendRequest;
export type SendFriendRequestApiArg = FriendCodeRequest;
export type AcceptFriendRequestApiResponse =
  /** status 200 Successful Response */ FriendRequest;
export type AcceptFriendRequestApiArg = string;
export type DeclineFriendRequestApiResponse =
  /** status 200 Successful Response */ FriendRequest;
export type DeclineFriendRequestApiArg = string;
export type CancelFriendRequestApiResponse = unknown;
export type CancelFriendRequestApiArg = string;
export type ListBlocksApiResponse =
  /** status 200 Successful Response */ BlocksResponse;
export type ListBlocksApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = string;
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = string;
export type SaveDeviceTokenApiResponse = unknown;
export type SaveDeviceTokenApiArg = DeviceTokenRequest;
export type ReportUserApiResponse = unknown;
export type ReportUserApiArg = {
  userId: string;
  userReportRequest: UserReportRequest;
};
export type ReportProblemApiResponse = unknown;
export type ReportProblemApiArg = ProblemReportRequest;
export type DescribeEventsApiResponse =
  /** status 200 Successful Response */ ServerMessage;
export type DescribeEventsApiArg = void;
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetHealthApiArg = void;
export type LessonKind = "daily" | "extra";
export type LessonStatus = "generating" | "ready" | "failed";
export type TopicKey =
  | "history"
  | "science"
  | "arts_culture"
  | "psychology"
  | "health"
  | "nature"
  | "space"
  | "geography"
  | "technology"
  | "philosophy"
  | "economics"
  | "language";
export type Language = "en" | "he" | "es" | "de" | "fr" | "pt";
export type LessonSummary = {
  id: string;
  kind: LessonKind;
  status: LessonStatus;
  local_date: string;
  topic_key: TopicKey;
  subtopic: string;
  title: string;
  language: Language;
  reading_minutes: number;
  question_count: number;
  is_off_topic: boolean;
  is_completed: boolean;
  /** The score of the first attempt. */
  correct_count: number | null;
};
export type StreakResponse = {
  current: number;
  best: number;
  last_completed_date: string | null;
  is_today_done: boolean;
};
export type HomeResponse = {
  /** Today in the user's time zone. */
  local_date: string;
  /** The Monday of the current UTC week. */
  week_start: string;
  /** Null until POST /v1/lessons/daily. */
  lesson: LessonSummary | null;
  /** Today's, oldest first. */
  extra_lessons: LessonSummary[];
  streak: StreakResponse;
  /** The last 14 days, ascending. */
  recent_completed_dates: string[];
  weekly_points: number;
  league_tier: number;
  /** Null until the user is in this week's group. */
  league_rank: number | null;
  is_premium: boolean;
};
export type ErrorCode =
  | "invalid_request"
  | "unauthenticated"
  | "forbidden"
  | "not_found"
  | "method_not_allowed"
  | "request_too_large"
  | "rate_limited"
  | "internal_error"
  | "service_unavailable"
  | "invalid_email"
  | "invalid_password"
  | "invalid_credentials"
  | "email_taken"
  | "email_already_verified"
  | "wrong_code"
  | "code_expired"
  | "too_many_wrong_codes"
  | "link_expired"
  | "other_account"
  | "email_proof_required"
  | "invalid_identity_token"
  | "identity_email_missing"
  | "identity_unavailable"
  | "invalid_timezone"
  | "invalid_display_name"
  | "offensive_display_name"
  | "topics_required"
  | "lesson_unavailable"
  | "lesson_not_ready"
  | "invalid_answers"
  | "attempt_conflict"
  | "invalid_friend_code"
  | "own_friend_code"
  | "friend_code_not_found"
  | "friend_request_exists"
  | "friend_request_not_found"
  | "already_friends"
  | "not_friends"
  | "friend_limit_reached"
  | "other_friend_limit_reached"
  | "user_blocked"
  | "already_cheered"
  | "premium_required"
  | "purchase_invalid"
  | "purchase_owned_by_other_account"
  | "store_unavailable"
  | "extra_lesson_limit_reached"
  | "question_limit_reached"
  | "companion_unavailable";
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
};
export type AudioStatus = "ready" | "pending" | "failed" | "device_voice";
export type QuestionResponse = {
  id: string;
  order: number;
  prompt: string;
  options: string[];
  correct_index: number;
  explanation: string;
};
export type LessonResponse = {
  id: string;
  kind: LessonKind;
  status: LessonStatus;
  local_date: string;
  topic_key: TopicKey;
  subtopic: string;
  title: string;
  language: Language;
  reading_minutes: number;
  question_count: number;
  is_off_topic: boolean;
  is_completed: boolean;
  /** The score of the first attempt. */
  correct_count: number | null;
  user_id: string;
  /** Plain text; a blank line separates paragraphs. */
  body: string;
  created_at: string;
  can_earn_points: boolean;
  /** A root-relative path. */
  audio_url: string | null;
  audio_status: AudioStatus;
  questions: QuestionResponse[];
};
export type ExtraLessonRequest = {
  /** Becomes the lesson's id. Sending it again returns or retries that lesson. */
  id?: string | null;
  /** Any topic; null takes the next one of the user's rotation. */
  topic_key?: TopicKey | null;
};
export type ChatRole = "user" | "companion";
export type ChatMessageResponse = {
  id: string;
  lesson_id: string;
  role: ChatRole;
  text: string;
  created_at: string;
};
export type ChatResponse = {
  /** Oldest first. */
  messages: ChatMessageResponse[];
  remaining_question_count: number;
  max_question_count: number;
  /** In Unicode code points, after trimming. */
  max_question_length: number;
};
export type QuestionCategory =
  "lesson" | "off_topic" | "medical_advice" | "distress" | "unsafe";
export type ChatReplyResponse = {
  id: string;
  lesson_id: string;
  role: ChatRole;
  text: string;
  created_at: string;
  /** Unless it is `lesson`, the question and this reply are not stored or counted. */
  category: QuestionCategory;
  remaining_question_count: number;
};
export type ChatQuestionRequest = {
  /** Becomes the question's id. Sending it again returns the stored reply. */
  id?: string;
  text: string;
};
export type AttemptResponse = {
  id: string;
  points: number;
  correct_count: number;
  streak: StreakResponse;
  weekly_points: number;
};
export type AttemptRequest = {
  /** Chosen by the client; a repeated id stores nothing new. */
  id: string;
  lesson_id: string;
  answers: number[];
  completed_at: string;
  timezone: string;
};
export type RankZone = "promotion" | "safe" | "demotion";
export type LeagueMemberResponse = {
  user_id: string;
  display_name: string;
  weekly_points: number;
  rank: number;
  rank_zone: RankZone;
  /** If true, `display_name` is empty. */
  is_blocked: boolean;
};
export type LeagueResult = {
  week_start: string;
  rank: number;
  rank_zone: RankZone;
  new_tier: number;
};
export type LeagueResponse = {
  tier: number;
  ends_at: string;
  /** The server's time, for a countdown to `ends_at`. */
  current_time: string;
  /** False after the user has left the league. */
  is_enabled: boolean;
  /** Empty until the first points. */
  members: LeagueMemberResponse[];
  /** Null once it is marked as seen. */
  last_result: LeagueResult | null;
};
export type RankedUser = {
  user_id: string;
  display_name: string;
  weekly_points: number;
  rank: number;
};
export type FriendRankingResponse = {
  /** The user and all their friends. */
  members: RankedUser[];
};
export type WeekProgress = {
  /** A Monday in the user's own calendar. */
  week_start: string;
  lesson_count: number;
};
export type TopicProgress = {
  topic_key: TopicKey;
  lesson_count: number;
  subtopic_count: number;
};
export type ProgressResponse = {
  best_streak: number;
  lesson_count: number;
  /** Questions whose latest review was correct. */
  retained_fact_count: number;
  /** The last eight weeks, oldest first. */
  weeks: WeekProgress[];
  /** Explored topics, most lessons first. */
  topics: TopicProgress[];
};
export type ExploredSubtopic = {
  lesson_id: string;
  subtopic: string;
  language: Language;
  completed_at: string;
};
export type SubtopicsResponse = {
  /** Most recently completed first. */
  subtopics: ExploredSubtopic[];
};
export type LibraryPage = {
  /** Newest first. */
  lessons: LessonSummary[];
  /** The next page's `cursor`; null on the last page. */
  next_cursor: string | null;
};
export type ReviewQuestion = {
  id: string;
  order: number;
  prompt: string;
  options: string[];
  correct_index: number;
  explanation: string;
  lesson_title: string;
  language: Language;
  /** The option chosen in this review, if any. */
  answer: number | null;
};
export type ReviewResponse = {
  local_date: string;
  /** At most three; answered ones first. */
  questions: ReviewQuestion[];
};
export type ReviewAnswerRequest = {
  question_id: string;
  /** The `local_date` of the review that was answered. */
  local_date: string;
  answer: number;
};
export type DataExport = {
  exported_at: string;
  [key: string]: unknown;
};
export type TextSize = "normal" | "large" | "xl";
export type UserResponse = {
  id: string;
  email: string;
  is_email_verified: boolean;
  has_password: boolean;
  display_name: string;
  language: Language;
  text_size: TextSize;
  timezone: string;
  reminder_enabled: boolean;
  reminder_time: string;
  audio_autoplay: boolean;
  league_enabled: boolean;
  friend_code: string;
  created_at: string;
  /** Empty until topics are chosen. */
  topic_keys: TopicKey[];
};
export type UserUpdateRequest = {
  display_name?: string | null;
  language?: Language | null;
  text_size?: TextSize | null;
  timezone?: string | null;
  reminder_enabled?: boolean | null;
  reminder_time?: string | null;
  audio_autoplay?: boolean | null;
  league_enabled?: boolean | null;
  topic_keys?: TopicKey[] | null;
};
export type SessionResponse = {
  session_token: string;
  user: UserResponse;
};
export type SignUpRequest = {
  language: Language;
  timezone: string;
  email: string;
  password: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type CodeRequest = {
  email: string;
  language: Language;
};
export type ProofResponse = {
  session_token: string;
  user: UserResponse;
  /** The address was unverified, so its password and other sessions were removed. */
  were_credentials_removed: boolean;
};
export type CodeVerificationRequest = {
  language: Language;
  timezone: string;
  email: string;
  code: string;
};
export type LinkVerificationRequest = {
  language: Language;
  timezone: string;
  token: string;
};
export type IdentityProviderName = "apple" | "google";
export type IdentitySignInRequest = {
  language: Language;
  timezone: string;
  provider: IdentityProviderName;
  identity_token: string;
  /** The token's nonce is its SHA-256 hex digest. */
  nonce: string;
  /** Apple only. */
  authorization_code?: string | null;
};
export type EmailChangeRequest = {
  email: string;
};
export type PasswordRequest = {
  password: string;
};
export type EntitlementSource = "ios" | "android";
export type RenewalStatus = "renewing" | "ending" | "payment_failed";
export type SubscriptionResponse = {
  product_id: string;
  source: EntitlementSource;
  expires_at: string | null;
  renewal_status: RenewalStatus;
};
export type PremiumStatusResponse = {
  /** Null unless Premium is active. */
  subscription: SubscriptionResponse | null;
  purchasable_stores: EntitlementSource[];
  max_extra_lessons_per_day: number;
  max_questions_per_lesson: number;
};
export type PurchaseRequest = {
  store: EntitlementSource;
  /** The App Store's signed transaction, or Play's purchase token. */
  proof: string;
};
export type Friend = {
  user_id: string;
  display_name: string;
  current_streak: number;
  weekly_points: number;
  can_cheer: boolean;
};
export type FriendshipStatus = "pending" | "accepted" | "declined";
export type FriendRequest = {
  user_id: string;
  display_name: string;
  id: string;
  status: FriendshipStatus;
};
export type FriendsResponse = {
  friends: Friend[];
  incoming_requests: FriendRequest[];
  outgoing_requests: FriendRequest[];
  friend_code: string;
  invitation_url: string;
};
export type ReceivedCheer = {
  user_id: string;
  display_name: string;
  created_at: string;
};
export type FriendActivityResponse = {
  incoming_request_count: number;
  /** One per friend, newest first. */
  unseen_cheers: ReceivedCheer[];
};
export type CheersSeenRequest = {
  /** `created_at` of the newest cheer that was shown. */
  until: string;
};
export type FriendCodeRequest = {
  /** A code in any case, with any separators, or text with an invitation link. */
  friend_code: string;
};
export type UserSummary = {
  user_id: string;
  display_name: string;
};
export type BlocksResponse = {
  users: UserSummary[];
};
export type DevicePlatform = "ios" | "android";
export type ApnsEnvironment = "production" | "sandbox";
export type DeviceTokenRequest = {
  platform: DevicePlatform;
  token: string;
  apns_environment?: ApnsEnvironment;
};
export type UserReportRequest = {
  reason:
    "offensive_name" | "unwanted_contact" | "impersonation" | "something_else";
};
export type ProblemReportRequest = {
  target_type: "lesson" | "question" | "reply";
  /** The id of the user's own lesson, question or reply. */
  target_id: string;
  reason: "incorrect" | "inappropriate" | "unclear" | "something_else";
};
export type SubscribedMessage = {
  type: "subscribed";
};
export type AudioReadyEvent = {
  type: "audio_ready";
};
export type CheerReceivedEvent = {
  type: "cheer_received";
  from_id: string;
  display_name: string;
};
export type FriendRequestReceivedEvent = {
  type: "friend_request_received";
};
export type FriendsChangedEvent = {
  type: "friends_changed";
};
export type LeagueChangedEvent = {
  type: "league_changed";
};
export type LessonReadyEvent = {
  type: "lesson_ready";
  lesson_id: string;
};
export type LessonWithdrawnEvent = {
  type: "lesson_withdrawn";
};
export type SessionRevokedEvent = {
  type: "session_revoked";
  session_id: string;
};
export type ServerMessage =
  | SubscribedMessage
  | (
      | ({
          type: "audio_ready";
        } & AudioReadyEvent)
      | ({
          type: "cheer_received";
        } & CheerReceivedEvent)
      | ({
          type: "friend_request_received";
        } & FriendRequestReceivedEvent)
      | ({
          type: "friends_changed";
        } & FriendsChangedEvent)
      | ({
          type: "league_changed";
        } & LeagueChangedEvent)
      | ({
          type: "lesson_ready";
        } & LessonReadyEvent)
      | ({
          type: "lesson_withdrawn";
        } & LessonWithdrawnEvent)
      | ({
          type: "session_revoked";
        } & SessionRevokedEvent)
    );
export type HealthResponse = {
  status: "ok";
};
export const {
  useGetHomeQuery,
  useCreateDailyLessonMutation,
  useGetLessonQuery,
  useCreateExtraLessonMutation,
  useGetChatQuery,
  useAskQuestionMutation,
  useCreateAttemptMutation,
  useGetLeagueQuery,
  useGetFriendRankingQuery,
  useMarkLeagueResultSeenMutation,
  useGetProgressQuery,
  useGetExploredSubtopicsQuery,
  useGetLibraryPageQuery,
  useGetReviewQuery,
  useCreateReviewAnswerMutation,
  useCreateDataExportMutation,
  useGetMeQuery,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useSignUpMutation,
  useSignInMutation,
  useSignOutMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useVerifyLinkMutation,
  useVerifyIdentityMutation,
  useChangeEmailMutation,
  useSetPasswordMutation,
  useGetPremiumStatusQuery,
  useSubmitPurchaseMutation,
  useListFriendsQuery,
  useGetFriendActivityQuery,
  useRemoveFriendMutation,
  useSendCheerMutation,
  useMarkCheersSeenMutation,
  useSendFriendRequestMutation,
  useAcceptFriendRequestMutation,
  useDeclineFriendRequestMutation,
  useCancelFriendRequestMutation,
  useListBlocksQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useSaveDeviceTokenMutation,
  useReportUserMutation,
  useReportProblemMutation,
  useDescribeEventsQuery,
  useGetHealthQuery,
} = injectedRtkApi;
