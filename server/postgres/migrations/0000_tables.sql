CREATE TYPE "public"."record_kind" AS ENUM('transaction', 'party');--> statement-breakpoint
CREATE TABLE "accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"epoch" bigint NOT NULL,
	"wipe_epoch" bigint NOT NULL,
	"last_stamp" bigint NOT NULL,
	"purged_through" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"contact" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint,
	"kind" "record_kind" NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"body" text,
	"clamped_from" jsonb,
	CONSTRAINT "records_user_id_id_kind_pk" PRIMARY KEY("user_id","id","kind")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"last_used_at" bigint NOT NULL,
	"paging_purged_through" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"contact" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" bigint NOT NULL,
	"remaining_attempts" integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX "records_by_stamp" ON "records" USING btree ("user_id","stamp") WHERE stamp is not null;--> statement-breakpoint
CREATE INDEX "deletions_by_stamp" ON "records" USING btree ("user_id","stamp") WHERE is_deleted;