"""Privacy rules over every route. A new route is covered without being listed here."""

import pytest

from bashirni.core.access import AccessLevel, get_access_level
from tests.ads.builders import create_car_ad
from tests.api.route_calls import ALL_ROUTES, VIEWS_BY_ROUTE, call_route, substitute_path_parameters

PUBLIC_ROUTES = {
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /a/<id:ad_id>",
    "GET /a/<id:ad_id>/preview.jpg",
    "GET /app-info",
    "GET /catalog",
    "GET /delete-account",
    "GET /health",
    "GET /health/live",
    "GET /health/ready",
    "GET /media/files/<path:key>",
    "GET /privacy",
    "GET /terms",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /delete-account",
    "POST /delete-account/confirm",
    "POST /searches/parse",
    "PUT /media/uploads/<token>",
}
GUEST_ROUTES = {
    "GET /ads",
    "GET /ads/<id:ad_id>",
    "GET /ads/<id:ad_id>/similar-search",
    "GET /price-guidance",
    "POST /ads/<id:ad_id>/view",
    "POST /searches/preview",
}
WHATSAPP_ROUTE = "POST /ads/<id:ad_id>/whatsapp"
# These act on any user's active ad, or on its advertiser.
MARKETPLACE_ROUTES = {
    WHATSAPP_ROUTE,
    "GET /a/<id:ad_id>",
    "GET /a/<id:ad_id>/preview.jpg",
    "GET /ads/<id:ad_id>",
    "GET /ads/<id:ad_id>/similar-search",
    "POST /ads/<id:ad_id>/view",
    "POST /reports",
    "PUT /me/blocks/<id:user_id>",
    "PUT /me/favourites/<id:ad_id>",
}
# It deletes only the requester's own row, and answers alike whether or not the ad exists.
REMOVE_FAVOURITE_ROUTE = "DELETE /me/favourites/<id:ad_id>"
RESOURCE_ROUTES = [
    route
    for route in ALL_ROUTES
    if any(name in route for name in (":ad_id>", ":media_id>", ":search_id>"))
    and route != REMOVE_FAVOURITE_ROUTE
] + ["POST /media", "POST /reports"]
OWN_DATA_PATHS = ("/me", "/me/ads", "/me/blocks", "/me/favourites", "/searches", "/alerts")


def get_expected_access_level(route):
    if route in PUBLIC_ROUTES:
        return AccessLevel.PUBLIC
    return AccessLevel.SESSION_OPTIONAL if route in GUEST_ROUTES else AccessLevel.SESSION_REQUIRED


def read_own_data(client):
    return [client.get(path).json for path in OWN_DATA_PATHS]


@pytest.mark.parametrize("route", ALL_ROUTES)
def test_route_declares_whether_it_needs_a_session(client, route):
    method, rule = route.split()
    expected_level = get_expected_access_level(route)

    response = client.open(substitute_path_parameters(rule, lambda name: 1), method=method)

    assert get_access_level(VIEWS_BY_ROUTE[route]) == expected_level
    assert (response.status_code == 401) == (expected_level == AccessLevel.SESSION_REQUIRED)


@pytest.mark.parametrize("route", ALL_ROUTES)
def test_route_refuses_another_users_private_resources(participants, sign_in, route):
    owner, _ = participants
    expected_data = read_own_data(owner.client)

    response = call_route(route, sign_in(), owner, owner.draft_id)

    assert (response.status_code == 404) == (route in RESOURCE_ROUTES)
    assert read_own_data(owner.client) == expected_data


@pytest.mark.parametrize("route", sorted(set(RESOURCE_ROUTES) - MARKETPLACE_ROUTES))
def test_owners_route_refuses_another_users_active_ad(participants, route):
    owner, requester = participants

    assert call_route(route, requester.client, owner, owner.ad_id).status_code == 404


@pytest.mark.parametrize("route", ALL_ROUTES)
def test_acceptance_check_11_only_the_whatsapp_link_carries_another_users_number(
    participants, route
):
    advertiser, requester = participants
    blocked_advertiser = create_car_ad().owner
    requester.client.put(f"/me/blocks/{blocked_advertiser.id}")
    owner = advertiser if route in MARKETPLACE_ROUTES else requester

    response = call_route(route, requester.client, owner, owner.ad_id)

    content = response.data + str(response.headers).encode()
    assert response.status_code < 300
    assert (advertiser.phone[-8:].encode() in content) == (route == WHATSAPP_ROUTE)
    assert blocked_advertiser.phone[-8:].encode() not in content
