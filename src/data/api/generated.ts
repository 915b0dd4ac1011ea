// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { serverApi as api } from './serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listAuthProviders: build.query<ListAuthProvidersApiResponse, ListAuthProvidersApiArg>({
      query: () => ({ url: `/auth/providers` }),
    }),
    requestEmailCode: build.mutation<RequestEmailCodeApiResponse, RequestEmailCodeApiArg>({
      query: queryArg => ({
        url: `/auth/email/request`,
        method: 'POST',
        body: queryArg.emailCodeRequest,
      }),
    }),
    verifyEmailCode: build.mutation<VerifyEmailCodeApiResponse, VerifyEmailCodeApiArg>({
      query: queryArg => ({
        url: `/auth/email/verify`,
        method: 'POST',
        body: queryArg.emailCodeVerification,
      }),
    }),
    verifyIdentityToken: build.mutation<VerifyIdentityTokenApiResponse, VerifyIdentityTokenApiArg>({
      query: queryArg => ({
        url: `/auth/social`,
        method: 'POST',
        body: queryArg.socialSignIn,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: queryArg => ({
        url: `/me`,
        method: 'PUT',
        body: queryArg.accountProfile,
      }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    uploadMatch: build.mutation<UploadMatchApiResponse, UploadMatchApiArg>({
      query: queryArg => ({
        url: `/matches`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listMatchChanges: build.query<ListMatchChangesApiResponse, ListMatchChangesApiArg>({
      query: queryArg => ({
        url: `/matches/changes`,
        params: {
          since: queryArg.since,
          limit: queryArg.limit,
        },
      }),
    }),
    editMatch: build.mutation<EditMatchApiResponse, EditMatchApiArg>({
      query: queryArg => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}`,
        method: 'PATCH',
        body: queryArg.matchEdit,
      }),
    }),
    deleteMatch: build.mutation<DeleteMatchApiResponse, DeleteMatchApiArg>({
      query: queryArg => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}`,
        method: 'DELETE',
      }),
    }),
    downloadRecording: build.query<DownloadRecordingApiResponse, DownloadRecordingApiArg>({
      query: queryArg => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/recording`,
      }),
    }),
    listTeams: build.query<ListTeamsApiResponse, ListTeamsApiArg>({
      query: () => ({ url: `/teams` }),
    }),
    createTeam: build.mutation<CreateTeamApiResponse, CreateTeamApiArg>({
      query: queryArg => ({
        url: `/teams`,
        method: 'POST',
        body: queryArg.teamCreation,
      }),
    }),
    joinTeam: build.mutation<JoinTeamApiResponse, JoinTeamApiArg>({
      query: queryArg => ({
        url: `/teams/join`,
        method: 'POST',
        body: queryArg.joinRequest,
      }),
    }),
    getTeam: build.query<GetTeamApiResponse, GetTeamApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}`,
      }),
    }),
    renameTeam: build.mutation<RenameTeamApiResponse, RenameTeamApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}`,
        method: 'PATCH',
        body: queryArg.teamRename,
      }),
    }),
    deleteTeam: build.mutation<DeleteTeamApiResponse, DeleteTeamApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}`,
        method: 'DELETE',
      }),
    }),
    regenerateJoinCode: build.mutation<RegenerateJoinCodeApiResponse, RegenerateJoinCodeApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/join-code`,
        method: 'POST',
      }),
    }),
    leaveTeam: build.mutation<LeaveTeamApiResponse, LeaveTeamApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/leave`,
        method: 'POST',
      }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/members`,
      }),
    }),
    changeMemberRole: build.mutation<ChangeMemberRoleApiResponse, ChangeMemberRoleApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PATCH',
        body: queryArg.roleChange,
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    listFeedEntries: build.query<ListFeedEntriesApiResponse, ListFeedEntriesApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/feed`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createAnnouncement: build.mutation<CreateAnnouncementApiResponse, CreateAnnouncementApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/announcements`,
        method: 'POST',
        body: queryArg.announcementCreation,
      }),
    }),
    deleteAnnouncement: build.mutation<DeleteAnnouncementApiResponse, DeleteAnnouncementApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/announcements/${encodeURIComponent(String(queryArg.announcementId))}`,
        method: 'DELETE',
      }),
    }),
    listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/sessions`,
        params: {
          period: queryArg.period,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createSession: build.mutation<CreateSessionApiResponse, CreateSessionApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/sessions`,
        method: 'POST',
        body: queryArg.sessionCreation,
      }),
    }),
    getSession: build.query<GetSessionApiResponse, GetSessionApiArg>({
      query: queryArg => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
      }),
    }),
    editSession: build.mutation<EditSessionApiResponse, EditSessionApiArg>({
      query: queryArg => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
        method: 'PUT',
        body: queryArg.sessionEdit,
      }),
    }),
    cancelSession: build.mutation<CancelSessionApiResponse, CancelSessionApiArg>({
      query: queryArg => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}/cancel`,
        method: 'POST',
        body: queryArg.sessionCancellation,
      }),
    }),
    setRsvp: build.mutation<SetRsvpApiResponse, SetRsvpApiArg>({
      query: queryArg => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}/rsvp`,
        method: 'PUT',
        body: queryArg.rsvpChange,
      }),
    }),
    listGoingSessions: build.query<ListGoingSessionsApiResponse, ListGoingSessionsApiArg>({
      query: () => ({ url: `/me/sessions` }),
    }),
    listNotices: build.query<ListNoticesApiResponse, ListNoticesApiArg>({
      query: () => ({ url: `/notices` }),
    }),
    acknowledgeNotice: build.mutation<AcknowledgeNoticeApiResponse, AcknowledgeNoticeApiArg>({
      query: queryArg => ({
        url: `/notices/${encodeURIComponent(String(queryArg.noticeId))}`,
        method: 'DELETE',
      }),
    }),
    listScoreboards: build.query<ListScoreboardsApiResponse, ListScoreboardsApiArg>({
      query: queryArg => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/scoreboards`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getScoreboard: build.query<GetScoreboardApiResponse, GetScoreboardApiArg>({
      query: queryArg => ({
        url: `/scoreboards/${encodeURIComponent(String(queryArg.scoreboardId))}`,
      }),
    }),
    listMatchScoreboards: build.query<ListMatchScoreboardsApiResponse, ListMatchScoreboardsApiArg>({
      query: queryArg => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/scoreboards`,
      }),
    }),
    getPlayerRanking: build.query<GetPlayerRankingApiResponse, GetPlayerRankingApiArg>({
      query: queryArg => ({
        url: `/rankings`,
        params: {
          period: queryArg.period,
          metric: queryArg.metric,
          offset: queryArg.offset,
          limit: queryArg.limit,
        },
      }),
    }),
    getTeamRanking: build.query<GetTeamRankingApiResponse, GetTeamRankingApiArg>({
      query: queryArg => ({
        url: `/rankings/teams`,
        params: {
          period: queryArg.period,
          offset: queryArg.offset,
          limit: queryArg.limit,
        },
      }),
    }),
    createLiveTicket: build.mutation<CreateLiveTicketApiResponse, CreateLiveTicketApiArg>({
      query: () => ({ url: `/live/ticket`, method: 'POST' }),
    }),
    openLiveSocket: build.query<OpenLiveSocketApiResponse, OpenLiveSocketApiArg>({
      query: () => ({ url: `/live` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListAuthProvidersApiResponse = /** status 200 Successful Response */ AuthProviders;
export type ListAuthProvidersApiArg = void;
export type RequestEmailCodeApiResponse = unknown;
export type RequestEmailCodeApiArg = {
  emailCodeRequest: EmailCodeRequest;
};
export type VerifyEmailCodeApiResponse = /** status 200 Successful Response */ SignInResult;
export type VerifyEmailCodeApiArg = {
  emailCodeVerification: EmailCodeVerification;
};
export type VerifyIdentityTokenApiResponse = /** status 200 Successful Response */ SignInResult;
export type VerifyIdentityTokenApiArg = {
  socialSignIn: SocialSignIn;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetAccountApiResponse = /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Successful Response */ Account;
export type UpdateProfileApiArg = {
  accountProfile: AccountProfile;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UploadMatchApiResponse = /** status 200 Successful Response */ StoredMatch;
export type UploadMatchApiArg = {
  body: {
    match: MatchUpload;
    recording: Blob;
  };
};
export type ListMatchChangesApiResponse = /** status 200 Successful Response */ MatchChanges;
export type ListMatchChangesApiArg = {
  since?: number;
  limit?: number;
};
export type EditMatchApiResponse = /** status 200 Successful Response */ StoredMatch;
export type EditMatchApiArg = {
  matchId: string;
  matchEdit: MatchEdit;
};
export type DeleteMatchApiResponse = unknown;
export type DeleteMatchApiArg = {
  matchId: string;
};
export type DownloadRecordingApiResponse = /** status 200 Successful Response */ Blob;
export type DownloadRecordingApiArg = {
  matchId: string;
};
export type ListTeamsApiResponse = /** status 200 Successful Response */ Team[];
export type ListTeamsApiArg = void;
export type CreateTeamApiResponse = /** status 200 Successful Response */ Team;
export type CreateTeamApiArg = {
  teamCreation: TeamCreation;
};
export type JoinTeamApiResponse = /** status 200 Successful Response */ Team;
export type JoinTeamApiArg = {
  joinRequest: JoinRequest;
};
export type GetTeamApiResponse = /** status 200 Successful Response */ Team;
export type GetTeamApiArg = {
  teamId: string;
};
export type RenameTeamApiResponse = /** status 200 Successful Response */ Team;
export type RenameTeamApiArg = {
  teamId: string;
  teamRename: TeamRename;
};
export type DeleteTeamApiResponse = unknown;
export type DeleteTeamApiArg = {
  teamId: string;
};
export type RegenerateJoinCodeApiResponse = /** status 200 Successful Response */ Team;
export type RegenerateJoinCodeApiArg = {
  teamId: string;
};
export type LeaveTeamApiResponse = unknown;
export type LeaveTeamApiArg = {
  teamId: string;
};
export type ListMembersApiResponse = /** status 200 Successful Response */ Member[];
export type ListMembersApiArg = {
  teamId: string;
};
export type ChangeMemberRoleApiResponse = unknown;
export type ChangeMemberRoleApiArg = {
  userId: string;
  teamId: string;
  roleChange: RoleChange;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  userId: string;
  teamId: string;
};
export type ListFeedEntriesApiResponse = /** status 200 Successful Response */ FeedPage;
export type ListFeedEntriesApiArg = {
  teamId: string;
  /** `nextCursor` of the last page */
  cursor?: string | null;
  limit?: number;
};
export type CreateAnnouncementApiResponse = /** status 200 Successful Response */ Announcement;
export type CreateAnnouncementApiArg = {
  teamId: string;
  announcementCreation: AnnouncementCreation;
};
export type DeleteAnnouncementApiResponse = unknown;
export type DeleteAnnouncementApiArg = {
  announcementId: string;
  teamId: string;
};
export type ListSessionsApiResponse = /** status 200 Successful Response */ SessionPage;
export type ListSessionsApiArg = {
  teamId: string;
  period?: SessionPeriod;
  /** `nextCursor` of the last page */
  cursor?: string | null;
  limit?: number;
};
export type CreateSessionApiResponse = /** status 200 Successful Response */ TeamSessionDetail;
export type CreateSessionApiArg = {
  teamId: string;
  sessionCreation: SessionCreation;
};
export type GetSessionApiResponse = /** status 200 Successful Response */ TeamSessionDetail;
export type GetSessionApiArg = {
  sessionId: string;
};
export type EditSessionApiResponse = /** status 200 Successful Response */ TeamSessionDetail;
export type EditSessionApiArg = {
  sessionId: string;
  sessionEdit: SessionEdit;
};
export type CancelSessionApiResponse = /** status 200 Successful Response */ TeamSessionDetail;
export type CancelSessionApiArg = {
  sessionId: string;
  sessionCancellation: SessionCancellation;
};
export type SetRsvpApiResponse = /** status 200 Successful Response */ TeamSessionDetail;
export type SetRsvpApiArg = {
  sessionId: string;
  rsvpChange: RsvpChange;
};
export type ListGoingSessionsApiResponse = /** status 200 Successful Response */ GoingSession[];
export type ListGoingSessionsApiArg = void;
export type ListNoticesApiResponse = /** status 200 Successful Response */ Notice[];
export type ListNoticesApiArg = void;
export type AcknowledgeNoticeApiResponse = unknown;
export type AcknowledgeNoticeApiArg = {
  noticeId: string;
};
export type ListScoreboardsApiResponse = /** status 200 Successful Response */ ScoreboardPage;
export type ListScoreboardsApiArg = {
  teamId: string;
  /** `nextCursor` of the last page */
  cursor?: string | null;
  limit?: number;
};
export type GetScoreboardApiResponse = /** status 200 Successful Response */ Scoreboard;
export type GetScoreboardApiArg = {
  scoreboardId: string;
};
export type ListMatchScoreboardsApiResponse =
  /** status 200 Successful Response */ ScoreboardPreview[];
export type ListMatchScoreboardsApiArg = {
  matchId: string;
};
export type GetPlayerRankingApiResponse = /** status 200 Successful Response */ PlayerRanking;
export type GetPlayerRankingApiArg = {
  period?: RankingPeriod;
  metric?: RankingMetric;
  offset?: number;
  limit?: number;
};
export type GetTeamRankingApiResponse = /** status 200 Successful Response */ TeamRanking;
export type GetTeamRankingApiArg = {
  period?: RankingPeriod;
  offset?: number;
  limit?: number;
};
export type CreateLiveTicketApiResponse = /** status 200 Successful Response */ LiveTicket;
export type CreateLiveTicketApiArg = void;
export type OpenLiveSocketApiResponse = unknown;
export type OpenLiveSocketApiArg = void;
export type IdentityProvider = 'apple' | 'google';
export type AuthProviders = {
  providers: IdentityProvider[];
};
export type ErrorCode =
  | 'bad_request'
  | 'invalid_code'
  | 'invalid_identity_token'
  | 'provider_not_configured'
  | 'unauthorized'
  | 'account_deleted'
  | 'admin_required'
  | 'creator_required'
  | 'not_found'
  | 'join_code_not_found'
  | 'method_not_allowed'
  | 'id_conflict'
  | 'profile_required'
  | 'team_full'
  | 'team_limit_reached'
  | 'last_admin'
  | 'creator_protected'
  | 'session_started'
  | 'session_cancelled'
  | 'match_deleted'
  | 'payload_too_large'
  | 'validation_failed'
  | 'invalid_recording'
  | 'start_in_past'
  | 'rate_limited'
  | 'join_locked'
  | 'internal_error'
  | 'service_unavailable';
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
};
export type EmailCodeRequest = {
  email: string;
};
export type Gender = 'male' | 'female';
export type AccountProfile = {
  displayName: string;
  gender: Gender;
};
export type Account = {
  id: string;
  /** Null after a social sign-in without a verified address. */
  email: string | null;
  /** Null until it is first set. */
  profile: AccountProfile | null;
};
export type SignInResult = {
  /** Bearer token. It expires after 90 days without use. */
  token: string;
  account: Account;
};
export type EmailCodeVerification = {
  email: string;
  code: string;
};
export type SocialSignIn = {
  provider: IdentityProvider;
  idToken: string;
  /** Must equal the token's `nonce` claim. An identity can use each nonce once. */
  nonce: string;
};
export type MatchSource = 'watch' | 'import';
export type Sport = 'football' | 'futsal';
export type Visibility = 'private' | 'team';
export type PitchAdjustment = {
  eastM: number;
  northM: number;
  bearingDeg: number;
  lengthM: number;
  widthM: number;
};
export type Interval = {
  startSec: number;
  endSec: number;
};
export type Trim = {
  startSec: number;
  endSec: number;
  breaks: Interval[];
};
export type IndoorReason = 'noPositions' | 'poorAccuracy' | 'stationary';
export type MinuteStatColumns = {
  distanceM: number[];
  hsrM: number[];
  sprints: number[];
  agility: number[];
};
export type MatchFigures = {
  algorithmVersion: number;
  gender: Gender;
  trim: Trim | null;
  startedAt: string;
  endedAt: string;
  durationSec: number;
  distanceM: number;
  topSpeedKmh: number;
  hsrCount: number;
  hsrDistanceM: number;
  sprintCount: number;
  accelCount: number;
  decelCount: number;
  directionChanges: number;
  avgHr: number | null;
  maxHr: number | null;
  activeKcal: number | null;
  outdoorScore: number | null;
  indoorScore: number | null;
  speedEstimated: boolean;
  indoorReason: IndoorReason | null;
  minuteStats: MinuteStatColumns;
};
export type StoredMatch = {
  id: string;
  source: MatchSource;
  utcOffsetMin: number;
  locationGranted: boolean;
  healthGranted: boolean;
  sport: Sport;
  title: string | null;
  indoor: boolean;
  visibility: Visibility;
  rotateSecondHalf: boolean;
  pitchAdjustment: PitchAdjustment | null;
  figures: MatchFigures;
  revision: number;
};
export type MatchUpload = {
  id: string;
  source: MatchSource;
  utcOffsetMin: number;
  locationGranted: boolean;
  healthGranted: boolean;
  sport: Sport;
  title: string | null;
  indoor: boolean;
  visibility: Visibility;
  rotateSecondHalf: boolean;
  pitchAdjustment: PitchAdjustment | null;
  figures: MatchFigures;
};
export type MatchDeletion = {
  id: string;
  revision: number;
};
export type MatchChanges = {
  matches: StoredMatch[];
  deletions: MatchDeletion[];
  /** The `since` value of the next request. */
  revision: number;
  hasMore: boolean;
};
export type MatchEdit = {
  baseRevision: number;
  sport?: Sport;
  title?: string | null;
  indoor?: boolean;
  visibility?: Visibility;
  rotateSecondHalf?: boolean;
  pitchAdjustment?: PitchAdjustment | null;
  figures?: MatchFigures;
};
export type Role = 'admin' | 'player';
export type Answer = 'going' | 'maybe' | 'no';
export type NextSession = {
  id: string;
  title: string;
  startsAt: string;
  viewerAnswer: Answer | null;
  viewerWaitingPosition: number | null;
};
export type Team = {
  id: string;
  name: string;
  memberCount: number;
  role: Role;
  /** Whether the viewer holds the creator's rights: promote, demote and delete the team. */
  isCreator: boolean;
  /** Null unless the viewer is an admin. */
  joinCode: string | null;
  nextSession: NextSession | null;
  createdAt: string;
};
export type TeamCreation = {
  id: string;
  name: string;
};
export type JoinRequest = {
  code: string;
};
export type TeamRename = {
  name: string;
};
export type Member = {
  userId: string;
  displayName: string;
  role: Role;
  isCreator: boolean;
  joinedAt: string;
};
export type RoleChange = {
  role: Role;
};
export type Player = {
  userId: string;
  displayName: string;
};
export type Announcement = {
  kind: 'announcement';
  id: string;
  author: Player;
  body: string;
  createdAt: string;
};
export type Cancellation = {
  kind: 'cancellation';
  id: string;
  sessionId: string;
  sessionTitle: string;
  startsAt: string;
  /** The number of weekly occurrences that were cancelled, starting with this session. */
  occurrenceCount: number;
  createdAt: string;
};
export type FeedPage = {
  items: (Announcement | Cancellation)[];
  nextCursor: string | null;
};
export type AnnouncementCreation = {
  id: string;
  body: string;
};
export type RsvpCounts = {
  /** Excludes the waiting list. */
  going: number;
  waiting: number;
  maybe: number;
  no: number;
  unanswered: number;
};
export type TeamSession = {
  id: string;
  teamId: string;
  /** Shared by the occurrences of a weekly session; null for a single one. */
  seriesId: string | null;
  title: string;
  location: string | null;
  startsAt: string;
  timeZone: string;
  playerLimit: number | null;
  cancelled: boolean;
  counts: RsvpCounts;
  /** The first four players who are going. */
  goingPreview: Player[];
  viewerAnswer: Answer | null;
  /** Starts at 1. Not null when the viewer answered `going` and the session is full. */
  viewerWaitingPosition: number | null;
};
export type SessionPage = {
  items: TeamSession[];
  nextCursor: string | null;
};
export type SessionPeriod = 'upcoming' | 'past';
export type RsvpLists = {
  going: Player[];
  waiting: Player[];
  maybe: Player[];
  no: Player[];
  unanswered: Player[];
};
export type TeamSessionDetail = {
  id: string;
  teamId: string;
  /** Shared by the occurrences of a weekly session; null for a single one. */
  seriesId: string | null;
  title: string;
  location: string | null;
  startsAt: string;
  timeZone: string;
  playerLimit: number | null;
  cancelled: boolean;
  counts: RsvpCounts;
  /** The first four players who are going. */
  goingPreview: Player[];
  viewerAnswer: Answer | null;
  /** Starts at 1. Not null when the viewer answered `going` and the session is full. */
  viewerWaitingPosition: number | null;
  players: RsvpLists;
};
export type SessionCreation = {
  title: string;
  location: string | null;
  startsAt: string;
  /** IANA name. Weekly occurrences keep the wall-clock time of `startsAt` in this zone. */
  timeZone: string;
  playerLimit: number | null;
  id: string;
  /** 1 for a single session, otherwise the number of consecutive weeks. */
  occurrenceCount: number;
};
export type OccurrenceScope = 'single' | 'following';
export type SessionEdit = {
  title: string;
  location: string | null;
  startsAt: string;
  /** IANA name. Weekly occurrences keep the wall-clock time of `startsAt` in this zone. */
  timeZone: string;
  playerLimit: number | null;
  scope: OccurrenceScope;
};
export type SessionCancellation = {
  scope: OccurrenceScope;
};
export type RsvpChange = {
  answer: Answer;
};
export type GoingSession = {
  id: string;
  teamId: string;
  teamName: string;
  title: string;
  location: string | null;
  startsAt: string;
};
export type NoticeKind =
  | 'announcementPosted'
  | 'sessionScheduled'
  | 'sessionRescheduled'
  | 'sessionCancelled'
  | 'waitingListPromoted'
  | 'waitingListDemoted';
export type Notice = {
  id: string;
  kind: NoticeKind;
  teamId: string;
  teamName: string;
  /** The session's title, or the first 140 characters of the announcement. */
  subject: string;
  /** Null for an announcement. */
  sessionId: string | null;
  /** Null for an announcement. */
  startsAt: string | null;
  /** The number of weekly occurrences that concern this player, starting with this session. */
  occurrenceCount: number;
  createdAt: string;
};
export type ScoreboardLeader = {
  userId: string;
  displayName: string;
  rank: number;
  energyScore: number;
};
export type ScoreboardPreview = {
  id: string;
  teamId: string;
  teamName: string;
  /** The title of the overlapping scheduled session. */
  title: string | null;
  startedAt: string;
  playerCount: number;
  /** The first three rows that have a score. */
  leaders: ScoreboardLeader[];
  viewerRank: number | null;
};
export type ScoreboardPage = {
  items: ScoreboardPreview[];
  nextCursor: string | null;
};
export type MatchSummary = {
  id: string;
  ownerId: string;
  displayName: string;
  sport: Sport;
  startedAt: string;
  endedAt: string;
  durationSec: number;
  indoor: boolean;
  energyScore: number | null;
  avgHr: number | null;
  maxHr: number | null;
  activeKcal: number | null;
  distanceM: number | null;
  topSpeedKmh: number | null;
  hsrCount: number | null;
  hsrDistanceM: number | null;
  sprintCount: number | null;
  accelCount: number | null;
  decelCount: number | null;
  directionChanges: number | null;
};
export type ScoreboardRow = {
  /** Equal scores share a rank. Null without a score. */
  rank: number | null;
  match: MatchSummary;
};
export type Scoreboard = {
  id: string;
  teamId: string;
  teamName: string;
  /** The title of the overlapping scheduled session. */
  title: string | null;
  startedAt: string;
  playerCount: number;
  rows: ScoreboardRow[];
};
export type RankedPlayer = {
  userId: string;
  displayName: string;
  /** Equal values share a rank. */
  rank: number;
  /** The mean energy score, or the highest speed in km/h, rounded to one decimal. */
  value: number;
  matchCount: number;
};
export type PlayerRanking = {
  items: RankedPlayer[];
  nextOffset: number | null;
  /** The viewer's row, on whichever page it is. */
  viewer: RankedPlayer | null;
  /** The number of further matches that the viewer needs to be ranked; 0 when ranked. */
  matchesNeeded: number;
};
export type RankingPeriod = 'last30Days' | 'allTime';
export type RankingMetric = 'energy' | 'topSpeed';
export type RankedTeam = {
  rank: number;
  /** Null unless the viewer is a member. */
  teamId: string | null;
  name: string;
  /** The mean of the ranked members' mean energy scores, rounded to one decimal. */
  score: number;
  playerCount: number;
};
export type TeamRanking = {
  items: RankedTeam[];
  nextOffset: number | null;
  /** The rows of the viewer's ranked teams, on whichever page they are. */
  viewerTeams: RankedTeam[];
};
export type LiveTicket = {
  ticket: string;
};
export type AuthenticateMessage = {
  type: 'authenticate';
  ticket: string;
};
export type ReadyMessage = {
  type: 'ready';
};
export type HeartbeatMessage = {
  type: 'heartbeat';
};
export type TeamTopic = 'team' | 'members' | 'feed' | 'schedule' | 'scoreboards' | 'rankings';
export type TeamChangedMessage = {
  type: 'teamChanged';
  teamId: string;
  topics: TeamTopic[];
};
export type TeamRemovedMessage = {
  type: 'teamRemoved';
  teamId: string;
};
export type MatchesChangedMessage = {
  type: 'matchesChanged';
  revision: number;
};
export type NoticeMessage = {
  type: 'notice';
  notice: Notice;
};
export type LiveMessage =
  | ReadyMessage
  | HeartbeatMessage
  | TeamChangedMessage
  | TeamRemovedMessage
  | MatchesChangedMessage
  | NoticeMessage;
export const {
  useListAuthProvidersQuery,
  useRequestEmailCodeMutation,
  useVerifyEmailCodeMutation,
  useVerifyIdentityTokenMutation,
  useSignOutMutation,
  useGetAccountQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useUploadMatchMutation,
  useListMatchChangesQuery,
  useEditMatchMutation,
  useDeleteMatchMutation,
  useDownloadRecordingQuery,
  useListTeamsQuery,
  useCreateTeamMutation,
  useJoinTeamMutation,
  useGetTeamQuery,
  useRenameTeamMutation,
  useDeleteTeamMutation,
  useRegenerateJoinCodeMutation,
  useLeaveTeamMutation,
  useListMembersQuery,
  useChangeMemberRoleMutation,
  useRemoveMemberMutation,
  useListFeedEntriesQuery,
  useCreateAnnouncementMutation,
  useDeleteAnnouncementMutation,
  useListSessionsQuery,
  useCreateSessionMutation,
  useGetSessionQuery,
  useEditSessionMutation,
  useCancelSessionMutation,
  useSetRsvpMutation,
  useListGoingSessionsQuery,
  useListNoticesQuery,
  useAcknowledgeNoticeMutation,
  useListScoreboardsQuery,
  useGetScoreboardQuery,
  useListMatchScoreboardsQuery,
  useGetPlayerRankingQuery,
  useGetTeamRankingQuery,
  useCreateLiveTicketMutation,
  useOpenLiveSocketQuery,
} = injectedRtkApi;
