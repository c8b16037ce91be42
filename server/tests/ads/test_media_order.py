from tests.ads.builders import (
    create_car_ad,
    create_media,
)
from tests.support.responses import get_field_errors


def test_media_order_puts_unlisted_items_last(owner):
    ad = create_car_ad(owner.user, photo_count=0)
    first_id, second_id, third_id = (str(create_media(ad.id).id) for _ in range(3))

    response = owner.put(f"/ads/{ad.id}/media-order", json={"mediaIds": [third_id]})

    assert [item["id"] for item in response.json["media"]] == [third_id, first_id, second_id]


def test_media_order_refuses_an_item_of_another_ad(owner):
    ad, other_ad_photo = create_car_ad(owner.user), create_media(create_car_ad().id)

    response = owner.put(f"/ads/{ad.id}/media-order", json={"mediaIds": [str(other_ad_photo.id)]})

    assert get_field_errors(response) == {"mediaIds": ["unknown_id"]}
