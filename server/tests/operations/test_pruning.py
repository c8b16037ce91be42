from datetime import timedelta

from sqlalchemy import func, select

from bashirni.ads.activity_models import AdView
from bashirni.core.database import db
from tests.ads.builders import create_car_ad


def test_pruning_deletes_old_views_and_changes_no_statistic(sign_in, clock, tasks):
    advertiser, viewer = sign_in(), sign_in()
    ad_url = f"/ads/{create_car_ad(advertiser.user).id}"
    for _ in range(10):
        clock.shift(timedelta(days=1))
        viewer.post(f"{ad_url}/view")
    expected_stats = advertiser.get(f"{ad_url}/stats").json

    tasks.run("operations.prune_views")

    assert db.session.scalar(select(func.count()).select_from(AdView)) == 7
    assert advertiser.get(f"{ad_url}/stats").json == expected_stats
