CREATE TABLE "movements" (
	"id" text PRIMARY KEY NOT NULL,
	"data" jsonb NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"id" text PRIMARY KEY NOT NULL,
	"data" jsonb NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_media" (
	"name" text PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"byte_length" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_media_chunks" (
	"media_name" text NOT NULL,
	"chunk_index" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "content_media_chunks_media_name_chunk_index_pk" PRIMARY KEY("media_name","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "log_versions" (
	"user_id" uuid NOT NULL,
	"log_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"data" jsonb NOT NULL,
	CONSTRAINT "log_versions_user_id_log_id_version_id_pk" PRIMARY KEY("user_id","log_id","version_id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"date" date,
	"data" jsonb,
	CONSTRAINT "records_user_id_collection_id_pk" PRIMARY KEY("user_id","collection","id")
);
--> statement-breakpoint
CREATE TABLE "write_receipts" (
	"user_id" uuid NOT NULL,
	"write_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "write_receipts_user_id_write_id_pk" PRIMARY KEY("user_id","write_id")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_hash" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_verified_at" timestamp with time zone,
	"password_hash" text,
	"role" text DEFAULT 'athlete' NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"units" text DEFAULT 'metric' NOT NULL,
	"sex" text,
	"birth_year" integer,
	"height_cm" double precision,
	"weight_kg" double precision,
	"goal" text,
	"days_per_week" integer,
	"paid_until" timestamp with time zone,
	"revision" bigint DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "content_media_chunks" ADD CONSTRAINT "content_media_chunks_media_name_content_media_name_fk" FOREIGN KEY ("media_name") REFERENCES "public"."content_media"("name") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_versions" ADD CONSTRAINT "log_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_receipts" ADD CONSTRAINT "write_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "records_user_id_revision_index" ON "records" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "records_user_id_collection_date_index" ON "records" USING btree ("user_id","collection","date");--> statement-breakpoint
CREATE UNIQUE INDEX "records_one_active_enrollment" ON "records" USING btree ("user_id") WHERE "records"."collection" = 'enrollments' and "records"."data" ->> 'status' = 'active';--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");