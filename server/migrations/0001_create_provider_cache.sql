CREATE TABLE "provider_cache" (
	"key" text PRIMARY KEY NOT NULL,
	"value" json,
	"fetched_at" timestamp with time zone,
	"lease_expires_at" timestamp with time zone,
	"retry_at" timestamp with time zone,
	"delete_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "provider_cache_delete_at_index" ON "provider_cache" USING btree ("delete_at");