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
	"embedding" vector(768) NOT NULL,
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
	"heartbeat_at" timestamp with time zone,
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
ALTER TABLE "price_history" ADD CONSTRAINT "price_history_product_products_id_fk" FOREIGN KEY ("product") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unwearable_pictures" ADD CONSTRAINT "unwearable_pictures_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "products_shop" ON "products" USING btree ("shop_id","id");--> statement-breakpoint
CREATE INDEX "products_picture" ON "products" USING btree ("picture_id");--> statement-breakpoint
CREATE INDEX "products_identity" ON "products" USING gin ("identity_keys");