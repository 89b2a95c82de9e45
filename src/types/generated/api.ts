// Generated from server/openapi.json by `npm run generate`. Do not edit.

export interface paths {
  '/sync/changes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Changes */
    get: operations['get_changes_sync_changes_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/profiles': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Records */
    get: operations['list_records_profiles_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/profiles/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Record */
    get: operations['get_record_profiles__id__get'];
    /**
     * Put Record
     * @description A repeated Idempotency-Key changes nothing; it answers 204 if the record is gone.
     */
    put: operations['put_record_profiles__id__put'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/patients': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Records */
    get: operations['list_records_patients_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/patients/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Record */
    get: operations['get_record_patients__id__get'];
    /**
     * Put Record
     * @description A repeated Idempotency-Key changes nothing; it answers 204 if the record is gone.
     */
    put: operations['put_record_patients__id__put'];
    post?: never;
    /** Delete Record */
    delete: operations['delete_record_patients__id__delete'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/foods': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Records */
    get: operations['list_records_foods_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/foods/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Record */
    get: operations['get_record_foods__id__get'];
    /**
     * Put Record
     * @description A repeated Idempotency-Key changes nothing; it answers 204 if the record is gone.
     */
    put: operations['put_record_foods__id__put'];
    post?: never;
    /** Delete Record */
    delete: operations['delete_record_foods__id__delete'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/plans': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Records */
    get: operations['list_records_plans_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/plans/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Record */
    get: operations['get_record_plans__id__get'];
    /**
     * Put Record
     * @description A repeated Idempotency-Key changes nothing; it answers 204 if the record is gone.
     */
    put: operations['put_record_plans__id__put'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/plan-templates': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Records */
    get: operations['list_records_plan_templates_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/plan-templates/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Record */
    get: operations['get_record_plan_templates__id__get'];
    /**
     * Put Record
     * @description A repeated Idempotency-Key changes nothing; it answers 204 if the record is gone.
     */
    put: operations['put_record_plan_templates__id__put'];
    post?: never;
    /** Delete Record */
    delete: operations['delete_record_plan_templates__id__delete'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/assessments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Records */
    get: operations['list_records_assessments_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/assessments/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Record */
    get: operations['get_record_assessments__id__get'];
    /**
     * Put Record
     * @description A repeated Idempotency-Key changes nothing; it answers 204 if the record is gone.
     */
    put: operations['put_record_assessments__id__put'];
    post?: never;
    /** Delete Record */
    delete: operations['delete_record_assessments__id__delete'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/appointments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Records */
    get: operations['list_records_appointments_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/appointments/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Record */
    get: operations['get_record_appointments__id__get'];
    /**
     * Put Record
     * @description A repeated Idempotency-Key changes nothing; it answers 204 if the record is gone.
     */
    put: operations['put_record_appointments__id__put'];
    post?: never;
    /** Delete Record */
    delete: operations['delete_record_appointments__id__delete'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/payments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Records */
    get: operations['list_records_payments_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/payments/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Record */
    get: operations['get_record_payments__id__get'];
    /**
     * Put Record
     * @description A repeated Idempotency-Key changes nothing; it answers 204 if the record is gone.
     */
    put: operations['put_record_payments__id__put'];
    post?: never;
    /** Delete Record */
    delete: operations['delete_record_payments__id__delete'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/consultations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Records */
    get: operations['list_records_consultations_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/consultations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Record */
    get: operations['get_record_consultations__id__get'];
    /**
     * Put Record
     * @description A repeated Idempotency-Key changes nothing; it answers 204 if the record is gone.
     */
    put: operations['put_record_consultations__id__put'];
    post?: never;
    /** Delete Record */
    delete: operations['delete_record_consultations__id__delete'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Health */
    get: operations['get_health_health_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/signup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Sign Up
     * @description A patient needs a valid `inviteCode`. A refused sign-up leaves the code unused.
     */
    post: operations['sign_up_auth_signup_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign In */
    post: operations['sign_in_auth_login_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Refresh Tokens */
    post: operations['refresh_tokens_auth_refresh_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Out */
    post: operations['sign_out_auth_logout_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Reset */
    post: operations['request_reset_auth_reset_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset/page': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Show Reset Page */
    get: operations['show_reset_page_auth_reset_page_get'];
    put?: never;
    /** Submit Reset Page */
    post: operations['submit_reset_page_auth_reset_page_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset/font': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Page Font */
    get: operations['get_page_font_auth_reset_font_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Change Password
     * @description Signs out every other device.
     */
    post: operations['change_password_account_password_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/deletion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Delete Account
     * @description Deletes the account and everything it owns. Its tokens then answer `account_deleted`.
     */
    post: operations['delete_account_account_deletion_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/foods/import/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Preview Food Import
     * @description Report what importing the CSV, XLSX or XLS file would do. Nothing is stored.
     */
    post: operations['preview_food_import_foods_import_preview_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/foods/import': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Import Foods
     * @description Create the file's foods, except those whose name is already in the library.
     */
    post: operations['import_foods_foods_import_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Invite */
    post: operations['create_invite_invites_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites/redeem': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Redeem Invite */
    post: operations['redeem_invite_invites_redeem_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/patients/{id}/link': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Unlink Account */
    delete: operations['unlink_account_patients__id__link_delete'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/activity/{date}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Put Activity Day
     * @description Upsert by date. The reading with the later `syncedAt` is kept and returned.
     */
    put: operations['put_activity_day_activity__date__put'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/companion/snapshot': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Snapshot
     * @description Answers 404 with code `not_linked` when the account belongs to no practice.
     */
    get: operations['get_snapshot_companion_snapshot_get'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/companion/link': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Leave Practice */
    delete: operations['leave_practice_companion_link_delete'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/consultations/{id}/audio': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Upload Audio
     * @description Store the segments and start transcribing. Changes nothing while transcribing or ready.
     */
    post: operations['upload_audio_consultations__id__audio_post'];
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
    /** Account */
    Account: {
      /** Name */
      name: string;
      /**
       * Registernumber
       * @default
       */
      registerNumber: string;
      /**
       * Defaultprice
       * @default 0
       */
      defaultPrice: number;
      /**
       * Defaultdurationmin
       * @default 60
       */
      defaultDurationMin: number;
      /** Currency */
      currency: string;
      /** Timezone */
      timeZone: string;
      /**
       * Pixkey
       * @default
       */
      pixKey: string;
      /**
       * Pixcity
       * @default
       */
      pixCity: string;
      /** Id */
      id: string;
      /**
       * Role
       * @enum {string}
       */
      role: 'nutritionist' | 'patient';
      /** Email */
      email: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** AccountDeletionRequest */
    AccountDeletionRequest: {
      /** Password */
      password: string;
    };
    /** ActivityDay */
    ActivityDay: {
      /** Id */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Activekcal */
      activeKcal: number;
      /** Source */
      source: string;
      /**
       * Syncedat
       * Format: date-time
       */
      syncedAt: string;
      /** Patientid */
      patientId: string;
      /**
       * Date
       * Format: date
       */
      date: string;
    };
    /** ActivityReading */
    ActivityReading: {
      /** Activekcal */
      activeKcal: number;
      /** Source */
      source: string;
      /**
       * Syncedat
       * Format: date-time
       */
      syncedAt: string;
    };
    /** Appointment */
    Appointment: {
      /** Id */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Patientid */
      patientId: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /** Durationmin */
      durationMin: number;
      /**
       * Type
       * @enum {string}
       */
      type: 'first' | 'return' | 'online';
      /** Price */
      price: number;
      /**
       * Status
       * @default scheduled
       * @enum {string}
       */
      status: 'scheduled' | 'attended' | 'noShow' | 'cancelled';
      /** Attendancecount */
      attendanceCount: number;
    };
    /** AppointmentValues */
    AppointmentValues: {
      /** Patientid */
      patientId: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /** Durationmin */
      durationMin: number;
      /**
       * Type
       * @enum {string}
       */
      type: 'first' | 'return' | 'online';
      /** Price */
      price: number;
      /**
       * Status
       * @default scheduled
       * @enum {string}
       */
      status: 'scheduled' | 'attended' | 'noShow' | 'cancelled';
    };
    /** AppointmentWrite */
    AppointmentWrite: {
      /** Patientid */
      patientId: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /** Durationmin */
      durationMin: number;
      /**
       * Type
       * @enum {string}
       */
      type: 'first' | 'return' | 'online';
      /** Price */
      price: number;
      /**
       * Status
       * @default scheduled
       * @enum {string}
       */
      status: 'scheduled' | 'attended' | 'noShow' | 'cancelled';
      baseValues: components['schemas']['AppointmentValues'] | null;
      /** Savedat */
      savedAt: string | null;
    };
    /** Assessment */
    Assessment: {
      /** Id */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Patientid */
      patientId: string;
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Weightkg */
      weightKg: number;
      /** Heightcm */
      heightCm: number;
      /** Waistcm */
      waistCm: number | null;
      /** Hipcm */
      hipCm: number | null;
      /** Armcm */
      armCm: number | null;
      /** Thighcm */
      thighCm: number | null;
      /** Calfcm */
      calfCm: number | null;
      /** Bodyfatpct */
      bodyFatPct: number | null;
      /** Leanmasskg */
      leanMassKg: number | null;
      skinfolds: components['schemas']['Skinfolds'] | null;
      /**
       * Notes
       * @default
       */
      notes: string;
    };
    /** AssessmentValues */
    AssessmentValues: {
      /** Patientid */
      patientId: string;
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Weightkg */
      weightKg: number;
      /** Heightcm */
      heightCm: number;
      /** Waistcm */
      waistCm: number | null;
      /** Hipcm */
      hipCm: number | null;
      /** Armcm */
      armCm: number | null;
      /** Thighcm */
      thighCm: number | null;
      /** Calfcm */
      calfCm: number | null;
      /** Bodyfatpct */
      bodyFatPct: number | null;
      /** Leanmasskg */
      leanMassKg: number | null;
      skinfolds: components['schemas']['Skinfolds'] | null;
      /**
       * Notes
       * @default
       */
      notes: string;
    };
    /** AssessmentWrite */
    AssessmentWrite: {
      /** Patientid */
      patientId: string;
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Weightkg */
      weightKg: number;
      /** Heightcm */
      heightCm: number;
      /** Waistcm */
      waistCm: number | null;
      /** Hipcm */
      hipCm: number | null;
      /** Armcm */
      armCm: number | null;
      /** Thighcm */
      thighCm: number | null;
      /** Calfcm */
      calfCm: number | null;
      /** Bodyfatpct */
      bodyFatPct: number | null;
      /** Leanmasskg */
      leanMassKg: number | null;
      skinfolds: components['schemas']['Skinfolds'] | null;
      /**
       * Notes
       * @default
       */
      notes: string;
      baseValues: components['schemas']['AssessmentValues'] | null;
      /** Savedat */
      savedAt: string | null;
    };
    /** Body_submit_reset_page_auth_reset_page_post */
    Body_submit_reset_page_auth_reset_page_post: {
      /**
       * Password
       * @default
       */
      password: string;
    };
    /** ChangePage */
    ChangePage: {
      /** Epoch */
      epoch: string;
      /** Backuptakenat */
      backupTakenAt: string | null;
      /**
       * Servertime
       * Format: date-time
       */
      serverTime: string;
      /** Cursor */
      cursor: number;
      /** Hasmore */
      hasMore: boolean;
      records: components['schemas']['ChangedRecords'];
      /** Tombstones */
      tombstones: components['schemas']['Tombstone'][];
    };
    /** ChangedRecords */
    ChangedRecords: {
      /** Profiles */
      profiles: components['schemas']['Profile'][];
      /** Patients */
      patients: components['schemas']['Patient'][];
      /** Foods */
      foods: components['schemas']['Food'][];
      /** Plans */
      plans: components['schemas']['Plan'][];
      /** Plantemplates */
      planTemplates: components['schemas']['PlanTemplate'][];
      /** Assessments */
      assessments: components['schemas']['Assessment'][];
      /** Appointments */
      appointments: components['schemas']['Appointment'][];
      /** Payments */
      payments: components['schemas']['Payment'][];
      /** Consultations */
      consultations: components['schemas']['Consultation'][];
      /** Activitydays */
      activityDays: components['schemas']['ActivityDay'][];
    };
    /**
     * ColumnMapping
     * @description Zero-based column indexes. A mapping with no column set asks the server to detect them.
     */
    ColumnMapping: {
      /** Namecolumn */
      nameColumn: number | null;
      /** Energycolumn */
      energyColumn: number | null;
      /** Energyunit */
      energyUnit: ('kcal' | 'kJ') | null;
      /** Proteincolumn */
      proteinColumn: number | null;
      /** Carbcolumn */
      carbColumn: number | null;
      /** Fatcolumn */
      fatColumn: number | null;
      /** Servingcolumn */
      servingColumn: number | null;
      /** Servinggrams */
      servingGrams: number | null;
      /** Encoding */
      encoding: ('cp1252' | 'mac_roman' | 'cp850') | null;
    };
    /** CompanionAppointment */
    CompanionAppointment: {
      /** Id */
      id: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /** Durationmin */
      durationMin: number;
      /**
       * Type
       * @enum {string}
       */
      type: 'first' | 'return' | 'online';
    };
    /** CompanionDay */
    CompanionDay: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Activekcaltarget */
      activeKcalTarget: number;
      /** Activekcal */
      activeKcal: number | null;
      /** Syncedat */
      syncedAt: string | null;
    };
    /** CompanionNutritionist */
    CompanionNutritionist: {
      /** Name */
      name: string;
      /** Registernumber */
      registerNumber: string;
    };
    /** CompanionPatient */
    CompanionPatient: {
      /** Id */
      id: string;
      /** Name */
      name: string;
    };
    /** CompanionPlan */
    CompanionPlan: {
      /** Id */
      id: string;
      /** Name */
      name: string;
      /** Version */
      version: number;
      /**
       * Startdate
       * Format: date
       */
      startDate: string;
      /** Kcaltarget */
      kcalTarget: number;
      /** Activekcaltarget */
      activeKcalTarget: number;
      /** Instructions */
      instructions: string;
      /** Meals */
      meals: components['schemas']['Meal'][];
    };
    /** CompanionSnapshot */
    CompanionSnapshot: {
      /** Epoch */
      epoch: string;
      patient: components['schemas']['CompanionPatient'];
      nutritionist: components['schemas']['CompanionNutritionist'];
      plan: components['schemas']['CompanionPlan'] | null;
      /** Appointments */
      appointments: components['schemas']['CompanionAppointment'][];
      /** Days */
      days: components['schemas']['CompanionDay'][];
    };
    /** Consultation */
    Consultation: {
      /** Id */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Patientid */
      patientId: string;
      /** Appointmentid */
      appointmentId: string | null;
      /**
       * Startedat
       * Format: date-time
       */
      startedAt: string;
      /** Consentedat */
      consentedAt: string | null;
      /**
       * Durationsec
       * @default 0
       */
      durationSec: number;
      /**
       * Transcript
       * @default
       */
      transcript: string;
      /**
       * Summary
       * @default
       */
      summary: string;
      /**
       * Status
       * @enum {string}
       */
      status: 'recording' | 'uploading' | 'transcribing' | 'ready' | 'failed';
      /** Progresspct */
      progressPct: number;
      /** Failurecause */
      failureCause:
        | (
            | 'no_engine'
            | 'queue_unavailable'
            | 'unreadable_audio'
            | 'no_speech'
            | 'timeout'
            | 'engine_error'
          )
        | null;
      /** Audiodeleted */
      audioDeleted: boolean;
    };
    /** ConsultationValues */
    ConsultationValues: {
      /** Patientid */
      patientId: string;
      /** Appointmentid */
      appointmentId: string | null;
      /**
       * Startedat
       * Format: date-time
       */
      startedAt: string;
      /** Consentedat */
      consentedAt: string | null;
      /**
       * Durationsec
       * @default 0
       */
      durationSec: number;
      /**
       * Transcript
       * @default
       */
      transcript: string;
      /**
       * Summary
       * @default
       */
      summary: string;
    };
    /** ConsultationWrite */
    ConsultationWrite: {
      /** Patientid */
      patientId: string;
      /** Appointmentid */
      appointmentId: string | null;
      /**
       * Startedat
       * Format: date-time
       */
      startedAt: string;
      /** Consentedat */
      consentedAt: string | null;
      /**
       * Durationsec
       * @default 0
       */
      durationSec: number;
      /**
       * Transcript
       * @default
       */
      transcript: string;
      /**
       * Summary
       * @default
       */
      summary: string;
      baseValues: components['schemas']['ConsultationValues'] | null;
      /** Savedat */
      savedAt: string | null;
    };
    /** ErrorBody */
    ErrorBody: {
      /** Code */
      code: string;
      /** Message */
      message: string;
      /** Fields */
      fields: {
        [key: string]: string;
      } | null;
    };
    /** Food */
    Food: {
      /** Id */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Kcal100 */
      kcal100: number;
      /** Protein100 */
      protein100: number;
      /** Carb100 */
      carb100: number;
      /** Fat100 */
      fat100: number;
      /** Name */
      name: string;
      /**
       * Measures
       * @default []
       */
      measures: components['schemas']['HouseholdMeasure'][];
    };
    /** FoodImportPreview */
    FoodImportPreview: {
      /** Newcount */
      newCount: number;
      /** Existingcount */
      existingCount: number;
      /** Skippedrows */
      skippedRows: components['schemas']['SkippedRow'][];
      /** Sizebytes */
      sizeBytes: number;
      /** Rowcount */
      rowCount: number;
      /** Columns */
      columns: components['schemas']['ImportColumn'][];
      mapping: components['schemas']['ColumnMapping'];
      /** Ismappingcomplete */
      isMappingComplete: boolean;
      /** Blankmacrocount */
      blankMacroCount: number;
      /** Samplefoods */
      sampleFoods: components['schemas']['FoodValues'][];
    };
    /** FoodImportResult */
    FoodImportResult: {
      /** Newcount */
      newCount: number;
      /** Existingcount */
      existingCount: number;
      /** Skippedrows */
      skippedRows: components['schemas']['SkippedRow'][];
    };
    /**
     * FoodPortion
     * @description An amount of a food, with a snapshot of its name and values.
     */
    FoodPortion: {
      /** Kcal100 */
      kcal100: number;
      /** Protein100 */
      protein100: number;
      /** Carb100 */
      carb100: number;
      /** Fat100 */
      fat100: number;
      /** Foodid */
      foodId: string;
      /** Foodname */
      foodName: string;
      /** Grams */
      grams: number;
      measure: components['schemas']['HouseholdMeasure'] | null;
    };
    /** FoodValues */
    FoodValues: {
      /** Kcal100 */
      kcal100: number;
      /** Protein100 */
      protein100: number;
      /** Carb100 */
      carb100: number;
      /** Fat100 */
      fat100: number;
      /** Name */
      name: string;
      /**
       * Measures
       * @default []
       */
      measures: components['schemas']['HouseholdMeasure'][];
    };
    /** FoodWrite */
    FoodWrite: {
      /** Kcal100 */
      kcal100: number;
      /** Protein100 */
      protein100: number;
      /** Carb100 */
      carb100: number;
      /** Fat100 */
      fat100: number;
      /** Name */
      name: string;
      /**
       * Measures
       * @default []
       */
      measures: components['schemas']['HouseholdMeasure'][];
      baseValues: components['schemas']['FoodValues'] | null;
      /** Savedat */
      savedAt: string | null;
    };
    /** Health */
    Health: {
      /** Status */
      status: string;
    };
    /**
     * HouseholdMeasure
     * @description The weight of one unit, such as one slice.
     */
    HouseholdMeasure: {
      /** Name */
      name: string;
      /** Grams */
      grams: number;
    };
    /** ImportColumn */
    ImportColumn: {
      /** Index */
      index: number;
      /** Label */
      label: string;
      /** Sample */
      sample: string;
    };
    /** Invite */
    Invite: {
      /** Code */
      code: string;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
    };
    /** InviteRequest */
    InviteRequest: {
      /** Patientid */
      patientId: string;
    };
    /** MacroTargets */
    MacroTargets: {
      /**
       * Unit
       * @enum {string}
       */
      unit: 'percent' | 'gramsPerKg';
      /** Protein */
      protein: number | null;
      /** Carb */
      carb: number | null;
      /** Fat */
      fat: number | null;
    };
    /** Meal */
    Meal: {
      /** Id */
      id: string;
      /** Name */
      name: string;
      /** Time */
      time: string;
      /**
       * Instructions
       * @default
       */
      instructions: string;
      /** Items */
      items: components['schemas']['MealItem'][];
    };
    /** MealItem */
    MealItem: {
      /** Kcal100 */
      kcal100: number;
      /** Protein100 */
      protein100: number;
      /** Carb100 */
      carb100: number;
      /** Fat100 */
      fat100: number;
      /** Foodid */
      foodId: string;
      /** Foodname */
      foodName: string;
      /** Grams */
      grams: number;
      measure: components['schemas']['HouseholdMeasure'] | null;
      /** Id */
      id: string;
      /**
       * Islocked
       * @default false
       */
      isLocked: boolean;
      /**
       * Substitutions
       * @default []
       */
      substitutions: components['schemas']['FoodPortion'][];
    };
    /** Page[Appointment] */
    Page_Appointment_: {
      /** Items */
      items: components['schemas']['Appointment'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[Assessment] */
    Page_Assessment_: {
      /** Items */
      items: components['schemas']['Assessment'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[Consultation] */
    Page_Consultation_: {
      /** Items */
      items: components['schemas']['Consultation'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[Food] */
    Page_Food_: {
      /** Items */
      items: components['schemas']['Food'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[Patient] */
    Page_Patient_: {
      /** Items */
      items: components['schemas']['Patient'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[Payment] */
    Page_Payment_: {
      /** Items */
      items: components['schemas']['Payment'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[PlanTemplate] */
    Page_PlanTemplate_: {
      /** Items */
      items: components['schemas']['PlanTemplate'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[Plan] */
    Page_Plan_: {
      /** Items */
      items: components['schemas']['Plan'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[Profile] */
    Page_Profile_: {
      /** Items */
      items: components['schemas']['Profile'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** PasswordChangeRequest */
    PasswordChangeRequest: {
      /** Currentpassword */
      currentPassword: string;
      /** Newpassword */
      newPassword: string;
    };
    /** Patient */
    Patient: {
      /** Id */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Name */
      name: string;
      /**
       * Birthdate
       * Format: date
       */
      birthDate: string;
      /**
       * Sex
       * @enum {string}
       */
      sex: 'F' | 'M' | 'other';
      /** Phone */
      phone: string | null;
      /** Email */
      email: string | null;
      /** Heightcm */
      heightCm: number;
      /**
       * Goal
       * @default
       */
      goal: string;
      /**
       * Allergies
       * @default
       */
      allergies: string;
      /**
       * Notes
       * @default
       */
      notes: string;
      /**
       * Archived
       * @default false
       */
      archived: boolean;
      /** Linkeduserid */
      linkedUserId: string | null;
      /** Invitecode */
      inviteCode: string | null;
      /** Inviteexpiresat */
      inviteExpiresAt: string | null;
    };
    /** PatientValues */
    PatientValues: {
      /** Name */
      name: string;
      /**
       * Birthdate
       * Format: date
       */
      birthDate: string;
      /**
       * Sex
       * @enum {string}
       */
      sex: 'F' | 'M' | 'other';
      /** Phone */
      phone: string | null;
      /** Email */
      email: string | null;
      /** Heightcm */
      heightCm: number;
      /**
       * Goal
       * @default
       */
      goal: string;
      /**
       * Allergies
       * @default
       */
      allergies: string;
      /**
       * Notes
       * @default
       */
      notes: string;
      /**
       * Archived
       * @default false
       */
      archived: boolean;
    };
    /** PatientWrite */
    PatientWrite: {
      /** Name */
      name: string;
      /**
       * Birthdate
       * Format: date
       */
      birthDate: string;
      /**
       * Sex
       * @enum {string}
       */
      sex: 'F' | 'M' | 'other';
      /** Phone */
      phone: string | null;
      /** Email */
      email: string | null;
      /** Heightcm */
      heightCm: number;
      /**
       * Goal
       * @default
       */
      goal: string;
      /**
       * Allergies
       * @default
       */
      allergies: string;
      /**
       * Notes
       * @default
       */
      notes: string;
      /**
       * Archived
       * @default false
       */
      archived: boolean;
      baseValues: components['schemas']['PatientValues'] | null;
      /** Savedat */
      savedAt: string | null;
    };
    /** Payment */
    Payment: {
      /** Id */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Patientid */
      patientId: string;
      /** Appointmentid */
      appointmentId: string | null;
      /** Amount */
      amount: number;
      /**
       * Duedate
       * Format: date
       */
      dueDate: string;
      /** Paiddate */
      paidDate: string | null;
      /** Method */
      method: ('pix' | 'cash' | 'card' | 'transfer') | null;
      /**
       * Status
       * @enum {string}
       */
      status: 'pending' | 'paid' | 'overdue';
    };
    /** PaymentValues */
    PaymentValues: {
      /** Patientid */
      patientId: string;
      /** Appointmentid */
      appointmentId: string | null;
      /** Amount */
      amount: number;
      /**
       * Duedate
       * Format: date
       */
      dueDate: string;
      /** Paiddate */
      paidDate: string | null;
      /** Method */
      method: ('pix' | 'cash' | 'card' | 'transfer') | null;
    };
    /** PaymentWrite */
    PaymentWrite: {
      /** Patientid */
      patientId: string;
      /** Appointmentid */
      appointmentId: string | null;
      /** Amount */
      amount: number;
      /**
       * Duedate
       * Format: date
       */
      dueDate: string;
      /** Paiddate */
      paidDate: string | null;
      /** Method */
      method: ('pix' | 'cash' | 'card' | 'transfer') | null;
      baseValues: components['schemas']['PaymentValues'] | null;
      /** Savedat */
      savedAt: string | null;
    };
    /** Plan */
    Plan: {
      /** Id */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Name */
      name: string;
      /** Kcaltarget */
      kcalTarget: number;
      /** Activekcaltarget */
      activeKcalTarget: number;
      macroTargets: components['schemas']['MacroTargets'] | null;
      /**
       * Instructions
       * @default
       */
      instructions: string;
      /** Meals */
      meals: components['schemas']['Meal'][];
      /** Patientid */
      patientId: string;
      /**
       * Startdate
       * Format: date
       */
      startDate: string;
      /** Version */
      version: number;
      /** Isactive */
      isActive: boolean;
    };
    /** PlanTemplate */
    PlanTemplate: {
      /** Id */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Name */
      name: string;
      /** Kcaltarget */
      kcalTarget: number;
      /** Activekcaltarget */
      activeKcalTarget: number;
      macroTargets: components['schemas']['MacroTargets'] | null;
      /**
       * Instructions
       * @default
       */
      instructions: string;
      /** Meals */
      meals: components['schemas']['Meal'][];
    };
    /** PlanTemplateValues */
    PlanTemplateValues: {
      /** Name */
      name: string;
      /** Kcaltarget */
      kcalTarget: number;
      /** Activekcaltarget */
      activeKcalTarget: number;
      macroTargets: components['schemas']['MacroTargets'] | null;
      /**
       * Instructions
       * @default
       */
      instructions: string;
      /** Meals */
      meals: components['schemas']['Meal'][];
    };
    /** PlanTemplateWrite */
    PlanTemplateWrite: {
      /** Name */
      name: string;
      /** Kcaltarget */
      kcalTarget: number;
      /** Activekcaltarget */
      activeKcalTarget: number;
      macroTargets: components['schemas']['MacroTargets'] | null;
      /**
       * Instructions
       * @default
       */
      instructions: string;
      /** Meals */
      meals: components['schemas']['Meal'][];
      baseValues: components['schemas']['PlanTemplateValues'] | null;
      /** Savedat */
      savedAt: string | null;
    };
    /** PlanValues */
    PlanValues: {
      /** Name */
      name: string;
      /** Kcaltarget */
      kcalTarget: number;
      /** Activekcaltarget */
      activeKcalTarget: number;
      macroTargets: components['schemas']['MacroTargets'] | null;
      /**
       * Instructions
       * @default
       */
      instructions: string;
      /** Meals */
      meals: components['schemas']['Meal'][];
      /** Patientid */
      patientId: string;
      /**
       * Startdate
       * Format: date
       */
      startDate: string;
    };
    /** PlanWrite */
    PlanWrite: {
      /** Name */
      name: string;
      /** Kcaltarget */
      kcalTarget: number;
      /** Activekcaltarget */
      activeKcalTarget: number;
      macroTargets: components['schemas']['MacroTargets'] | null;
      /**
       * Instructions
       * @default
       */
      instructions: string;
      /** Meals */
      meals: components['schemas']['Meal'][];
      /** Patientid */
      patientId: string;
      /**
       * Startdate
       * Format: date
       */
      startDate: string;
      baseValues: components['schemas']['PlanValues'] | null;
      /** Savedat */
      savedAt: string | null;
    };
    /** Profile */
    Profile: {
      /** Id */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Name */
      name: string;
      /**
       * Registernumber
       * @default
       */
      registerNumber: string;
      /**
       * Defaultprice
       * @default 0
       */
      defaultPrice: number;
      /**
       * Defaultdurationmin
       * @default 60
       */
      defaultDurationMin: number;
      /** Currency */
      currency: string;
      /** Timezone */
      timeZone: string;
      /**
       * Pixkey
       * @default
       */
      pixKey: string;
      /**
       * Pixcity
       * @default
       */
      pixCity: string;
    };
    /** ProfileValues */
    ProfileValues: {
      /** Name */
      name: string;
      /**
       * Registernumber
       * @default
       */
      registerNumber: string;
      /**
       * Defaultprice
       * @default 0
       */
      defaultPrice: number;
      /**
       * Defaultdurationmin
       * @default 60
       */
      defaultDurationMin: number;
      /** Currency */
      currency: string;
      /** Timezone */
      timeZone: string;
      /**
       * Pixkey
       * @default
       */
      pixKey: string;
      /**
       * Pixcity
       * @default
       */
      pixCity: string;
    };
    /** ProfileWrite */
    ProfileWrite: {
      /** Name */
      name: string;
      /**
       * Registernumber
       * @default
       */
      registerNumber: string;
      /**
       * Defaultprice
       * @default 0
       */
      defaultPrice: number;
      /**
       * Defaultdurationmin
       * @default 60
       */
      defaultDurationMin: number;
      /** Currency */
      currency: string;
      /** Timezone */
      timeZone: string;
      /**
       * Pixkey
       * @default
       */
      pixKey: string;
      /**
       * Pixcity
       * @default
       */
      pixCity: string;
      baseValues: components['schemas']['ProfileValues'] | null;
      /** Savedat */
      savedAt: string | null;
    };
    /** RedeemRequest */
    RedeemRequest: {
      /** Code */
      code: string;
    };
    /** RefreshRequest */
    RefreshRequest: {
      /** Refreshtoken */
      refreshToken: string;
    };
    /** ResetRequest */
    ResetRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /**
       * Language
       * @default en
       * @enum {string}
       */
      language: 'en' | 'pt-BR';
    };
    /** SignInRequest */
    SignInRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
    };
    /** SignInResponse */
    SignInResponse: {
      /** Accesstoken */
      accessToken: string;
      /** Refreshtoken */
      refreshToken: string;
      user: components['schemas']['Account'];
    };
    /** SignUpRequest */
    SignUpRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
      /** Name */
      name: string;
      /**
       * Role
       * @enum {string}
       */
      role: 'nutritionist' | 'patient';
      /** Invitecode */
      inviteCode: string | null;
      /**
       * Timezone
       * @default UTC
       */
      timeZone: string;
      /**
       * Currency
       * @default BRL
       */
      currency: string;
    };
    /** Skinfolds */
    Skinfolds: {
      /**
       * Protocol
       * @enum {string}
       */
      protocol: 'jacksonPollock3' | 'jacksonPollock7' | 'durninWomersley';
      /**
       * Coefficientsex
       * @enum {string}
       */
      coefficientSex: 'F' | 'M';
      /** Chestmm */
      chestMm: number | null;
      /** Midaxillarymm */
      midaxillaryMm: number | null;
      /** Tricepsmm */
      tricepsMm: number | null;
      /** Bicepsmm */
      bicepsMm: number | null;
      /** Subscapularmm */
      subscapularMm: number | null;
      /** Abdomenmm */
      abdomenMm: number | null;
      /** Suprailiacmm */
      suprailiacMm: number | null;
      /** Thighmm */
      thighMm: number | null;
    };
    /** SkippedRow */
    SkippedRow: {
      /** Rownumber */
      rowNumber: number;
      /** Name */
      name: string;
      /**
       * Reason
       * @enum {string}
       */
      reason:
        | 'missingName'
        | 'nameTooLong'
        | 'missingEnergy'
        | 'invalidNumber'
        | 'invalidServing'
        | 'outOfRange'
        | 'extraCells'
        | 'duplicate'
        | 'totalRow';
      /**
       * Value
       * @default
       */
      value: string;
    };
    /** TokenPair */
    TokenPair: {
      /** Accesstoken */
      accessToken: string;
      /** Refreshtoken */
      refreshToken: string;
    };
    /** Tombstone */
    Tombstone: {
      /** Resource */
      resource: string;
      /** Id */
      id: string;
      /** Patientid */
      patientId: string | null;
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
  get_changes_sync_changes_get: {
    parameters: {
      query?: {
        cursor?: number;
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
          'application/json': components['schemas']['ChangePage'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_records_profiles_get: {
    parameters: {
      query?: {
        patientId?: string | null;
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
          'application/json': components['schemas']['Page_Profile_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_record_profiles__id__get: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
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
          'application/json': components['schemas']['Profile'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  put_record_profiles__id__put: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Profile'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_records_patients_get: {
    parameters: {
      query?: {
        patientId?: string | null;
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
          'application/json': components['schemas']['Page_Patient_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_record_patients__id__get: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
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
          'application/json': components['schemas']['Patient'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  put_record_patients__id__put: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PatientWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Patient'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_record_patients__id__delete: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_records_foods_get: {
    parameters: {
      query?: {
        patientId?: string | null;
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
          'application/json': components['schemas']['Page_Food_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_record_foods__id__get: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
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
          'application/json': components['schemas']['Food'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  put_record_foods__id__put: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['FoodWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Food'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_record_foods__id__delete: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_records_plans_get: {
    parameters: {
      query?: {
        patientId?: string | null;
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
          'application/json': components['schemas']['Page_Plan_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_record_plans__id__get: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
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
          'application/json': components['schemas']['Plan'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  put_record_plans__id__put: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PlanWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Plan'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_records_plan_templates_get: {
    parameters: {
      query?: {
        patientId?: string | null;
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
          'application/json': components['schemas']['Page_PlanTemplate_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_record_plan_templates__id__get: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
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
          'application/json': components['schemas']['PlanTemplate'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  put_record_plan_templates__id__put: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PlanTemplateWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PlanTemplate'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_record_plan_templates__id__delete: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_records_assessments_get: {
    parameters: {
      query?: {
        patientId?: string | null;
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
          'application/json': components['schemas']['Page_Assessment_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_record_assessments__id__get: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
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
          'application/json': components['schemas']['Assessment'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  put_record_assessments__id__put: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AssessmentWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Assessment'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_record_assessments__id__delete: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_records_appointments_get: {
    parameters: {
      query?: {
        patientId?: string | null;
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
          'application/json': components['schemas']['Page_Appointment_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_record_appointments__id__get: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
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
          'application/json': components['schemas']['Appointment'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  put_record_appointments__id__put: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AppointmentWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Appointment'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_record_appointments__id__delete: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_records_payments_get: {
    parameters: {
      query?: {
        patientId?: string | null;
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
          'application/json': components['schemas']['Page_Payment_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_record_payments__id__get: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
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
          'application/json': components['schemas']['Payment'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  put_record_payments__id__put: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PaymentWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Payment'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_record_payments__id__delete: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_records_consultations_get: {
    parameters: {
      query?: {
        patientId?: string | null;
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
          'application/json': components['schemas']['Page_Consultation_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_record_consultations__id__get: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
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
          'application/json': components['schemas']['Consultation'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  put_record_consultations__id__put: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConsultationWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Consultation'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_record_consultations__id__delete: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string | null;
      };
      path: {
        id: string;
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_health_health_get: {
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
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  sign_up_auth_signup_post: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignUpRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResponse'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  sign_in_auth_login_post: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResponse'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  refresh_tokens_auth_refresh_post: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefreshRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TokenPair'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  sign_out_auth_logout_post: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefreshRequest'];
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  request_reset_auth_reset_post: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResetRequest'];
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  show_reset_page_auth_reset_page_get: {
    parameters: {
      query?: {
        token?: string;
        language?: 'en' | 'pt-BR';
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
          'text/html': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  submit_reset_page_auth_reset_page_post: {
    parameters: {
      query?: {
        token?: string;
        language?: 'en' | 'pt-BR';
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/x-www-form-urlencoded': components['schemas']['Body_submit_reset_page_auth_reset_page_post'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_page_font_auth_reset_font_get: {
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
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  change_password_account_password_post: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordChangeRequest'];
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_account_account_deletion_post: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountDeletionRequest'];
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  preview_food_import_foods_import_preview_post: {
    parameters: {
      query?: {
        nameColumn?: number | null;
        energyColumn?: number | null;
        energyUnit?: ('kcal' | 'kJ') | null;
        proteinColumn?: number | null;
        carbColumn?: number | null;
        fatColumn?: number | null;
        servingColumn?: number | null;
        servingGrams?: number | null;
        encoding?: ('cp1252' | 'mac_roman' | 'cp850') | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** Format: binary */
          file: string;
        };
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FoodImportPreview'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  import_foods_foods_import_post: {
    parameters: {
      query?: {
        nameColumn?: number | null;
        energyColumn?: number | null;
        energyUnit?: ('kcal' | 'kJ') | null;
        proteinColumn?: number | null;
        carbColumn?: number | null;
        fatColumn?: number | null;
        servingColumn?: number | null;
        servingGrams?: number | null;
        encoding?: ('cp1252' | 'mac_roman' | 'cp850') | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** Format: binary */
          file: string;
        };
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FoodImportResult'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_invite_invites_post: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InviteRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Invite'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  redeem_invite_invites_redeem_post: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RedeemRequest'];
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  unlink_account_patients__id__link_delete: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  put_activity_day_activity__date__put: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        date: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ActivityReading'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActivityDay'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_snapshot_companion_snapshot_get: {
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
          'application/json': components['schemas']['CompanionSnapshot'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  leave_practice_companion_link_delete: {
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
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  upload_audio_consultations__id__audio_post: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** @enum {string} */
          language: 'en' | 'pt-BR';
          segments: string[];
        };
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Consultation'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
}
