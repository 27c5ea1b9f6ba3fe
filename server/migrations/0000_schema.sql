CREATE TABLE "email_codes" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "email_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"hash" text NOT NULL,
	"guesses" integer DEFAULT 0 NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"grant" jsonb,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"profile" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_tickets" (
	"hash" text PRIMARY KEY NOT NULL,
	"content" jsonb NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"spent_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "chat_exchanges" (
	"user_id" uuid NOT NULL,
	"thread_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"question" text NOT NULL,
	"image_id" uuid,
	"answer" text NOT NULL,
	"stylebook_id" uuid,
	"finds" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_exchanges_user_id_thread_id_id_pk" PRIMARY KEY("user_id","thread_id","id")
);
--> statement-breakpoint
CREATE TABLE "chat_images" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"items" jsonb NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "chat_images_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"title" text NOT NULL,
	"topic" jsonb,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_threads_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"language" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"user_id" uuid NOT NULL,
	"category" text NOT NULL,
	"id" uuid NOT NULL,
	"news" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "notices_user_id_category_pk" PRIMARY KEY("user_id","category")
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"prefs" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pictures" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"appearance" jsonb,
	"embedding" "bytea",
	"embedder_id" text,
	"unused_since" timestamp with time zone,
	CONSTRAINT "pictures_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "scan_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"scan_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"category" text NOT NULL,
	"box" jsonb NOT NULL,
	"confidence" double precision NOT NULL,
	"person" integer,
	"mask_width" integer NOT NULL,
	"mask_height" integer NOT NULL,
	"mask" "bytea" NOT NULL,
	"type" text,
	"color" text,
	"pattern" text,
	"appearance" jsonb,
	"embedding" "bytea",
	"matches" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"told" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"source" text NOT NULL,
	"status" text NOT NULL,
	"error_code" text,
	"image_hash" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"started_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "scans_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "price_history" (
	"product" uuid NOT NULL,
	"read_at" timestamp with time zone NOT NULL,
	"price" numeric NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "price_history_product_read_at_pk" PRIMARY KEY("product","read_at")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"group_id" text NOT NULL,
	"title" text NOT NULL,
	"brand" text NOT NULL,
	"merchant" text,
	"url" text NOT NULL,
	"category" text NOT NULL,
	"type" text NOT NULL,
	"department" text NOT NULL,
	"price" numeric NOT NULL,
	"was_price" numeric,
	"sale_ends_at" timestamp with time zone,
	"currency" text NOT NULL,
	"sizes" text[] NOT NULL,
	"in_stock" boolean NOT NULL,
	"identity_keys" text[] NOT NULL,
	"picture_id" text NOT NULL,
	"picture_version" text NOT NULL,
	"picture_signature" text NOT NULL,
	"embedding" halfvec(256) NOT NULL,
	"embedder_id" text NOT NULL,
	"appearance" jsonb NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"source" text NOT NULL,
	"settings" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"read_at" timestamp with time zone DEFAULT now() NOT NULL,
	"ended_at" timestamp with time zone,
	"report" jsonb,
	"error" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "shops_source_unique" UNIQUE("source")
);
--> statement-breakpoint
CREATE TABLE "unwearable_pictures" (
	"shop_id" uuid NOT NULL,
	"picture_version" text NOT NULL,
	CONSTRAINT "unwearable_pictures_shop_id_picture_version_pk" PRIMARY KEY("shop_id","picture_version")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"bytes" integer NOT NULL,
	"body" jsonb NOT NULL,
	CONSTRAINT "records_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_exchanges" ADD CONSTRAINT "chat_exchanges_user_id_thread_id_chat_threads_user_id_id_fk" FOREIGN KEY ("user_id","thread_id") REFERENCES "public"."chat_threads"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_images" ADD CONSTRAINT "chat_images_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pictures" ADD CONSTRAINT "pictures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_items" ADD CONSTRAINT "scan_items_user_id_scan_id_scans_user_id_id_fk" FOREIGN KEY ("user_id","scan_id") REFERENCES "public"."scans"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_history" ADD CONSTRAINT "price_history_product_products_id_fk" FOREIGN KEY ("product") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unwearable_pictures" ADD CONSTRAINT "unwearable_pictures_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "email_codes_email" ON "email_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "identities_user" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tokens_session" ON "tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "chat_images_age" ON "chat_images" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "devices_session" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "pictures_by_embedder" ON "pictures" USING btree ("embedder_id");--> statement-breakpoint
CREATE INDEX "scan_items_by_scan" ON "scan_items" USING btree ("user_id","scan_id");--> statement-breakpoint
CREATE INDEX "scan_items_by_age" ON "scan_items" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "scans_by_age" ON "scans" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "scans_in_progress" ON "scans" USING btree ("started_at") WHERE "scans"."status" = 'analysing';--> statement-breakpoint
CREATE INDEX "products_shop" ON "products" USING btree ("shop_id","id");--> statement-breakpoint
CREATE INDEX "products_picture" ON "products" USING btree ("picture_id");--> statement-breakpoint
CREATE INDEX "products_identity" ON "products" USING gin ("identity_keys");--> statement-breakpoint
CREATE INDEX "products_kind" ON "products" USING btree ("category","type");--> statement-breakpoint
CREATE INDEX "products_nearest_top" ON "products" USING hnsw ("embedding" halfvec_ip_ops) WHERE category = 'top';--> statement-breakpoint
CREATE INDEX "products_nearest_bottom" ON "products" USING hnsw ("embedding" halfvec_ip_ops) WHERE category = 'bottom';--> statement-breakpoint
CREATE INDEX "products_nearest_dress" ON "products" USING hnsw ("embedding" halfvec_ip_ops) WHERE category = 'dress';--> statement-breakpoint
CREATE INDEX "products_nearest_outerwear" ON "products" USING hnsw ("embedding" halfvec_ip_ops) WHERE category = 'outerwear';--> statement-breakpoint
CREATE INDEX "products_nearest_shoes" ON "products" USING hnsw ("embedding" halfvec_ip_ops) WHERE category = 'shoes';--> statement-breakpoint
CREATE INDEX "products_nearest_bag" ON "products" USING hnsw ("embedding" halfvec_ip_ops) WHERE category = 'bag';--> statement-breakpoint
CREATE INDEX "products_nearest_accessory" ON "products" USING hnsw ("embedding" halfvec_ip_ops) WHERE category = 'accessory';--> statement-breakpoint
CREATE INDEX "records_changes" ON "records" USING btree ("user_id","kind","revision");