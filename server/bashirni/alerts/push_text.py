"""The Arabic text of a push. It names no user, so that the relay can group equal payloads."""

from bashirni.ads.models import Ad
from bashirni.ads.summary import summarize_ad

PUSH_TITLE = "أبشر! لقينا لك إعلاناً يطابق طلبك"
MERGED_PUSH_TITLE = "أبشر! لقينا لك إعلانات تطابق طلبك"


def format_push_text(newest_ad: Ad, other_ad_count: int) -> tuple[str, str]:
    """Return the title and the body."""
    summary = summarize_ad(newest_ad)
    if other_ad_count == 0:
        return PUSH_TITLE, summary
    return MERGED_PUSH_TITLE, f"{summary}، و{format_other_ad_count(other_ad_count)}"


def format_other_ad_count(count: int) -> str:
    if count == 1:
        return "إعلان آخر"
    if count == 2:
        return "إعلانان آخران"
    if 3 <= count % 100 <= 10:
        return f"{count} إعلانات أخرى"
    if count % 100 >= 11:
        return f"{count} إعلاناً آخر"
    return f"{count} إعلان آخر"
