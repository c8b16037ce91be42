"""The demo users, keyed by national phone number. Two of them are the test logins."""

from datetime import timedelta

from bashirni.accounts.models import User, UserKind
from bashirni.core.clock import get_current_time
from bashirni.core.database import db

SEEKER_PHONE = "50000001"
DEALERSHIP_PHONE = "50000002"
TEST_LOGINS_MESSAGE = f"Test logins: {SEEKER_PHONE} (seeker), {DEALERSHIP_PHONE} (dealership)"
ACCOUNT_AGE = timedelta(days=90)

PRIVATE_NAMES_BY_PHONE = {
    SEEKER_PHONE: "نورة",
    "50000011": "بو فهد",
    "50000012": "أم عبدالله",
    "50000013": "يوسف",
    "50000014": "بو ناصر",
    "50000015": "دلال",
    "50000016": "مشاري",
    "50000017": "بو خالد",
    "50000018": "أحمد سمير",
    "50000019": "أم سعود",
    "50000020": "عبدالعزيز",
    "50000021": "بو جاسم",
    "50000022": "حمد",
}
DEALERSHIP_NAMES_BY_PHONE = {
    DEALERSHIP_PHONE: "معرض الدانة للسيارات",
    "50000031": "مكتب السور العقاري",
    "50000032": "دروازة العقارية",
    "50000033": "مكتب الفريج للعقارات",
    "50000041": "معرض البوم للسيارات",
    "50000042": "النوخذة موتورز",
}


def format_e164(national_phone: str) -> str:
    return f"+965{national_phone}"


def create_users() -> dict[str, User]:
    created_at = get_current_time() - ACCOUNT_AGE
    users = {
        phone: User(
            phone=format_e164(phone),
            display_name=display_name,
            kind=UserKind.PRIVATE if phone in PRIVATE_NAMES_BY_PHONE else UserKind.DEALERSHIP,
            created_at=created_at,
            terms_accepted_at=created_at,
        )
        for phone, display_name in (PRIVATE_NAMES_BY_PHONE | DEALERSHIP_NAMES_BY_PHONE).items()
    }
    db.session.add_all(users.values())
    db.session.flush()
    return users
