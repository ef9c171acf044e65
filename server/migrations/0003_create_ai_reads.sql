CREATE TYPE "public"."ai_read_status" AS ENUM('reserved', 'succeeded', 'failed');--> statement-breakpoint
CREATE TABLE "ai_reads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"status" "ai_read_status" NOT NULL,
	"result" json,
	"started_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ai_reads" ADD CONSTRAINT "ai_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ai_reads_user_id_index" ON "ai_reads" USING btree ("user_id");