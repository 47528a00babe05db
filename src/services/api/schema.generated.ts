// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Responds with 200 if the database answers a query, and with 503 otherwise.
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
    "/v1/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Devices
         * @description Lists the group's linked devices, oldest first.
         */
        get: operations["listDevices"];
        put?: never;
        /**
         * Register Device
         * @description Registers an anonymous install as the first device of a new group.
         */
        post: operations["registerDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/devices/{device_id}": {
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
         * Unlink Device
         * @description Revokes a device of the group. Unlinking the last device deletes the group's records.
         */
        delete: operations["unlinkDevice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/link-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Link Code
         * @description Issues a single-use code for the caller's group. It replaces the caller's previous code.
         */
        post: operations["createLinkCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/link-codes/redeem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Redeem Link Code
         * @description Registers a new device in the code's group. It takes no token.
         */
        post: operations["redeemLinkCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/records": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Pull Records
         * @description Returns the records changed after `cursor`. A page with a feeling also has its session.
         */
        get: operations["pullRecords"];
        put?: never;
        /**
         * Push Records
         * @description Stores each record whose `updatedAt` exceeds that of the server's copy, atomically.
         */
        post: operations["pushRecords"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/cloud-copy": {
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
         * Delete Cloud Copy
         * @description Deletes the group's records, devices and link codes, and revokes all of its tokens.
         */
        delete: operations["deleteCloudCopy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/statistics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Report Statistics
         * @description Adds event counts to the totals of the current UTC day. It takes no token.
         */
        post: operations["reportStatistics"];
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
        /** Cat */
        Cat: {
            /** Id */
            id: string;
            /** Name */
            name: string;
            /**
             * Breed
             * @enum {string}
             */
            breed: "ginger" | "grey" | "tuxedo" | "calico" | "siamese" | "black";
            /**
             * Cushion
             * @enum {string}
             */
            cushion: "sage" | "mustard" | "terracotta" | "plum";
            /**
             * Room
             * @enum {string}
             */
            room: "seaside" | "library" | "greenhouse" | "winter";
            /** Purrafterbreath */
            purrAfterBreath: boolean;
            /**
             * Createdat
             * @description Milliseconds since the Unix epoch.
             */
            createdAt: number;
            /**
             * Updatedat
             * @description Milliseconds since the Unix epoch.
             */
            updatedAt: number;
        };
        /** Credentials */
        Credentials: {
            /**
             * Deviceid
             * Format: uuid
             */
            deviceId: string;
            /**
             * Token
             * @description The bearer token. It is valid until it is revoked.
             */
            token: string;
        };
        /** DeviceList */
        DeviceList: {
            /** Devices */
            devices: components["schemas"]["LinkedDevice"][];
        };
        /**
         * ErrorCode
         * @enum {string}
         */
        ErrorCode: "invalidRequest" | "unauthorized" | "notFound" | "methodNotAllowed" | "linkCodeWrong" | "linkCodeExpired" | "linkCodeUsed" | "cursorAhead" | "deviceLimitReached" | "recordLimitReached" | "deviceUnlinked" | "cloudCopyDeleted" | "bodyTooLarge" | "tooManyAttempts" | "databaseUnavailable";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
        };
        /** EventCounts */
        EventCounts: {
            /**
             * Onboardingcompleted
             * @default 0
             */
            onboardingCompleted?: number;
            /**
             * Callanswered
             * @default 0
             */
            callAnswered?: number;
            /**
             * Callsnoozed
             * @default 0
             */
            callSnoozed?: number;
            /**
             * Threebreathscompleted
             * @default 0
             */
            threeBreathsCompleted?: number;
            /**
             * Quicksessioncompleted
             * @default 0
             */
            quickSessionCompleted?: number;
            /**
             * Winddowncompleted
             * @default 0
             */
            windDownCompleted?: number;
            /**
             * Letteropened
             * @default 0
             */
            letterOpened?: number;
            /**
             * Paywallopened
             * @default 0
             */
            paywallOpened?: number;
            /**
             * Purchasecompleted
             * @default 0
             */
            purchaseCompleted?: number;
        };
        /** Feeling */
        Feeling: {
            /** Sessionid */
            sessionId: string;
            /**
             * Value
             * @enum {string}
             */
            value: "tight" | "same" | "softer";
            /**
             * At
             * @description Milliseconds since the Unix epoch.
             */
            at: number;
            /**
             * Updatedat
             * @description Milliseconds since the Unix epoch.
             */
            updatedAt: number;
        };
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** IssuedLinkCode */
        IssuedLinkCode: {
            /**
             * Code
             * @description 8 upper-case letters and digits, without 0, 1, I, L and O.
             */
            code: string;
            /** Expiresinseconds */
            expiresInSeconds: number;
        };
        /** Letter */
        Letter: {
            /** Weekstart */
            weekStart: string;
            /** Text */
            text: string;
            /** Full */
            full: boolean;
            /** Sourcehash */
            sourceHash: string;
            /**
             * Updatedat
             * @description Milliseconds since the Unix epoch.
             */
            updatedAt: number;
        };
        /** LinkedDevice */
        LinkedDevice: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "phone" | "tablet" | "desktop";
            /**
             * Linkedat
             * @description Milliseconds since the Unix epoch.
             */
            linkedAt: number;
            /** Lastsyncedat */
            lastSyncedAt: number | null;
            /**
             * Current
             * @description Whether this device sent the request.
             */
            current: boolean;
        };
        /** Pattern */
        Pattern: {
            /** Id */
            id: string;
            /** Name */
            name: string;
            /** Inhale */
            inhale: number;
            /** Hold */
            hold: number;
            /** Exhale */
            exhale: number;
            /** Hold2 */
            hold2: number;
            /** Builtin */
            builtIn: boolean;
            /** Deleted */
            deleted: boolean;
            /**
             * Updatedat
             * @description Milliseconds since the Unix epoch.
             */
            updatedAt: number;
        };
        /** PullPage */
        PullPage: {
            /**
             * Cursor
             * @description Opaque. Send the cursor of the latest push or pull response.
             */
            cursor: string;
            /**
             * Hasmore
             * @description Whether there are changes to pull after `cursor`.
             */
            hasMore: boolean;
            records: components["schemas"]["RecordSet"];
        };
        /** PushRequest */
        PushRequest: {
            /** Cursor */
            cursor: string | null;
            records: components["schemas"]["RecordSet"];
        };
        /** PushResult */
        PushResult: {
            /**
             * Cursor
             * @description Opaque. Send the cursor of the latest push or pull response.
             */
            cursor: string;
            /**
             * Hasmore
             * @description Whether there are changes to pull after `cursor`.
             */
            hasMore: boolean;
        };
        /** RecordSet */
        RecordSet: {
            cat: components["schemas"]["Cat"] | null;
            /** Patterns */
            patterns: components["schemas"]["Pattern"][];
            /** Sessions */
            sessions: components["schemas"]["Session"][];
            /** Feelings */
            feelings: components["schemas"]["Feeling"][];
            /** Letters */
            letters: components["schemas"]["Letter"][];
        };
        /** Redemption */
        Redemption: {
            /**
             * Deviceid
             * Format: uuid
             */
            deviceId: string;
            /**
             * Token
             * @description The bearer token. It is valid until it is revoked.
             */
            token: string;
            /** @description The group's cat, or null if none was pushed yet. */
            cat: components["schemas"]["Cat"] | null;
        };
        /** RedemptionRequest */
        RedemptionRequest: {
            /**
             * Code
             * @description Letter case, spaces and dashes are ignored.
             */
            code: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "phone" | "tablet" | "desktop";
        };
        /** RegistrationRequest */
        RegistrationRequest: {
            /**
             * Kind
             * @enum {string}
             */
            kind: "phone" | "tablet" | "desktop";
        };
        /** Session */
        Session: {
            /** Id */
            id: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "threeBreaths" | "quick" | "windDown";
            /** Quickpreset */
            quickPreset: ("beforeCall" | "cantSleep" | "screenBreak" | "betweenTasks") | null;
            /** Patternid */
            patternId: string;
            /**
             * Startedat
             * @description Milliseconds since the Unix epoch.
             */
            startedAt: number;
            /** Utcoffsetminutes */
            utcOffsetMinutes: number;
            /** Durationsec */
            durationSec: number;
            /** Completed */
            completed: boolean;
            /**
             * Source
             * @enum {string}
             */
            source: "call" | "home" | "widget" | "voice" | "shortcut" | "actionButton";
            /**
             * Updatedat
             * @description Milliseconds since the Unix epoch.
             */
            updatedAt: number;
        };
        /** StatisticsReport */
        StatisticsReport: {
            counts: components["schemas"]["EventCounts"];
        };
        /**
         * LiveClientMessage
         * @description The first and only message that a client sends on the WebSocket at /v1/live.
         */
        LiveClientMessage: {
            /**
             * Type
             * @constant
             */
            type: "authenticate";
            /** Token */
            token: string;
        };
        /**
         * LiveServerMessage
         * @description A message that the server sends on the WebSocket at /v1/live.
         */
        LiveServerMessage: {
            /**
             * Type
             * @enum {string}
             */
            type: "ready" | "heartbeat" | "recordsChanged" | "devicesChanged";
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
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request was rejected. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listDevices: {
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
                    "application/json": components["schemas"]["DeviceList"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request was rejected. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    registerDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegistrationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credentials"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request was rejected. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unlinkDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                device_id: string;
            };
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
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request was rejected. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createLinkCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuedLinkCode"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request was rejected. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    redeemLinkCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RedemptionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Redemption"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request was rejected. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pullRecords: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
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
                    "application/json": components["schemas"]["PullPage"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request was rejected. */
            "4XX": {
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
                    "application/json": components["schemas"]["PushResult"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request was rejected. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteCloudCopy: {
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
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request was rejected. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reportStatistics: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StatisticsReport"];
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
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request was rejected. */
            "4XX": {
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
