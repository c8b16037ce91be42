import pytest

from bashirni.ads.media_models import MediaStatus
from bashirni.ads.models import AdState
from tests.accounts.builders import create_user
from tests.ads.builders import create_car_ad, create_media, create_property_ad


def test_detail_equals_the_list_item(client):
    ad = create_car_ad()

    assert client.get(f"/ads/{ad.id}").json == client.get("/ads?category=car").json["items"][0]


def test_detail_has_only_ready_media(client):
    ad = create_car_ad(photo_count=0)
    create_media(ad.id, status=MediaStatus.FAILED)
    photo = create_media(ad.id)

    assert [item["id"] for item in client.get(f"/ads/{ad.id}").json["media"]] == [str(photo.id)]


@pytest.mark.parametrize(
    ("state", "owner_status"), [(AdState.DRAFT, 200), (AdState.PAUSED, 200), (AdState.REMOVED, 404)]
)
def test_inactive_ad_is_404_to_others(client, sign_in, state, owner_status):
    owner = sign_in()
    path = f"/ads/{create_property_ad(owner.user, state=state).id}"

    statuses = [viewer.get(path).status_code for viewer in (client, sign_in(), owner)]

    assert statuses == [404, 404, owner_status]


@pytest.mark.parametrize(
    "path",
    [
        "/ads?category=car",
        "/ads?advertiserId={ad.owner_id}",
        "/ads/{ad.id}",
        "/me/favourites",
        "/a/{ad.id}",
    ],
)
def test_acceptance_check_11_ad_response_has_no_phone(sign_in, path):
    ad = create_car_ad(create_user(phone="+96555123456"))
    viewer = sign_in()
    viewer.put(f"/me/favourites/{ad.id}")

    body = viewer.get(path.format(ad=ad)).text

    assert ad.reference_number in body
    assert "phone" not in body.lower()
    assert "55123456" not in body
