"""Add statistics on correlated ad columns

Without them the planner treats these columns as independent, expects far too few ads to pass a
broad search, and sorts them all instead of stopping early in list order.
"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute(
        "CREATE STATISTICS st_ad_property_criteria (mcv)"
        " ON category, property_type, rooms, governorate_id FROM ad"
    )
    op.execute("CREATE STATISTICS st_ad_car_criteria (mcv) ON category, make_id, model_id FROM ad")


def downgrade() -> None:
    op.execute("DROP STATISTICS st_ad_property_criteria, st_ad_car_criteria")
