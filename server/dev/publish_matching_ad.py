"""`python -m dev.publish_matching_ad`: publishes an ad that matches the newest saved search.

The search is read from the database, since the API shows a search to its owner only. The ad
goes through the API of the running development server, as the demo dealership.
"""

import sys
from pathlib import Path

import httpx
from sqlalchemy import select

from bashirni.accounts.models import User
from bashirni.core.database import db
from bashirni.searches.models import SavedSearch
from dev.app import create_app
from dev.demo.accounts import DEALERSHIP_NAMES_BY_PHONE, DEALERSHIP_PHONE, format_e164
from dev.demo.images import load_image_selectors
from dev.demo.matching_record import build_matching_record
from dev.demo.records import AdRecord
from dev.settings import DevelopmentSettings

REQUEST_TIMEOUT_SEC = 30


def find_newest_search() -> SavedSearch | None:
    """Skip the dealership's searches, since a user's own ad gives no alert."""
    return db.session.scalar(
        select(SavedSearch)
        .join(User, User.id == SavedSearch.owner_id)
        .where(User.phone != format_e164(DEALERSHIP_PHONE))
        .order_by(SavedSearch.id.desc())
        .limit(1)
    )


def sign_in_dealership(client: httpx.Client) -> None:
    phone = format_e164(DEALERSHIP_PHONE)
    client.post("/auth/code", json={"phone": phone}).raise_for_status()
    code = client.get("/dev/sms", params={"phone": phone}).raise_for_status().json()["code"]
    response = client.post("/auth/verify", json={"phone": phone, "code": code})
    session = response.raise_for_status().json()
    client.headers["Authorization"] = f"Bearer {session['token']}"
    # The account is new when the database was not seeded.
    if session["user"]["displayName"] is None:
        profile = {"displayName": DEALERSHIP_NAMES_BY_PHONE[DEALERSHIP_PHONE], "kind": "dealership"}
        client.patch("/me", json=profile).raise_for_status()


def upload_photo(client: httpx.Client, ad_id: str, image_path: Path) -> None:
    content = image_path.read_bytes()
    upload_request = {"adId": ad_id, "kind": "photo", "sizeBytes": len(content)}
    upload = client.post("/media", json=upload_request).raise_for_status().json()
    client.put(upload["uploadUrl"], content=content).raise_for_status()
    client.post(f"/media/{upload['id']}/complete").raise_for_status()


def publish_ad(client: httpx.Client, record: AdRecord) -> str:
    """Return the id of the published ad."""
    draft = client.post("/ads", json=record.dump_request_body()).raise_for_status().json()
    ad_id: str = draft["id"]
    for image_path in load_image_selectors()[record.category].select_images(record):
        upload_photo(client, ad_id, image_path)
    client.post(f"/ads/{ad_id}/publish").raise_for_status()
    return ad_id


def publish_matching_ad(client: httpx.Client) -> None:
    client.get("/health").raise_for_status()
    search = find_newest_search()
    if search is None:
        sys.exit(f"No user other than {DEALERSHIP_PHONE} has a saved search. Save one in the app.")
    sign_in_dealership(client)
    ad_id = publish_ad(client, build_matching_record(search.get_criteria()))
    client.post("/auth/sign-out").raise_for_status()
    print(f"Published ad {ad_id}, which matches saved search {search.id}.")


def main() -> None:
    settings = DevelopmentSettings()
    base_url = f"http://localhost:{settings.port}"
    # `trust_env` would send the loopback requests to HTTP_PROXY.
    client = httpx.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SEC, trust_env=False)
    try:
        with client, create_app(settings).app_context():
            publish_matching_ad(client)
    except httpx.ConnectError:
        sys.exit(f"No server listens at {base_url}. Start `npm run dev`, or set PORT.")
    except httpx.HTTPStatusError as error:
        request, response = error.request, error.response
        sys.exit(f"{request.method} {request.url.path}: {response.status_code} {response.text}")


if __name__ == "__main__":
    main()
