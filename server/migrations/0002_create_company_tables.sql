CREATE TABLE "company_mutations" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "company_mutations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"logo_version" text NOT NULL,
	"mime_type" text NOT NULL,
	"base64" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_items" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sort_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "price_items_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"material" text NOT NULL,
	"label" text NOT NULL,
	"unit" text NOT NULL,
	"price" numeric NOT NULL,
	CONSTRAINT "price_items_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "title_blocks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"company" text DEFAULT '' NOT NULL,
	"license_number" text DEFAULT '' NOT NULL,
	"drawn_by" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "company_mutations" ADD CONSTRAINT "company_mutations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logos" ADD CONSTRAINT "logos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_items" ADD CONSTRAINT "price_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "title_blocks" ADD CONSTRAINT "title_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;