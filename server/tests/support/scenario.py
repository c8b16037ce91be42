"""Two users who have used every feature, each on the other's ad. It fills every user table."""

from dataclasses import dataclass

from bashirni.ads.models import AdState
from tests.accounts.sign_in_steps import register_push_token
from tests.ads.builders import PROPERTY_BODY, create_media, create_property_ad
from tests.media.builders import encode_photo
from tests.media.upload_steps import start_upload, upload_media
from tests.searches.builders import SALMIYA_SEARCH_BODY
from tests.support.client import ApiClient


@dataclass
class Participant:
    client: ApiClient
    phone: str
    search_id: str
    ad_id: str
    draft_id: str
    # The cover of the active ad, and an upload to the draft that was never sent.
    media: dict
    upload: dict


def create_participants(sign_in):
    """Their ads match each other's search. The match jobs are left queued."""
    clients = [sign_in(), sign_in()]
    search_ids = [
        client.post("/searches", json=SALMIYA_SEARCH_BODY).json["id"] for client in clients
    ]
    participants = list(map(create_participant, clients, search_ids))
    for participant, other in (participants, reversed(participants)):
        interact_with_ad(participant.client, other.ad_id)
    return participants


def create_participant(client, search_id):
    register_push_token(client, f"token-{client.user_id}")
    ad_id = client.post("/ads", json=PROPERTY_BODY).json["id"]
    media = upload_media(client, ad_id, encode_photo()).json
    create_media(ad_id)
    client.post(f"/ads/{ad_id}/publish")
    draft_id = str(create_property_ad(client.user, state=AdState.DRAFT).id)
    upload = start_upload(client, draft_id, size_bytes=len(encode_photo())).json
    return Participant(client, client.user.phone, search_id, ad_id, draft_id, media, upload)


def interact_with_ad(client, ad_id):
    responses = [
        client.post(f"/ads/{ad_id}/view"),
        client.post(f"/ads/{ad_id}/whatsapp"),
        client.put(f"/me/favourites/{ad_id}"),
        client.post("/reports", json={"adId": ad_id, "reason": "other"}),
    ]
    assert [response.status_code for response in responses] == [204, 200, 204, 204]
