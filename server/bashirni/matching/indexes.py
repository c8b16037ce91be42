"""Indexes for one search against all ads.

Each holds every column that the rule, the visibility condition and the list order read. An ad's
row is several times wider, so filtering thousands of candidates in the table is what is slow.
"""

from sqlalchemy import Index, text

from bashirni.ads.models import Ad

SHARED_COLUMN_NAMES = ["area_id", "owner_id", "published_at", "id"]

Index(
    "ix_ad_property_criteria",
    Ad.property_type,
    Ad.governorate_id,
    Ad.rooms,
    Ad.price,
    postgresql_include=SHARED_COLUMN_NAMES,
    postgresql_where=text("state = 'active' AND category = 'property'"),
)
Index(
    "ix_ad_car_criteria",
    Ad.make_id,
    Ad.model_id,
    Ad.price,
    Ad.year,
    Ad.mileage_km,
    postgresql_include=["governorate_id", *SHARED_COLUMN_NAMES],
    postgresql_where=text("state = 'active' AND category = 'car'"),
)
