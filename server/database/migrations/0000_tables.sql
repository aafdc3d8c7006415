CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"line1" text NOT NULL,
	"line2" text,
	"city" text NOT NULL,
	"region" text NOT NULL,
	"postal_code" text NOT NULL,
	"country" text NOT NULL,
	"is_default" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"password_version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "identities_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"attached" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"identity_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"identity_id" uuid NOT NULL,
	"password_version" integer NOT NULL,
	"code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid,
	"display_name" text NOT NULL,
	"avatar_id" uuid,
	"is_support" boolean DEFAULT false NOT NULL,
	"credit_cents" integer DEFAULT 0 NOT NULL,
	"payout_account_id" text,
	"rating_avg" double precision,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"push_token" text,
	"guardian_confirmed_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "no_negative_credit" CHECK ("users"."credit_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"target_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saves" (
	"user_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saves_user_id_listing_id_pk" PRIMARY KEY("user_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "size_alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"label" text,
	"size_system" text NOT NULL,
	"size_value" double precision NOT NULL,
	"width" text DEFAULT 'any' NOT NULL,
	"brand" text,
	"brand_key" text,
	"enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"reply" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid NOT NULL,
	"title" text NOT NULL,
	"brand" text NOT NULL,
	"brand_key" text NOT NULL,
	"size_system" text NOT NULL,
	"size_value" double precision NOT NULL,
	"width" text DEFAULT 'regular' NOT NULL,
	"condition" text NOT NULL,
	"shoe_type" text DEFAULT 'other' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"price_cents" integer NOT NULL,
	"shipping_cents" integer NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"auto_accept_cents" integer,
	"auto_decline_below_cents" integer,
	"status" text DEFAULT 'active' NOT NULL,
	"reserved_by" uuid,
	"paying" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"alerts_pending" boolean DEFAULT false NOT NULL,
	"changed_xid" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reserved_has_holder" CHECK (("listings"."status" = 'reserved') = ("listings"."reserved_by" is not null)),
	CONSTRAINT "paying_is_reserved" CHECK (not "listings"."paying" or "listings"."status" = 'reserved')
);
--> statement-breakpoint
CREATE TABLE "provider_charges" (
	"attempt_id" uuid PRIMARY KEY NOT NULL,
	"amount_cents" integer NOT NULL,
	"status" text NOT NULL,
	"refunded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_payouts" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"account_id" text NOT NULL,
	"amount_cents" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_lines" (
	"subject_id" uuid NOT NULL,
	"entry" text NOT NULL,
	"account" text NOT NULL,
	"user_id" uuid,
	"amount_cents" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_lines_subject_id_entry_account_pk" PRIMARY KEY("subject_id","entry","account")
);
--> statement-breakpoint
CREATE TABLE "payment_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"offer_id" uuid,
	"item_cents" integer NOT NULL,
	"shipping_cents" integer NOT NULL,
	"credit_used_cents" integer NOT NULL,
	"charged_cents" integer NOT NULL,
	"ship_to" jsonb,
	"status" text NOT NULL,
	"message" text,
	"tried_at" timestamp (3) with time zone NOT NULL,
	"check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"payment_ref" text,
	"status" text DEFAULT 'owed' NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"next_try_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transfer_has_amount" CHECK ("transfers"."amount_cents" > 0),
	CONSTRAINT "refund_has_charge" CHECK (("transfers"."kind" = 'refund') = ("transfers"."payment_ref" is not null))
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"negotiation_id" uuid NOT NULL,
	"step" integer NOT NULL,
	"parent_offer_id" uuid,
	"amount_cents" integer NOT NULL,
	"from_role" text NOT NULL,
	"status" text NOT NULL,
	"end_reason" text,
	"automatic" boolean DEFAULT false NOT NULL,
	"order_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"accepted_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "open_offer_is_due" CHECK (("offers"."due_at" is not null) = ("offers"."status" in ('pending', 'accepted') and "offers"."order_id" is null))
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"status" text NOT NULL,
	"automatic" boolean NOT NULL,
	"decided_by" uuid,
	"note" text,
	"delivery_confirmed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "claims_order_id_unique" UNIQUE("order_id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"listing" jsonb NOT NULL,
	"item_cents" integer NOT NULL,
	"shipping_cents" integer NOT NULL,
	"credit_used_cents" integer NOT NULL,
	"charged_cents" integer NOT NULL,
	"payment_ref" text,
	"ship_to" jsonb,
	"carrier" text,
	"tracking" text,
	"status" text NOT NULL,
	"ship_by" timestamp (3) with time zone NOT NULL,
	"shipped_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"claim_until" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_listing_id_unique" UNIQUE("listing_id"),
	CONSTRAINT "order_adds_up" CHECK ("orders"."charged_cents" + "orders"."credit_used_cents" = "orders"."item_cents" + "orders"."shipping_cents" and "orders"."charged_cents" >= 0 and "orders"."credit_used_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"rater_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_to_five_stars" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_links" ADD CONSTRAINT "reset_links_identity_id_identities_id_fk" FOREIGN KEY ("identity_id") REFERENCES "public"."identities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_identity_id_identities_id_fk" FOREIGN KEY ("identity_id") REFERENCES "public"."identities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_auth_subject_identities_id_fk" FOREIGN KEY ("auth_subject") REFERENCES "public"."identities"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saves" ADD CONSTRAINT "saves_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saves" ADD CONSTRAINT "saves_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "size_alerts" ADD CONSTRAINT "size_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_reserved_by_users_id_fk" FOREIGN KEY ("reserved_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_rater_id_users_id_fk" FOREIGN KEY ("rater_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_user_id_index" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_default_address" ON "addresses" USING btree ("user_id") WHERE "addresses"."is_default";--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_created_at_index" ON "photos" USING btree ("created_at") WHERE not "photos"."attached";--> statement-breakpoint
CREATE INDEX "reset_links_identity_id_index" ON "reset_links" USING btree ("identity_id");--> statement-breakpoint
CREATE INDEX "reset_links_expires_at_index" ON "reset_links" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_identity_id_index" ON "sign_in_codes" USING btree ("identity_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at_index" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "throttles_expires_at_index" ON "throttles" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_push_token_index" ON "users" USING hash ("push_token") WHERE "users"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_index" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE UNIQUE INDEX "one_match_a_pair" ON "notifications" USING btree ("target_id","user_id") WHERE "notifications"."kind" = 'size_match';--> statement-breakpoint
CREATE INDEX "saves_listing_id_index" ON "saves" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "saves_user_id_created_at_listing_id_index" ON "saves" USING btree ("user_id","created_at","listing_id");--> statement-breakpoint
CREATE INDEX "size_alerts_user_id_index" ON "size_alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "size_alerts_size_system_size_value_user_id_index" ON "size_alerts" USING btree ("size_system","size_value","user_id") WHERE "size_alerts"."enabled";--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "listings_seller_id_created_at_id_index" ON "listings" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "listings_changed_xid_index" ON "listings" USING btree ("changed_xid");--> statement-breakpoint
CREATE INDEX "comparable_sales" ON "listings" USING btree ("brand_key","size_system","condition","updated_at") WHERE "listings"."status" = 'sold';--> statement-breakpoint
CREATE INDEX "listings_created_at_index" ON "listings" USING btree ("created_at") WHERE "listings"."alerts_pending";--> statement-breakpoint
CREATE INDEX "listings_reserved_by_index" ON "listings" USING btree ("reserved_by") WHERE "listings"."reserved_by" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_attempt" ON "payment_attempts" USING btree ("listing_id") WHERE "payment_attempts"."status" = 'live';--> statement-breakpoint
CREATE INDEX "payment_attempts_listing_id_buyer_id_created_at_index" ON "payment_attempts" USING btree ("listing_id","buyer_id","created_at");--> statement-breakpoint
CREATE INDEX "payment_attempts_check_at_index" ON "payment_attempts" USING btree ("check_at") WHERE "payment_attempts"."check_at" is not null;--> statement-breakpoint
CREATE INDEX "transfers_user_id_kind_created_at_order_id_index" ON "transfers" USING btree ("user_id","kind","created_at","order_id");--> statement-breakpoint
CREATE INDEX "transfers_next_try_at_index" ON "transfers" USING btree ("next_try_at") WHERE "transfers"."next_try_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_offer" ON "offers" USING btree ("listing_id","buyer_id") WHERE "offers"."due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_accepted_offer" ON "offers" USING btree ("listing_id") WHERE "offers"."status" = 'accepted';--> statement-breakpoint
CREATE INDEX "offers_due" ON "offers" USING btree ("due_at") WHERE "offers"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "offers_due_on_pair" ON "offers" USING btree ("listing_id","due_at") WHERE "offers"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "offers_open_to_buy" ON "offers" USING btree ("buyer_id","created_at","id") WHERE "offers"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "offers_open_to_sell" ON "offers" USING btree ("seller_id","created_at","id") WHERE "offers"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "offers_accepted_unpaid" ON "offers" USING btree ("buyer_id") WHERE "offers"."accepted_at" is not null and "offers"."order_id" is null;--> statement-breakpoint
CREATE INDEX "offers_listing_id_buyer_id_created_at_index" ON "offers" USING btree ("listing_id","buyer_id","created_at");--> statement-breakpoint
CREATE INDEX "offers_buyer_id_created_at_id_index" ON "offers" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "offers_seller_id_created_at_id_index" ON "offers" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_created_at_id_index" ON "claims" USING btree ("created_at","id") WHERE "claims"."status" = 'open';--> statement-breakpoint
CREATE INDEX "claims_photo_ids_index" ON "claims" USING gin ("photo_ids");--> statement-breakpoint
CREATE INDEX "orders_buyer_id_created_at_id_index" ON "orders" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_seller_id_created_at_id_index" ON "orders" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_due_at_id_index" ON "orders" USING btree ("due_at","id") WHERE "orders"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_tracking_index" ON "orders" USING btree ("tracking") WHERE "orders"."tracking" is not null;