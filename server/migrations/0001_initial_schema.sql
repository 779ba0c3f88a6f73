CREATE TYPE "public"."alert_type" AS ENUM('newConversation', 'customerReply', 'needsAttention', 'attentionOverdue', 'aiBooked');--> statement-breakpoint
CREATE TYPE "public"."appointment_booker" AS ENUM('ai', 'staff');--> statement-breakpoint
CREATE TYPE "public"."appointment_status" AS ENUM('booked', 'confirmed', 'cancelled', 'completed');--> statement-breakpoint
CREATE TYPE "public"."ai_reason" AS ENUM('afterHours', 'overflow', 'sentToAi');--> statement-breakpoint
CREATE TYPE "public"."call_end_reason" AS ENUM('completed', 'missed', 'abandoned', 'cancelled', 'staffNoAnswer', 'busy', 'noAnswer', 'refused', 'failed', 'dropped', 'interrupted');--> statement-breakpoint
CREATE TYPE "public"."call_handler" AS ENUM('staff', 'ai', 'missed');--> statement-breakpoint
CREATE TYPE "public"."call_status" AS ENUM('ringing', 'connecting', 'withAi', 'ringingStaff', 'dialingCustomer', 'connected', 'ended');--> statement-breakpoint
CREATE TYPE "public"."speaker" AS ENUM('customer', 'ai');--> statement-breakpoint
CREATE TYPE "public"."staff_leg_type" AS ENUM('app', 'mobile', 'desk');--> statement-breakpoint
CREATE TYPE "public"."conversation_channel" AS ENUM('call', 'sms', 'email', 'webchat');--> statement-breakpoint
CREATE TYPE "public"."conversation_status" AS ENUM('open', 'waiting', 'closed');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."author_type" AS ENUM('customer', 'staff', 'ai', 'system');--> statement-breakpoint
CREATE TYPE "public"."direction" AS ENUM('in', 'out');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('text', 'email', 'chat', 'call', 'system', 'note');--> statement-breakpoint
CREATE TYPE "public"."send_state" AS ENUM('queued', 'sent', 'delivered', 'failed');--> statement-breakpoint
CREATE TYPE "public"."repair_order_status" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('advisor', 'manager');--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"deduplication_key" text NOT NULL,
	"types" "alert_type"[] NOT NULL,
	"conversation_id" uuid NOT NULL,
	"assignee_id" uuid,
	"appointment_id" uuid,
	"reached_user_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"dealership_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"vehicle_id" uuid,
	"service_type_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"status" "appointment_status" DEFAULT 'booked' NOT NULL,
	"booked_by" "appointment_booker" NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"call_id" uuid,
	"notified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"notification_message_id" uuid,
	CONSTRAINT "appointments_interval" CHECK ("appointments"."end" > "appointments"."start"),
	CONSTRAINT "appointments_notes_length" CHECK (char_length("appointments"."notes") <= 1000)
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"dealership_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"direction" "direction" NOT NULL,
	"status" "call_status" NOT NULL,
	"end_reason" "call_end_reason",
	"handled_by" "call_handler",
	"started_at" timestamp (3) with time zone NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"ringing_user_ids" uuid[] DEFAULT '{}' NOT NULL,
	"ai_answers_at" timestamp (3) with time zone,
	"staff_id" uuid,
	"staff_leg" "staff_leg_type",
	"is_muted" boolean DEFAULT false NOT NULL,
	"ai_reason" "ai_reason",
	"language" text,
	"summary" text,
	"progress" jsonb,
	CONSTRAINT "calls_message_unique" UNIQUE("message_id"),
	CONSTRAINT "calls_duration_not_negative" CHECK ("calls"."duration_sec" >= 0),
	CONSTRAINT "calls_end_reason_when_ended" CHECK (("calls"."status" = 'ended') = ("calls"."end_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "transcript_turns" (
	"call_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"speaker" "speaker" NOT NULL,
	"text" text NOT NULL,
	"language" text NOT NULL,
	"offset_sec" integer NOT NULL,
	CONSTRAINT "transcript_turns_call_id_sequence_pk" PRIMARY KEY("call_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "carrier_messages" (
	"carrier_message_id" text PRIMARY KEY NOT NULL,
	"message_id" uuid,
	"has_receipt" boolean DEFAULT false NOT NULL,
	"failure_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "concatenated_texts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"sender" text NOT NULL,
	"reference" integer NOT NULL,
	"segments" jsonb NOT NULL,
	"message_id" uuid
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"dealership_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"channel" "conversation_channel" NOT NULL,
	"status" "conversation_status" DEFAULT 'open' NOT NULL,
	"assignee_id" uuid,
	"attention_since" timestamp (3) with time zone,
	"needs_attention" boolean GENERATED ALWAYS AS (attention_since is not null) STORED NOT NULL,
	"escalated_at" timestamp (3) with time zone,
	"awaiting_reply_since" timestamp (3) with time zone,
	"ai_handled" boolean DEFAULT false NOT NULL,
	"phone" text,
	"email" text,
	"subject" text,
	"message_count" integer DEFAULT 0 NOT NULL,
	"preview_sequence" integer,
	"last_activity_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_phone_e164" CHECK ("conversations"."phone" ~ '^[+][1-9][0-9]{6,14}$')
);
--> statement-breakpoint
CREATE TABLE "unread_counts" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "unread_counts_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id"),
	CONSTRAINT "unread_counts_positive" CHECK ("unread_counts"."count" > 0)
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"name" text,
	"phones" text[] DEFAULT '{}' NOT NULL,
	"emails" text[] DEFAULT '{}' NOT NULL,
	"preferred_language" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"anonymized_at" timestamp (3) with time zone,
	CONSTRAINT "customers_phones_e164" CHECK (array_to_string("customers"."phones", '') ~ '^([+][1-9][0-9]{6,14})*$')
);
--> statement-breakpoint
CREATE TABLE "dealerships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"dealership_number" text NOT NULL,
	"desk_number" text,
	"inbound_mailbox" text NOT NULL,
	"business_hours" jsonb NOT NULL,
	"holidays" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"overflow_ring_sec" integer DEFAULT 20 NOT NULL,
	"ai_enabled" boolean DEFAULT true NOT NULL,
	"ai_greeting" text DEFAULT '' NOT NULL,
	"ai_greeting_translations" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"ai_questions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"ai_languages" text[] DEFAULT '{"en","es","fr"}' NOT NULL,
	"slot_capacity" integer DEFAULT 2 NOT NULL,
	"import_date_order" text,
	CONSTRAINT "dealerships_number_unique" UNIQUE("dealership_number"),
	CONSTRAINT "dealerships_inbound_mailbox_unique" UNIQUE("inbound_mailbox"),
	CONSTRAINT "dealerships_number_e164" CHECK ("dealerships"."dealership_number" ~ '^[+][1-9][0-9]{6,14}$'),
	CONSTRAINT "dealerships_desk_number_e164" CHECK ("dealerships"."desk_number" ~ '^[+][1-9][0-9]{6,14}$'),
	CONSTRAINT "dealerships_overflow_ring_range" CHECK ("dealerships"."overflow_ring_sec" between 10 and 60),
	CONSTRAINT "dealerships_greeting_length" CHECK (char_length("dealerships"."ai_greeting") <= 500),
	CONSTRAINT "dealerships_slot_capacity_positive" CHECK ("dealerships"."slot_capacity" > 0)
);
--> statement-breakpoint
CREATE TABLE "service_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"name" text NOT NULL,
	"duration_min" integer NOT NULL,
	"sort_index" integer NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "service_types_duration_positive" CHECK ("service_types"."duration_min" > 0)
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"platform" "device_platform" NOT NULL,
	CONSTRAINT "devices_session_unique" UNIQUE("session_id"),
	CONSTRAINT "devices_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "email_message_ids" (
	"dealership_id" uuid NOT NULL,
	"header_value" text NOT NULL,
	"message_id" uuid NOT NULL,
	"is_in_thread" boolean DEFAULT true NOT NULL,
	CONSTRAINT "email_message_ids_dealership_id_header_value_pk" PRIMARY KEY("dealership_id","header_value")
);
--> statement-breakpoint
CREATE TABLE "event_counters" (
	"dealership_id" uuid PRIMARY KEY NOT NULL,
	"last_sequence" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"sequence" bigint,
	"type" text NOT NULL,
	"resource_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"inviter_id" uuid,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_token_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "job_workers" (
	"id" text PRIMARY KEY NOT NULL,
	"heartbeat_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"message_id" uuid,
	"sort_index" integer DEFAULT 0 NOT NULL,
	"content_type" text NOT NULL,
	"file_name" text NOT NULL,
	"size_bytes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"dealership_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"direction" "direction" NOT NULL,
	"kind" "message_kind" NOT NULL,
	"body" text NOT NULL,
	"author_type" "author_type" NOT NULL,
	"author_id" uuid,
	"client_message_id" text,
	"send_state" "send_state" DEFAULT 'delivered' NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"failure_reason" text,
	"is_consent_reply" boolean DEFAULT false NOT NULL,
	"reply_delay_sec" integer,
	"email_details" jsonb,
	"system_entry" jsonb,
	CONSTRAINT "messages_staff_author" CHECK ("messages"."author_type" <> 'staff' or "messages"."author_id" is not null),
	CONSTRAINT "messages_internal_not_queued" CHECK ("messages"."kind" not in ('note', 'system') or "messages"."send_state" = 'delivered')
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "deleted_repair_orders" (
	"dealership_id" uuid NOT NULL,
	"number_key" text NOT NULL,
	CONSTRAINT "deleted_repair_orders_number_key_dealership_id_pk" PRIMARY KEY("number_key","dealership_id")
);
--> statement-breakpoint
CREATE TABLE "repair_order_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"order_count" integer NOT NULL,
	"rejected_count" integer NOT NULL,
	"failure_message" text
);
--> statement-breakpoint
CREATE TABLE "repair_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"customer_id" uuid,
	"vehicle_id" uuid,
	"ro_number" text NOT NULL,
	"number_key" text GENERATED ALWAYS AS (ltrim(upper(ro_number), '0')) STORED NOT NULL,
	"vin" text,
	"opened_at" date NOT NULL,
	"closed_at" date,
	"promised_at" timestamp (3) with time zone,
	"status" "repair_order_status" NOT NULL,
	"source_status" text,
	"lines" jsonb NOT NULL,
	"total_cents" integer NOT NULL,
	"source" text NOT NULL,
	"owner_hash" text,
	"imported_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"dealership_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversation_search" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"dealership_id" uuid NOT NULL,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customer_search" (
	"customer_id" uuid PRIMARY KEY NOT NULL,
	"dealership_id" uuid NOT NULL,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"is_from_email_link" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"mobile" text,
	"rings_for_calls" boolean DEFAULT true NOT NULL,
	"notif_prefs" jsonb DEFAULT '{"newConversation":true,"customerReply":true,"needsAttention":true,"aiBooked":true}'::jsonb NOT NULL,
	"quiet_start" text,
	"quiet_end" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "staff_users_email_lowercase" CHECK ("staff_users"."email" = lower("staff_users"."email")),
	CONSTRAINT "staff_users_mobile_e164" CHECK ("staff_users"."mobile" ~ '^[+][1-9][0-9]{6,14}$'),
	CONSTRAINT "staff_users_quiet_hours_pair" CHECK (("staff_users"."quiet_start" is null) = ("staff_users"."quiet_end" is null))
);
--> statement-breakpoint
CREATE TABLE "text_consents" (
	"dealership_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"is_opted_out" boolean DEFAULT false NOT NULL,
	"disclosure_message_id" uuid,
	CONSTRAINT "text_consents_dealership_id_phone_pk" PRIMARY KEY("dealership_id","phone"),
	CONSTRAINT "text_consents_phone_e164" CHECK ("text_consents"."phone" ~ '^[+][1-9][0-9]{6,14}$')
);
--> statement-breakpoint
CREATE TABLE "unconfirmed_texts" (
	"digest" text PRIMARY KEY NOT NULL,
	"message_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"dealership_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"vin" text,
	"year" integer,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"mileage" integer,
	CONSTRAINT "vehicles_vin_format" CHECK ("vehicles"."vin" ~ '^[A-HJ-NPR-Z0-9]{17}$'),
	CONSTRAINT "vehicles_mileage_range" CHECK ("vehicles"."mileage" between 0 and 2000000)
);
--> statement-breakpoint
CREATE TABLE "chat_origins" (
	"dealership_id" uuid NOT NULL,
	"origin" text NOT NULL,
	CONSTRAINT "chat_origins_dealership_id_origin_pk" PRIMARY KEY("dealership_id","origin")
);
--> statement-breakpoint
CREATE TABLE "chat_visitors" (
	"dealership_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"conversation_id" uuid NOT NULL,
	"text_consent_at" timestamp (3) with time zone,
	CONSTRAINT "chat_visitors_dealership_id_token_hash_pk" PRIMARY KEY("dealership_id","token_hash")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_assignee_id_staff_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_service_type_id_service_types_id_fk" FOREIGN KEY ("service_type_id") REFERENCES "public"."service_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_notification_message_id_messages_id_fk" FOREIGN KEY ("notification_message_id") REFERENCES "public"."messages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_staff_id_staff_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcript_turns" ADD CONSTRAINT "transcript_turns_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carrier_messages" ADD CONSTRAINT "carrier_messages_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concatenated_texts" ADD CONSTRAINT "concatenated_texts_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concatenated_texts" ADD CONSTRAINT "concatenated_texts_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_assignee_id_staff_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_counts" ADD CONSTRAINT "unread_counts_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_counts" ADD CONSTRAINT "unread_counts_user_id_staff_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."staff_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_types" ADD CONSTRAINT "service_types_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_staff_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."staff_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_message_ids" ADD CONSTRAINT "email_message_ids_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_message_ids" ADD CONSTRAINT "email_message_ids_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_counters" ADD CONSTRAINT "event_counters_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_inviter_id_staff_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_staff_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_repair_orders" ADD CONSTRAINT "deleted_repair_orders_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repair_order_imports" ADD CONSTRAINT "repair_order_imports_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repair_orders" ADD CONSTRAINT "repair_orders_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repair_orders" ADD CONSTRAINT "repair_orders_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repair_orders" ADD CONSTRAINT "repair_orders_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_replies" ADD CONSTRAINT "saved_replies_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_search" ADD CONSTRAINT "conversation_search_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_search" ADD CONSTRAINT "conversation_search_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_search" ADD CONSTRAINT "customer_search_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_search" ADD CONSTRAINT "customer_search_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_staff_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."staff_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD CONSTRAINT "sign_in_links_user_id_staff_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."staff_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_users" ADD CONSTRAINT "staff_users_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_consents" ADD CONSTRAINT "text_consents_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_consents" ADD CONSTRAINT "text_consents_disclosure_message_id_messages_id_fk" FOREIGN KEY ("disclosure_message_id") REFERENCES "public"."messages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unconfirmed_texts" ADD CONSTRAINT "unconfirmed_texts_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_origins" ADD CONSTRAINT "chat_origins_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_visitors" ADD CONSTRAINT "chat_visitors_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_visitors" ADD CONSTRAINT "chat_visitors_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_deduplication" ON "alerts" USING btree ("conversation_id","deduplication_key");--> statement-breakpoint
CREATE INDEX "alerts_created" ON "alerts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "appointments_start" ON "appointments" USING btree ("dealership_id","start");--> statement-breakpoint
CREATE INDEX "appointments_customer" ON "appointments" USING btree ("customer_id","start");--> statement-breakpoint
CREATE INDEX "appointments_created" ON "appointments" USING btree ("dealership_id","booked_by","created_at");--> statement-breakpoint
CREATE INDEX "appointments_vehicle" ON "appointments" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "appointments_call" ON "appointments" USING btree ("call_id");--> statement-breakpoint
CREATE INDEX "appointments_notification" ON "appointments" USING btree ("notification_message_id");--> statement-breakpoint
CREATE INDEX "calls_started" ON "calls" USING btree ("dealership_id","started_at");--> statement-breakpoint
CREATE INDEX "calls_conversation" ON "calls" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "calls_active" ON "calls" USING btree ("dealership_id") WHERE "calls"."status" <> 'ended';--> statement-breakpoint
CREATE INDEX "carrier_messages_message" ON "carrier_messages" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "concatenated_texts_sender" ON "concatenated_texts" USING btree ("dealership_id","sender","reference");--> statement-breakpoint
CREATE INDEX "conversations_activity" ON "conversations" USING btree ("dealership_id","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "conversations_attention" ON "conversations" USING btree ("dealership_id","last_activity_at","id") WHERE "conversations"."needs_attention";--> statement-breakpoint
CREATE INDEX "conversations_status" ON "conversations" USING btree ("dealership_id","status","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "conversations_channel" ON "conversations" USING btree ("dealership_id","channel","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "conversations_ai_handled" ON "conversations" USING btree ("dealership_id","channel","last_activity_at","id") WHERE "conversations"."ai_handled";--> statement-breakpoint
CREATE INDEX "conversations_assignee" ON "conversations" USING btree ("assignee_id","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "conversations_awaiting_reply" ON "conversations" USING btree ("dealership_id") WHERE "conversations"."awaiting_reply_since" is not null;--> statement-breakpoint
CREATE INDEX "conversations_customer" ON "conversations" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "conversations_phone" ON "conversations" USING btree ("dealership_id","phone");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_phone_thread" ON "conversations" USING btree ("dealership_id","phone") WHERE "conversations"."channel" in ('call', 'sms');--> statement-breakpoint
CREATE INDEX "unread_counts_user" ON "unread_counts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "customers_phones" ON "customers" USING gin ("phones") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "customers_emails" ON "customers" USING gin ("emails") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "service_types_dealership" ON "service_types" USING btree ("dealership_id");--> statement-breakpoint
CREATE INDEX "email_message_ids_message" ON "email_message_ids" USING btree ("message_id");--> statement-breakpoint
CREATE UNIQUE INDEX "events_sequence" ON "events" USING btree ("dealership_id","sequence");--> statement-breakpoint
CREATE INDEX "events_created" ON "events" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_email" ON "invites" USING btree ("dealership_id","email");--> statement-breakpoint
CREATE INDEX "media_message" ON "media" USING btree ("message_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sequence" ON "messages" USING btree ("conversation_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_id" ON "messages" USING btree ("conversation_id","client_message_id") WHERE "messages"."client_message_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_staff_replies" ON "messages" USING btree ("dealership_id","created_at","author_id","reply_delay_sec") WHERE "messages"."author_type" = 'staff' and "messages"."kind" in ('text', 'email', 'chat');--> statement-breakpoint
CREATE INDEX "repair_order_imports_dealership" ON "repair_order_imports" USING btree ("dealership_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "repair_orders_number" ON "repair_orders" USING btree ("number_key","dealership_id");--> statement-breakpoint
CREATE INDEX "repair_orders_customer" ON "repair_orders" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "repair_orders_vehicle" ON "repair_orders" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "repair_orders_unattached_vin" ON "repair_orders" USING btree ("vin") WHERE "repair_orders"."vehicle_id" is null;--> statement-breakpoint
CREATE INDEX "saved_replies_dealership" ON "saved_replies" USING btree ("dealership_id");--> statement-breakpoint
CREATE INDEX "conversation_search_terms" ON "conversation_search" USING gin ("dealership_id","terms") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "customer_search_terms" ON "customer_search" USING gin ("dealership_id","terms") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "staff_users_dealership" ON "staff_users" USING btree ("dealership_id");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_users_active_email" ON "staff_users" USING btree ("email") WHERE "staff_users"."active";--> statement-breakpoint
CREATE INDEX "vehicles_customer" ON "vehicles" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "vehicles_vin" ON "vehicles" USING btree ("dealership_id","vin");