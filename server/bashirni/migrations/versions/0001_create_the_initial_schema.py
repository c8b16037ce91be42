"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "ban",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ban")),
        sa.UniqueConstraint("phone_hash", name=op.f("uq_ban_phone_hash")),
    )
    op.create_table(
        "rate_limit_event",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("subject_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_event")),
    )
    op.create_index(
        op.f("ix_rate_limit_event_key_hash_expires_at"),
        "rate_limit_event",
        ["key_hash", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_code",
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_sign_in_code")),
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("display_name", sa.String(length=40), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("private", "dealership", name="userkind", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("alerts_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("quiet_hours_start", sa.Time(), nullable=True),
        sa.Column("quiet_hours_end", sa.Time(), nullable=True),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(phone IS NULL) = (deleted_at IS NOT NULL)",
            name=op.f("ck_user_account_phone_until_deletion"),
        ),
        sa.CheckConstraint(
            "(quiet_hours_start IS NULL) = (quiet_hours_end IS NULL)",
            name=op.f("ck_user_account_quiet_hours_complete"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
        sa.UniqueConstraint("phone", name=op.f("uq_user_account_phone")),
    )
    op.create_index(
        op.f("ix_user_account_deleted_at"),
        "user_account",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "ad",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False, start=100001), nullable=False),
        sa.Column("owner_id", sa.BigInteger(), nullable=False),
        sa.Column("idempotency_key", sa.String(length=128), nullable=True),
        sa.Column(
            "category",
            sa.Enum("property", "car", name="category", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "draft", "active", "paused", "removed", name="adstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("price", sa.Integer(), nullable=True),
        sa.Column("area_id", sa.Text(), nullable=True),
        sa.Column("governorate_id", sa.Text(), nullable=True),
        sa.Column("description", sa.String(length=500), server_default="", nullable=False),
        sa.Column(
            "property_type",
            sa.Enum(
                "apartment", "house", "floor", name="propertytype", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("rooms", sa.Integer(), nullable=True),
        sa.Column("make_id", sa.Text(), nullable=True),
        sa.Column("model_id", sa.Text(), nullable=True),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("mileage_km", sa.Integer(), nullable=True),
        sa.Column("view_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("availability_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removal_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "category = 'property' AND num_nonnulls(make_id, model_id, year, mileage_km) = 0 OR category = 'car' AND num_nonnulls(property_type, rooms) = 0",
            name=op.f("ck_ad_fields_of_category"),
        ),
        sa.CheckConstraint(
            "state IN ('draft', 'removed') OR num_nulls(price, area_id, published_at) = 0 AND (num_nulls(property_type, rooms) = 0 OR num_nulls(make_id, model_id, year, mileage_km) = 0)",
            name=op.f("ck_ad_complete_when_published"),
        ),
        sa.CheckConstraint(
            "(area_id IS NULL) = (governorate_id IS NULL)", name=op.f("ck_ad_area_governorate")
        ),
        sa.CheckConstraint("mileage_km BETWEEN 0 AND 2000000", name=op.f("ck_ad_mileage_km_range")),
        sa.CheckConstraint("price BETWEEN 1 AND 9999999", name=op.f("ck_ad_price_range")),
        sa.CheckConstraint("rooms BETWEEN 0 AND 10", name=op.f("ck_ad_rooms_range")),
        sa.CheckConstraint("year >= 1980", name=op.f("ck_ad_year_range")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["user_account.id"], name=op.f("fk_ad_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ad")),
    )
    op.create_index(
        op.f("ix_ad_area_id_property_type_rooms"),
        "ad",
        ["area_id", "property_type", "rooms"],
        unique=False,
        postgresql_include=["price", "owner_id"],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_ad_car_criteria",
        "ad",
        ["make_id", "model_id", "price", "year", "mileage_km"],
        unique=False,
        postgresql_include=["governorate_id", "area_id", "owner_id", "published_at", "id"],
        postgresql_where=sa.text("state = 'active' AND category = 'car'"),
    )
    op.create_index(
        op.f("ix_ad_category_price_property_type_rooms_year"),
        "ad",
        ["category", "price", "property_type", "rooms", "year"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_ad_list_by_area_id",
        "ad",
        ["area_id", "category", "published_at", "id", "price", "property_type", "rooms", "year"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_ad_list_by_category",
        "ad",
        ["category", "published_at", "id", "price", "property_type", "rooms", "year"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_ad_list_by_governorate_id",
        "ad",
        [
            "governorate_id",
            "category",
            "published_at",
            "id",
            "price",
            "property_type",
            "rooms",
            "year",
        ],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_ad_list_by_make_id",
        "ad",
        ["make_id", "published_at", "id", "price", "year"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_ad_list_by_model_id",
        "ad",
        ["model_id", "published_at", "id", "price", "year"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "ix_ad_list_by_property_type",
        "ad",
        ["property_type", "rooms", "published_at", "id", "price"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        op.f("ix_ad_model_id_year"),
        "ad",
        ["model_id", "year"],
        unique=False,
        postgresql_include=["price", "owner_id"],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(op.f("ix_ad_owner_id_id"), "ad", ["owner_id", "id"], unique=False)
    op.create_index(
        op.f("ix_ad_owner_id_idempotency_key"),
        "ad",
        ["owner_id", "idempotency_key"],
        unique=True,
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.create_index(
        "ix_ad_property_criteria",
        "ad",
        ["property_type", "governorate_id", "rooms", "price"],
        unique=False,
        postgresql_include=["area_id", "owner_id", "published_at", "id"],
        postgresql_where=sa.text("state = 'active' AND category = 'property'"),
    )
    op.create_index(
        op.f("ix_ad_published_at_id_price"),
        "ad",
        ["published_at", "id", "price"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        op.f("ix_ad_updated_at"),
        "ad",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("state = 'draft'"),
    )
    op.create_table(
        "device_session",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("push_token", sa.String(length=512), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(push_token IS NULL) OR (platform IS NOT NULL)",
            name=op.f("ck_device_session_token_platform"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_device_session_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_session")),
        sa.UniqueConstraint("push_token", name=op.f("uq_device_session_push_token")),
    )
    op.create_index(op.f("ix_device_session_user_id"), "device_session", ["user_id"], unique=False)
    op.create_table(
        "moderation_action",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "dismiss_report",
                "remove_ad",
                "ban",
                "unban",
                name="actionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("operator_name", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("ad_id", sa.BigInteger(), nullable=True),
        sa.Column("report_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_moderation_action_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_action")),
    )
    op.create_index(
        op.f("ix_moderation_action_user_id"), "moderation_action", ["user_id"], unique=False
    )
    op.create_table(
        "push_window",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("next_push_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_push_window_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_push_window")),
    )
    op.create_table(
        "saved_search",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("owner_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("property", "car", name="category", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "property_type",
            sa.Enum(
                "apartment", "house", "floor", name="propertytype", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("area_ids", sa.ARRAY(sa.Text(), as_tuple=True), nullable=False),
        sa.Column("governorate_ids", sa.ARRAY(sa.Text(), as_tuple=True), nullable=False),
        sa.Column("near_governorate_ids", sa.ARRAY(sa.Text(), as_tuple=True), nullable=False),
        sa.Column("rooms", sa.Integer(), nullable=True),
        sa.Column("max_price", sa.Integer(), nullable=True),
        sa.Column("make_id", sa.Text(), nullable=True),
        sa.Column("model_id", sa.Text(), nullable=True),
        sa.Column("year_min", sa.Integer(), nullable=True),
        sa.Column("year_max", sa.Integer(), nullable=True),
        sa.Column("max_mileage_km", sa.Integer(), nullable=True),
        sa.Column("alerts_on", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "criteria_changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "last_opened_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(category = 'property' AND property_type IS NOT NULL AND cardinality(area_ids) + cardinality(governorate_ids) > 0 AND num_nonnulls(make_id, year_min, year_max, max_mileage_km) = 0) OR (category = 'car' AND num_nonnulls(property_type, rooms) = 0)",
            name=op.f("ck_saved_search_category_fields"),
        ),
        sa.CheckConstraint(
            "cardinality(area_ids) + cardinality(governorate_ids) <= 5",
            name=op.f("ck_saved_search_location_count"),
        ),
        sa.CheckConstraint(
            "max_mileage_km BETWEEN 0 AND 2000000",
            name=op.f("ck_saved_search_max_mileage_km_range"),
        ),
        sa.CheckConstraint(
            "max_price BETWEEN 1 AND 9999999", name=op.f("ck_saved_search_max_price_range")
        ),
        sa.CheckConstraint(
            "model_id IS NULL OR make_id IS NOT NULL", name=op.f("ck_saved_search_model_has_make")
        ),
        sa.CheckConstraint("rooms BETWEEN 0 AND 10", name=op.f("ck_saved_search_rooms_range")),
        sa.CheckConstraint(
            "year_min <= year_max AND least(year_min, year_max) >= 1980",
            name=op.f("ck_saved_search_year_range"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["user_account.id"],
            name=op.f("fk_saved_search_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_search")),
    )
    op.create_index(
        "ix_saved_search_criteria",
        "saved_search",
        [
            "category",
            sa.literal_column("coalesce(property_type, '')"),
            sa.literal_column("coalesce(make_id, '')"),
            sa.literal_column("coalesce(model_id, '')"),
            sa.literal_column("coalesce(rooms, -1)"),
            sa.literal_column("coalesce(max_price, 9999999)"),
        ],
        unique=False,
        postgresql_include=[
            "property_type",
            "area_ids",
            "governorate_ids",
            "rooms",
            "max_price",
            "make_id",
            "model_id",
            "year_min",
            "year_max",
            "max_mileage_km",
            "near_governorate_ids",
            "id",
        ],
    )
    op.create_index(op.f("ix_saved_search_owner_id"), "saved_search", ["owner_id"], unique=False)
    op.create_table(
        "user_block",
        sa.Column("blocker_id", sa.BigInteger(), nullable=False),
        sa.Column("blocked_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_user_block_different_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"],
            ["user_account.id"],
            name=op.f("fk_user_block_blocked_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"],
            ["user_account.id"],
            name=op.f("fk_user_block_blocker_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_user_block")),
    )
    op.create_index(op.f("ix_user_block_blocked_id"), "user_block", ["blocked_id"], unique=False)
    op.create_table(
        "ad_contact",
        sa.Column("ad_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ad.id"], name=op.f("fk_ad_contact_ad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_ad_contact_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ad_id", "user_id", name=op.f("pk_ad_contact")),
    )
    op.create_index(op.f("ix_ad_contact_user_id"), "ad_contact", ["user_id"], unique=False)
    op.create_table(
        "ad_view",
        sa.Column("ad_id", sa.BigInteger(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("viewer_key", sa.Text(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ad.id"], name=op.f("fk_ad_view_ad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_ad_view_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ad_id", "day", "viewer_key", name=op.f("pk_ad_view")),
    )
    op.create_index(op.f("ix_ad_view_user_id"), "ad_view", ["user_id"], unique=False)
    op.create_table(
        "alert",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("ad_id", sa.BigInteger(), nullable=False),
        sa.Column("is_read", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ad.id"], name=op.f("fk_alert_ad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_alert_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert")),
    )
    op.create_index(op.f("ix_alert_ad_id"), "alert", ["ad_id"], unique=False)
    op.create_index(op.f("ix_alert_user_id_id"), "alert", ["user_id", "id"], unique=False)
    op.create_table(
        "favourite",
        sa.Column("ad_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("saved_price", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ad.id"], name=op.f("fk_favourite_ad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_favourite_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ad_id", "user_id", name=op.f("pk_favourite")),
    )
    op.create_index(
        op.f("ix_favourite_user_id_created_at_ad_id"),
        "favourite",
        ["user_id", "created_at", "ad_id"],
        unique=False,
    )
    op.create_table(
        "match_job",
        sa.Column("ad_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ad.id"], name=op.f("fk_match_job_ad_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ad_id", name=op.f("pk_match_job")),
    )
    op.create_table(
        "match_record",
        sa.Column("ad_id", sa.BigInteger(), nullable=False),
        sa.Column("search_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ad.id"], name=op.f("fk_match_record_ad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["search_id"],
            ["saved_search.id"],
            name=op.f("fk_match_record_search_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("ad_id", "search_id", name=op.f("pk_match_record")),
    )
    op.create_index(
        op.f("ix_match_record_search_id_created_at"),
        "match_record",
        ["search_id", "created_at"],
        unique=False,
        postgresql_include=["ad_id"],
    )
    op.create_table(
        "media",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("ad_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "uploading", "ready", "failed", name="mediastatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=True),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("blurhash", sa.Text(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("transcode_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("transcode_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status <> 'ready' OR num_nulls(storage_key, thumbnail_key) = 0",
            name=op.f("ck_media_files_when_ready"),
        ),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ad.id"], name=op.f("fk_media_ad_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_ad_id"), "media", ["ad_id"], unique=False)
    op.create_index(
        op.f("ix_media_created_at"),
        "media",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'ready'"),
    )
    op.create_index(
        op.f("ix_media_transcode_due_at"),
        "media",
        ["transcode_due_at"],
        unique=False,
        postgresql_where=sa.text("transcode_due_at IS NOT NULL"),
    )
    op.create_table(
        "pending_push",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("ad_id", sa.BigInteger(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "completed_session_ids", sa.ARRAY(sa.BigInteger()), server_default="{}", nullable=False
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ad.id"], name=op.f("fk_pending_push_ad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_pending_push_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_push")),
    )
    op.create_index(op.f("ix_pending_push_user_id"), "pending_push", ["user_id"], unique=False)
    op.create_table(
        "report",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("reporter_id", sa.BigInteger(), nullable=False),
        sa.Column("advertiser_id", sa.BigInteger(), nullable=False),
        sa.Column("ad_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "unavailable",
                "fraud",
                "wrong_information",
                "offensive",
                "duplicate",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.String(length=500), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ad.id"], name=op.f("fk_report_ad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["advertiser_id"],
            ["user_account.id"],
            name=op.f("fk_report_advertiser_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["user_account.id"],
            name=op.f("fk_report_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report")),
    )
    op.create_index(op.f("ix_report_ad_id"), "report", ["ad_id"], unique=False)
    op.create_index(op.f("ix_report_advertiser_id"), "report", ["advertiser_id"], unique=False)
    op.create_index(
        op.f("ix_report_id"),
        "report",
        ["id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_report_reporter_id"), "report", ["reporter_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_report_reporter_id"), table_name="report")
    op.drop_index(
        op.f("ix_report_id"), table_name="report", postgresql_where=sa.text("resolved_at IS NULL")
    )
    op.drop_index(op.f("ix_report_advertiser_id"), table_name="report")
    op.drop_index(op.f("ix_report_ad_id"), table_name="report")
    op.drop_table("report")
    op.drop_index(op.f("ix_pending_push_user_id"), table_name="pending_push")
    op.drop_table("pending_push")
    op.drop_index(
        op.f("ix_media_transcode_due_at"),
        table_name="media",
        postgresql_where=sa.text("transcode_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_media_created_at"),
        table_name="media",
        postgresql_where=sa.text("status <> 'ready'"),
    )
    op.drop_index(op.f("ix_media_ad_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(
        op.f("ix_match_record_search_id_created_at"),
        table_name="match_record",
        postgresql_include=["ad_id"],
    )
    op.drop_table("match_record")
    op.drop_table("match_job")
    op.drop_index(op.f("ix_favourite_user_id_created_at_ad_id"), table_name="favourite")
    op.drop_table("favourite")
    op.drop_index(op.f("ix_alert_user_id_id"), table_name="alert")
    op.drop_index(op.f("ix_alert_ad_id"), table_name="alert")
    op.drop_table("alert")
    op.drop_index(op.f("ix_ad_view_user_id"), table_name="ad_view")
    op.drop_table("ad_view")
    op.drop_index(op.f("ix_ad_contact_user_id"), table_name="ad_contact")
    op.drop_table("ad_contact")
    op.drop_index(op.f("ix_user_block_blocked_id"), table_name="user_block")
    op.drop_table("user_block")
    op.drop_index(op.f("ix_saved_search_owner_id"), table_name="saved_search")
    op.drop_index(
        "ix_saved_search_criteria",
        table_name="saved_search",
        postgresql_include=[
            "property_type",
            "area_ids",
            "governorate_ids",
            "rooms",
            "max_price",
            "make_id",
            "model_id",
            "year_min",
            "year_max",
            "max_mileage_km",
            "near_governorate_ids",
            "id",
        ],
    )
    op.drop_table("saved_search")
    op.drop_table("push_window")
    op.drop_index(op.f("ix_moderation_action_user_id"), table_name="moderation_action")
    op.drop_table("moderation_action")
    op.drop_index(op.f("ix_device_session_user_id"), table_name="device_session")
    op.drop_table("device_session")
    op.drop_index(
        op.f("ix_ad_updated_at"), table_name="ad", postgresql_where=sa.text("state = 'draft'")
    )
    op.drop_index(
        op.f("ix_ad_published_at_id_price"),
        table_name="ad",
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(
        "ix_ad_property_criteria",
        table_name="ad",
        postgresql_include=["area_id", "owner_id", "published_at", "id"],
        postgresql_where=sa.text("state = 'active' AND category = 'property'"),
    )
    op.drop_index(
        op.f("ix_ad_owner_id_idempotency_key"),
        table_name="ad",
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.drop_index(op.f("ix_ad_owner_id_id"), table_name="ad")
    op.drop_index(
        op.f("ix_ad_model_id_year"),
        table_name="ad",
        postgresql_include=["price", "owner_id"],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(
        "ix_ad_list_by_property_type",
        table_name="ad",
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(
        "ix_ad_list_by_model_id",
        table_name="ad",
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(
        "ix_ad_list_by_make_id",
        table_name="ad",
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(
        "ix_ad_list_by_governorate_id",
        table_name="ad",
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(
        "ix_ad_list_by_category",
        table_name="ad",
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(
        "ix_ad_list_by_area_id",
        table_name="ad",
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(
        op.f("ix_ad_category_price_property_type_rooms_year"),
        table_name="ad",
        postgresql_include=[],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(
        "ix_ad_car_criteria",
        table_name="ad",
        postgresql_include=["governorate_id", "area_id", "owner_id", "published_at", "id"],
        postgresql_where=sa.text("state = 'active' AND category = 'car'"),
    )
    op.drop_index(
        op.f("ix_ad_area_id_property_type_rooms"),
        table_name="ad",
        postgresql_include=["price", "owner_id"],
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_table("ad")
    op.drop_index(
        op.f("ix_user_account_deleted_at"),
        table_name="user_account",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_table("user_account")
    op.drop_table("sign_in_code")
    op.drop_index(op.f("ix_rate_limit_event_key_hash_expires_at"), table_name="rate_limit_event")
    op.drop_table("rate_limit_event")
    op.drop_table("ban")
