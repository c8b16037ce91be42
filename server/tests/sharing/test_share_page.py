import re
from io import BytesIO

import pytest
from PIL import Image

from bashirni.ads.models import AdState
from tests.accounts.builders import create_user
from tests.ads.builders import create_car_ad, create_property_ad


def get_open_graph_tags(response):
    return dict(re.findall(r'<meta property="og:([\w:]+)" content="([^"]*)"', response.text))


def test_share_url_has_open_graph_tags(client):
    ad = create_car_ad(description="صبغ وكالة")
    share_url = client.get(f"/ads/{ad.id}").json["shareUrl"]

    tags = get_open_graph_tags(client.get(share_url))

    assert tags["title"] == "تويوتا كامري 2020 في السالمية بـ 4,500 د.ك"
    assert tags["description"] == "صبغ وكالة"
    assert tags["url"] == share_url


def test_page_shows_the_photo_and_price_and_links_to_the_app(client):
    ad = create_property_ad()

    page = client.get(f"/a/{ad.id}").text

    assert f'{ad.media[0].storage_key}"' in page
    assert '<p class="price">380 د.ك شهرياً</p>' in page
    assert f'href="bashirni://ads/{ad.id}"' in page


def test_page_offers_only_the_configured_stores(client, override_settings):
    override_settings(app_store_url="https://store.example/bashirni")

    page = client.get(f"/a/{create_car_ad().id}").text

    assert '<a href="https://store.example/bashirni">App Store</a>' in page
    assert "Google Play" not in page


def test_user_text_is_escaped(client):
    markup = '"><script>x</script>'
    ad = create_car_ad(create_user(display_name=markup), description=markup)

    page = client.get(f"/a/{ad.id}").text

    assert "<script>" not in page
    assert "&#34;&gt;&lt;script&gt;" in page


@pytest.mark.parametrize("state", [AdState.DRAFT, AdState.PAUSED, AdState.REMOVED])
def test_inactive_ad_has_an_unavailable_page_and_no_image(client, state):
    ad = create_car_ad(state=state, description="صبغ وكالة")

    response = client.get(f"/a/{ad.id}")

    assert (response.status_code, response.mimetype) == (404, "text/html")
    assert "لم يعد متاحاً" in response.text
    assert "صبغ وكالة" not in response.text
    assert client.get(f"/a/{ad.id}/preview.jpg").status_code == 404


def test_open_graph_image_is_a_jpeg_of_the_declared_size(client, gateways):
    ad, cover = create_car_ad(), BytesIO()
    Image.new("RGB", (540, 720), "red").save(cover, "WEBP")
    gateways.storage.save_file(ad.media[0].thumbnail_key, BytesIO(cover.getvalue()))
    tags = get_open_graph_tags(client.get(f"/a/{ad.id}"))

    preview = Image.open(BytesIO(client.get(tags["image"]).data))

    assert preview.format == "JPEG"
    assert preview.size == (int(tags["image:width"]), int(tags["image:height"]))


def test_open_graph_image_is_404_when_the_cover_file_is_gone(client):
    assert client.get(f"/a/{create_car_ad().id}/preview.jpg").status_code == 404
