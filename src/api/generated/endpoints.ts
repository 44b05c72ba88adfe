import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "Users",
  "Fleet",
  "InviteCode",
  "Logbook",
  "Documents",
  "Inspections",
  "Defects",
  "Vehicles",
  "Overview",
  "Messages",
  "Notifications",
  "NotificationPreferences",
  "Tasks",
  "Sos",
  "Rewards",
  "Routes",
  "Safety",
  "Training",
  "Forms",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: () => ({ url: `/auth/refresh`, method: "POST" }),
        invalidatesTags: [],
      }),
      requestResetCode: build.mutation<
        RequestResetCodeApiResponse,
        RequestResetCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reset-codes`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      resetPassword: build.mutation<
        ResetPasswordApiResponse,
        ResetPasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      createFleet: build.mutation<CreateFleetApiResponse, CreateFleetApiArg>({
        query: (queryArg) => ({
          url: `/fleets`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      joinFleet: build.mutation<JoinFleetApiResponse, JoinFleetApiArg>({
        query: (queryArg) => ({
          url: `/fleets/join`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({ url: `/me`, method: "PUT", body: queryArg }),
        invalidatesTags: ["Users"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "PUT",
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      getFleetDetails: build.query<
        GetFleetDetailsApiResponse,
        GetFleetDetailsApiArg
      >({
        query: () => ({ url: `/fleet` }),
        providesTags: ["Fleet"],
      }),
      updateFleetDetails: build.mutation<
        UpdateFleetDetailsApiResponse,
        UpdateFleetDetailsApiArg
      >({
        query: (queryArg) => ({ url: `/fleet`, method: "PUT", body: queryArg }),
        invalidatesTags: ["Fleet"],
      }),
      getInviteCode: build.query<GetInviteCodeApiResponse, GetInviteCodeApiArg>(
        {
          query: () => ({ url: `/fleet/invite-code` }),
          providesTags: ["InviteCode"],
        },
      ),
      replaceInviteCode: build.mutation<
        ReplaceInviteCodeApiResponse,
        ReplaceInviteCodeApiArg
      >({
        query: () => ({ url: `/fleet/invite-code`, method: "POST" }),
        invalidatesTags: ["InviteCode"],
      }),
      sendInvitation: build.mutation<
        SendInvitationApiResponse,
        SendInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/invitations`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: () => ({ url: `/users` }),
        providesTags: ["Users"],
      }),
      updateMembership: build.mutation<
        UpdateMembershipApiResponse,
        UpdateMembershipApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}`,
          method: "PATCH",
          body: queryArg.membershipRequest,
        }),
        invalidatesTags: ["Users"],
      }),
      exportAuditRecords: build.query<
        ExportAuditRecordsApiResponse,
        ExportAuditRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/audit-export`,
          params: {
            dataset: queryArg.dataset,
            from: queryArg["from"],
            to: queryArg.to,
            driverIds: queryArg.driverIds,
          },
        }),
        providesTags: [],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      getDriverLog: build.query<GetDriverLogApiResponse, GetDriverLogApiArg>({
        query: (queryArg) => ({
          url: `/drivers/${queryArg.driverId}/log`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Logbook"],
      }),
      listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>(
        {
          query: (queryArg) => ({
            url: `/documents`,
            params: {
              cursor: queryArg,
            },
          }),
          providesTags: ["Documents"],
        },
      ),
      createDocument: build.mutation<
        CreateDocumentApiResponse,
        CreateDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Documents"],
      }),
      deleteDocument: build.mutation<
        DeleteDocumentApiResponse,
        DeleteDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Documents"],
      }),
      listAssignedDocuments: build.query<
        ListAssignedDocumentsApiResponse,
        ListAssignedDocumentsApiArg
      >({
        query: () => ({ url: `/me/documents` }),
        providesTags: ["Documents"],
      }),
      listDvirs: build.query<ListDvirsApiResponse, ListDvirsApiArg>({
        query: (queryArg) => ({
          url: `/dvirs`,
          params: {
            driverId: queryArg.driverId,
            vehicleId: queryArg.vehicleId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Inspections"],
      }),
      getDvir: build.query<GetDvirApiResponse, GetDvirApiArg>({
        query: (queryArg) => ({ url: `/dvirs/${queryArg}` }),
        providesTags: ["Inspections"],
      }),
      listDefects: build.query<ListDefectsApiResponse, ListDefectsApiArg>({
        query: (queryArg) => ({
          url: `/defects`,
          params: {
            resolved: queryArg.resolved,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Defects"],
      }),
      resolveDefect: build.mutation<
        ResolveDefectApiResponse,
        ResolveDefectApiArg
      >({
        query: (queryArg) => ({
          url: `/defects/${queryArg.defectId}/resolution`,
          method: "POST",
          body: queryArg.defectResolutionRequest,
        }),
        invalidatesTags: ["Defects", "Inspections", "Vehicles", "Overview"],
      }),
      getFleetCondition: build.query<
        GetFleetConditionApiResponse,
        GetFleetConditionApiArg
      >({
        query: () => ({ url: `/fleet/condition` }),
        providesTags: ["Defects"],
      }),
      uploadFile: build.mutation<UploadFileApiResponse, UploadFileApiArg>({
        query: (queryArg) => ({
          url: `/files`,
          method: "POST",
          body: queryArg.body,
          params: {
            fileId: queryArg.fileId,
          },
        }),
        invalidatesTags: [],
      }),
      downloadFile: build.query<DownloadFileApiResponse, DownloadFileApiArg>({
        query: (queryArg) => ({
          url: `/files/${queryArg.fileId}`,
          headers: {
            Range: queryArg.range,
          },
        }),
        providesTags: [],
      }),
      listViolationDays: build.query<
        ListViolationDaysApiResponse,
        ListViolationDaysApiArg
      >({
        query: (queryArg) => ({
          url: `/drivers/${queryArg.driverId}/violations`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Logbook"],
      }),
      listConversations: build.query<
        ListConversationsApiResponse,
        ListConversationsApiArg
      >({
        query: () => ({ url: `/conversations` }),
        providesTags: ["Messages", "Users"],
      }),
      getConversation: build.query<
        GetConversationApiResponse,
        GetConversationApiArg
      >({
        query: (queryArg) => ({ url: `/conversations/${queryArg}` }),
        providesTags: ["Messages"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${queryArg.driverId}/messages`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Messages"],
      }),
      markConversationRead: build.mutation<
        MarkConversationReadApiResponse,
        MarkConversationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${queryArg.driverId}/read`,
          method: "POST",
          body: queryArg.readReceiptRequest,
        }),
        invalidatesTags: ["Messages", "Notifications"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg,
          },
        }),
        providesTags: ["Notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${queryArg}/read`,
          method: "POST",
        }),
        invalidatesTags: ["Notifications"],
      }),
      markInboxRead: build.mutation<
        MarkInboxReadApiResponse,
        MarkInboxReadApiArg
      >({
        query: () => ({ url: `/inbox/read`, method: "POST" }),
        invalidatesTags: ["Notifications"],
      }),
      getUnreadCounts: build.query<
        GetUnreadCountsApiResponse,
        GetUnreadCountsApiArg
      >({
        query: () => ({ url: `/unread-counts` }),
        providesTags: ["Messages", "Notifications"],
      }),
      listMissedPushes: build.query<
        ListMissedPushesApiResponse,
        ListMissedPushesApiArg
      >({
        query: (queryArg) => ({
          url: `/missed-pushes`,
          params: {
            since: queryArg,
          },
        }),
        providesTags: [],
      }),
      getNotificationPreferences: build.query<
        GetNotificationPreferencesApiResponse,
        GetNotificationPreferencesApiArg
      >({
        query: () => ({ url: `/notification-preferences` }),
        providesTags: ["NotificationPreferences"],
      }),
      updateNotificationPreferences: build.mutation<
        UpdateNotificationPreferencesApiResponse,
        UpdateNotificationPreferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/notification-preferences`,
          method: "PUT",
          body: queryArg,
        }),
        invalidatesTags: ["NotificationPreferences"],
      }),
      listDriverStatuses: build.query<
        ListDriverStatusesApiResponse,
        ListDriverStatusesApiArg
      >({
        query: () => ({ url: `/fleet/driver-statuses` }),
        providesTags: ["Overview", "Users"],
      }),
      getFleetToday: build.query<GetFleetTodayApiResponse, GetFleetTodayApiArg>(
        {
          query: () => ({ url: `/fleet/today` }),
          providesTags: [
            "Overview",
            "Users",
            "Vehicles",
            "Defects",
            "Tasks",
            "Sos",
          ],
        },
      ),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/ready` }),
        providesTags: [],
      }),
      openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
        query: (queryArg) => ({
          url: `/socket`,
          params: {
            pushToken: queryArg,
          },
        }),
        providesTags: [],
      }),
      requestDeletion: build.mutation<
        RequestDeletionApiResponse,
        RequestDeletionApiArg
      >({
        query: (queryArg) => ({
          url: `/me/deletion`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      requestDeletionWithCredentials: build.mutation<
        RequestDeletionWithCredentialsApiResponse,
        RequestDeletionWithCredentialsApiArg
      >({
        query: (queryArg) => ({
          url: `/deletion-requests`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      getRewards: build.query<GetRewardsApiResponse, GetRewardsApiArg>({
        query: () => ({ url: `/rewards` }),
        providesTags: ["Rewards"],
      }),
      getLeaderboard: build.query<
        GetLeaderboardApiResponse,
        GetLeaderboardApiArg
      >({
        query: () => ({ url: `/leaderboard` }),
        providesTags: ["Rewards"],
      }),
      getRecap: build.query<GetRecapApiResponse, GetRecapApiArg>({
        query: () => ({ url: `/recap` }),
        providesTags: ["Rewards"],
      }),
      listKudos: build.query<ListKudosApiResponse, ListKudosApiArg>({
        query: (queryArg) => ({
          url: `/kudos`,
          params: {
            cursor: queryArg,
          },
        }),
        providesTags: ["Rewards"],
      }),
      sendKudos: build.mutation<SendKudosApiResponse, SendKudosApiArg>({
        query: (queryArg) => ({
          url: `/kudos`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Rewards"],
      }),
      listOwnRoutes: build.query<ListOwnRoutesApiResponse, ListOwnRoutesApiArg>(
        {
          query: () => ({ url: `/me/routes` }),
          providesTags: ["Routes"],
        },
      ),
      listRoutes: build.query<ListRoutesApiResponse, ListRoutesApiArg>({
        query: (queryArg) => ({
          url: `/routes`,
          params: {
            done: queryArg.done,
            driverId: queryArg.driverId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Routes"],
      }),
      assignRoute: build.mutation<AssignRouteApiResponse, AssignRouteApiArg>({
        query: (queryArg) => ({
          url: `/routes`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Routes"],
      }),
      getRoute: build.query<GetRouteApiResponse, GetRouteApiArg>({
        query: (queryArg) => ({ url: `/routes/${queryArg}` }),
        providesTags: ["Routes"],
      }),
      cancelRoute: build.mutation<CancelRouteApiResponse, CancelRouteApiArg>({
        query: (queryArg) => ({ url: `/routes/${queryArg}`, method: "DELETE" }),
        invalidatesTags: ["Routes"],
      }),
      replaceRoute: build.mutation<ReplaceRouteApiResponse, ReplaceRouteApiArg>(
        {
          query: (queryArg) => ({
            url: `/routes/${queryArg.routeId}/replacement`,
            method: "POST",
            body: queryArg.routeRequest,
          }),
          invalidatesTags: ["Routes"],
        },
      ),
      previewRoute: build.mutation<PreviewRouteApiResponse, PreviewRouteApiArg>(
        {
          query: (queryArg) => ({
            url: `/route-previews`,
            method: "POST",
            body: queryArg,
          }),
          invalidatesTags: [],
        },
      ),
      shortenStopOrder: build.mutation<
        ShortenStopOrderApiResponse,
        ShortenStopOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/route-orders`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      listSavedStops: build.query<
        ListSavedStopsApiResponse,
        ListSavedStopsApiArg
      >({
        query: () => ({ url: `/saved-stops` }),
        providesTags: ["Routes"],
      }),
      createSavedStop: build.mutation<
        CreateSavedStopApiResponse,
        CreateSavedStopApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-stops`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Routes"],
      }),
      deleteSavedStop: build.mutation<
        DeleteSavedStopApiResponse,
        DeleteSavedStopApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-stops/${queryArg}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Routes"],
      }),
      getSafetySummary: build.query<
        GetSafetySummaryApiResponse,
        GetSafetySummaryApiArg
      >({
        query: (queryArg) => ({ url: `/drivers/${queryArg}/safety` }),
        providesTags: ["Safety", "Training"],
      }),
      listSafetyScores: build.query<
        ListSafetyScoresApiResponse,
        ListSafetyScoresApiArg
      >({
        query: () => ({ url: `/safety-scores` }),
        providesTags: ["Safety", "Users"],
      }),
      listSafetyEvents: build.query<
        ListSafetyEventsApiResponse,
        ListSafetyEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/safety-events`,
          params: {
            cursor: queryArg,
          },
        }),
        providesTags: ["Safety"],
      }),
      createSafetyEvent: build.mutation<
        CreateSafetyEventApiResponse,
        CreateSafetyEventApiArg
      >({
        query: (queryArg) => ({
          url: `/safety-events`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Safety", "Rewards", "Overview"],
      }),
      getSafetyEvent: build.query<
        GetSafetyEventApiResponse,
        GetSafetyEventApiArg
      >({
        query: (queryArg) => ({ url: `/safety-events/${queryArg}` }),
        providesTags: ["Safety"],
      }),
      voidSafetyEvent: build.mutation<
        VoidSafetyEventApiResponse,
        VoidSafetyEventApiArg
      >({
        query: (queryArg) => ({
          url: `/safety-events/${queryArg}/void`,
          method: "POST",
        }),
        invalidatesTags: ["Safety", "Rewards", "Overview"],
      }),
      setSafetyEventMedia: build.mutation<
        SetSafetyEventMediaApiResponse,
        SetSafetyEventMediaApiArg
      >({
        query: (queryArg) => ({
          url: `/safety-events/${queryArg.safetyEventId}/media`,
          method: "PUT",
          body: queryArg.safetyMedia,
        }),
        invalidatesTags: ["Safety"],
      }),
      listCoachingTasks: build.query<
        ListCoachingTasksApiResponse,
        ListCoachingTasksApiArg
      >({
        query: (queryArg) => ({
          url: `/coaching-tasks`,
          params: {
            cursor: queryArg,
          },
        }),
        providesTags: ["Safety", "Training"],
      }),
      createCoachingTask: build.mutation<
        CreateCoachingTaskApiResponse,
        CreateCoachingTaskApiArg
      >({
        query: (queryArg) => ({
          url: `/coaching-tasks`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Safety", "Training"],
      }),
      deleteCoachingTask: build.mutation<
        DeleteCoachingTaskApiResponse,
        DeleteCoachingTaskApiArg
      >({
        query: (queryArg) => ({
          url: `/coaching-tasks/${queryArg}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Safety"],
      }),
      listSosFlags: build.query<ListSosFlagsApiResponse, ListSosFlagsApiArg>({
        query: (queryArg) => ({
          url: `/sos-flags`,
          params: {
            cursor: queryArg,
          },
        }),
        providesTags: ["Sos"],
      }),
      listOpenSosFlags: build.query<
        ListOpenSosFlagsApiResponse,
        ListOpenSosFlagsApiArg
      >({
        query: () => ({ url: `/open-sos-flags` }),
        providesTags: ["Sos"],
      }),
      acknowledgeSosFlag: build.mutation<
        AcknowledgeSosFlagApiResponse,
        AcknowledgeSosFlagApiArg
      >({
        query: (queryArg) => ({
          url: `/sos-flags/${queryArg}/acknowledgement`,
          method: "POST",
        }),
        invalidatesTags: ["Sos", "Notifications", "Overview"],
      }),
      syncRecords: build.mutation<SyncRecordsApiResponse, SyncRecordsApiArg>({
        query: (queryArg) => ({ url: `/sync`, method: "POST", body: queryArg }),
        invalidatesTags: [],
      }),
      listForms: build.query<ListFormsApiResponse, ListFormsApiArg>({
        query: () => ({ url: `/forms` }),
        providesTags: ["Forms"],
      }),
      createForm: build.mutation<CreateFormApiResponse, CreateFormApiArg>({
        query: (queryArg) => ({
          url: `/forms`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Forms"],
      }),
      updateForm: build.mutation<UpdateFormApiResponse, UpdateFormApiArg>({
        query: (queryArg) => ({
          url: `/forms/${queryArg.formId}`,
          method: "PUT",
          body: queryArg.formRequest,
        }),
        invalidatesTags: ["Forms"],
      }),
      deleteForm: build.mutation<DeleteFormApiResponse, DeleteFormApiArg>({
        query: (queryArg) => ({ url: `/forms/${queryArg}`, method: "DELETE" }),
        invalidatesTags: ["Forms"],
      }),
      listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
        query: (queryArg) => ({
          url: `/tasks`,
          params: {
            completed: queryArg.completed,
            driverId: queryArg.driverId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Tasks"],
      }),
      assignTask: build.mutation<AssignTaskApiResponse, AssignTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Tasks", "Overview"],
      }),
      getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
        query: (queryArg) => ({ url: `/tasks/${queryArg}` }),
        providesTags: ["Tasks"],
      }),
      cancelTask: build.mutation<CancelTaskApiResponse, CancelTaskApiArg>({
        query: (queryArg) => ({ url: `/tasks/${queryArg}`, method: "DELETE" }),
        invalidatesTags: ["Tasks", "Overview"],
      }),
      listOwnTasks: build.query<ListOwnTasksApiResponse, ListOwnTasksApiArg>({
        query: () => ({ url: `/me/tasks` }),
        providesTags: ["Tasks"],
      }),
      reportPosition: build.mutation<
        ReportPositionApiResponse,
        ReportPositionApiArg
      >({
        query: (queryArg) => ({
          url: `/me/position`,
          method: "PUT",
          body: queryArg,
        }),
        invalidatesTags: ["Overview"],
      }),
      listTrainingModules: build.query<
        ListTrainingModulesApiResponse,
        ListTrainingModulesApiArg
      >({
        query: () => ({ url: `/training/modules` }),
        providesTags: ["Training"],
      }),
      createTrainingModule: build.mutation<
        CreateTrainingModuleApiResponse,
        CreateTrainingModuleApiArg
      >({
        query: (queryArg) => ({
          url: `/training/modules`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Training"],
      }),
      getTrainingModule: build.query<
        GetTrainingModuleApiResponse,
        GetTrainingModuleApiArg
      >({
        query: (queryArg) => ({ url: `/training/modules/${queryArg}` }),
        providesTags: ["Training"],
      }),
      updateTrainingModule: build.mutation<
        UpdateTrainingModuleApiResponse,
        UpdateTrainingModuleApiArg
      >({
        query: (queryArg) => ({
          url: `/training/modules/${queryArg.moduleId}`,
          method: "PUT",
          body: queryArg.trainingContent,
        }),
        invalidatesTags: ["Training"],
      }),
      archiveTrainingModule: build.mutation<
        ArchiveTrainingModuleApiResponse,
        ArchiveTrainingModuleApiArg
      >({
        query: (queryArg) => ({
          url: `/training/modules/${queryArg}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Training"],
      }),
      assignTrainingModule: build.mutation<
        AssignTrainingModuleApiResponse,
        AssignTrainingModuleApiArg
      >({
        query: (queryArg) => ({
          url: `/training/modules/${queryArg.moduleId}/assignments`,
          method: "POST",
          body: queryArg.trainingAssignmentRequest,
        }),
        invalidatesTags: ["Training", "Overview"],
      }),
      unassignTrainingModule: build.mutation<
        UnassignTrainingModuleApiResponse,
        UnassignTrainingModuleApiArg
      >({
        query: (queryArg) => ({
          url: `/training/modules/${queryArg.moduleId}/assignments/${queryArg.driverId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Training", "Safety"],
      }),
      createQuizAttempt: build.mutation<
        CreateQuizAttemptApiResponse,
        CreateQuizAttemptApiArg
      >({
        query: (queryArg) => ({
          url: `/training/modules/${queryArg.moduleId}/attempts`,
          method: "POST",
          body: queryArg.quizAttemptRequest,
        }),
        invalidatesTags: ["Training", "Rewards", "Safety"],
      }),
      listAssignedModules: build.query<
        ListAssignedModulesApiResponse,
        ListAssignedModulesApiArg
      >({
        query: () => ({ url: `/me/training` }),
        providesTags: ["Training"],
      }),
      listDriverTrainingResults: build.query<
        ListDriverTrainingResultsApiResponse,
        ListDriverTrainingResultsApiArg
      >({
        query: (queryArg) => ({ url: `/drivers/${queryArg}/training` }),
        providesTags: ["Training"],
      }),
      listVehicles: build.query<ListVehiclesApiResponse, ListVehiclesApiArg>({
        query: () => ({ url: `/vehicles` }),
        providesTags: ["Vehicles"],
      }),
      createVehicle: build.mutation<
        CreateVehicleApiResponse,
        CreateVehicleApiArg
      >({
        query: (queryArg) => ({
          url: `/vehicles`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Vehicles"],
      }),
      updateVehicle: build.mutation<
        UpdateVehicleApiResponse,
        UpdateVehicleApiArg
      >({
        query: (queryArg) => ({
          url: `/vehicles/${queryArg.vehicleId}`,
          method: "PUT",
          body: queryArg.vehicleRequest,
        }),
        invalidatesTags: ["Vehicles"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type SignInApiResponse =
  /** status 200 A session whose token lasts 30 days */ Session;
export type SignInApiArg = SignInRequest;
export type RefreshSessionApiResponse =
  /** status 200 A session whose token lasts 30 days */ Session;
export type RefreshSessionApiArg = void;
export type RequestResetCodeApiResponse = unknown;
export type RequestResetCodeApiArg = EmailRequest;
export type ResetPasswordApiResponse =
  /** status 200 A session whose token lasts 30 days */ Session;
export type ResetPasswordApiArg = ResetPasswordRequest;
export type CreateFleetApiResponse =
  /** status 200 A session whose token lasts 30 days */ Session;
export type CreateFleetApiArg = CreateFleetRequest;
export type JoinFleetApiResponse =
  /** status 200 A session whose token lasts 30 days */ Session;
export type JoinFleetApiArg = JoinFleetRequest;
export type UpdateProfileApiResponse = /** status 200 The saved user */ User;
export type UpdateProfileApiArg = ProfileRequest;
export type ChangePasswordApiResponse =
  /** status 200 A session whose token lasts 30 days */ Session;
export type ChangePasswordApiArg = ChangePasswordRequest;
export type GetFleetDetailsApiResponse =
  /** status 200 The fleet */ FleetDetails;
export type GetFleetDetailsApiArg = void;
export type UpdateFleetDetailsApiResponse =
  /** status 200 The saved fleet */ Fleet;
export type UpdateFleetDetailsApiArg = FleetDetailsRequest;
export type GetInviteCodeApiResponse =
  /** status 200 The current invite code */ Invitation;
export type GetInviteCodeApiArg = void;
export type ReplaceInviteCodeApiResponse =
  /** status 200 The current invite code */ Invitation;
export type ReplaceInviteCodeApiArg = void;
export type SendInvitationApiResponse = unknown;
export type SendInvitationApiArg = EmailRequest;
export type ListUsersApiResponse = /** status 200 The users */ User[];
export type ListUsersApiArg = void;
export type UpdateMembershipApiResponse = /** status 200 The saved user */ User;
export type UpdateMembershipApiArg = {
  userId: Id;
  membershipRequest: MembershipRequest;
};
export type ExportAuditRecordsApiResponse =
  /** status 200 One row per record, by driver and then by time */ Blob;
export type ExportAuditRecordsApiArg = {
  dataset: AuditDataset;
  from: LogDate;
  to: LogDate;
  /** Comma-separated. Without it, the export covers every user, former ones included. */
  driverIds?: Id[];
};
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type GetDriverLogApiResponse =
  /** status 200 The records, with the earlier ones that are still in force on `from` */ DriverLog;
export type GetDriverLogApiArg = {
  driverId: Id;
  from: LogDate;
  to: LogDate;
};
export type ListDocumentsApiResponse =
  /** status 200 A page of documents */ DocumentPage;
export type ListDocumentsApiArg =
  /** The `nextCursor` of the previous page */ string | undefined;
export type CreateDocumentApiResponse =
  /** status 200 The saved document */ FleetDocument;
export type CreateDocumentApiArg = DocumentRequest;
export type DeleteDocumentApiResponse = unknown;
export type DeleteDocumentApiArg = Id;
export type ListAssignedDocumentsApiResponse =
  /** status 200 The documents */ FleetDocument[];
export type ListAssignedDocumentsApiArg = void;
export type ListDvirsApiResponse =
  /** status 200 One page of reports */ DvirPage;
export type ListDvirsApiArg = {
  driverId?: Id;
  vehicleId?: Id;
  /** The `nextCursor` of the previous page */
  cursor?: string;
};
export type GetDvirApiResponse = /** status 200 The report */ Dvir;
export type GetDvirApiArg = Id;
export type ListDefectsApiResponse =
  /** status 200 One page of defects */ DefectPage;
export type ListDefectsApiArg = {
  resolved: boolean;
  /** The `nextCursor` of the previous page */
  cursor?: string;
};
export type ResolveDefectApiResponse = unknown;
export type ResolveDefectApiArg = {
  defectId: Id;
  defectResolutionRequest: DefectResolutionRequest;
};
export type GetFleetConditionApiResponse =
  /** status 200 The fleet's condition */ FleetCondition;
export type GetFleetConditionApiArg = void;
export type UploadFileApiResponse =
  /** status 200 The stored file */ StoredFile;
export type UploadFileApiArg = {
  fileId: Id;
  body: {
    file: Blob;
  };
};
export type DownloadFileApiResponse =
  | /** status 200 The content */ Blob
  | /** status 206 The requested range of the content */ Blob;
export type DownloadFileApiArg = {
  fileId: Id;
  range?: string;
};
export type ListViolationDaysApiResponse =
  /** status 200 The log days, oldest first */ ViolationDay[];
export type ListViolationDaysApiArg = {
  driverId: Id;
  from: LogDate;
  to: LogDate;
};
export type ListConversationsApiResponse =
  /** status 200 One for each active driver, and for each other user with messages */ Conversation[];
export type ListConversationsApiArg = void;
export type GetConversationApiResponse =
  /** status 200 The conversation */ Conversation;
export type GetConversationApiArg = Id;
export type ListMessagesApiResponse = /** status 200 One page */ MessagePage;
export type ListMessagesApiArg = {
  driverId: Id;
  /** The `nextCursor` of the previous page */
  cursor?: string;
};
export type MarkConversationReadApiResponse = unknown;
export type MarkConversationReadApiArg = {
  driverId: Id;
  readReceiptRequest: ReadReceiptRequest;
};
export type ListNotificationsApiResponse = /** status 200 One page */ InboxPage;
export type ListNotificationsApiArg =
  /** The `nextCursor` of the previous page */ string | undefined;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = Id;
export type MarkInboxReadApiResponse = unknown;
export type MarkInboxReadApiArg = void;
export type GetUnreadCountsApiResponse =
  /** status 200 The counts */ UnreadCounts;
export type GetUnreadCountsApiArg = void;
export type ListMissedPushesApiResponse =
  /** status 200 At most the latest 10, oldest first */ PushMessage[];
export type ListMissedPushesApiArg = Timestamp;
export type GetNotificationPreferencesApiResponse =
  /** status 200 The choices */ NotificationPreferences;
export type GetNotificationPreferencesApiArg = void;
export type UpdateNotificationPreferencesApiResponse =
  /** status 200 The saved choices */ NotificationPreferences;
export type UpdateNotificationPreferencesApiArg = NotificationPreferences;
export type ListDriverStatusesApiResponse =
  /** status 200 The statuses */ DriverStatus[];
export type ListDriverStatusesApiArg = void;
export type GetFleetTodayApiResponse =
  /** status 200 The fleet's day */ FleetToday;
export type GetFleetTodayApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 The replica can serve requests */ Readiness;
export type GetReadinessApiArg = void;
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg =
  /** Identifies the device to the push gateway */ string | undefined;
export type RequestDeletionApiResponse =
  /** status 200 The request is recorded */ DeletionReceipt;
export type RequestDeletionApiArg = DeletionRequest;
export type RequestDeletionWithCredentialsApiResponse =
  /** status 200 The request is recorded */ DeletionReceipt;
export type RequestDeletionWithCredentialsApiArg = SignInRequest;
export type GetRewardsApiResponse =
  /** status 200 The rewards of the current week */ Rewards;
export type GetRewardsApiArg = void;
export type GetLeaderboardApiResponse =
  /** status 200 The entries, highest first */ LeaderboardEntry[];
export type GetLeaderboardApiArg = void;
export type GetRecapApiResponse = /** status 200 The recap */ Recap;
export type GetRecapApiArg = void;
export type ListKudosApiResponse =
  /** status 200 A page, newest first */ KudosPage;
export type ListKudosApiArg =
  /** The `nextCursor` of the previous page */ string | undefined;
export type SendKudosApiResponse = /** status 200 The saved kudos */ Kudos;
export type SendKudosApiArg = KudosRequest;
export type ListOwnRoutesApiResponse = /** status 200 The routes */ Route[];
export type ListOwnRoutesApiArg = void;
export type ListRoutesApiResponse = /** status 200 One page */ RoutePage;
export type ListRoutesApiArg = {
  done?: boolean;
  driverId?: Id;
  /** The `nextCursor` of the previous page */
  cursor?: string;
};
export type AssignRouteApiResponse = /** status 200 The assigned route */ Route;
export type AssignRouteApiArg = RouteRequest;
export type GetRouteApiResponse = /** status 200 The route */ Route;
export type GetRouteApiArg = Id;
export type CancelRouteApiResponse = unknown;
export type CancelRouteApiArg = Id;
export type ReplaceRouteApiResponse = /** status 200 The replacement */ Route;
export type ReplaceRouteApiArg = {
  routeId: Id;
  routeRequest: RouteRequest;
};
export type PreviewRouteApiResponse =
  /** status 200 The schedule */ RouteSchedule;
export type PreviewRouteApiArg = RouteRequest;
export type ShortenStopOrderApiResponse =
  /** status 200 An order that is never longer than the given one */ StopOrder;
export type ShortenStopOrderApiArg = StopOrderRequest;
export type ListSavedStopsApiResponse =
  /** status 200 The saved stops */ SavedStop[];
export type ListSavedStopsApiArg = void;
export type CreateSavedStopApiResponse =
  /** status 200 The saved stop */ SavedStop;
export type CreateSavedStopApiArg = StopRequest;
export type DeleteSavedStopApiResponse = unknown;
export type DeleteSavedStopApiArg = Id;
export type GetSafetySummaryApiResponse =
  /** status 200 The summary */ SafetySummary;
export type GetSafetySummaryApiArg = Id;
export type ListSafetyScoresApiResponse =
  /** status 200 The scores */ DriverSafetyScore[];
export type ListSafetyScoresApiArg = void;
export type ListSafetyEventsApiResponse =
  /** status 200 A page, newest first */ SafetyEventPage;
export type ListSafetyEventsApiArg =
  /** The `nextCursor` of the previous page */ string | undefined;
export type CreateSafetyEventApiResponse =
  /** status 200 The saved event */ SafetyEvent;
export type CreateSafetyEventApiArg = SafetyEventRequest;
export type GetSafetyEventApiResponse = /** status 200 The event */ SafetyEvent;
export type GetSafetyEventApiArg = Id;
export type VoidSafetyEventApiResponse = unknown;
export type VoidSafetyEventApiArg = Id;
export type SetSafetyEventMediaApiResponse = unknown;
export type SetSafetyEventMediaApiArg = {
  safetyEventId: Id;
  safetyMedia: SafetyMedia;
};
export type ListCoachingTasksApiResponse =
  /** status 200 A page, newest first */ CoachingTaskPage;
export type ListCoachingTasksApiArg =
  /** The `nextCursor` of the previous page */ string | undefined;
export type CreateCoachingTaskApiResponse =
  /** status 200 The saved task */ CoachingTask;
export type CreateCoachingTaskApiArg = CoachingTaskRequest;
export type DeleteCoachingTaskApiResponse = unknown;
export type DeleteCoachingTaskApiArg = Id;
export type ListSosFlagsApiResponse = /** status 200 One page */ SosFlagPage;
export type ListSosFlagsApiArg =
  /** The `nextCursor` of the previous page */ string | undefined;
export type ListOpenSosFlagsApiResponse = /** status 200 The flags */ SosFlag[];
export type ListOpenSosFlagsApiArg = void;
export type AcknowledgeSosFlagApiResponse = /** status 200 The flag */ SosFlag;
export type AcknowledgeSosFlagApiArg = Id;
export type SyncRecordsApiResponse =
  /** status 200 One result for each item, in request order */ SyncResponse;
export type SyncRecordsApiArg = SyncRequest;
export type ListFormsApiResponse = /** status 200 The forms */ Form[];
export type ListFormsApiArg = void;
export type CreateFormApiResponse = /** status 200 The saved form */ Form;
export type CreateFormApiArg = FormRequest;
export type UpdateFormApiResponse = /** status 200 The saved form */ Form;
export type UpdateFormApiArg = {
  formId: Id;
  formRequest: FormRequest;
};
export type DeleteFormApiResponse = unknown;
export type DeleteFormApiArg = Id;
export type ListTasksApiResponse = /** status 200 One page of tasks */ TaskPage;
export type ListTasksApiArg = {
  completed: boolean;
  driverId?: Id;
  /** The `nextCursor` of the previous page */
  cursor?: string;
};
export type AssignTaskApiResponse = /** status 200 The new tasks */ Task[];
export type AssignTaskApiArg = TaskAssignmentRequest;
export type GetTaskApiResponse = /** status 200 The task */ Task;
export type GetTaskApiArg = Id;
export type CancelTaskApiResponse = unknown;
export type CancelTaskApiArg = Id;
export type ListOwnTasksApiResponse = /** status 200 The tasks */ Task[];
export type ListOwnTasksApiArg = void;
export type ReportPositionApiResponse = unknown;
export type ReportPositionApiArg = PositionReport;
export type ListTrainingModulesApiResponse =
  /** status 200 The modules */ TrainingModuleSummary[];
export type ListTrainingModulesApiArg = void;
export type CreateTrainingModuleApiResponse =
  /** status 200 The saved module */ TrainingModule;
export type CreateTrainingModuleApiArg = TrainingContent;
export type GetTrainingModuleApiResponse =
  /** status 200 The module */ TrainingModule;
export type GetTrainingModuleApiArg = Id;
export type UpdateTrainingModuleApiResponse =
  /** status 200 The saved module */ TrainingModule;
export type UpdateTrainingModuleApiArg = {
  moduleId: Id;
  trainingContent: TrainingContent;
};
export type ArchiveTrainingModuleApiResponse = unknown;
export type ArchiveTrainingModuleApiArg = Id;
export type AssignTrainingModuleApiResponse = unknown;
export type AssignTrainingModuleApiArg = {
  moduleId: Id;
  trainingAssignmentRequest: TrainingAssignmentRequest;
};
export type UnassignTrainingModuleApiResponse = unknown;
export type UnassignTrainingModuleApiArg = {
  moduleId: Id;
  driverId: Id;
};
export type CreateQuizAttemptApiResponse =
  /** status 200 The result, with the correct answers */ QuizResult;
export type CreateQuizAttemptApiArg = {
  moduleId: Id;
  quizAttemptRequest: QuizAttemptRequest;
};
export type ListAssignedModulesApiResponse =
  /** status 200 The modules, newest first */ AssignedModule[];
export type ListAssignedModulesApiArg = void;
export type ListDriverTrainingResultsApiResponse =
  /** status 200 The results */ TrainingResult[];
export type ListDriverTrainingResultsApiArg = Id;
export type ListVehiclesApiResponse = /** status 200 The vehicles */ Vehicle[];
export type ListVehiclesApiArg = void;
export type CreateVehicleApiResponse =
  /** status 200 The saved vehicle */ Vehicle;
export type CreateVehicleApiArg = VehicleRequest;
export type UpdateVehicleApiResponse =
  /** status 200 The saved vehicle */ Vehicle;
export type UpdateVehicleApiArg = {
  vehicleId: Id;
  vehicleRequest: VehicleRequest;
};
export type Id = string;
export type Role = "driver" | "manager";
export type Locale = "en" | "es";
export type Timestamp = string;
export type User = {
  id: Id;
  role: Role;
  displayName: string;
  /** Empty after a deletion request */
  email: string;
  licenceNo: string;
  locale: Locale;
  active: boolean;
  createdAt: Timestamp;
  deletionRequestedAt?: Timestamp;
};
export type CycleRule = "US70_8" | "US60_7";
export type Fleet = {
  id: Id;
  name: string;
  timezone: string;
  cycleRule: CycleRule;
  officeAddress: string;
  usdotNumber: string;
};
export type Session = {
  token: string;
  user: User;
  fleet: Fleet;
  serverTime: Timestamp;
};
export type FieldError = {
  /** The dot-separated path of the field */
  field: string;
  /** The schema keyword or rule that failed */
  code: string;
};
export type ErrorBody = {
  /** A stable identifier that the app translates */
  code: string;
  /** Technical English for developers */
  message: string;
  fieldErrors: FieldError[];
};
export type Email = string;
export type CurrentPassword = string;
export type SignInRequest = {
  email: Email;
  password: CurrentPassword;
};
export type EmailRequest = {
  email: Email;
};
export type TypedCode = string;
export type Password = string;
export type ResetPasswordRequest = {
  email: Email;
  code: TypedCode;
  password: Password;
};
export type Name = string;
export type Timezone = string;
export type Address = string;
export type UsdotNumber = string;
export type CreateFleetRequest = {
  fleetName: Name;
  timezone: Timezone;
  cycleRule: CycleRule;
  officeAddress: Address;
  usdotNumber?: UsdotNumber;
  displayName: Name;
  email: Email;
  password: Password;
  locale: Locale;
};
export type LicenceNumber = string;
export type JoinFleetRequest = {
  inviteCode: TypedCode;
  displayName: Name;
  licenceNo?: LicenceNumber;
  email: Email;
  password: Password;
  locale: Locale;
};
export type ProfileRequest = {
  displayName: Name;
  licenceNo?: LicenceNumber;
  locale: Locale;
};
export type ChangePasswordRequest = {
  currentPassword: CurrentPassword;
  password: Password;
};
export type FleetDetails = {
  fleet: Fleet;
  /** Logs fix the time zone and the cycle rule */
  hasLogs: boolean;
};
export type FleetDetailsRequest = {
  fleetName: Name;
  timezone: Timezone;
  cycleRule: CycleRule;
  officeAddress: Address;
  usdotNumber?: UsdotNumber;
};
export type Invitation = {
  inviteCode: string;
};
export type MembershipRequest = {
  role?: Role;
  active?: boolean;
};
export type AuditDataset = "dutyEvents" | "violations" | "dvirs";
export type LogDate = string;
export type Certification = {
  date: LogDate;
  eventIds: Id[];
  signatureFileId: Id;
};
export type CertificationSyncItem = {
  id: Id;
  kind: "certification";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: Certification;
};
export type LogDayDetails = {
  date: LogDate;
  truck?: Name;
  trailer?: Name;
  coDriver?: Name;
  shippingDocument?: Name;
  distanceKm?: number;
};
export type LogDayDetailsSyncItem = {
  id: Id;
  kind: "logDayDetails";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: LogDayDetails;
};
export type Note = string;
export type DutyNote = {
  date: LogDate;
  eventId: Id;
  locationName?: Name;
  note?: Note;
  editReason?: Note;
};
export type DutyNoteSyncItem = {
  id: Id;
  kind: "dutyNote";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: DutyNote;
};
export type DvirType = "pre" | "post";
export type DvirItemCode =
  | "brakes"
  | "tyres"
  | "lights"
  | "coupling"
  | "mirrors"
  | "horn"
  | "wipers"
  | "fluids"
  | "parkingBrake"
  | "steering"
  | "wheels"
  | "emergencyEquipment";
export type DefectReport = {
  id: Id;
  note: Note;
  unsafe: boolean;
  photoFileIds: Id[];
};
export type DvirItem = {
  code: DvirItemCode;
  passed: boolean;
  defect?: DefectReport;
};
export type DvirReport = {
  vehicleId: Id;
  type: DvirType;
  odometerKm: number;
  items: DvirItem[];
  signatureFileId: Id;
  /** The earlier defects that the driver reviewed before a pre-trip inspection */
  acknowledgedDefectIds: Id[];
  /** The acknowledged defects that the phone showed as open. A later pre-trip inspection shows their resolutions, even those that precede this report. */
  openDefectIds?: Id[];
};
export type DvirSyncItem = {
  id: Id;
  kind: "dvir";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: DvirReport;
};
export type DutyStatus = "OFF" | "SB" | "D" | "ON";
export type DutyOrigin = "driver" | "auto" | "edit";
export type SpecialCategory = "personalConveyance" | "yardMove";
export type Latitude = number;
export type Longitude = number;
export type DutyEvent = {
  status: DutyStatus;
  start: Timestamp;
  end?: Timestamp;
  origin: DutyOrigin;
  specialCategory?: SpecialCategory;
  vehicleId?: Id;
  lat?: Latitude;
  lon?: Longitude;
  locationName?: Name;
  note?: Note;
  editReason?: Note;
};
export type DutyEventSyncItem = {
  id: Id;
  kind: "dutyEvent";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: DutyEvent;
};
export type VehicleSelection = {
  vehicleId?: Id;
};
export type VehicleSelectionSyncItem = {
  id: Id;
  kind: "vehicleSelection";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: VehicleSelection;
};
export type PriorDay = {
  date: LogDate;
  onDutyMinutes: number;
};
export type PriorHours = {
  days: PriorDay[];
};
export type PriorHoursSyncItem = {
  id: Id;
  kind: "priorHours";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: PriorHours;
};
export type MessageText = string;
export type MessagePayload = {
  driverId: Id;
  text?: MessageText;
  photoId?: Id;
};
export type MessageSyncItem = {
  id: Id;
  kind: "message";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: MessagePayload;
};
export type RouteStart = {
  routeId: Id;
};
export type RouteStartSyncItem = {
  id: Id;
  kind: "routeStart";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: RouteStart;
};
export type StopArrival = {
  routeId: Id;
  sequence: number;
  arrived: boolean;
};
export type StopArrivalSyncItem = {
  id: Id;
  kind: "stopArrival";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: StopArrival;
};
export type SafetyAcknowledgement = {
  eventId: Id;
};
export type SafetyAcknowledgementSyncItem = {
  id: Id;
  kind: "safetyAcknowledgement";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: SafetyAcknowledgement;
};
export type SafetyComment = {
  eventId: Id;
  text: Note;
};
export type SafetyCommentSyncItem = {
  id: Id;
  kind: "safetyComment";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: SafetyComment;
};
export type CoachingCompletion = {
  coachingTaskId: Id;
};
export type CoachingCompletionSyncItem = {
  id: Id;
  kind: "coachingCompletion";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: CoachingCompletion;
};
export type SosFlagPayload = {
  vehicleId?: Id;
  lat?: Latitude;
  lon?: Longitude;
  locationName?: Name;
};
export type SosFlagSyncItem = {
  id: Id;
  kind: "sosFlag";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: SosFlagPayload;
};
export type SosCancellation = {
  sosId: Id;
};
export type SosCancellationSyncItem = {
  id: Id;
  kind: "sosCancellation";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: SosCancellation;
};
export type TaskProgress = {
  taskId: Id;
  completedTileCount: number;
};
export type TaskProgressSyncItem = {
  id: Id;
  kind: "taskProgress";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: TaskProgress;
};
export type FormTileKey = string;
export type TaskAnswer = {
  tileId: FormTileKey;
  text?: Note;
  number?: number;
  fileIds?: Id[];
  checked?: boolean;
};
export type TaskCompletion = {
  taskId: Id;
  answers: TaskAnswer[];
};
export type TaskCompletionSyncItem = {
  id: Id;
  kind: "taskCompletion";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: TaskCompletion;
};
export type DailyDistance = {
  date: LogDate;
  distanceKm: number;
};
export type DistanceSyncItem = {
  id: Id;
  kind: "distance";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: DailyDistance;
};
export type TrainingView = {
  moduleId: Id;
};
export type TrainingViewSyncItem = {
  id: Id;
  kind: "trainingView";
  userId: Id;
  deviceId: string;
  occurredAt: Timestamp;
  payload: TrainingView;
};
export type SyncItem =
  | CertificationSyncItem
  | LogDayDetailsSyncItem
  | DutyNoteSyncItem
  | DvirSyncItem
  | DutyEventSyncItem
  | VehicleSelectionSyncItem
  | PriorHoursSyncItem
  | MessageSyncItem
  | RouteStartSyncItem
  | StopArrivalSyncItem
  | SafetyAcknowledgementSyncItem
  | SafetyCommentSyncItem
  | CoachingCompletionSyncItem
  | SosFlagSyncItem
  | SosCancellationSyncItem
  | TaskProgressSyncItem
  | TaskCompletionSyncItem
  | DistanceSyncItem
  | TrainingViewSyncItem;
export type DriverLog = {
  driver: User;
  items: SyncItem[];
};
export type FleetDocument = {
  id: Id;
  title: string;
  driverId?: Id;
  driverName?: string;
  fileId: Id;
  mimeType: string;
  sizeBytes: number;
  createdAt: Timestamp;
};
export type DocumentPage = {
  items: FleetDocument[];
  nextCursor?: string;
};
export type DocumentRequest = {
  title: Name;
  fileId: Id;
  driverId?: Id;
};
export type DefectOutcome = "repaired" | "noRepairNeeded";
export type DefectResolution = {
  outcome: DefectOutcome;
  note?: string;
  resolvedAt: Timestamp;
  resolverName?: string;
};
export type Defect = {
  id: Id;
  dvirId?: Id;
  vehicleId: Id;
  unitNo: string;
  code: DvirItemCode;
  note: string;
  unsafe: boolean;
  photoFileIds: Id[];
  reportedAt: Timestamp;
  /** Absent once the driver's records are purged */
  reporterName?: string;
  resolution?: DefectResolution;
};
export type Dvir = {
  id: Id;
  driverId: Id;
  driverName: string;
  vehicleId: Id;
  unitNo: string;
  type: DvirType;
  odometerKm: number;
  unsafe: boolean;
  signatureFileId: Id;
  signedAt: Timestamp;
  acknowledgedDefectIds: Id[];
  defects: Defect[];
};
export type DvirPage = {
  items: Dvir[];
  nextCursor?: string;
};
export type DefectPage = {
  items: Defect[];
  nextCursor?: string;
};
export type DefectResolutionRequest = {
  outcome: DefectOutcome;
  note?: Note;
};
export type OdometerReading = {
  vehicleId: Id;
  odometerKm: number;
  signedAt: Timestamp;
};
export type FleetCondition = {
  /** Open defects, and resolved ones that no pre-trip report has acknowledged since. A driver gets another user's defect without `dvirId`, `reporterName` or photos. */
  defects: Defect[];
  /** The reading of each vehicle's latest report */
  odometerReadings: OdometerReading[];
  /** The resolutions of the caller's latest 500 resolved defects, by defect ID. A phone treats any other defect that it holds as open. */
  ownResolutions: {
    [key: string]: DefectResolution;
  };
};
export type StoredFile = {
  id: Id;
  mimeType: string;
  sizeBytes: number;
};
export type ViolationType = "drive11" | "window14" | "break30" | "cycle";
export type ViolationDay = {
  date: LogDate;
  violations: ViolationType[];
};
export type Message = {
  id: Id;
  driverId: Id;
  senderId?: Id;
  senderName?: string;
  isFromDriver: boolean;
  text: string;
  photoId?: Id;
  occurredAt: Timestamp;
  createdAt: Timestamp;
  readAt?: Timestamp;
};
export type Conversation = {
  driverId: Id;
  driverName: string;
  isActiveDriver: boolean;
  dutyStatus: DutyStatus;
  unreadCount: number;
  lastMessage?: Message;
};
export type MessagePage = {
  items: Message[];
  nextCursor?: string;
};
export type ReadReceiptRequest = {
  messageId: Id;
};
export type NotificationCategory =
  "message" | "sos" | "work" | "safety" | "reward" | "fleet";
export type InboxEntry = {
  id: Id;
  category: NotificationCategory;
  title: string;
  body: string;
  /** A route name of the app */
  screen: string;
  params: {
    [key: string]: string;
  };
  createdAt: Timestamp;
  readAt?: Timestamp;
};
export type InboxPage = {
  items: InboxEntry[];
  nextCursor?: string;
};
export type UnreadCounts = {
  messageCount: number;
  notificationCount: number;
};
export type PushData = {
  notificationId: Id;
  category: NotificationCategory;
  screen: string;
  params: {
    [key: string]: string;
  };
  createdAt: Timestamp;
};
export type PushMessage = {
  title: string;
  body: string;
  data: PushData;
};
export type OptionalNotificationCategory =
  "message" | "work" | "safety" | "reward" | "fleet";
export type NotificationPreferences = {
  mutedCategories: OptionalNotificationCategory[];
};
export type RemainingClocks = {
  break: number;
  drive: number;
  window: number;
  cycle: number;
};
export type HoursClockName = "break" | "drive" | "window" | "cycle";
export type DriverStatus = {
  driverId: Id;
  displayName: string;
  status: DutyStatus;
  remaining: RemainingClocks;
  limitingClock: HoursClockName;
  /** When a resting driver with no time left may drive again */
  readyAt?: string;
  /** The selected vehicle */
  unitNo?: string;
  lastContactAt?: Timestamp;
  unsignedDayCount: number;
};
export type AttentionKind =
  | "sos"
  | "violation"
  | "nearLimit"
  | "unsafeVehicle"
  | "drivingEdit"
  | "unsignedLogs"
  | "overdueTask"
  | "overdueCoaching";
export type AttentionItem = {
  kind: AttentionKind;
  /** The SOS flag, vehicle or task; the driver for the other kinds */
  recordId: string;
  /** The driver's name, or the vehicle's unit number */
  name: string;
  /** overdueTask: the task */
  title?: string;
  /** sos: raised; overdueTask: due */
  occurredAt?: string;
  date?: LogDate;
  violations?: ViolationType[];
  clock?: HoursClockName;
  remainingSeconds?: number;
  /** unsafeVehicle: open defects; unsignedLogs: days */
  count?: number;
};
export type FleetSetup = {
  hasVehicles: boolean;
  /** Former drivers count */
  hasDrivers: boolean;
  /** A task, route or training module */
  hasAssignments: boolean;
};
export type FleetToday = {
  drivers: DriverStatus[];
  /** Ordered by kind, most urgent first */
  attentionItems: AttentionItem[];
  setup: FleetSetup;
};
export type Readiness = {
  isRedisReachable: boolean;
};
export type MessageNewEvent = {
  type: "message:new";
  payload: Message;
};
export type ReadReceipt = {
  driverId: Id;
  messageId: Id;
  readAt: Timestamp;
};
export type MessageReadEvent = {
  type: "message:read";
  payload: ReadReceipt;
};
export type SosStatus = "sent" | "cancelled" | "acknowledged";
export type SosFlag = {
  id: Id;
  driverId: Id;
  driverName: string;
  unitNo?: string;
  lat?: Latitude;
  lon?: Longitude;
  locationName?: string;
  status: SosStatus;
  occurredAt: Timestamp;
  receivedAt: Timestamp;
  acknowledgedBy?: Id;
  acknowledgedByName?: string;
  acknowledgedAt?: Timestamp;
};
export type SosFlagEvent = {
  type: "sos:flag";
  payload: SosFlag;
};
export type SosAckEvent = {
  type: "sos:ack";
  payload: SosFlag;
};
export type DefectReference = {
  defectId: Id;
};
export type DefectNewEvent = {
  type: "defect:new";
  payload: DefectReference;
};
export type DataChange = {
  tags: string[];
};
export type DataChangedEvent = {
  type: "data:changed";
  payload: DataChange;
};
export type PushEvent = {
  type: "push";
  payload: PushMessage;
};
export type ReadyEvent = {
  type: "ready";
};
export type PongEvent = {
  type: "pong";
};
export type RealtimeEvent =
  | MessageNewEvent
  | MessageReadEvent
  | SosFlagEvent
  | SosAckEvent
  | DefectNewEvent
  | DataChangedEvent
  | PushEvent
  | ReadyEvent
  | PongEvent;
export type DeletionReceipt = {
  userId: Id;
  purgeAt: Timestamp;
};
export type DeletionRequest = {
  password: CurrentPassword;
};
export type PointSource = "safeDay" | "task" | "module" | "kudos";
export type PointsLine = {
  source: PointSource;
  count: number;
  pointsEach: number;
  points: number;
};
export type SafetyScore = number;
export type BadgeCode =
  "firstDvir" | "streak7" | "modules5" | "streak30" | "distance10000";
export type Badge = {
  code: BadgeCode;
  progress: number;
  target: number;
  awardedAt?: Timestamp;
};
export type LeaderboardEntry = {
  driverId: Id;
  driverName: string;
  rank: number;
  points: number;
};
export type Rewards = {
  weekStartDate: LogDate;
  pointsLines: PointsLine[];
  streak: number;
  safetyScore?: SafetyScore;
  badges: Badge[];
  leaderboard: LeaderboardEntry[];
  ownEntry: LeaderboardEntry;
};
export type SafeDayStatus = "safe" | "pending" | "hadEvent" | "noDriving";
export type Recap = {
  date: LogDate;
  distanceKm: number;
  eventCount: number;
  taskCount: number;
  points: number;
  streak: number;
  safeDayStatus: SafeDayStatus;
  newBadges: Badge[];
};
export type Kudos = {
  id: Id;
  driverId: Id;
  driverName: string;
  senderName?: string;
  text: string;
  points: number;
  createdAt: Timestamp;
};
export type KudosPage = {
  items: Kudos[];
  nextCursor?: string;
};
export type KudosRequest = {
  id: Id;
  driverId: Id;
  text: string;
};
export type RouteStatus = "assigned" | "active" | "done";
export type RouteStop = {
  /** The first stop is 1 */
  sequence: number;
  name: string;
  lat: Latitude;
  lon: Longitude;
  dwellMinutes: number;
  arrivedAt?: Timestamp;
};
export type ScheduleEntryKind = "stop" | "break" | "rest" | "restart";
export type ScheduleEntry = {
  kind: ScheduleEntryKind;
  /** The stop, or the stop that the driver is heading to */
  sequence: number;
  start: Timestamp;
  end: Timestamp;
  /** The road distance from the previous stop, or from the driver's position */
  distanceKm: number;
};
export type RouteSchedule = {
  calculatedAt: Timestamp;
  departsAt: Timestamp;
  /** False when the driver's position is unknown, so the schedule starts at the first stop */
  hasOrigin: boolean;
  roadFactor: number;
  speedKmh: number;
  entries: ScheduleEntry[];
};
export type Route = {
  id: Id;
  driverId: Id;
  driverName: string;
  name: string;
  date: LogDate;
  startsAt: Timestamp;
  status: RouteStatus;
  stops: RouteStop[];
  /** The estimated road distance from the first stop to the last */
  distanceKm: number;
  schedule?: RouteSchedule;
};
export type RoutePage = {
  items: Route[];
  nextCursor?: string;
};
export type StopRequest = {
  name: Name;
  lat: Latitude;
  lon: Longitude;
  dwellMinutes: number;
};
export type StopRequests = StopRequest[];
export type RouteRequest = {
  driverId: Id;
  name: Name;
  startsAt: Timestamp;
  stops: StopRequests;
};
export type StopOrder = {
  stops: StopRequests;
  savedKm: number;
};
export type StopOrderRequest = {
  stops: StopRequests;
};
export type SavedStop = {
  id: Id;
  name: string;
  lat: Latitude;
  lon: Longitude;
  dwellMinutes: number;
};
export type DailySafetyScore = {
  date: LogDate;
  score?: SafetyScore;
};
export type SafetyEventType =
  | "harshBrake"
  | "harshAccel"
  | "harshTurn"
  | "speeding"
  | "phoneUse"
  | "rollingStop"
  | "collision";
export type SafetyMediaKind = "image" | "video";
export type SafetyMedia = {
  fileId: Id;
  kind: SafetyMediaKind;
};
export type SafetyEvent = {
  id: Id;
  driverId: Id;
  driverName: string;
  type: SafetyEventType;
  severity: number;
  occurredAt: Timestamp;
  locationName?: string;
  lat?: Latitude;
  lon?: Longitude;
  media?: SafetyMedia;
  acknowledgedAt?: Timestamp;
  driverComment?: string;
  commentedAt?: Timestamp;
  voidedAt?: Timestamp;
  dropOutDate: LogDate;
  /** What the event takes off the current score. Absent when it takes nothing. */
  scoreCost?: number;
};
export type CoachingModule = {
  id: Id;
  title: string;
  isViewed: boolean;
};
export type CoachingTask = {
  id: Id;
  driverId: Id;
  driverName: string;
  coachName?: string;
  note: string;
  dueDate: LogDate;
  event?: SafetyEvent;
  module?: CoachingModule;
  completedAt?: Timestamp;
};
export type SafetySummary = {
  score?: SafetyScore;
  distanceKm: number;
  eventCount: number;
  recoveryDate?: LogDate;
  history: DailySafetyScore[];
  events: SafetyEvent[];
  coachingTasks: CoachingTask[];
};
export type DriverSafetyScore = {
  driverId: Id;
  driverName: string;
  score?: SafetyScore;
  distanceKm: number;
  eventCount: number;
};
export type SafetyEventPage = {
  items: SafetyEvent[];
  nextCursor?: string;
};
export type SafetyEventRequest = {
  id: Id;
  driverId: Id;
  type: SafetyEventType;
  severity: number;
  occurredAt: Timestamp;
  locationName?: Name;
  lat?: Latitude;
  lon?: Longitude;
  media?: SafetyMedia;
};
export type CoachingTaskPage = {
  items: CoachingTask[];
  nextCursor?: string;
};
export type CoachingTaskRequest = {
  id: Id;
  driverId: Id;
  note: Note;
  dueDate: LogDate;
  eventId?: Id;
  moduleId?: Id;
};
export type SosFlagPage = {
  items: SosFlag[];
  nextCursor?: string;
};
export type SyncOutcome = "accepted" | "duplicate" | "rejected";
export type SyncResult = {
  id: string;
  outcome: SyncOutcome;
  error?: ErrorBody;
};
export type SyncResponse = {
  results: SyncResult[];
  records: SyncItem[];
  cursor: number;
  serverTime: Timestamp;
};
export type SyncRequest = {
  /** The cursor of the last response; 0 downloads the last 14 log days */
  cursor: number;
  items: SyncItem[];
};
export type FormTileKind =
  "text" | "number" | "photo" | "signature" | "scan" | "check";
export type FormTile = {
  id: FormTileKey;
  kind: FormTileKind;
  label: Name;
  required: boolean;
};
export type Form = {
  id: Id;
  name: string;
  tiles: FormTile[];
};
export type FormRequest = {
  name: Name;
  tiles: FormTile[];
};
export type TaskStatus = "open" | "inProgress" | "done";
export type Task = {
  id: Id;
  driverId: Id;
  driverName: string;
  formId?: Id;
  title: string;
  status: TaskStatus;
  tiles: FormTile[];
  completedTileCount: number;
  answers: TaskAnswer[];
  dueAt?: Timestamp;
  createdAt: Timestamp;
  completedAt?: Timestamp;
};
export type TaskPage = {
  items: Task[];
  nextCursor?: string;
};
export type TaskAssignmentRequest = {
  /** A client UUID. A repeated request with the same values creates no second task. */
  requestId?: string;
  formId: Id;
  title: Name;
  driverIds: Id[];
  dueAt?: Timestamp;
};
export type PositionReport = {
  lat: Latitude;
  lon: Longitude;
  occurredAt: Timestamp;
};
export type TrainingModuleSummary = {
  id: Id;
  title: string;
  cardCount: number;
  questionCount: number;
  assignedCount: number;
  passedCount: number;
};
export type TrainingCardKind = "text" | "image" | "video";
export type TrainingCard = {
  kind: TrainingCardKind;
  heading: Name;
  body: Note;
  fileId?: Id;
};
export type QuizText = string;
export type QuizQuestion = {
  text: QuizText;
  options: QuizText[];
  answerIndex: number;
  explanation: string;
};
export type TrainingContent = {
  title: Name;
  cards: TrainingCard[];
  quiz: QuizQuestion[];
};
export type TrainingProgress = {
  assignedAt: Timestamp;
  viewedAt?: Timestamp;
  attemptCount: number;
  /** The best score of any attempt */
  scorePct?: number;
  passedAt?: Timestamp;
};
export type TrainingResult = {
  moduleId: Id;
  moduleTitle: string;
  driverId: Id;
  driverName: string;
  progress: TrainingProgress;
};
export type TrainingModule = {
  id: Id;
  content: TrainingContent;
  /** True until a starter module is edited */
  isTranslated: boolean;
  archived: boolean;
  results: TrainingResult[];
};
export type TrainingAssignmentRequest = {
  driverIds: Id[];
};
export type QuizResult = {
  scorePct: number;
  correctCount: number;
  /** Whether this attempt scored 80% or more */
  passed: boolean;
  /** Whether this attempt earned the module's points */
  isFirstPass: boolean;
  quiz: QuizQuestion[];
};
export type QuizAttemptRequest = {
  quizVersion: number;
  answerIndexes: number[];
};
export type AssignedQuestion = {
  text: string;
  options: string[];
};
export type AssignedModule = {
  id: Id;
  title: string;
  cards: TrainingCard[];
  questions: AssignedQuestion[];
  quizVersion: number;
  progress: TrainingProgress;
};
export type Vehicle = {
  id: Id;
  unitNo: string;
  plate: string;
  outOfService: boolean;
  retired: boolean;
};
export type VehicleLabel = string;
export type VehicleRequest = {
  unitNo: VehicleLabel;
  plate: VehicleLabel;
  retired: boolean;
};
export const {
  useSignInMutation,
  useRefreshSessionMutation,
  useRequestResetCodeMutation,
  useResetPasswordMutation,
  useCreateFleetMutation,
  useJoinFleetMutation,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useGetFleetDetailsQuery,
  useUpdateFleetDetailsMutation,
  useGetInviteCodeQuery,
  useReplaceInviteCodeMutation,
  useSendInvitationMutation,
  useListUsersQuery,
  useUpdateMembershipMutation,
  useExportAuditRecordsQuery,
  useGetHealthQuery,
  useGetDriverLogQuery,
  useListDocumentsQuery,
  useCreateDocumentMutation,
  useDeleteDocumentMutation,
  useListAssignedDocumentsQuery,
  useListDvirsQuery,
  useGetDvirQuery,
  useListDefectsQuery,
  useResolveDefectMutation,
  useGetFleetConditionQuery,
  useUploadFileMutation,
  useDownloadFileQuery,
  useListViolationDaysQuery,
  useListConversationsQuery,
  useGetConversationQuery,
  useListMessagesQuery,
  useMarkConversationReadMutation,
  useListNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkInboxReadMutation,
  useGetUnreadCountsQuery,
  useListMissedPushesQuery,
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
  useListDriverStatusesQuery,
  useGetFleetTodayQuery,
  useGetReadinessQuery,
  useOpenSocketQuery,
  useRequestDeletionMutation,
  useRequestDeletionWithCredentialsMutation,
  useGetRewardsQuery,
  useGetLeaderboardQuery,
  useGetRecapQuery,
  useListKudosQuery,
  useSendKudosMutation,
  useListOwnRoutesQuery,
  useListRoutesQuery,
  useAssignRouteMutation,
  useGetRouteQuery,
  useCancelRouteMutation,
  useReplaceRouteMutation,
  usePreviewRouteMutation,
  useShortenStopOrderMutation,
  useListSavedStopsQuery,
  useCreateSavedStopMutation,
  useDeleteSavedStopMutation,
  useGetSafetySummaryQuery,
  useListSafetyScoresQuery,
  useListSafetyEventsQuery,
  useCreateSafetyEventMutation,
  useGetSafetyEventQuery,
  useVoidSafetyEventMutation,
  useSetSafetyEventMediaMutation,
  useListCoachingTasksQuery,
  useCreateCoachingTaskMutation,
  useDeleteCoachingTaskMutation,
  useListSosFlagsQuery,
  useListOpenSosFlagsQuery,
  useAcknowledgeSosFlagMutation,
  useSyncRecordsMutation,
  useListFormsQuery,
  useCreateFormMutation,
  useUpdateFormMutation,
  useDeleteFormMutation,
  useListTasksQuery,
  useAssignTaskMutation,
  useGetTaskQuery,
  useCancelTaskMutation,
  useListOwnTasksQuery,
  useReportPositionMutation,
  useListTrainingModulesQuery,
  useCreateTrainingModuleMutation,
  useGetTrainingModuleQuery,
  useUpdateTrainingModuleMutation,
  useArchiveTrainingModuleMutation,
  useAssignTrainingModuleMutation,
  useUnassignTrainingModuleMutation,
  useCreateQuizAttemptMutation,
  useListAssignedModulesQuery,
  useListDriverTrainingResultsQuery,
  useListVehiclesQuery,
  useCreateVehicleMutation,
  useUpdateVehicleMutation,
} = injectedRtkApi;
