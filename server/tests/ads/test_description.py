import pytest

from bashirni.ads.models import AdState
from tests.ads.builders import create_property_ad
from tests.support.responses import get_field_errors


@pytest.fixture
def owner(sign_in, override_settings):
    override_settings(prohibited_terms=["قمار", "إقامة للبيع", "Casino", "(", ""])
    return sign_in(phone="+96555123456")


def edit_description(owner, description):
    ad = create_property_ad(owner.user)
    return owner.patch(f"/ads/{ad.id}", json={"description": description})


@pytest.mark.parametrize(
    "description",
    ["قمار", "تصلح للقمار!", "والقمار", "قِمَـــار", "ق\u200bمار", "اقامه\nللبيع", "CASINO night"],
)
def test_prohibited_term_is_refused_in_any_spelling(owner, description):
    response = edit_description(owner, description)

    assert get_field_errors(response) == {"description": ["contains_prohibited_term"]}


@pytest.mark.parametrize("description", ["يوجد دش أقمار صناعية", "إقامة مريحة (وليست للبيع)"])
def test_word_that_only_resembles_a_term_is_accepted(owner, description):
    assert edit_description(owner, description).status_code == 200


def test_publish_applies_terms_that_were_added_after_the_draft(owner):
    draft = create_property_ad(owner.user, state=AdState.DRAFT, description="قمار")

    response = owner.post(f"/ads/{draft.id}/publish")

    assert get_field_errors(response) == {"description": ["contains_prohibited_term"]}


@pytest.mark.parametrize(
    "description", ["اتصل 55123456", "واتساب ٥٥١٢ ٣٤٥٦", "+965-5512-3456", "⑤⑤①②③④⑤⑥"]
)
def test_own_phone_number_is_refused(owner, description):
    response = edit_description(owner, description)

    assert get_field_errors(response) == {"description": ["contains_phone_number"]}
