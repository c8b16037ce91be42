import pytest
from sqlalchemy.exc import IntegrityError

from tests.ads.builders import create_car_ad, create_property_ad


@pytest.mark.parametrize(
    ("create_ad", "values", "constraint_name"),
    [
        (create_property_ad, {"price": 0}, "price_range"),
        (create_property_ad, {"rooms": 11}, "rooms_range"),
        (create_property_ad, {"year": 2020}, "fields_of_category"),
        (create_property_ad, {"rooms": None}, "complete_when_published"),
        (create_car_ad, {"year": 1979}, "year_range"),
        (create_car_ad, {"mileage_km": -1}, "mileage_km_range"),
        (create_car_ad, {"published_at": None}, "complete_when_published"),
    ],
)
def test_database_refuses_an_invalid_ad(app, create_ad, values, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        create_ad(**values)
