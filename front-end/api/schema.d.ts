// Generated from back-end/openapi.json by `npm run generate:api`.

export interface paths {
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Pull Records
         * @description Returns one page of the records whose revision exceeds `since`, oldest first.
         */
        get: operations["pullRecords"];
        put?: never;
        /**
         * Push Records
         * @description Stores up to 100 days, 100 recaps and the profile, and returns their stored versions.
         *
         *     The body limit is 4 MiB. A full batch of maximum-length emoji text fits it with up to 300
         *     conflictAnswers in total, and any single record fits it.
         */
        post: operations["pushRecords"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Code
         * @description Mails a six-digit code, which replaces any earlier code for the address.
         */
        post: operations["requestCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Code
         * @description Exchanges a code for a session, and creates the account on its first sign-in.
         */
        post: operations["verifyCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign Out
         * @description Revokes the session of the bearer token.
         */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/data": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete Data
         * @description Removes every record and tombstone. `since` must equal the account's revision.
         */
        delete: operations["deleteData"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete Account
         * @description Removes the account, its records and its sessions. Only the opaque id remains.
         */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/plan": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Generate Plan */
        post: operations["generatePlan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reflect": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Generate Reflection */
        post: operations["generateReflection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/recap": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Generate Recap */
        post: operations["generateRecap"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Succeeds when the server can query PostgreSQL.
         */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * Area
         * @enum {string}
         */
        Area: "Body" | "Mind" | "Work" | "Home" | "People" | "Money" | "Creativity" | "Rest";
        /** CodeRequest */
        CodeRequest: {
            /** Email */
            email: string;
        };
        /** ConflictAnswer */
        ConflictAnswer: {
            /**
             * Field
             * @enum {string}
             */
            field: "moodNote" | "planInput" | "eveningHappened" | "eveningCarry";
            /** Text */
            text: string;
        };
        /** DeleteDataResponse */
        DeleteDataResponse: {
            /** Datadeletedrevision */
            dataDeletedRevision: number;
        };
        /**
         * ErrorCode
         * @enum {string}
         */
        ErrorCode: "invalid_code" | "unauthorized" | "not_found" | "method_not_allowed" | "stale_cursor" | "data_deleted" | "account_deleted" | "body_too_large" | "invalid_request" | "rate_limited" | "internal_error" | "invalid_model_output" | "model_unavailable" | "mail_unavailable" | "database_unavailable";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /**
             * Message
             * @description For developers. It never quotes the request.
             */
            message: string;
            /**
             * Datadeletedrevision
             * @description Set only when code is data_deleted.
             */
            dataDeletedRevision: number | null;
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** PlanRequest */
        PlanRequest: {
            /**
             * Mood
             * @enum {integer}
             */
            mood: 1 | 2 | 3 | 4 | 5;
            /** Moodnote */
            moodNote: string;
            /** Planinput */
            planInput: string;
            /** Areastoday */
            areasToday: components["schemas"]["Area"][];
            /** Carrylines */
            carryLines: string[];
        };
        /** PlanResponse */
        PlanResponse: {
            /** Dayline */
            dayLine: string;
            /** Tasks */
            tasks: [
                components["schemas"]["PlanTask"],
                components["schemas"]["PlanTask"],
                components["schemas"]["PlanTask"]
            ];
            /**
             * Alternates
             * @description Two alternates for slot 2, then two for slot 3.
             */
            alternates: [
                [
                    components["schemas"]["PlanTask"],
                    components["schemas"]["PlanTask"]
                ],
                [
                    components["schemas"]["PlanTask"],
                    components["schemas"]["PlanTask"]
                ]
            ];
            /**
             * Safetyflag
             * @default false
             */
            safetyFlag: boolean;
        };
        /** PlanTask */
        PlanTask: {
            /** Text */
            text: string;
            /** Reason */
            reason: string;
            area: components["schemas"]["Area"];
            /** Durationminutes */
            durationMinutes: number | null;
        };
        /** PullResponse */
        PullResponse: {
            /**
             * Since
             * @description The cursor to store and to send with the next call.
             */
            since: number;
            profile: components["schemas"]["SyncedProfile"] | null;
            /** Days */
            days: (components["schemas"]["SyncedDay"] | components["schemas"]["SyncedDayTombstone"])[];
            /** Recaps */
            recaps: (components["schemas"]["SyncedRecap"] | components["schemas"]["SyncedRecapTombstone"])[];
            /** Hasmore */
            hasMore: boolean;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** PushRequest */
        PushRequest: {
            /** Since */
            since: number;
            /**
             * Deviceid
             * Format: uuid
             */
            deviceId: string;
            profile: components["schemas"]["PushedProfile"] | null;
            /** Days */
            days: (components["schemas"]["PushedDay"] | components["schemas"]["PushedDayTombstone"])[];
            /** Recaps */
            recaps: (components["schemas"]["PushedRecap"] | components["schemas"]["PushedRecapTombstone"])[];
        };
        /** PushResponse */
        PushResponse: {
            /**
             * Since
             * @description The cursor to store and to send with the next call.
             */
            since: number;
            profile: components["schemas"]["SyncedProfile"] | null;
            /** Days */
            days: (components["schemas"]["SyncedDay"] | components["schemas"]["SyncedDayTombstone"])[];
            /** Recaps */
            recaps: (components["schemas"]["SyncedRecap"] | components["schemas"]["SyncedRecapTombstone"])[];
            /** Rejected */
            rejected: components["schemas"]["RejectedRecord"][];
        };
        /** PushedDay */
        PushedDay: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baserevision
             * @description The revision at which the device last received this key, or null.
             */
            baseRevision: number | null;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Deleted
             * @constant
             */
            deleted: false;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * State
             * @enum {string}
             */
            state: "morning_done" | "closed";
            /**
             * Mood
             * @enum {integer}
             */
            mood: 1 | 2 | 3 | 4 | 5;
            /** Moodnote */
            moodNote: string;
            /** Planinput */
            planInput: string;
            /** Areastoday */
            areasToday: components["schemas"]["Area"][];
            /** Dayline */
            dayLine: string;
            /** Eveninghappened */
            eveningHappened: string;
            /** Eveningcarry */
            eveningCarry: string;
            /** Reflection */
            reflection: string;
            /** Safetyflag */
            safetyFlag: boolean;
            /** Conflictanswers */
            conflictAnswers: components["schemas"]["ConflictAnswer"][];
            /** Tasks */
            tasks: components["schemas"]["Task"][];
        };
        /** PushedDayTombstone */
        PushedDayTombstone: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baserevision
             * @description The revision at which the device last received this key, or null.
             */
            baseRevision: number | null;
            /**
             * Deleted
             * @constant
             */
            deleted: true;
            /**
             * Date
             * Format: date
             */
            date: string;
        };
        /** PushedProfile */
        PushedProfile: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baserevision
             * @description The revision at which the device last received this key, or null.
             */
            baseRevision: number | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Areas */
            areas: components["schemas"]["Area"][];
            /** Morningtime */
            morningTime: string;
            /** Eveningtime */
            eveningTime: string;
            /** Healthenabled */
            healthEnabled: boolean;
            /** Modelconsent */
            modelConsent: boolean | null;
            /** Timezone */
            timezone: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** PushedRecap */
        PushedRecap: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baserevision
             * @description The revision at which the device last received this key, or null.
             */
            baseRevision: number | null;
            /**
             * Kind
             * @enum {string}
             */
            kind: "week" | "month";
            /**
             * Periodstart
             * Format: date
             */
            periodStart: string;
            /**
             * Deleted
             * @constant
             */
            deleted: false;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Periodend
             * Format: date
             */
            periodEnd: string;
            /** Worked */
            worked: string;
            /** Suggestion */
            suggestion: string;
            /** Dayscheckedin */
            daysCheckedIn: number;
            /** Tasksdone */
            tasksDone: number;
            /** Moodavg */
            moodAvg: number | null;
            /**
             * Generatedat
             * Format: date-time
             */
            generatedAt: string;
        };
        /** PushedRecapTombstone */
        PushedRecapTombstone: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baserevision
             * @description The revision at which the device last received this key, or null.
             */
            baseRevision: number | null;
            /**
             * Deleted
             * @constant
             */
            deleted: true;
            /**
             * Kind
             * @enum {string}
             */
            kind: "week" | "month";
            /**
             * Periodstart
             * Format: date
             */
            periodStart: string;
        };
        /** RecapDay */
        RecapDay: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Mood
             * @enum {integer}
             */
            mood: 1 | 2 | 3 | 4 | 5;
            /** Areastoday */
            areasToday: components["schemas"]["Area"][];
            /** Tasks */
            tasks: components["schemas"]["TaskSummary"][];
            /** Moodnote */
            moodNote: string;
            /** Planinput */
            planInput: string;
            /** Eveninghappened */
            eveningHappened: string;
            /** Eveningcarry */
            eveningCarry: string;
        };
        /** RecapRequest */
        RecapRequest: {
            /**
             * Kind
             * @enum {string}
             */
            kind: "week" | "month";
            /** Days */
            days: components["schemas"]["RecapDay"][];
        };
        /** RecapResponse */
        RecapResponse: {
            /** Worked */
            worked: string;
            /** Suggestion */
            suggestion: string;
        };
        /** ReflectRequest */
        ReflectRequest: {
            /**
             * Mood
             * @enum {integer}
             */
            mood: 1 | 2 | 3 | 4 | 5;
            /** Dayline */
            dayLine: string;
            /** Tasks */
            tasks: components["schemas"]["TaskSummary"][];
            /** Eveninghappened */
            eveningHappened: string;
            /** Eveningcarry */
            eveningCarry: string;
        };
        /** ReflectResponse */
        ReflectResponse: {
            /** Reflection */
            reflection: string;
            /**
             * Safetyflag
             * @default false
             */
            safetyFlag: boolean;
        };
        /** RejectedRecord */
        RejectedRecord: {
            /**
             * Type
             * @enum {string}
             */
            type: "profile" | "day" | "recap";
            /**
             * Index
             * @description The index in the request's days or recaps; 0 for the profile.
             */
            index: number;
            /** Message */
            message: string;
        };
        /** SessionResponse */
        SessionResponse: {
            /** Token */
            token: string;
            /**
             * Accountid
             * Format: uuid
             */
            accountId: string;
        };
        /** SwapOption */
        SwapOption: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Text */
            text: string;
            /** Reason */
            reason: string;
            area: components["schemas"]["Area"];
            /** Durationminutes */
            durationMinutes: number | null;
        };
        /** SyncedDay */
        SyncedDay: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Revision */
            revision: number;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Deleted
             * @constant
             */
            deleted: false;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * State
             * @enum {string}
             */
            state: "morning_done" | "closed";
            /**
             * Mood
             * @enum {integer}
             */
            mood: 1 | 2 | 3 | 4 | 5;
            /** Moodnote */
            moodNote: string;
            /** Planinput */
            planInput: string;
            /** Areastoday */
            areasToday: components["schemas"]["Area"][];
            /** Dayline */
            dayLine: string;
            /** Eveninghappened */
            eveningHappened: string;
            /** Eveningcarry */
            eveningCarry: string;
            /** Reflection */
            reflection: string;
            /** Safetyflag */
            safetyFlag: boolean;
            /** Conflictanswers */
            conflictAnswers: components["schemas"]["ConflictAnswer"][];
            /** Tasks */
            tasks: components["schemas"]["Task"][];
        };
        /** SyncedDayTombstone */
        SyncedDayTombstone: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Revision */
            revision: number;
            /**
             * Deleted
             * @constant
             */
            deleted: true;
            /**
             * Date
             * Format: date
             */
            date: string;
        };
        /** SyncedProfile */
        SyncedProfile: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Revision */
            revision: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Areas */
            areas: components["schemas"]["Area"][];
            /** Morningtime */
            morningTime: string;
            /** Eveningtime */
            eveningTime: string;
            /** Healthenabled */
            healthEnabled: boolean;
            /** Modelconsent */
            modelConsent: boolean | null;
            /** Timezone */
            timezone: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** SyncedRecap */
        SyncedRecap: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Revision */
            revision: number;
            /**
             * Kind
             * @enum {string}
             */
            kind: "week" | "month";
            /**
             * Periodstart
             * Format: date
             */
            periodStart: string;
            /**
             * Deleted
             * @constant
             */
            deleted: false;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Periodend
             * Format: date
             */
            periodEnd: string;
            /** Worked */
            worked: string;
            /** Suggestion */
            suggestion: string;
            /** Dayscheckedin */
            daysCheckedIn: number;
            /** Tasksdone */
            tasksDone: number;
            /** Moodavg */
            moodAvg: number | null;
            /**
             * Generatedat
             * Format: date-time
             */
            generatedAt: string;
        };
        /** SyncedRecapTombstone */
        SyncedRecapTombstone: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Revision */
            revision: number;
            /**
             * Deleted
             * @constant
             */
            deleted: true;
            /**
             * Kind
             * @enum {string}
             */
            kind: "week" | "month";
            /**
             * Periodstart
             * Format: date
             */
            periodStart: string;
        };
        /** Task */
        Task: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Text */
            text: string;
            /** Reason */
            reason: string;
            area: components["schemas"]["Area"];
            /** Durationminutes */
            durationMinutes: number | null;
            /**
             * Slot
             * @enum {integer}
             */
            slot: 1 | 2 | 3;
            /** Swappable */
            swappable: boolean;
            /** Swapped */
            swapped: boolean;
            /**
             * Outcome
             * @enum {string}
             */
            outcome: "open" | "done" | "not_happened";
            /** Swapoptions */
            swapOptions: components["schemas"]["SwapOption"][];
        };
        /** TaskSummary */
        TaskSummary: {
            /** Text */
            text: string;
            area: components["schemas"]["Area"];
            /**
             * Outcome
             * @enum {string}
             */
            outcome: "open" | "done" | "not_happened";
        };
        /** VerifyRequest */
        VerifyRequest: {
            /** Email */
            email: string;
            /** Code */
            code: string;
        };
        /**
         * LiveAuthMessage
         * @description The client's first and only message on the WebSocket /sync/live.
         */
        LiveAuthMessage: {
            /** Token */
            token: string;
        };
        /**
         * LiveRevisionMessage
         * @description Sent on /sync/live after authentication and after each change to the account.
         *
         *     The socket closes with 4401 (unauthorized), 4410 (account_deleted) or 4503 (reconnect later).
         */
        LiveRevisionMessage: {
            /** Revision */
            revision: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    pullRecords: {
        parameters: {
            query: {
                since: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pushRecords: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteData: {
        parameters: {
            query: {
                since: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeleteDataResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    generatePlan: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlanRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlanResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    generateReflection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReflectRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReflectResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    generateRecap: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecapRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecapResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
